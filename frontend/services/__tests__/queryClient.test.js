import { ApiError } from '../ApiError';
import { createQueryClient } from '../queryClient';

async function refetchWithStatus(status) {
  const queryClient = createQueryClient({ onForbidden: () => {} });
  queryClient.setQueryData(['properties', 'a'], { id: 'a' });
  queryClient.setQueryData(['properties', 'list', {}], {
    pages: [{ items: [{ id: 'a' }, { id: 'b' }], nextCursor: null }],
    pageParams: [null],
  });
  await queryClient.prefetchQuery({
    queryKey: ['properties', 'a'],
    queryFn: () => Promise.reject(new ApiError({ status, code: 'failed' })),
  });
  const record = queryClient.getQueryData(['properties', 'a']);
  const { items } = queryClient.getQueryData(['properties', 'list', {}]).pages[0];
  queryClient.clear();
  return { record, items };
}

test('a 403 removes the record and its list row from the cache', async () => {
  expect(await refetchWithStatus(403)).toEqual({ record: undefined, items: [{ id: 'b' }] });
});

test('a server failure keeps the cached record', async () => {
  expect(await refetchWithStatus(500)).toEqual({ record: { id: 'a' }, items: [{ id: 'a' }, { id: 'b' }] });
});
