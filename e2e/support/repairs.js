import { pressButton } from './app';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { createActiveTenancy, createProperty, registerLandlord } from './factories';
import { chooseFiles } from './files';

const IMAGE_PATH = path.join(ROOT_DIRECTORY, 'frontend/assets/images/icon.png');

/** Return a new landlord, their property and its tenant. */
export async function createLetHome() {
  const landlord = await registerLandlord();
  await landlord.patch('/me', { phone: '07700 900412' });
  const property = await createProperty(landlord);
  const { tenant } = await createActiveTenancy(landlord, property);
  return { landlord, property, tenant };
}

/** Choose the option `name` on the current step of the repair form, and continue. */
export async function chooseOption(page, name) {
  await page.getByRole('radio', { name }).click();
  await pressButton(page, 'Continue');
}

export async function addPhotos(page, photoCount) {
  const buffer = readFileSync(IMAGE_PATH);
  const files = Array.from({ length: photoCount }, (_, index) => ({
    name: `photo-${index}.png`,
    mimeType: 'image/png',
    buffer,
  }));
  await pressButton(page, 'Add photo');
  await chooseFiles(page, files, 'Choose from library');
}
