import { readMail } from './support/api';
import { expect, openApp, pressButton, test } from './support/app';
import { registerAgent } from './support/factories';
import { chooseFiles } from './support/files';
import { readSampleSheet } from './support/imports';

const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function downloadWorkbook(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return downloadPromise;
}

for (const name of ['clean.csv', 'excel_export.csv']) {
  test(`${name} becomes a portfolio, whose export holds nothing new`, async ({ page }) => {
    const agent = await registerAgent();
    await openApp(page, agent, '/home');
    await pressButton(page, /Import a spreadsheet/);
    await chooseFiles(page, readSampleSheet(name));
    await pressButton(page, 'Confirm import');
    await pressButton(page, 'View properties');
    await expect(getVisibleText(page, '14 Albion Terrace')).toBeVisible();
    expect((await agent.get('/properties')).items).toHaveLength(4);
    expect((await agent.get('/tenancies')).items).toHaveLength(4);

    await pressButton(page, /Import or export/);
    const download = await downloadWorkbook(page, /Export your portfolio/);
    await openApp(page, agent, '/imports');
    await chooseFiles(page, await download.path());
    await expect(getVisibleText(page, 'Nothing new to import')).toBeVisible();
  });
}

test('the valid rows of row_errors.csv are imported and the rest are taken away', async ({ page }) => {
  const agent = await registerAgent();
  await openApp(page, agent, '/imports');
  await chooseFiles(page, readSampleSheet('row_errors.csv'));
  for (const title of ['Row 4 · Postcode', 'Row 5 · Tenancy start', 'Row 6 · Rent period']) {
    await expect(getVisibleText(page, title)).toBeVisible();
  }
  await pressButton(page, 'Import the valid rows');
  await expect(getVisibleText(page, 'Import complete')).toBeVisible();

  expect((await downloadWorkbook(page, 'Share the rows to fix')).suggestedFilename()).toBe(
    'Rows to fix.xlsx',
  );
  expect((await agent.get('/properties')).items).toHaveLength(2);
});

test('an unknown column is matched by hand, and its tenants are invited', async ({ page }) => {
  const agent = await registerAgent();
  const tenantEmail = `tenant.${agent.email}`;
  const transformText = (text) => text.replace('Postcode', 'PC').replace('zoe@example.test', tenantEmail);
  await openApp(page, agent, '/imports');
  await chooseFiles(page, readSampleSheet('clean.csv', transformText));
  await pressButton(page, /Match columns/);
  await pressButton(page, /^PC/);
  await pressButton(page, /^Postcode/);
  await expect(getVisibleText(page, 'Not used')).toBeHidden();
  await pressButton(page, 'Done');
  await pressButton(page, 'Confirm import');
  await pressButton(page, /Invite tenants/);
  await pressButton(page, 'Send invites');

  await expect.poll(() => readMail(tenantEmail)).toHaveLength(1);
});
