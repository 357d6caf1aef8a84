import { useThreads } from '../../hooks/useMessaging';
import { PagedList } from '../ui';
import ThreadCard from './ThreadCard';

const NO_MATCH_STATE = {
  illustration: 'search',
  title: 'Nothing found',
  message: 'Try an address, or the name of a tenant or supplier.',
};

const renderThreadCard = ({ item }) => <ThreadCard thread={item} />;

/** `params` are those of `GET /threads`. `emptyState` applies unless they include a search. */
export default function ThreadList({ params, emptyState }) {
  const threadsQuery = useThreads(params);

  return (
    <PagedList
      query={threadsQuery}
      renderItem={renderThreadCard}
      emptyState={params.search ? NO_MATCH_STATE : emptyState}
    />
  );
}
