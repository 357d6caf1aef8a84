import { openApp, pressButton, test } from '../../support/app';
import { createLetHome } from '../../support/repairs';
import { captureSubmission, fillField } from '../../support/submissions';

test('sharing a report and commenting on it', async ({ page }) => {
  const { landlord, property } = await createLetHome();
  const { id } = await landlord.post('/inspections', { propertyId: property.id, type: 'midTerm' });
  await landlord.patch(`/inspections/${id}`, { items: [{ room: 'Kitchen', item: 'Floor', rating: 4 }] });
  await landlord.post(`/inspections/${id}/finalise`, { sharedWithTenant: false });
  await openApp(page, landlord, `/inspections/${id}`);
  await pressButton(page, /Share with tenants/);
  await page.getByRole('radio').first().click();
  await captureSubmission(page, 'report-sharing', ['Share'], /Report shared/);
  await fillField(page, 'Add a comment', 'Thank you for keeping it so well.');
  await captureSubmission(page, 'report-comment', ['Send comment'], 'Lena Marsh');
});
