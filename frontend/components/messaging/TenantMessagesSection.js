import { useThreads } from '../../hooks/useMessaging';
import { QueryState, Section } from '../ui';
import ThreadCard from './ThreadCard';

export default function TenantMessagesSection() {
  const threadsQuery = useThreads();
  const openThreads = threadsQuery.items.filter((thread) => !thread.isClosed);
  if (threadsQuery.isSuccess && openThreads.length === 0) return null;

  return (
    <Section title="Messages">
      <QueryState query={threadsQuery} isCompact>
        {() => openThreads.map((thread) => <ThreadCard key={thread.id} thread={thread} />)}
      </QueryState>
    </Section>
  );
}
