import { anonymousClient, readMail, runJobs, setClock } from '../support/api';
import { expect, openApp, pressButton, test } from '../support/app';
import { registerLandlord } from '../support/factories';
import { getPdfText } from '../support/files';
import { createPaidReference, readCharges, readSubmissions } from '../support/referencing';

const HOUR_MS = 60 * 60 * 1000;

const setProviderReachable = (isReachable) => anonymousClient.put('/dev/referencing', { isReachable });

async function runJobsAfterHours(hourCount) {
  await setClock(new Date(Date.now() + hourCount * HOUR_MS).toISOString());
  await runJobs();
}

test.afterEach(() => Promise.all([setClock(null), setProviderReachable(true)]));

test('a provider that is unreachable for 24 hours leads to a refund', async ({ page }) => {
  const landlord = await registerLandlord();
  await setProviderReachable(false);
  const { id } = await createPaidReference(landlord);
  await runJobsAfterHours(23);
  expect((await landlord.get(`/references/${id}`)).status).toBe('submitted');
  await runJobsAfterHours(24);
  await openApp(page, landlord, `/references/${id}`);

  await pressButton(page, 'Refund £25.00');

  await expect(page.getByText('£25.00 refunded')).toBeVisible();
  expect(await readCharges(id)).toMatchObject([{ isRefunded: true }]);
  expect(await readSubmissions(id)).toEqual([]);
});

test('the report arrives live and by email, and opens in the viewer', async ({ page }) => {
  const landlord = await registerLandlord();
  const { id } = await createPaidReference(landlord);
  await openApp(page, landlord, `/references/${id}`);
  await runJobs();

  await runJobsAfterHours(1);

  await pressButton(page, 'Open report');
  await expect(getPdfText(page, 'This is a sample report')).toBeVisible();
  expect((await readMail(landlord.email))[0].subject).toBe('Your reference report is ready');
});

test('an erased applicant’s name leaves the open list', async ({ page }) => {
  const landlord = await registerLandlord();
  await createPaidReference(landlord);
  await runJobs();
  await runJobsAfterHours(1);
  await openApp(page, landlord, '/services?segment=referencing');

  await pressButton(page, /^Sam Reed/);
  await pressButton(page, 'Erase this applicant');
  await pressButton(page, 'Erase their details');

  await expect(page.getByRole('button', { name: /^Former applicant/ })).toBeVisible();
});
