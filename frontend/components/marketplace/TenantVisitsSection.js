import { useNavigation } from '@react-navigation/native';

import { SERVICE_TYPES } from '../../data/serviceTypes';
import { useVisits } from '../../hooks/useMarketplace';
import { useThreads } from '../../hooks/useMessaging';
import { formatDateWithWeekday } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText, ListCard, Section } from '../ui';

/** A tenant cannot change a visit, so each card opens the thread with whoever can. */
export default function TenantVisitsSection() {
  const navigation = useNavigation();
  const { items: visits } = useVisits();
  const openThreads = useThreads().items.filter((thread) => !thread.isClosed);
  if (visits.length === 0) return null;

  function renderVisit({ id, serviceType, supplierName, address1, requestedDate }) {
    const thread = openThreads.find((candidate) => candidate.address1 === address1);
    return (
      <ListCard
        key={id}
        icon={SERVICE_TYPES[serviceType].icon}
        tone="info"
        title={SERVICE_TYPES[serviceType].label}
        subtitle={joinDetails(supplierName, openThreads.length > 1 && address1)}
        badge={{ label: formatDateWithWeekday(requestedDate), tone: 'info', icon: 'calendar-outline' }}
        onPress={thread && (() => navigation.navigate('Chat', { threadId: thread.id }))}
      >
        {thread && <AppText variant="caption">Doesn’t suit? Tap to send a message.</AppText>}
      </ListCard>
    );
  }

  return <Section title="Upcoming visits">{visits.map(renderVisit)}</Section>;
}
