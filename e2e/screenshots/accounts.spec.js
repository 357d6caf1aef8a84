import { createEmail, readInviteToken, signIn } from '../support/api';
import { openApp, pressButton, test } from '../support/app';
import {
  createProperty,
  inviteMember,
  registerAgent,
  registerLandlord,
  signInAsDemo,
} from '../support/factories';
import { capture, captureError, captureLoading, captureOffline } from '../support/screenshots';
import { enterCode, requestCode } from '../support/signInSteps';

test('sign-in', async ({ page }) => {
  await openApp(page, null);
  await capture(page, 'accounts-welcome', 'Agency admin');
  await pressButton(page, /I have an invite/);
  await capture(page, 'accounts-invite-link');
  await pressButton(page, 'Back');
  await pressButton(page, /I run a letting agency/);
  await pressButton(page, 'Email me a code');
  await capture(page, 'accounts-register-invalid', 'Enter a name.');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign in');
  await page.getByLabel('Email address').fill('sam@example.test');
  await page.context().setOffline(true);
  await pressButton(page, 'Email me a code');
  await capture(page, 'accounts-sign-in-unreachable', 'We couldn’t reach Fanlight');
  await page.context().setOffline(false);
  const code = await requestCode(page, 'sam@example.test');
  await enterCode(page, code === '482913' ? '482914' : '482913');
  await capture(page, 'accounts-code-incorrect', 'That code isn’t right');
  await pressButton(page, 'Inbox');
  await capture(page, 'accounts-dev-inbox', 'Your Fanlight sign-in code');
  await openApp(page, null);
  await pressButton(page, /Demo tenant/);
  await page.getByRole('tab', { name: 'Documents' }).waitFor();
});

test('invites', async ({ page }) => {
  const admin = await registerAgent();
  const email = createEmail('tom');
  const sendInvite = () =>
    readInviteToken(email, () => admin.post('/invites', { email, role: 'agentStaff' }));
  const revokedToken = await sendInvite();
  const token = await sendInvite();

  await openApp(page, null, `/invites/${token}`);
  await capture(page, 'accounts-invite', 'has invited you');
  await page.goto(`/invites/${revokedToken}`);
  await capture(page, 'accounts-invite-revoked', 'no longer works');
  await page.goto('/invites/unknown');
  await capture(page, 'accounts-invite-unknown', 'Invite not found');
  await openApp(page, admin, `/invites/${token}`);
  await capture(page, 'accounts-invite-wrong-address', 'another address');
  await (await signIn(email)).post(`/invites/${token}/accept`);
  await page.reload();
  await capture(page, 'accounts-invite-used', 'has been used');
  await page.route('**/preview', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), status: 'expired' } });
  });
  await page.reload();
  await capture(page, 'accounts-invite-expired', 'has expired');
});

test('account', async ({ page }) => {
  await openApp(page, await signInAsDemo('landlord'), '/account');
  await capture(page, 'accounts-account', 'Address for notices');
  await pressButton(page, /Add a role/);
  await capture(page, 'accounts-add-role', 'Agency name');
  await page.goto('/account/profile');
  await capture(page, 'accounts-profile', 'Your full name');
  await page.goto('/account/address');
  await capture(page, 'accounts-notice-address', 'Postcode');

  const admin = await registerAgent();
  const staff = await inviteMember(admin, { role: 'agentStaff' });
  await openApp(page, staff, '/agency');
  await capture(page, 'accounts-agency-as-staff', 'Amir Shah');
  await admin.delete(`/agency/staff/${staff.user.id}`);
  await capture(page, 'accounts-signed-out', 'You’ve been signed out');
  await openApp(page, await signIn(staff.email));
  await capture(page, 'accounts-removed', 'No properties');
});

test('agency settings', async ({ page }) => {
  const session = await signInAsDemo('agentAdmin');
  await openApp(page, session, '/agency');
  await capture(page, 'accounts-agency', 'Tom Whitfield');
  await captureOffline(page, 'accounts-agency-offline');
  await pressButton(page, /Tom Whitfield/);
  await capture(page, 'accounts-staff-menu', 'Make an admin');
  await pressButton(page, /Remove from the team/);
  await capture(page, 'accounts-staff-removal', 'They lose access');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Invite a colleague');
  await capture(page, 'accounts-staff-invite', 'Send invite');
  await pressButton(page, 'Close');
  await pressButton(page, /Weetwood Lane/);
  await capture(page, 'accounts-appointment', 'wants to appoint');
  await page.goto('/agency/details');
  await capture(page, 'accounts-agency-details', 'Office address');
  await page.goto('/agency/branding');
  await capture(page, 'accounts-agency-branding', 'northgate.png');
  const target = { session, screenPath: '/agency', apiPath: '/agency' };
  await captureLoading(page, 'accounts-agency-loading', target);
  await captureError(page, 'accounts-agency-error', target);
});

test('owner and agency of a property', async ({ page }) => {
  const [admin, landlord] = await Promise.all([registerAgent(), registerLandlord()]);
  await openApp(page, admin, `/properties/${(await createProperty(admin)).id}`);
  await page.getByRole('button', { name: 'Invite the owner' }).scrollIntoViewIfNeeded();
  await capture(page, 'accounts-owner');
  await pressButton(page, /Invite the owner/);
  await page.getByLabel('Email address').fill('olive@example.test');
  await capture(page, 'accounts-owner-form');
  await pressButton(page, 'Save and invite');
  await pressButton(page, /Olive Grant.*Until/);
  await capture(page, 'accounts-owner-menu', 'Resend invite');

  await openApp(page, landlord, `/properties/${(await createProperty(landlord)).id}`);
  await pressButton(page, /Appoint an agency/);
  await page.getByLabel('Agency admin’s email').fill(admin.email);
  await capture(page, 'accounts-appoint-agency');
  await pressButton(page, 'Send request');
  await page.getByRole('button', { name: 'Withdraw request' }).scrollIntoViewIfNeeded();
  await capture(page, 'accounts-appointment-pending');
});
