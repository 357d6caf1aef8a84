import { openApp, pressButton, test } from '../support/app';
import { createProperty, registerLandlord, signInAsDemo } from '../support/factories';
import { capture, captureError, captureLoading } from '../support/screenshots';

async function captureScrolled(page, name, text) {
  await page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
  await capture(page, name);
}

test('privacy notice', async ({ page }) => {
  await openApp(page, null, '/privacy');
  await capture(page, 'privacy-notice', 'How Fanlight uses your data');
  await captureScrolled(page, 'privacy-notice-contact', 'Information Commissioner');
});

test('export', async ({ page }) => {
  const session = await registerLandlord();
  await openApp(page, session, '/account');
  await captureScrolled(page, 'privacy-account', 'Request deletion');
  await openApp(page, session, '/account/data');
  await capture(page, 'privacy-export-empty', 'Take a copy');
  await pressButton(page, 'Prepare my export');
  await capture(page, 'privacy-export-ready', 'Save or share the ZIP');
  await captureError(page, 'privacy-export-error', {
    session,
    screenPath: '/account/data',
    apiPath: '/me/exports',
  });
});

test('deletion', async ({ page }) => {
  await openApp(page, await signInAsDemo('agentAdmin'), '/account/delete');
  await capture(page, 'privacy-deletion-admin', 'becomes its admin');
  const session = await registerLandlord();
  await createProperty(session);
  await openApp(page, session, '/account/delete');
  await capture(page, 'privacy-deletion-landlord', 'We archive 1 property');
  await captureScrolled(page, 'privacy-deletion-kept', 'Safety certificates');
  await pressButton(page, 'Delete my account');
  await capture(page, 'privacy-deletion-confirmation', 'Delete your account?');
  await pressButton(page, 'Delete for good');
  await capture(page, 'privacy-deletion-done', 'Your account is closed');
});

test('deletion while loading', async ({ page }) => {
  const target = {
    session: await registerLandlord(),
    screenPath: '/account/delete',
    apiPath: '/me/deletion-preview',
  };
  await captureLoading(page, 'privacy-deletion-loading', target);
});
