import { fireEvent, screen } from '@testing-library/react-native';

import { failWith } from '../../../../tests/support/mockApi';
import { createUser, renderScreen } from '../../../../tests/support/render';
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

function renderDepositForm() {
  return renderScreen(DepositProtectionScreen, {
    user: createUser('landlord'),
    params: { tenancyId: 't1' },
    api: {
      'GET /tenancies/t1/move-in': CHECKLIST,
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
