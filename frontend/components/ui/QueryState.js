import EmptyState from './EmptyState';
import ErrorState, { isRefusal } from './ErrorState';
import Skeleton from './Skeleton';

/** Cached data survives a failed refetch, unless the server refused the record. */
export function hasVisibleData(query) {
  return query.data !== undefined && !isRefusal(query.error);
}

/** Renders `children(query.data)`, or the loading, offline, error or no-access state of `query`. */
export default function QueryState({ query, skeleton = 'detail', isCompact, children }) {
  if (hasVisibleData(query)) return children(query.data);
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} isCompact={isCompact} />;
  }
  if (query.isPaused) {
    return (
      <EmptyState
        illustration="offline"
        tone="warning"
        title="No connection"
        message="This isn’t saved on your phone yet. It will load when you’re back online."
        isCompact={isCompact}
      />
    );
  }
  return isCompact ? <Skeleton rowCount={1} /> : <Skeleton variant={skeleton} />;
}
