import {
  formatDate,
  formatRelativeDate,
  formatShortDate,
  formatTime,
  getDaysUntil,
  getLondonDate,
} from './dates';
import { isManager } from './roles';
import { formatList, joinDetails } from './text';

/** Return the `title` and `subtitle` of `thread`, which name the other party from `user`'s side. */
export function getThreadLabels(thread, user) {
  const subtitle = joinDetails(thread.subject, thread.roomName, thread.address1);
  if (thread.contextType === 'property')
    return { title: thread.address1, subtitle: 'Landlord and agency only' };
  if (!isManager(user)) return { title: thread.managerName, subtitle };
  return { title: thread.supplierName ?? formatList(thread.tenantNames), subtitle };
}

/** "You: See you then", "Tom: Sent an attachment". A sender who is the thread's supplier keeps their whole name. */
export function formatMessagePreview({ lastMessage: { body, senderId, senderName }, supplierName }, user) {
  const shortName = senderName === supplierName ? senderName : senderName.split(' ')[0];
  const sender = senderId === user.id ? 'You' : shortName;
  const text = body.replace(/\s+/g, ' ') || 'Sent an attachment';
  return sender ? `${sender}: ${text}` : text;
}

/** "14:05", "Yesterday" or "10 Mar 2027". */
export function formatActivityTime(instant) {
  const dayCount = getDaysUntil(instant);
  if (dayCount === 0) return formatTime(instant);
  return dayCount === -1 ? 'Yesterday' : formatShortDate(instant);
}

/** "Today", "Yesterday" or "10 March 2027". */
export function formatDayHeading(instant) {
  return [0, -1].includes(getDaysUntil(instant)) ? formatRelativeDate(instant) : formatDate(instant);
}

function convertEntryToMessage(entry, user) {
  const file = entry.body.attachmentFileId?.upload.file;
  return {
    id: entry.id,
    clientId: entry.body.clientId,
    senderId: user.id,
    body: entry.body.body,
    sentAt: new Date(entry.createdAt).toISOString(),
    attachment: file ?? null,
    entry,
  };
}

/**
 * Return the rows of a chat, newest first: the queue's unconfirmed `entries`, then `messages`.
 * A row is a message with `startsDay` and `startsGroup`, and with `entry` while it is queued.
 */
export function buildChatRows(messages, entries, user) {
  const confirmedClientIds = new Set(messages.map((message) => message.clientId));
  const queuedMessages = entries
    .filter((entry) => !confirmedClientIds.has(entry.body.clientId))
    .map((entry) => convertEntryToMessage(entry, user))
    .reverse();
  const rows = [...queuedMessages, ...messages];
  const dates = rows.map((row) => getLondonDate(row.sentAt));

  return rows.map((row, index) => {
    const startsDay = dates[index] !== dates[index + 1];
    return { ...row, startsDay, startsGroup: startsDay || row.senderId !== rows[index + 1].senderId };
  });
}
