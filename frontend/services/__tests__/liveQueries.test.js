import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { refreshEventQueries, refreshNotificationQueries } from '../liveQueries';

const QUERY_KEYS = [
  ['agreements', 'record-1'],
  ['agreements', 'record-2'],
  ['maintenanceRequests', 'list', {}],
  ['dashboard'],
];

function createFilledClient() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  QUERY_KEYS.forEach((queryKey) => queryClient.setQueryData(queryKey, {}));
  return queryClient;
}

const getInvalidatedKeys = (queryClient) =>
  QUERY_KEYS.filter((queryKey) => queryClient.getQueryState(queryKey).isInvalidated);

test('record.updated invalidates only the queries of that record', async () => {
  const queryClient = createFilledClient();

  await refreshEventQueries(queryClient, 'record.updated', { id: 'record-1' });

  expect(getInvalidatedKeys(queryClient)).toEqual([['agreements', 'record-1']]);
});

test('a notification invalidates its collection and the dashboard', async () => {
  const queryClient = createFilledClient();

  await refreshNotificationQueries(queryClient, {
    category: 'maintenance',
    path: '/maintenance-requests/request-1',
    refId: 'request-1',
  });

  expect(getInvalidatedKeys(queryClient)).toEqual([['maintenanceRequests', 'list', {}], ['dashboard']]);
});

test('an event during the first fetch causes a second fetch', async () => {
  const queryClient = createFilledClient();
  const queryFn = jest.fn().mockResolvedValueOnce('before').mockResolvedValue('after');
  const unsubscribe = new QueryObserver(queryClient, { queryKey: ['threads'], queryFn }).subscribe(() => {});

  await refreshEventQueries(queryClient, 'message.new', { threadId: 'thread-1' });
  unsubscribe();

  expect(queryClient.getQueryData(['threads'])).toBe('after');
});
