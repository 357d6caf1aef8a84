import { signIn } from '../support/api';
import { openApp, pressButton, test } from '../support/app';
import { registerLandlord, signInAsDemo } from '../support/factories';
import { chooseInspection, openRoom, rateItem } from '../support/inspections';
import { capture, captureError, captureLoading } from '../support/screenshots';

const LIST_PATH = '/inspections';

const getPhotos = (page) => page.getByRole('button', { name: 'Open photo' }).locator('img');

async function findInspectionPath(session, query) {
  return `${LIST_PATH}/${(await session.get(`${LIST_PATH}?${query}`)).items[0].id}`;
}

test('inspections: lists and reports', async ({ page }) => {
  const agent = await signInAsDemo('agentAdmin');
  const target = { session: agent, screenPath: LIST_PATH, apiPath: LIST_PATH };
  await captureLoading(page, 'inspections-loading', target);
  await captureError(page, 'inspections-error', target);
  await openApp(page, agent, LIST_PATH);
  await capture(page, 'inspections-list', '14 Albion Terrace');
  await openApp(page, agent, await findInspectionPath(agent, 'status=final&search=bishop'));
  await capture(page, 'inspection-report-hhsrs', getPhotos(page));
  await pressButton(page, 'Share with tenants');
  await capture(page, 'inspection-share', 'Which tenants');
  await openApp(page, await registerLandlord(), LIST_PATH);
  await capture(page, 'inspections-empty', 'No inspections yet');

  const tenant = await signIn('lukasz@example.test');
  await openApp(page, tenant, await findInspectionPath(tenant, ''));
  await capture(page, 'inspection-report-tenant', getPhotos(page));
});

test('inspections: rooms', async ({ page }) => {
  const agent = await signInAsDemo('agentAdmin');
  await openApp(page, agent, await findInspectionPath(agent, 'status=inProgress'));
  await capture(page, 'inspection-progress', 'Review and finalise');
  await openRoom(page, 'Kitchen');
  await capture(page, 'inspection-room', 'Last time');
  await page.setViewportSize({ width: 320, height: 568 });
  await capture(page, 'inspection-room-small');
  await page.setViewportSize({ width: 390, height: 844 });
  await pressButton(page, 'Note and photos for Walls and ceiling');
  await capture(page, 'inspection-item', 'Fair wear and tear');
  await pressButton(page, 'Back');
  await pressButton(page, 'Review and finalise');
  await capture(page, 'inspection-finalise', 'Łukasz');
});

test('inspections: offline', async ({ page }) => {
  await openApp(page, await signInAsDemo('agentAdmin'), LIST_PATH);
  await chooseInspection(page, '14 Albion Terrace', 'Mid-term');
  await capture(page, 'inspection-start', 'Start from the last inspection');
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'HHSRS' }).click();
  await pressButton(page, 'Start inspection');
  await openRoom(page, 'Physiological needs');
  await rateItem(page, 'Damp and mould', 'Poor');
  await page.getByRole('button', { name: 'Hazard found: score it' }).first().click();
  await page.getByRole('radio', { name: '1 in 200', exact: true }).click();
  for (const [outcome, name] of Object.entries({ Extreme: '2%', Severe: '10%', Serious: '20%' })) {
    await page
      .getByRole('radiogroup', { name: `${outcome} harm` })
      .getByRole('radio', { name, exact: true })
      .click();
  }
  await capture(page, 'inspection-hazard-score');
  await page.getByLabel('Action needed').fill('Fit an extractor fan.');
  await pressButton(page, 'Save score');
  await capture(page, 'inspection-hazards', 'Provisional');
  await pressButton(page, 'Back');
  await pressButton(page, 'Review and finalise');
  await pressButton(page, 'Finalise report');
  await pressButton(page, 'Finalise');
  await capture(page, 'inspection-pending', 'Finished and saved on this phone');
  await pressButton(page, 'Back');
  await pressButton(page, 'Start an inspection');
  await pressButton(page, 'Property');
  await page.getByRole('button', { name: '9 Victoria Gardens' }).click();
  await page.getByRole('radio', { name: 'HMO' }).click();
  await pressButton(page, 'Start inspection');
  await openRoom(page, 'Occupiers and sizes');
  await page.getByLabel('Bedroom 1: Floor area').fill('9.5');
  await capture(page, 'inspection-sizes', '1 of 4 done');
});
