import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../../tests/support/actions';
import { createPage, failWith, failWithNetworkError, getRequests } from '../../../../tests/support/mockApi';
import { renderScreen } from '../../../../tests/support/render';
import TenancyWizardScreen from '../TenancyWizardScreen';
import { createTenancy } from './createTenancy';

function renderNewWizard(api, params) {
  return renderScreen(TenancyWizardScreen, {
    params: { propertyId: 'property-1', ...params },
    api: {
      'GET /properties/property-1': { id: 'property-1', address1: '14 Albion Terrace', nation: 'england' },
      'GET /deposit-cap': { capPence: 150_000 },
      'GET /references': createPage([]),
      'GET /reference-products': { isAvailable: true, items: [] },
      ...api,
    },
  });
}

async function fillTenantAndTerms() {
  await fillField('Full name', 'Sam Reed');
  await fillField('Email', 'sam@example.test');
  await pressButton('Continue');
  await screen.findByText('No reference yet');
  await pressButton('Continue');
  await fillField('Rent', '1,300');
  await act(async () => screen.getAllByTestId('date-picker')[0].props.onSelect('2027-02-01'));
  await fillField('Deposit', '1,501');
  await screen.findByRole('button', { name: 'Use the maximum' });
}

async function editRentOfSentTenancy() {
  const tenancy = createTenancy({ status: 'awaitingSignature' });
  await renderScreen(TenancyWizardScreen, {
    params: { tenancyId: tenancy.id, stepKey: 'terms' },
    api: {
      'GET /tenancies/tenancy-1': tenancy,
      'PATCH /tenancies/tenancy-1': tenancy,
      'GET /agreements': createPage([]),
    },
  });
  await fillField('Rent', '1,400');
  await pressButton('Save and continue');
}

test('the cap can be adopted as the deposit', async () => {
  await renderNewWizard();
  await fillTenantAndTerms();

  await pressButton('Use the maximum');

  await waitFor(() => expect(screen.getByLabelText('Deposit')).toHaveDisplayValue('1,500.00'));
});

test('a failed save keeps the typed values', async () => {
  await renderNewWizard({ 'POST /tenancies': failWithNetworkError });
  await fillTenantAndTerms();

  await pressButton('Save and continue');

  expect(await screen.findByText(/couldn’t reach Fanlight/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Rent')).toHaveDisplayValue('1,300');
});

test('a server error opens the step of its field', async () => {
  await renderNewWizard({
    'POST /tenancies': failWith(422, 'duplicateTenantEmail', { field: 'tenants.0.email' }),
  });
  await fillTenantAndTerms();

  await pressButton('Save and continue');

  expect(await screen.findByText('Each tenant needs their own email address.')).toBeOnTheScreen();
});

test('an edit sends only the changed field', async () => {
  await editRentOfSentTenancy();

  await pressButton('Save changes');

  await screen.findByText('No agreement');
  expect(getRequests('PATCH /tenancies/tenancy-1').map(({ body }) => body)).toEqual([{ rentPence: 140_000 }]);
});

test('an edit is not sent until voiding the signatures is confirmed', async () => {
  await editRentOfSentTenancy();

  expect(await screen.findByText('Change the agreement?')).toBeOnTheScreen();
  expect(getRequests('PATCH /tenancies/tenancy-1')).toEqual([]);
});

test('a tenant in the route parameters fills the first step', async () => {
  await renderNewWizard({}, { tenant: { name: 'Sam Reed', email: 'sam@example.test' } });

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Sam Reed');
});
