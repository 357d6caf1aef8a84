import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { failWith, getRequests } from '../../../../tests/support/mockApi';
import { renderScreen } from '../../../../tests/support/render';
import AgreementBuilderScreen from '../AgreementBuilderScreen';
import { createAgreement } from './agreementFixtures';

const TENANCY = {
  id: 'tenancy-1',
  address: { address1: '14 Albion Terrace' },
  landlordName: 'Lena Marsh',
  nation: 'england',
  isAssured: true,
  rentPeriod: 'monthly',
};
const DRAFT = createAgreement({ status: 'draft', sentAt: null });

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function renderBuilder(api, params) {
  return renderScreen(AgreementBuilderScreen, {
    params: { tenancyId: 'tenancy-1', ...params },
    api: { 'GET /tenancies/tenancy-1': TENANCY, 'POST /agreements': DRAFT, ...api },
  });
}

test('a fixed bill is sent in pence', async () => {
  const { navigations } = await renderBuilder();

  await pressControl('checkbox', /Water/);
  await pressControl('radio', /Fixed extra/);
  fireEvent.changeText(screen.getByLabelText('Amount each month'), '£1,024.10');
  await pressControl('button', 'Save and review');

  await waitFor(() => expect(navigations[0]?.name).toBe('AgreementReview'));
  expect(getRequests('POST /agreements')[0].body.bills).toEqual([
    { type: 'water', charge: 'additional', amountPence: 102_410 },
  ]);
});

test('outside England it explains why the user’s own PDF is needed', async () => {
  await renderBuilder({ 'GET /tenancies/tenancy-1': { ...TENANCY, nation: 'wales', isAssured: false } });

  await pressControl('button', 'Save and review');

  expect(await screen.findByText('Choose the PDF to sign.')).toBeOnTheScreen();
  expect(screen.getByText(/template is for assured tenancies in England/)).toBeOnTheScreen();
});

test('a missing landlord address is asked for above the filled form', async () => {
  await renderBuilder({ 'POST /agreements': failWith(422, 'landlordAddressMissing') });
  await pressControl('button', 'Add a clause');
  fireEvent.changeText(screen.getByLabelText('Clause 1'), 'No candles.');

  await pressControl('button', 'Save and review');

  expect(await screen.findByText('Your address')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('No candles.', { includeHiddenElements: true })).toBeTruthy();
});

test('a voided agreement fills in the draft that replaces it', async () => {
  const terms = { options: { extraClauses: ['No candles.'] } };
  const api = { 'GET /agreements/old': createAgreement({ id: 'old', status: 'voided', terms }) };
  await renderBuilder(api, { agreementId: 'old' });

  await pressControl('button', 'Save and review');

  await waitFor(() => expect(getRequests('POST /agreements')[0]?.body.extraClauses).toEqual(['No candles.']));
});
