import { fireEvent, screen } from '@testing-library/react-native';

import { failWith } from '../../../../tests/support/mockApi';
import { createUser, renderScreen } from '../../../../tests/support/render';
import { createTenancy } from '../../tenancies/__tests__/createTenancy';
import DepositProtectionScreen from '../DepositProtectionScreen';

const CHECKLIST = {
  tenancyId: 't1',
  items: [{ key: 'depositProtected', dueDate: '2027-01-30', doneDate: null, isOverdue: false }],
  record: {
    depositReceivedDate: '2027-01-01',
    depositScheme: null,
    depositReference: null,
    depositProtectedDate: '2027-01-02',
    prescribedInformationDate: null,
  },
};

function renderDepositForm(recordChanges) {
  return renderScreen(DepositProtectionScreen, {
    user: createUser('landlord'),
    params: { tenancyId: 't1' },
    api: {
      'GET /tenancies/t1': createTenancy({ id: 't1', nation: 'england' }),
      'GET /tenancies/t1/move-in': { ...CHECKLIST, record: { ...CHECKLIST.record, ...recordChanges } },
      'PATCH /tenancies/t1/move-in': failWith(422, 'depositDetailMissing', { field: 'depositScheme' }),
    },
  });
}

test('the deadline is shown', async () => {
  await renderDepositForm();

  expect(await screen.findByText('Deadline: 30 January 2027')).toBeOnTheScreen();
});

test('a refused save keeps the typed reference', async () => {
  await renderDepositForm();

  fireEvent.changeText(await screen.findByLabelText('Scheme reference'), 'EW123');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Add this to record the deposit as protected.');

  expect(screen.getByDisplayValue('EW123')).toBeOnTheScreen();
});

test('a scheme reference is not saved without the date of protection', async () => {
  await renderDepositForm({ depositReference: 'EW123', depositProtectedDate: null });

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Choose the date on the scheme’s certificate.')).toBeOnTheScreen();
});

test('a home in England is not offered Scottish schemes', async () => {
  await renderDepositForm();
  await screen.findByText(/Albion/);

  fireEvent.press(screen.getByRole('button', { name: 'Scheme' }));

  expect(await screen.findByText('Tenancy Deposit Scheme')).toBeOnTheScreen();
  expect(screen.queryByText('SafeDeposits Scotland')).toBeNull();
});
