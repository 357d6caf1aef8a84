import { openApp, pressButton, test } from '../support/app';
import { registerAgent } from '../support/factories';
import { chooseFiles } from '../support/files';
import { readSampleSheet } from '../support/imports';
import { capture, captureOffline } from '../support/screenshots';

test('import', async ({ page }) => {
  await openApp(page, await registerAgent(), '/home');
  await capture(page, 'imports-dashboard', 'Import a spreadsheet');
  await pressButton(page, /Import a spreadsheet/);
  await capture(page, 'imports-upload', 'Bring in your whole portfolio');
  await chooseFiles(
    page,
    readSampleSheet('row_errors.csv', (text) => text.replace('HMO', 'Shared?')),
  );
  await capture(page, 'imports-preview', 'Row 4 · Postcode');
  await page.getByText('Row 6 · Rent period').scrollIntoViewIfNeeded();
  await capture(page, 'imports-problems');
  await pressButton(page, /columns matched/);
  await capture(page, 'imports-columns', 'What each column holds');
  await pressButton(page, 'Done');
  await pressButton(page, 'Import the valid rows');
  await capture(page, 'imports-result', 'Import complete');
  await pressButton(page, 'View properties');
  await pressButton(page, /Import or export/);
  await capture(page, 'imports-menu', 'Export your portfolio');
});

test('import without landlords', async ({ page }) => {
  const agent = await registerAgent();
  await agent.post('/contacts', { name: 'Olive Grant' });
  await openApp(page, agent, '/imports');
  await chooseFiles(
    page,
    readSampleSheet('clean.csv', (text) =>
      text.replace('Landlord name', 'Key').replace('Landlord email', 'Notes'),
    ),
  );
  await capture(page, 'imports-no-landlord', 'For the homes that name no landlord');
  await pressButton(page, /^Choose an owner/);
  await page.getByRole('radio', { name: 'Olive Grant' }).click();
  await capture(page, 'imports-owner');
  await pressButton(page, 'Use this owner');
  await capture(page, 'imports-owner-chosen', 'Confirm import');
});

test('import states', async ({ page }) => {
  const agent = await registerAgent();
  await openApp(page, agent, '/imports');
  await chooseFiles(
    page,
    readSampleSheet('clean.csv', () => ''),
  );
  await capture(page, 'imports-refused', 'no rows to import');
  await captureOffline(page, 'imports-offline');
  await chooseFiles(page, readSampleSheet('clean.csv'));
  await capture(page, 'imports-clean', 'Confirm import');

  const [{ id }] = (await agent.get('/imports')).items;
  const record = await agent.get(`/imports/${id}`);
  const failure = { code: 'importFailed', details: {} };
  for (const status of ['parsing', 'importing', 'failed']) {
    await page.route(`${process.env.E2E_API_URL}/imports/${id}`, (route) =>
      route.fulfill({
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { ...record, status, failure, progress: 0.6 },
      }),
    );
    await openApp(page, agent, `/imports/${id}`);
    await capture(page, `imports-${status}`, 'clean.csv');
  }
});
