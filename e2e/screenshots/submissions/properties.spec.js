import { getToday } from '../../../frontend/utils/dates';
import { openApp, pressButton, test } from '../../support/app';
import { openDocumentsTab } from '../../support/documents';
import { createProperty, registerAgent, registerLandlord } from '../../support/factories';
import { attachPdf, chooseFiles, createPdfFile, uploadFile } from '../../support/files';
import { readSampleSheet } from '../../support/imports';
import { captureSubmission, checkOption, fillAddress, fillField } from '../../support/submissions';
import { chooseDate } from '../../support/tenancyWizard';

async function openDocumentMenu(page) {
  const agent = await registerAgent();
  const { id: propertyId } = await createProperty(agent);
  const fileId = await uploadFile(agent, createPdfFile('Licence.pdf'));
  await agent.post('/documents', { propertyId, fileId, title: 'Licence', category: 'licence' });
  await openDocumentsTab(page, agent, propertyId);
  await pressButton(page, 'Options for Licence');
}

test('adding a property', async ({ page }) => {
  await openApp(page, await registerAgent(), '/properties/wizard');
  await fillAddress(page);
  await captureSubmission(page, 'property-step', ['Continue'], 'Step 2 of 4');
  await checkOption(page, 'Flat');
  await pressButton(page, 'Continue');
  await checkOption(page, 'No gas');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Add a new owner');
  await fillField(page, 'Name or company', 'Olive Grant');
  await captureSubmission(page, 'new-owner', ['Add owner'], page.getByRole('radio', { name: /Olive Grant/ }));
  await captureSubmission(page, 'property-finish', ['Finish'], 'Overview');
});

test('editing a property', async ({ page }) => {
  const landlord = await registerLandlord();
  await openApp(page, landlord, `/properties/${(await createProperty(landlord)).id}/edit/address`);
  await fillField(page, 'Address line 1', '12A Albion Street');
  await captureSubmission(page, 'property-edit', ['Save changes'], 'Changes saved.');
});

test('uploading a certificate', async ({ page }) => {
  const landlord = await registerLandlord();
  const { id } = await createProperty(landlord, { hasGas: true });
  await openApp(page, landlord, `/properties/${id}/certificates/gasSafety`);
  await pressButton(page, 'Upload certificate');
  await attachPdf(page, 'Gas safety record.pdf');
  await chooseDate(page, 'Date of the check', getToday());
  await captureSubmission(page, 'certificate', ['Save certificate'], 'Saved. In date until');
});

test('renaming a document', async ({ page }) => {
  await openDocumentMenu(page);
  await pressButton(page, 'Rename');
  await fillField(page, 'Name', 'Selective licence');
  await captureSubmission(page, 'document-rename', ['Save'], 'Document saved.');
});

test('sharing a document', async ({ page }) => {
  await openDocumentMenu(page);
  await pressButton(page, 'Who can see this');
  await page.getByRole('switch').first().click();
  await captureSubmission(page, 'document-sharing', ['Save'], 'Sharing saved.');
});

test('importing a spreadsheet without landlords', async ({ page }) => {
  const agent = await registerAgent();
  await agent.post('/contacts', { name: 'Olive Grant' });
  await openApp(page, agent, '/imports');
  const removeLandlords = (text) => text.replace('Landlord name', 'Key').replace('Landlord email', 'Notes');
  await chooseFiles(page, readSampleSheet('clean.csv', removeLandlords));
  await pressButton(page, /^Choose an owner/);
  await checkOption(page, 'Olive Grant');
  await captureSubmission(page, 'import-owner', ['Use this owner'], 'Confirm import');
  await captureSubmission(page, 'import', ['Confirm import'], 'Import complete');
});
