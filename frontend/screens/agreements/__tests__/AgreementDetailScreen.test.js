import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPage, getRequests } from '../../../../tests/support/mockApi';
import { createUser, renderScreen } from '../../../../tests/support/render';
import AgreementDetailScreen from '../AgreementDetailScreen';
import { createAgreement, createPdfHandlers, createSigner } from './agreementFixtures';

const VOID_ROUTE = 'POST /agreements/agreement-1/void';

function renderDetail(role, agreement) {
  return renderScreen(AgreementDetailScreen, {
    user: createUser(role),
    params: { agreementId: agreement.id },
    api: {
      'GET /agreements/agreement-1': agreement,
      'GET /agreements': createPage([agreement]),
      [VOID_ROUTE]: agreement,
      ...createPdfHandlers('file-1'),
    },
  });
}

test('a tenant can sign but not manage', async () => {
  await renderDetail('tenant', createAgreement());

  expect(await screen.findByRole('button', { name: 'Read and sign' })).toBeOnTheScreen();
  expect(screen.queryByText('Void the agreement')).toBeNull();
});

test('voiding waits for confirmation', async () => {
  await renderDetail('landlord', createAgreement());

  fireEvent.press(await screen.findByText('Void the agreement'));
  const confirmButton = await screen.findByRole('button', { name: 'Void agreement' });
  expect(getRequests(VOID_ROUTE)).toEqual([]);
  fireEvent.press(confirmButton);

  await waitFor(() => expect(getRequests(VOID_ROUTE)).toHaveLength(1));
});

test('a declined agreement shows the reason and offers a new one', async () => {
  const signers = [createSigner('Siân', { declinedAt: '2027-01-11T09:00:00Z', declineReason: 'Wrong rent' })];
  await renderDetail('landlord', createAgreement({ status: 'voided', voidReason: 'declined', signers }));

  expect(await screen.findByText('Siân declined: “Wrong rent”')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Start a new agreement' })).toBeOnTheScreen();
});
