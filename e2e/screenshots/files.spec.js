import { openApp, test } from '../support/app';
import { createProperty, registerLandlord } from '../support/factories';
import { createImageFile, createPhotoGalleryPath, uploadFile } from '../support/files';
import { capture } from '../support/screenshots';

test('photo viewers', async ({ page }) => {
  const landlord = await registerLandlord();
  await openApp(page, landlord, await createPhotoGalleryPath(landlord, await createProperty(landlord)));
  await page.getByRole('button', { name: 'Open photo 1' }).click();
  await capture(page, 'files-photo-viewer', page.getByRole('img', { name: 'Photo 1 of 2' }));

  await openApp(page, landlord, `/files/${await uploadFile(landlord, createImageFile('Logo.png'))}`);
  await capture(page, 'files-image', page.getByRole('img', { name: 'Logo.png' }));
  await page.mouse.dblclick(195, 420, { delay: 40 });
  await capture(page, 'files-image-zoomed');
});
