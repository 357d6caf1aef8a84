import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { setApiSession } from '../apiClient';
import { chunkedStorage } from '../chunkedStorage';
import { createPersistOptions } from '../queryPersistence';

const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;
const INSPECTION_KEY = ['inspections', 'inspection-1'];
const LARGE_INSPECTION = {
  status: 'inProgress',
  items: Array.from({ length: 1000 }, (_, index) => ({ id: index, note: '€'.repeat(2000) })),
};

const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

/** Persist the `[queryKey, data]` pairs of `queries`, oldest first, and return a client restored from them. */
async function persistAndRestore(queries) {
  const queryClient = createClient();
  queries.forEach(([queryKey, data], index) =>
    queryClient.setQueryData(queryKey, data, { updatedAt: index + 1 }),
  );
  const options = createPersistOptions('user-1/membership-1');
  await persistQueryClientSave({ ...options, queryClient });
  const restoredClient = createClient();
  await persistQueryClientRestore({ ...options, queryClient: restoredClient });
  return restoredClient;
}

beforeEach(() => setApiSession({ token: 'test-token' }));
afterEach(() => setApiSession(null));

test('an inspection in progress is restored whatever its size and age', async () => {
  const queryClient = await persistAndRestore([
    [INSPECTION_KEY, LARGE_INSPECTION],
    [['properties', 'a'], 'a'.repeat(600_000)],
  ]);

  expect(queryClient.getQueryData(INSPECTION_KEY)).toEqual(LARGE_INSPECTION);
});

test('the oldest other query is evicted first', async () => {
  const queryClient = await persistAndRestore(['a', 'b', 'c'].map((id) => [[id], id.repeat(300_000)]));

  expect(queryClient.getQueriesData({}).map(([[id]]) => id)).toEqual(['c', 'b']);
});

test('an oversized query does not evict the others', async () => {
  const queryClient = await persistAndRestore([
    [['properties', 'a'], { id: 'a' }],
    [INSPECTION_KEY, { ...LARGE_INSPECTION, status: 'final' }],
  ]);

  expect(queryClient.getQueriesData({})).toEqual([[['properties', 'a'], { id: 'a' }]]);
});

describe('chunked storage', () => {
  const readRows = async () =>
    (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value);

  test('no row exceeds the size that Android can read', async () => {
    await chunkedStorage.setItem('key', '€'.repeat(2_000_000));

    const rowSizes = (await readRows()).map((row) => new Blob([row]).size);
    expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_MAX_ROW_BYTES);
  });

  test('no row splits a surrogate pair', async () => {
    await chunkedStorage.setItem('key', `a${'🔑'.repeat(700_000)}`);

    expect((await readRows()).every((row) => row.isWellFormed())).toBe(true);
  });

  test('a shorter value removes the unused rows', async () => {
    await chunkedStorage.setItem('key', 'a'.repeat(2_000_000));
    await chunkedStorage.setItem('key', 'b');

    expect(await AsyncStorage.getAllKeys()).toEqual(['key', 'key/chunkCount']);
  });
});
