import { createPage, getRequests, mockApi } from '../../../tests/support/mockApi';
import { fetchRecentMessages } from '../messagingService';

const ROUTE = 'GET /threads/thread-1/messages';

const createMessages = (...ids) => ids.map((id) => ({ id }));
const createCache = (loadedAt) => ({ ...createPage(createMessages('b', 'a')), loadedAt });

test('messages after the cached ones are added, newest first', async () => {
  mockApi({ [ROUTE]: ({ params }) => createPage(params.after === 'b' ? createMessages('c', 'd') : []) });

  const { items } = await fetchRecentMessages('thread-1', createCache(Date.now()));

  expect(items).toEqual(createMessages('d', 'c', 'b', 'a'));
});

test('a gap of more than one page is replaced by the latest page', async () => {
  mockApi({ [ROUTE]: ({ params }) => createPage(createMessages(params?.after ? 'c' : 'z'), 'cursor') });

  const { items } = await fetchRecentMessages('thread-1', createCache(Date.now()));

  expect(items).toEqual(createMessages('z'));
});

test('an old cache is reloaded without after', async () => {
  mockApi({ [ROUTE]: createPage([]) });

  await fetchRecentMessages('thread-1', createCache(0));

  expect(getRequests(ROUTE).map(({ params }) => params?.after)).toEqual([undefined]);
});
