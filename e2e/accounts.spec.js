import { createEmail, readInviteToken, readSignInCode, signIn } from './support/api';
import { expect, openApp, pressButton, test } from './support/app';
import { createProperty, inviteMember, registerAgent, registerLandlord } from './support/factories';
import { enterCode, signInThroughScreens } from './support/signInSteps';

const confirmDialog = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('acceptance check 10: removed staff are refused and their property list is empty', async ({ page }) => {
  const admin = await registerAgent();
  await createProperty(admin, { address1: '12 Albion Street' });
  const staff = await inviteMember(admin, { name: 'Tom Reed', role: 'agentStaff' });
  expect((await staff.get('/properties')).items).toHaveLength(1);

  await openApp(page, admin, '/agency');
  await pressButton(page, /Tom Reed/);
  await pressButton(page, /Remove from the team/);
  await confirmDialog(page, 'Remove');
  await expect(page.getByText('Tom Reed has been removed.')).toBeVisible();

  expect((await staff.send('GET', '/properties')).status).toBe(401);
  expect((await (await signIn(staff.email)).get('/properties')).items).toEqual([]);
  await openApp(page, null);
  await signInThroughScreens(page, staff.email);
  await expect(page.getByText('No properties')).toBeVisible();
  await expect(page.getByText('You’re no longer on the team at Harbour Lettings')).toBeVisible();
});

test('a removed member’s app signs out and clears the agency’s cached data', async ({ page }) => {
  const admin = await registerAgent();
  const staff = await inviteMember(admin, { role: 'agentStaff' });
  await openApp(page, staff, '/agency');
  await expect.poll(() => readStorage(page)).toContain(admin.email);

  await admin.delete(`/agency/staff/${staff.user.id}`);

  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(admin.email);
});

test('an invited colleague joins from a session of another address', async ({ page }) => {
  const admin = await registerAgent();
  const email = createEmail('staff');
  await openApp(page, admin, '/agency');
  await pressButton(page, 'Invite a colleague');
  await page.getByLabel('Email address').fill(email);
  const token = await readInviteToken(email, () => pressButton(page, 'Send invite'));

  await page.goto(`/invites/${token}`);
  await pressButton(page, 'Use the invited address');
  await confirmDialog(page, 'Sign out');
  await page.getByLabel('Your full name').fill('Łukasz Żak');
  await enterCode(page, await readSignInCode(email, () => pressButton(page, 'Accept invite')));
  await expect(page.getByRole('tab', { name: 'Properties' })).toBeVisible();

  await page.goto(`/invites/${token}`);
  await expect(page.getByText('This invite has been used')).toBeVisible();
});

test('a landlord adds an agency role and switches back', async ({ page }) => {
  const landlord = await registerLandlord();
  await openApp(page, landlord, '/account');
  await pressButton(page, /Add a role/);
  await page.getByLabel('Agency name').fill('A & B <Lettings>');
  await pressButton(page, 'Add role');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect((await landlord.get('/me')).agencyName).toBe('A & B <Lettings>');

  await page.goto('/account');
  await pressButton(page, /^Landlord/);

  await expect(page.getByText('Switched to landlord.')).toBeVisible();
  expect((await landlord.get('/me')).role).toBe('landlord');
});

test('a landlord appoints an agency, which accepts and later ends the appointment', async ({ page }) => {
  const [landlord, admin] = await Promise.all([registerLandlord(), registerAgent()]);
  const propertyPath = `/properties/${(await createProperty(landlord)).id}`;
  await openApp(page, landlord, propertyPath);
  await pressButton(page, /Appoint an agency/);
  await page.getByLabel('Agency admin’s email').fill(admin.email);
  await pressButton(page, 'Send request');
  await expect(page.getByText('Waiting for the agency')).toBeVisible();

  await openApp(page, admin, '/agency');
  await pressButton(page, /12 Albion Street/);
  await pressButton(page, 'Accept');
  await pressButton(page, /Lena Marsh.*Has access/);
  await pressButton(page, /End the appointment/);
  await confirmDialog(page, 'End appointment');

  await expect(page.getByText('The appointment has ended.')).toBeVisible();
  expect((await admin.send('GET', propertyPath)).status).toBe(403);
  expect((await landlord.get(propertyPath)).agencyId).toBeNull();
});
