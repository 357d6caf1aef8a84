// A pattern is a list of values. It matches every query whose key contains all of them.

const PATTERNS_BY_EVENT = {
  'message.new': ({ threadId }) => [['threads'], ['messages', threadId]],
  'notification.new': () => [['notifications']],
  'order.updated': ({ id }) => [[id], ['orders'], ['dashboard'], ['tasks']],
  'record.updated': ({ id }) => [[id]],
};

/** Collections that summarize other records. */
const SUMMARY_COLLECTIONS = ['dashboard', 'tasks', 'properties', 'tenancies'];

/** A query that never becomes stale, such as the draft behind a form, is not affected by events. */
const isLiveQuery = (query) => query.options.staleTime !== Infinity;

async function refreshQueries(queryClient, patterns) {
  const predicate = (query) =>
    isLiveQuery(query) &&
    patterns.some((pattern) => pattern.every((value) => query.queryKey.includes(value)));
  // Invalidation awaits a query's first fetch instead of restarting it, but the response may predate
  // the event, so those queries are invalidated again.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({
    predicate: (query) => loadingQueries.includes(query) && query.state.status === 'success',
  });
}

export function refreshAllQueries(queryClient) {
  return refreshQueries(queryClient, [[]]);
}

export function refreshEventQueries(queryClient, eventName, payload) {
  return refreshQueries(queryClient, PATTERNS_BY_EVENT[eventName]?.(payload) ?? []);
}

/** Refresh the record that `notification` opens, and the screens that list or summarize it. */
export function refreshNotificationQueries(queryClient, { category, path, refId }) {
  if (category === 'messages') return refreshEventQueries(queryClient, 'message.new', { threadId: refId });
  const pathCollection = path.split('/')[1].replace(/-(\w)/g, (_, letter) => letter.toUpperCase());
  const values = [refId, pathCollection, category, ...SUMMARY_COLLECTIONS];
  return refreshQueries(
    queryClient,
    values.map((value) => [value]),
  );
}
