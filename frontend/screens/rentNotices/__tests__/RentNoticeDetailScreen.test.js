import { fireEvent, screen } from '@testing-library/react-native';

import { createUser, renderScreen } from '../../../../tests/support/render';
import RentNoticeDetailScreen from '../RentNoticeDetailScreen';

function renderNotice(role, values) {
  const notice = {
    id: 'notice-1',
    status: 'served',
    isOpen: true,
    rentPeriod: 'monthly',
    currentRentPence: 130_000,
    proposedRentPence: 140_000,
    serviceMethod: 'post',
    servedDate: '2027-01-12',
    effectiveDate: '2027-04-10',
    pdfFileId: 'file-1',
    recipients: [],
    actions: ['respond'],
    timeline: [],
    ...values,
  };
  return renderScreen(RentNoticeDetailScreen, {
    user: createUser(role),
    params: { noticeId: notice.id },
    api: {
      'GET /rent-notices/notice-1': notice,
      'GET /files/file-1/metadata': { name: 'Form 4A.pdf', mime: 'application/pdf', sizeBytes: 44_000 },
    },
  });
}

test('a tenant is told that the app shows only a copy', async () => {
  await renderNotice('tenant');

  expect(
    await screen.findByText(/formal notice is the one sent to you by post on 12 January 2027/),
  ).toBeOnTheScreen();
});

test('a tenant is told that challenging is not a tribunal application', async () => {
  await renderNotice('tenant');

  fireEvent.press(await screen.findByRole('button', { name: 'Challenge' }));

  expect(await screen.findByText(/not an application to the tribunal.*MR1.*9 April 2027/)).toBeOnTheScreen();
});

test('a manager is offered a new notice when service failed', async () => {
  await renderNotice('landlord', { status: 'notServed', isOpen: false, actions: [] });

  expect(await screen.findByRole('button', { name: 'Serve a new notice' })).toBeOnTheScreen();
});
