import { expect, openApp, test } from './support/app';
import { fillDocumentForm, openDocumentsTab } from './support/documents';
import { createActiveTenancy, createProperty, registerLandlord } from './support/factories';
import { createPdfFile, getPdfText, uploadFile } from './support/files';

const LICENCE = createPdfFile('HMO licence.pdf', 'Licensed for five people');

async function createDocument(manager, property, values) {
  const fileId = await uploadFile(manager, LICENCE);
  return manager.post('/documents', {
    propertyId: property.id,
    fileId,
    title: 'HMO licence',
    category: 'licence',
    ...values,
  });
}

test('a document shared with one room reaches that tenant only', async ({ page }) => {
  const landlord = await registerLandlord();
  const property = await createProperty(landlord, { isHmo: true, bedrooms: 5 });
  const { tenant } = await createActiveTenancy(landlord, property, { roomName: 'Room 1' });
  const housemateLet = await createActiveTenancy(landlord, property, {
    roomName: 'Room 2',
    tenantName: 'Omar Aziz',
  });

  await openDocumentsTab(page, landlord, property.id);
  await fillDocumentForm(page, LICENCE);
  await page.getByRole('switch', { name: 'Tenants' }).click();
  await page.getByRole('radio', { name: /Tia Novak/ }).click();
  await page.getByRole('button', { name: 'Upload' }).click();
  await expect(page.getByText('Shared with tenants', { exact: true })).toBeVisible();

  await openApp(page, tenant, '/documents');
  await page.getByRole('button', { name: /HMO licence/ }).click();
  await expect(getPdfText(page, 'Licensed for five people')).toBeVisible();
  expect((await housemateLet.tenant.get('/documents')).items).toEqual([]);
});

test('a failed upload stays in the list, across a restart, until Retry sends it', async ({ page }) => {
  const landlord = await registerLandlord();
  const property = await createProperty(landlord);
  await openDocumentsTab(page, landlord, property.id);
  await fillDocumentForm(page, LICENCE);

  await page.route('**/files', (route) => route.abort());
  await page.getByRole('button', { name: 'Upload' }).click();
  await expect(page.getByText('Upload failed')).toBeVisible();
  await page.unroute('**/files');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('HMO licence'));
  await page.reload();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Private', { exact: true })).toBeVisible();
  expect((await landlord.get('/documents')).items).toHaveLength(1);
});

test('Share hands over the PDF under its own name', async ({ page }) => {
  const landlord = await registerLandlord();
  const document = await createDocument(landlord, await createProperty(landlord));
  await openApp(page, landlord, `/documents/${document.id}`);

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();

  expect((await downloadPromise).suggestedFilename()).toBe('HMO licence.pdf');
});

test('Zoom in enlarges the page', async ({ page }) => {
  const landlord = await registerLandlord();
  await openApp(page, landlord, `/files/${await uploadFile(landlord, LICENCE)}`);
  const text = getPdfText(page, 'Licensed for five people');
  const { width: fittedWidth } = await text.boundingBox();

  await page.getByRole('button', { name: 'Zoom in' }).click();

  await expect.poll(async () => (await text.boundingBox())?.width).toBeGreaterThan(1.4 * fittedWidth);
});
