import { getNoticeBadge } from '../rentNotices';

const SERVED_NOTICE = { status: 'served', isOpen: true, serviceMethod: 'email' };

test.each([
  ['a manager', { isCaller: false, response: null }, 'Served'],
  ['a tenant who has not answered', { isCaller: true, response: null }, 'For you to answer'],
  ['a joint tenant who has accepted', { isCaller: true, response: 'accepted' }, 'You accepted'],
])('the badge of a served notice for %s', (_reader, recipient, expectedLabel) => {
  expect(getNoticeBadge({ ...SERVED_NOTICE, recipients: [recipient] }).label).toBe(expectedLabel);
});
