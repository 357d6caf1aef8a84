import * as fc from 'fast-check';

import { formatFileSize } from '../fileSize';
import { getSafeFileName } from '../localFile';

test('a safe name keeps letters of any script and the extension', () => {
  expect(getSafeFileName('Łukasz Żak #2/3.pdf')).toBe('Łukasz Żak 2 3.pdf');
});

test('a safe name is one short path segment without URI delimiters', () => {
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (name) => {
    expect(getSafeFileName(name)).toMatch(/^[^./\\%#?][^/\\%#?]{0,55}$/u);
  });

  fc.assert(property, { seed: 1 });
});

test.each([
  [12, '1 KB'],
  [348_160, '340 KB'],
  [1_048_000, '1 MB'],
  [2_516_582, '2.4 MB'],
])('%i bytes are shown as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
