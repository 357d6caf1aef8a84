import { createEmail, readInviteToken, signIn } from '../../support/api';
import { openApp, pressButton, test } from '../../support/app';
import { createProperty, registerAgent, registerLandlord } from '../../support/factories';
import { captureSubmission, fillAddress, fillField } from '../../support/submissions';

test('requesting a sign-in code', async ({ page }) => {
  await openApp(page, null, '/sign-in');
  await fillField(page, 'Email address', createEmail('landlord'));
  await captureSubmission(page, 'sign-in', ['Email me a code'], 'Enter your code');
});

test('accepting an invite', async ({ page }) => {
  const admin = await registerAgent();
  const email = createEmail('tom');
  const token = await readInviteToken(email, () => admin.post('/invites', { email, role: 'agentStaff' }));
  await openApp(page, await signIn(email), `/invites/${token}`);
  await fillField(page, 'Your full name', 'Tom Whitfield');
  await captureSubmission(page, 'invite', ['Accept invite'], 'Invite accepted.');
});

test('saving a profile', async ({ page }) => {
  await openApp(page, await registerLandlord(), '/account/profile');
  await fillField(page, 'Your full name', 'Lena Marsh-Hill');
  await captureSubmission(page, 'profile', [/^Save/], 'Profile saved.');
});

test('saving the address for notices', async ({ page }) => {
  await openApp(page, await registerLandlord(), '/account/address');
  await fillAddress(page);
  await captureSubmission(page, 'notice-address', ['Save'], 'Address saved.');
});

test('adding a role', async ({ page }) => {
  await openApp(page, await registerLandlord(), '/account');
  await pressButton(page, /Add a role/);
  await fillField(page, 'Agency name', 'Marsh Lettings');
  await captureSubmission(page, 'add-role', ['Add role'], 'Set up your agency');
});

test('saving agency details', async ({ page }) => {
  await openApp(page, await registerAgent(), '/agency/details');
  await fillAddress(page);
  await captureSubmission(page, 'agency-details', ['Save'], 'Agency details saved.');
});

test('saving agency branding', async ({ page }) => {
  await openApp(page, await registerAgent(), '/agency/branding');
  await fillField(page, 'Footer', 'Harbour Lettings Ltd, company 01234567');
  await captureSubmission(page, 'agency-branding', ['Save'], 'New PDFs will use this');
});

test('inviting a colleague', async ({ page }) => {
  await openApp(page, await registerAgent(), '/agency');
  await pressButton(page, 'Invite a colleague');
  await fillField(page, 'Email address', 'tom@example.test');
  await captureSubmission(page, 'staff-invite', ['Send invite'], 'Invite sent to');
});

test('inviting an owner', async ({ page }) => {
  const agent = await registerAgent();
  await openApp(page, agent, `/properties/${(await createProperty(agent)).id}`);
  await pressButton(page, /Invite the owner/);
  await fillField(page, 'Email address', 'olive@example.test');
  await captureSubmission(page, 'owner', ['Save and invite'], 'Invite sent.');
});

test('appointing an agency', async ({ page }) => {
  const [admin, landlord] = await Promise.all([registerAgent(), registerLandlord()]);
  await openApp(page, landlord, `/properties/${(await createProperty(landlord)).id}`);
  await pressButton(page, /Appoint an agency/);
  await fillField(page, 'Agency admin’s email', admin.email);
  await captureSubmission(page, 'appointment-request', ['Send request'], 'Request sent.');

  const { items } = await admin.get('/appointments');
  await openApp(page, admin, `/appointments/${items[0].id}`);
  await captureSubmission(page, 'appointment', ['Accept'], 'now manages this property');
});

test('requesting an export', async ({ page }) => {
  await openApp(page, await registerLandlord(), '/account/data');
  await captureSubmission(page, 'export', ['Prepare my export'], 'Save or share the ZIP');
});

test('deleting an account', async ({ page }) => {
  await openApp(page, await registerLandlord(), '/account/delete');
  await captureSubmission(
    page,
    'deletion',
    ['Delete my account', 'Delete for good'],
    'Your account is closed.',
  );
});
