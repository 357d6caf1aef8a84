import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPage, failWith, getRequests } from '../../../../tests/support/mockApi';
import { createUser, renderScreen } from '../../../../tests/support/render';
import ChatScreen from '../ChatScreen';

const SEND_ROUTE = 'POST /threads/thread-1/messages';
const THREAD = {
  id: 'thread-1',
  contextType: 'tenancy',
  address1: '14 Albion Terrace',
  managerName: 'Harbour Lettings',
  tenantNames: ['Lena Marsh'],
  members: [{ id: 'user-1', name: 'Lena Marsh', role: 'tenant' }],
  isClosed: false,
  unreadCount: 0,
};
const MESSAGE = {
  id: 'message-1',
  senderId: 'user-2',
  senderName: 'Amir Shah',
  senderRole: 'agentStaff',
  body: 'Your key is ready',
  sentAt: '2026-03-10T09:00:00Z',
};

async function renderChat(threadValues, api) {
  const result = await renderScreen(ChatScreen, {
    user: createUser('tenant'),
    params: { threadId: 'thread-1' },
    api: {
      'GET /threads/thread-1': { ...THREAD, ...threadValues },
      'GET /threads/thread-1/messages': ({ params }) => createPage(params?.after ? [] : [MESSAGE]),
      ...api,
    },
  });
  await screen.findByText(MESSAGE.body);
  return result;
}

function sendMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('opening an unread thread marks it read up to the newest message', async () => {
  await renderChat({ unreadCount: 1 });

  await waitFor(() =>
    expect(getRequests('POST /threads/thread-1/read')[0]?.body).toEqual({ messageId: 'message-1' }),
  );
});

test('a message written offline is pending', async () => {
  const { setOnline } = await renderChat();
  await setOnline(false);

  sendMessage('Thank you');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(getRequests(SEND_ROUTE)).toEqual([]);
});

test('a refused message keeps its text and shows the cause', async () => {
  await renderChat({}, { [SEND_ROUTE]: failWith(409, 'threadClosed') });

  sendMessage('Thank you');

  expect(await screen.findByText(/This tenancy has ended/)).toBeOnTheScreen();
  expect(screen.getByText('Thank you')).toBeOnTheScreen();
});

test('a message of 4,001 characters is refused with the limit', async () => {
  await renderChat();

  fireEvent.changeText(screen.getByLabelText('Message'), '😀'.repeat(4001));

  expect(
    await screen.findByText('A message can have up to 4,000 characters. Remove 1 character.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a former tenant has no composer', async () => {
  await renderChat({ isClosed: true });

  expect(screen.queryByLabelText('Message')).toBeNull();
});
