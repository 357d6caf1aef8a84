import { openApp, pressButton, test } from '../../support/app';
import { createLetHome } from '../../support/repairs';
import { captureSubmission, fillField } from '../../support/submissions';

async function openRepair(page, subpath = '') {
  const { landlord, property, tenant } = await createLetHome();
  const details = { category: 'plumbing', urgency: 'routine', description: 'The kitchen tap drips.' };
  const repair = await tenant.post('/maintenance-requests', { propertyId: property.id, ...details });
  await openApp(page, landlord, `/maintenance-requests/${repair.id}${subpath}`);
}

test('acknowledging and fixing a repair', async ({ page }) => {
  await openRepair(page);
  await captureSubmission(page, 'repair-acknowledge', ['Acknowledge'], 'Repair acknowledged.');
  await pressButton(page, 'Repair options');
  await pressButton(page, 'Mark as fixed');
  await fillField(page, 'What was done', 'Replaced the washer.');
  await captureSubmission(page, 'repair-fixed', ['It’s fixed'], 'Marked as fixed.');
});

test('arranging a repair', async ({ page }) => {
  await openRepair(page, '/edit');
  await fillField(page, 'Contractor', 'Aire Plumbing');
  await captureSubmission(page, 'repair-arrangements', ['Save'], 'Arrangements saved.');
});
