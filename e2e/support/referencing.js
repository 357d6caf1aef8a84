import { anonymousClient, createEmail } from './api';
import { pressButton } from './app';

export const ACCEPTED_CARD_NUMBER = '4242424242424242';
export const DECLINED_CARD_NUMBER = '4000000000000002';

export function createReference(manager, values) {
  return manager.post('/references', {
    product: 'fullReport',
    applicantName: 'Sam Reed',
    applicantEmail: createEmail('applicant'),
    hasApplicantConsent: true,
    ...values,
  });
}

export async function createPaidReference(manager, values) {
  const { id } = await createReference(manager, values);
  const card = { number: ACCEPTED_CARD_NUMBER, expiryMonth: 12, expiryYear: 2099, cvc: '123' };
  return manager.post(`/references/${id}/pay`, { card });
}

export async function chooseProduct(page, name) {
  await page.getByRole('radio', { name }).click();
  await pressButton(page, 'Continue');
}

export async function confirmApplicant(page) {
  await page.getByRole('checkbox', { name: /has agreed/ }).click();
  await pressButton(page, 'Continue to payment');
}

export async function fillCard(page, number) {
  await page.getByLabel('Card number').fill(number);
  await page.getByLabel('Expiry date').fill('1299');
  await page.getByLabel('Security code').fill('123');
}

export async function readCharges(referenceId) {
  const { items } = await anonymousClient.get('/dev/payments/charges');
  return items.filter(({ idempotencyKey }) => idempotencyKey.startsWith(referenceId));
}

export async function readSubmissions(referenceId) {
  const { items } = await anonymousClient.get('/dev/referencing/submissions');
  return items.filter((submission) => submission.referenceId === referenceId);
}
