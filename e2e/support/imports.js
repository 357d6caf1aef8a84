import fs from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';

/** Return the server's sample `name`, changed by `transformText`, in the form that `chooseFiles` takes. */
export function readSampleSheet(name, transformText = (text) => text) {
  const text = fs.readFileSync(path.join(ROOT_DIRECTORY, 'server/tests/imports/samples', name), 'utf8');
  return { name, mimeType: 'text/csv', buffer: Buffer.from(transformText(text)) };
}
