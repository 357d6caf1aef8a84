import { expect, openApp, pressButton, test } from '../support/app';
import { registerLandlord, signInAsDemo } from '../support/factories';
import { DATA_SCREENS } from '../support/screenCatalogue';
import { resolvePath, waitForContent } from '../support/screens';
import { capture, captureOffline, interceptRequests } from '../support/screenshots';

test.describe.configure({ mode: 'parallel' });

const isDataUrl = ({ origin, pathname }) =>
  origin === process.env.E2E_API_URL && !/^\/(me$|socket\.io\/)/.test(pathname);

/** Press Retry until no part of the screen offers it. */
async function retryFailedQueries(page) {
  const retryButtons = page.getByRole('button', { name: 'Retry' });
  await expect(async () => {
    if (await retryButtons.count()) await retryButtons.first().click({ timeout: 2000 });
    await waitForContent(page);
    expect(await retryButtons.count()).toBe(0);
  }).toPass({ timeout: 30_000 });
}

for (const { route, role = 'agentAdmin', path, listPath } of DATA_SCREENS) {
  test(`states of ${route} for ${role}`, async ({ page }) => {
    const prefix = `state-${route}-${role}`;
    const session = await signInAsDemo(role);
    const screenPath = await resolvePath(session, path, listPath);
    const interception = await interceptRequests(page, isDataUrl);

    await openApp(page, session, screenPath);
    await capture(page, `${prefix}-loading`, page.getByRole('progressbar', { name: 'Loading' }));
    interception.respondWith(500);
    await capture(page, `${prefix}-error`, 'Retry');
    await interception.remove();
    await retryFailedQueries(page);
    await page.context().setOffline(true);
    await capture(page, `${prefix}-offline`, 'You’re offline');
    // Only a record, whose path has an id, has a no-access state.
    if (screenPath === path) return;

    // Reconnecting refetches the record.
    (await interceptRequests(page, isDataUrl)).respondWith(403);
    await page.context().setOffline(false);
    await capture(page, `${prefix}-no-access`, 'No access');
  });
}

test('a form without a connection', async ({ page }) => {
  await openApp(page, await registerLandlord(), '/account/profile');
  await page.getByRole('textbox').first().fill('Lena Marsh-Hill');
  await captureOffline(page, 'state-form-offline');
});

test('a screen that was never loaded, without a connection', async ({ page }) => {
  await openApp(page, await signInAsDemo('agentAdmin'), '/account');
  await waitForContent(page);
  await page.context().setOffline(true);
  await pressButton(page, /Notification settings/);
  await capture(page, 'state-not-saved-offline', 'No connection');
});
