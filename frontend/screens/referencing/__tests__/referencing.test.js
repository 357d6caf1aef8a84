import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../../tests/support/actions';
import { failWith, failWithNetworkError, getRequests } from '../../../../tests/support/mockApi';
import { renderScreen } from '../../../../tests/support/render';
import ReferenceDetailScreen from '../ReferenceDetailScreen';
import ReferenceOrderScreen from '../ReferenceOrderScreen';
import ReferencePaymentScreen from '../ReferencePaymentScreen';

const PAY_ROUTE = 'POST /references/reference-1/pay';
const UNPAID_REFERENCE = {
  id: 'reference-1',
  applicantName: 'Sam Reed',
  applicantEmail: 'sam@example.test',
  product: 'fullReport',
  pricePence: 2500,
  status: 'awaitingPayment',
  paymentStatus: 'pending',
  timeline: [],
};
const PAID_VALUES = { status: 'submitted', paymentStatus: 'paid', paymentId: 'ch_1', paidDate: '2027-01-10' };

function renderReferenceScreen(component, api) {
  return renderScreen(component, {
    params: { referenceId: 'reference-1' },
    api: { 'GET /references/reference-1': UNPAID_REFERENCE, ...api },
  });
}

async function submitCard() {
  await fillField('Card number', '4242424242424242');
  await fillField('Expiry date', '1230');
  await fillField('Security code', '123');
  await pressButton('Pay £25.00');
}

test('payment is disabled offline, with a message', async () => {
  const { setOnline } = await renderReferenceScreen(ReferencePaymentScreen);
  await screen.findByLabelText('Card number');

  await act(async () => setOnline(false));

  expect(screen.getByRole('button', { name: 'Pay £25.00' })).toBeDisabled();
  expect(screen.getByText(/Connect to the internet to pay/)).toBeOnTheScreen();
});

test('a mistyped card number is marked beside its field', async () => {
  await renderReferenceScreen(ReferencePaymentScreen, {
    [PAY_ROUTE]: failWith(422, 'invalidInput', { fields: { card: { number: ['Invalid'] } } }),
  });

  await submitCard();

  expect(await screen.findByText(/This doesn’t look right/)).toBeOnTheScreen();
});

test('the client does not remember the card of an unconfirmed payment', async () => {
  await renderReferenceScreen(ReferencePaymentScreen, { [PAY_ROUTE]: failWithNetworkError });
  await submitCard();
  await screen.findByText(/you won’t be charged twice/);

  await pressButton('Pay £25.00');

  await waitFor(() => expect(getRequests(PAY_ROUTE)).toHaveLength(2));
  const [firstKey, secondKey] = getRequests(PAY_ROUTE).map(({ headers }) => headers['Idempotency-Key']);
  expect(firstKey).not.toBe(secondKey);
});

test('a payment whose reply is lost still ends on the receipt', async () => {
  await renderReferenceScreen(ReferencePaymentScreen, {
    [PAY_ROUTE]: failWithNetworkError,
    'GET /references/reference-1': () => ({
      ...UNPAID_REFERENCE,
      ...(getRequests(PAY_ROUTE).length > 0 && PAID_VALUES),
    }),
  });

  await submitCard();

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
});

test('a failed reference never reads as a failed applicant', async () => {
  const reference = { ...UNPAID_REFERENCE, ...PAID_VALUES, status: 'failed', isRefundable: true };
  await renderReferenceScreen(ReferenceDetailScreen, { 'GET /references/reference-1': reference });

  expect(await screen.findByText(/says nothing about the applicant/)).toBeOnTheScreen();
  expect(screen.queryByText(/fail/i)).toBeNull();
});

test('a server without adapters shows referencing as unavailable', async () => {
  await renderScreen(ReferenceOrderScreen, {
    api: { 'GET /reference-products': { isAvailable: false, items: [] } },
  });

  expect(await screen.findByText('Referencing is unavailable')).toBeOnTheScreen();
});

function renderCompletedReference(applicantTenancyId) {
  const reference = { ...UNPAID_REFERENCE, ...PAID_VALUES, status: 'completed', propertyId: 'property-1' };
  return renderReferenceScreen(ReferenceDetailScreen, {
    'GET /references/reference-1': { ...reference, applicantTenancyId },
  });
}

test('a completed reference starts a tenancy with its applicant', async () => {
  const { navigations } = await renderCompletedReference(null);

  await pressButton(/^Set up their tenancy/);

  const tenant = { name: 'Sam Reed', email: 'sam@example.test' };
  expect(navigations).toMatchObject([
    { name: 'TenancyWizard', params: { propertyId: 'property-1', tenant } },
  ]);
});

test('an applicant who became a tenant has no erase button', async () => {
  await renderCompletedReference('tenancy-1');

  await screen.findByText('Open their tenancy');

  expect(screen.queryByText('Erase this applicant')).toBeNull();
});
