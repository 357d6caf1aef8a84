import { addCalendarDays } from '../../frontend/utils/dates';
import { runJobs, setClock, signIn } from '../support/api';
import { expect, openApp, pressButton, test } from '../support/app';
import { createLet, serveNotice } from '../support/rentNotices';

test.afterEach(() => setClock(null));

/** Run the jobs on `isoDate`, and return a new session, because a long move expires the old one. */
async function signInOnDate(isoDate, { email }) {
  await setClock(`${isoDate}T09:00:00Z`);
  await runJobs();
  return signIn(email);
}

test('acceptance check 12: an accepted notice changes the rent on its effective date', async ({ page }) => {
  const { landlord, tenancy, tenant } = await createLet();
  const { effectiveDate } = await serveNotice(landlord, tenancy);
  const tenancyPath = `/tenancies/${tenancy.id}`;
  await openApp(page, tenant, '/home');

  await pressButton(page, 'Accept');
  await pressButton(page, 'Accept the new rent');

  await expect(page.getByText('Accepted', { exact: true })).toBeVisible();
  const earlierSession = await signInOnDate(addCalendarDays(effectiveDate, -1), landlord);
  expect((await earlierSession.get(tenancyPath)).rentPence).toBe(130_000);
  const laterSession = await signInOnDate(effectiveDate, landlord);
  expect(await laterSession.get(tenancyPath)).toMatchObject({
    rentPence: 140_000,
    lastRentIncreaseDate: effectiveDate,
  });
  await openApp(page, laterSession, tenancyPath);
  await expect(page.getByText('£1,400.00', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Up £100.00 (7.7%) · Form 4A')).toBeVisible();
});
