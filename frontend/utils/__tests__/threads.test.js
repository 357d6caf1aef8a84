import { buildChatRows, formatMessagePreview } from '../threads';

const USER = { id: 'user-1' };

test('a day starts at midnight in London, not in UTC', () => {
  const messages = ['2027-06-01T23:30:00Z', '2027-06-01T22:30:00Z', '2027-06-01T09:00:00Z'].map((sentAt) => ({
    sentAt,
  }));

  expect(buildChatRows(messages, [], USER).map((row) => row.startsDay)).toEqual([true, false, true]);
});

test('a queued message is hidden once the server has returned it', () => {
  const sentAt = '2027-06-01T09:00:00Z';
  const entries = ['a', 'b'].map((clientId) => ({
    id: `entry-${clientId}`,
    createdAt: sentAt,
    body: { clientId },
  }));

  const rows = buildChatRows([{ id: 'message-a', clientId: 'a', sentAt }], entries, USER);

  expect(rows.map((row) => row.id)).toEqual(['entry-b', 'message-a']);
});

test.each([
  ['Sam Okafor', 'Sam: On my way'],
  ['Aire Gas', 'Aire Gas: On my way'],
])('the preview of a message from %s is "%s"', (senderName, expectedPreview) => {
  const thread = { supplierName: 'Aire Gas', lastMessage: { senderName, body: 'On my way' } };

  expect(formatMessagePreview(thread, USER)).toBe(expectedPreview);
});
