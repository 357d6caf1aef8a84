import { openApp, test } from '../support/app';
import { fillDocumentForm, openDocumentsTab } from '../support/documents';
import { createActiveTenancy, createProperty, registerLandlord, signInAsDemo } from '../support/factories';
import { createPdfFile } from '../support/files';
import { capture, captureError, captureLoading } from '../support/screenshots';

const findDocument = async (session, title) =>
  (await session.get(`/documents?search=${encodeURIComponent(title)}`)).items[0];

test('tenant documents', async ({ page }) => {
  const tenant = await signInAsDemo('tenant');
  await openApp(page, tenant, '/documents');
  await capture(page, 'documents-tenant', 'Annual gas safety check');
  await page.getByRole('searchbox').fill('mortgage');
  await capture(page, 'documents-no-match', 'No documents match');

  const target = { session: tenant, screenPath: '/documents', apiPath: '/documents' };
  await captureLoading(page, 'documents-loading', target);
  await captureError(page, 'documents-error', target);

  const landlord = await registerLandlord();
  const { tenant: newTenant } = await createActiveTenancy(landlord, await createProperty(landlord));
  await openApp(page, newTenant, '/documents');
  await capture(page, 'documents-tenant-empty', 'No documents yet');
});

test('document viewer', async ({ page }) => {
  const agent = await signInAsDemo('agentAdmin');
  const { id, fileId } = await findDocument(agent, 'Annual gas');
  const target = { session: agent, screenPath: `/documents/${id}`, apiPath: `/files/${fileId}` };
  await captureError(page, 'documents-viewer-error', target);
  await captureLoading(page, 'documents-viewer-loading', target);

  await openApp(page, agent, target.screenPath);
  await capture(page, 'documents-viewer', 'Page 1 of 2');
  await openApp(page, await registerLandlord(), target.screenPath);
  await capture(page, 'documents-no-access', 'No access');
});

test('property documents', async ({ page }) => {
  const agent = await signInAsDemo('agentAdmin');
  await openDocumentsTab(page, agent, (await findDocument(agent, 'Annual gas')).propertyId);
  await capture(page, 'documents-property', 'Annual gas safety check');
  await page.getByRole('button', { name: 'Options for Annual gas safety check' }).click();
  await capture(page, 'documents-menu', 'Rename');

  await openDocumentsTab(page, agent, (await findDocument(agent, 'HMO licence')).propertyId);
  await page.getByRole('button', { name: 'Options for HMO licence' }).click();
  await page.getByRole('button', { name: 'Who can see this' }).click();
  await capture(page, 'documents-sharing', 'The whole house');
});

test('adding a document', async ({ page }) => {
  const landlord = await registerLandlord();
  await openDocumentsTab(page, landlord, (await createProperty(landlord)).id);
  await capture(page, 'documents-property-empty', 'No documents yet');

  await fillDocumentForm(page, createPdfFile('Selective licence.pdf'));
  await capture(page, 'documents-add');
  await page.route('**/files', (route) => route.abort());
  await page.getByRole('button', { name: 'Upload' }).click();
  await capture(page, 'documents-upload-failed', 'Upload failed');

  await page.evaluate(() => localStorage.setItem('fanlight.dev.isPhotoAccessDenied', 'true'));
  await page.getByRole('button', { name: 'Add document' }).click();
  await capture(page, 'files-source-menu', 'Take a photo');
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await capture(page, 'files-camera-denied', 'Camera access is off');
});
