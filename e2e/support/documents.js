import { openApp } from './app';
import { chooseFiles } from './files';

export async function openDocumentsTab(page, session, propertyId) {
  await openApp(page, session, `/properties/${propertyId}`);
  await page.getByRole('tab', { name: 'Documents' }).click();
}

/** Pick `file` on the Documents tab and give it the category Licence, leaving the form open. */
export async function fillDocumentForm(page, file) {
  await page.getByRole('button', { name: 'Add document' }).click();
  await chooseFiles(page, file);
  await page.getByRole('button', { name: /Category/ }).click();
  await page.getByRole('radio', { name: 'Licence' }).click();
}
