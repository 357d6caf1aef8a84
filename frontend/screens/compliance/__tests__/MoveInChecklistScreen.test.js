import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../tests/support/actions';
import { renderScreen } from '../../../../tests/support/render';
import { createTenancy } from '../../tenancies/__tests__/createTenancy';
import MoveInChecklistScreen from '../MoveInChecklistScreen';

const GAS_DUTY = {
  key: 'gasSafetyGiven',
  label: 'Gas safety record given',
  dueDate: '2025-06-10',
  doneDate: null,
  isOverdue: true,
};

function renderChecklist(tenancyValues) {
  return renderScreen(MoveInChecklistScreen, {
    params: { tenancyId: 'tenancy-1' },
    api: {
      'GET /tenancies/tenancy-1': createTenancy({ createdAt: '2027-01-10T12:00:00Z', ...tenancyValues }),
      'GET /tenancies/tenancy-1/move-in': { items: [GAS_DUTY], record: {} },
      'GET /properties/property-1/certificates': { items: [] },
    },
  });
}

test.each([
  [false, 'Overdue since 10 June 2025'],
  [true, 'Not recorded. It was due by 10 June 2025'],
])('a past duty with isAlreadySigned %s reads "%s"', async (isAlreadySigned, expectedText) => {
  await renderChecklist({ isAlreadySigned });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a certificate without a copy on file can be uploaded from its duty', async () => {
  const { navigations } = await renderChecklist();

  await pressButton(/^Gas safety record given/);
  await pressButton('Upload a copy to send');

  expect(navigations).toMatchObject([{ name: 'CertificateUpload', params: { kind: 'gasSafety' } }]);
});
