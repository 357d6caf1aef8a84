import { createEmail } from '../../support/api';
import { openApp, test } from '../../support/app';
import { registerLandlord } from '../../support/factories';
import { attachPdf } from '../../support/files';
import { ACCEPTED_CARD_NUMBER, chooseProduct, fillCard } from '../../support/referencing';
import { captureSubmission, fillField } from '../../support/submissions';

async function fillApplicant(page) {
  await fillField(page, 'Applicant’s full name', 'Sam Reed');
  await fillField(page, 'Applicant’s email', createEmail('applicant'));
}

test('ordering and paying for a reference', async ({ page }) => {
  await openApp(page, await registerLandlord(), '/references/new');
  await chooseProduct(page, /Full Tenant Report/);
  await fillApplicant(page);
  await fillField(page, 'Total rent', '1,300');
  await page.getByRole('checkbox', { name: /has agreed/ }).click();
  await captureSubmission(page, 'reference', ['Continue to payment'], 'Card number');
  await fillCard(page, ACCEPTED_CARD_NUMBER);
  await captureSubmission(page, 'payment', ['Pay £25.00'], 'Payment received');
});

test('attaching a reference', async ({ page }) => {
  await openApp(page, await registerLandlord(), '/references/external');
  await fillApplicant(page);
  await attachPdf(page, 'Reference.pdf');
  await captureSubmission(page, 'external-reference', ['Save reference'], 'Reference saved.');
});
