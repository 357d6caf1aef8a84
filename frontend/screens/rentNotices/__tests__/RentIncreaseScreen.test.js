import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { failWith, getRequests, mockApi } from '../../../../tests/support/mockApi';
import { renderScreen } from '../../../../tests/support/render';
import { createTenancy } from '../../tenancies/__tests__/createTenancy';
import RentIncreaseScreen from '../RentIncreaseScreen';

const VALIDATE_ROUTE = 'POST /rent-notices/validate';
const VALID_ASSESSMENT = {
  violations: [],
  servedDate: '2027-01-10',
  earliestServedDate: '2027-01-10',
  noticeEndDate: '2027-03-10',
  intervalEndDate: '2026-06-10',
  earliestEffectiveDate: '2027-03-10',
  nextValidEffectiveDate: '2027-03-10',
};
const DEFAULTS = {
  serviceOptions: ['email', 'handDelivery'].map((method) => ({
    method,
    violations: method === 'email' ? ['emailServiceNotAllowed'] : [],
    earliestServedDate: '2027-01-10',
    earliestEffectiveDate: '2027-03-10',
  })),
  openNoticeId: null,
  isIncreaseHistoryEditable: false,
  erasedParties: [],
  jointLandlordNames: [],
  charges: [],
};

const getButton = (name) => screen.getByRole('button', { name });

function renderIncrease({ tenancy, defaults, api } = {}) {
  return renderScreen(RentIncreaseScreen, {
    params: { tenancyId: 'tenancy-1' },
    api: {
      'GET /tenancies/tenancy-1': createTenancy(tenancy),
      'GET /tenancies/tenancy-1/rent-notice-defaults': { ...DEFAULTS, ...defaults },
      [VALIDATE_ROUTE]: VALID_ASSESSMENT,
      ...api,
    },
  });
}

async function advanceToStep(stepNumber) {
  fireEvent.changeText(await screen.findByLabelText('New rent'), '1,400');
  for (let nextNumber = 2; nextNumber <= stepNumber; nextNumber += 1) {
    await waitFor(() => expect(getButton('Continue')).toBeEnabled());
    await act(async () => fireEvent.press(getButton('Continue')));
    await screen.findByText(`Step ${nextNumber} of 5`);
  }
}

async function signAndServe() {
  fireEvent.changeText(screen.getByLabelText('Your full name'), 'Lena Marsh');
  const points = [10, 10, 200].map((x) => ({ x, y: 20 }));
  await act(async () => fireGestureHandler(getByGestureTestId('signature-gesture'), points));
  await act(async () => fireEvent.press(getButton('Serve notice')));
}

test('the change is shown in pounds and per cent while typing', async () => {
  await renderIncrease();

  fireEvent.changeText(await screen.findByLabelText('New rent'), '1,400');

  expect(screen.getByText('Up £100.00 (7.7%)')).toBeOnTheScreen();
});

test('the past increases of an already signed tenancy must be confirmed', async () => {
  await renderIncrease({ defaults: { isIncreaseHistoryEditable: true } });
  fireEvent.changeText(await screen.findByLabelText('New rent'), '1,400');

  fireEvent.press(getButton('Continue'));

  expect(await screen.findByText(/a wrong date makes the notice void/)).toBeOnTheScreen();
});

test('a notice is served by the first available method', async () => {
  await renderIncrease({ api: { 'POST /rent-notices': { id: 'notice-1' } } });
  await advanceToStep(5);

  await signAndServe();

  await waitFor(() => expect(getRequests('POST /rent-notices')).toHaveLength(1));
  expect(getRequests('POST /rent-notices')[0].body).toMatchObject({
    proposedRentPence: 140_000,
    effectiveDate: '2027-03-10',
    serviceMethod: 'handDelivery',
    servedDate: '2027-01-10',
    typedName: 'Lena Marsh',
  });
});

test('a date that becomes invalid before service is explained with a fix', async () => {
  await renderIncrease({ api: { 'POST /rent-notices': failWith(422, 'noticeInvalid') } });
  await advanceToStep(5);
  const violations = ['noticePeriodTooShort'];
  mockApi({ [VALIDATE_ROUTE]: { ...VALID_ASSESSMENT, violations, nextValidEffectiveDate: '2027-04-10' } });

  await signAndServe();

  expect(await screen.findByRole('button', { name: 'Start on 10 April 2027' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Your full name')).toHaveDisplayValue('Lena Marsh');
});

test('serving is disabled offline, with a message', async () => {
  const { setOnline } = await renderIncrease();
  await advanceToStep(5);

  await act(async () => setOnline(false));

  expect(getButton('Serve notice')).toBeDisabled();
  expect(screen.getByText(/Connect to the internet to serve a notice/)).toBeOnTheScreen();
});

test('a Welsh tenancy is told why Form 4A does not apply', async () => {
  await renderIncrease({ tenancy: { nation: 'wales', isAssured: false } });

  expect(await screen.findByText(/In Wales, serve form RHW12/)).toBeOnTheScreen();
});
