import { expect, openApp, test } from './support/app';
import { createProperty, registerLandlord } from './support/factories';
import { createPhotoGalleryPath } from './support/files';

test('a swipe in the photo viewer shows the next photo', async ({ page }) => {
  const landlord = await registerLandlord();
  await openApp(page, landlord, await createPhotoGalleryPath(landlord, await createProperty(landlord)));
  await page.getByRole('button', { name: 'Open photo 1' }).click();
  await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toBeVisible();

  await page.mouse.move(300, 420);
  await page.mouse.down();
  await page.mouse.move(20, 420, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
});
