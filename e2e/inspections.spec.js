import { expect, getVisibleText, openApp, pressButton, test } from './support/app';
import { createActiveTenancy, createProperty, registerAgent } from './support/factories';
import { getPdfText } from './support/files';
import { chooseInspection, finaliseAndShare, openRoom, rateItem } from './support/inspections';
import { addPhotos, createLetHome } from './support/repairs';

const FOOTER = 'Harbour Lettings Ltd, company 01234567';

test('acceptance check 11: the tenant sees a shared inspection’s PDF with the agency footer', async ({
  page,
}) => {
  const agent = await registerAgent();
  await agent.patch('/agency', { reportFooter: FOOTER });
  const property = await createProperty(agent);
  const { tenant } = await createActiveTenancy(agent, property);

  await openApp(page, agent, '/inspections');
  await chooseInspection(page, property.address1, 'Mid-term');
  await pressButton(page, 'Start inspection');
  await openRoom(page, 'Kitchen');
  await rateItem(page, 'Sink and taps', 'Poor');
  await pressButton(page, 'Mark the rest as good');
  await pressButton(page, 'Back');
  await finaliseAndShare(page, 'Tia Novak');
  await pressButton(page, 'Log as a repair');
  await expect(page.getByRole('button', { name: 'View repair' })).toBeVisible();

  await openApp(page, tenant, '/home');
  await page.getByRole('button', { name: 'Mid-term inspection' }).click();
  await page.getByLabel('Add a comment').fill('The tap has dripped since March.');
  await pressButton(page, 'Send comment');
  await expect(getVisibleText(page, 'Tia Novak')).toBeVisible();
  await pressButton(page, 'Open the PDF report');
  await expect(getPdfText(page, FOOTER).first()).toBeVisible();
});

test('an inspection made offline, with a restart in the middle, arrives whole', async ({ page }) => {
  const { landlord, property } = await createLetHome();
  const propertiesResponse = page.waitForResponse(/\/properties\?.*status=active/);
  await openApp(page, landlord, '/inspections');
  await (await propertiesResponse).finished();

  await page.context().setOffline(true);
  await chooseInspection(page, property.address1, 'Mid-term');
  await pressButton(page, 'Start inspection');
  await openRoom(page, 'Kitchen');
  await pressButton(page, 'Note and photos for Floor');
  await page.getByLabel('Note on Floor').fill('Cracked tile');
  await addPhotos(page, 2);
  await expect(page.getByRole('button', { name: 'Open photo 2' })).toBeVisible();
  await rateItem(page, 'Floor', 'Poor');
  await expect(getVisibleText(page, '1 of 8 done')).toBeVisible();

  // The browser needs its network to reload the app, so only the API stays unreachable meanwhile.
  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort());
  await page.context().setOffline(false);
  await page.goto(new URL('/inspections', page.url()).href);
  await page.getByRole('button', { name: /Pending/ }).click();
  await openRoom(page, 'Kitchen');
  await expect(getVisibleText(page, 'Cracked tile')).toBeVisible();
  await page.context().setOffline(true);
  await page.unrouteAll();

  await pressButton(page, 'Mark the rest as good');
  await pressButton(page, 'Room options');
  await pressButton(page, 'Rename room');
  await page.getByLabel('Room name').fill('Kitchen diner');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Kitchen diner')).toBeVisible();
  await pressButton(page, 'Back');
  await finaliseAndShare(page, 'Everyone living there now');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  expect((await landlord.get('/inspections')).items).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Open the PDF report' })).toBeVisible();
  const { items: reports } = await landlord.get('/inspections');
  expect(reports).toMatchObject([{ status: 'final', sharedWithTenant: true, inspectedCount: 8 }]);
  const { items } = await landlord.get(`/inspections/${reports[0].id}`);
  expect(items.filter(({ needsAction }) => needsAction)).toMatchObject([
    {
      room: 'Kitchen diner',
      item: 'Floor',
      note: 'Cracked tile',
      photoFileIds: [expect.any(String), expect.any(String)],
    },
  ]);
});
