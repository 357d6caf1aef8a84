import { createEmail, runJobs } from '../support/api';
import { openApp, pressButton, test } from '../support/app';
import { createProperty, registerLandlord, signInAsDemo } from '../support/factories';
import { getPdfText } from '../support/files';
import {
  ACCEPTED_CARD_NUMBER,
  chooseProduct,
  confirmApplicant,
  DECLINED_CARD_NUMBER,
  fillCard,
} from '../support/referencing';
import { capture, captureOffline } from '../support/screenshots';
import { fillTenant, openWizard } from '../support/tenancyWizard';

const LIST_PATH = '/services?segment=referencing';

test('references', async ({ page }) => {
  const agent = await signInAsDemo('agentAdmin');
  await runJobs();
  await openApp(page, agent, LIST_PATH);
  await capture(page, 'referencing-list', 'Noor Rahman');
  const states = {
    unpaid: 'Callum Shaw',
    progress: 'Maya Clarke',
    refund: 'Jonas Weber',
    ready: 'Noor Rahman',
  };
  for (const [state, name] of Object.entries(states)) {
    await openApp(page, agent, LIST_PATH);
    await page.getByRole('button', { name }).click();
    await capture(page, `referencing-detail-${state}`, 'Ordered, with consent');
  }
  await pressButton(page, 'Open report');
  await capture(page, 'referencing-report', getPdfText(page, 'This is a sample report'));
});

test('ordering a reference', async ({ page }) => {
  const landlord = await registerLandlord();
  await openApp(page, landlord, LIST_PATH);
  await capture(page, 'referencing-empty', 'No references yet');
  await pressButton(page, 'Attach a reference');
  await capture(page, 'referencing-attach', 'Already have one?');
  await openWizard(page, landlord, await createProperty(landlord));
  await fillTenant(page, { name: 'Sam Reed', email: createEmail('sam') });
  await pressButton(page, 'Continue');
  await capture(page, 'referencing-wizard-step', 'No reference yet');
  await pressButton(page, 'Order a reference');
  await capture(page, 'referencing-order-product', 'Credit Check Only');
  await chooseProduct(page, /Full Tenant Report/);
  await page.getByLabel('Total rent').fill('1,300');
  await capture(page, 'referencing-order-applicant');
  await confirmApplicant(page);
  await fillCard(page, DECLINED_CARD_NUMBER);
  await captureOffline(page, 'referencing-payment-offline');
  await pressButton(page, 'Pay £25.00');
  await capture(page, 'referencing-payment-declined', 'Your card was declined');
  await fillCard(page, ACCEPTED_CARD_NUMBER);
  await pressButton(page, 'Pay £25.00');
  await capture(page, 'referencing-receipt', 'Payment received');
});
