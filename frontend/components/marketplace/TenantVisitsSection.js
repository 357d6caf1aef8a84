import { SERVICE_TYPES } from '../../data/serviceTypes';
import { useVisits } from '../../hooks/useMarketplace';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { ListCard, Section } from '../ui';

export default function TenantVisitsSection() {
  const { items: visits } = useVisits();
  if (visits.length === 0) return null;

  return (
    <Section title="Upcoming visits">
      {visits.map(({ id, serviceType, supplierName, address1, requestedDate }) => (
        <ListCard
          key={id}
          icon={SERVICE_TYPES[serviceType].icon}
          tone="info"
          title={SERVICE_TYPES[serviceType].label}
          subtitle={joinDetails(supplierName, address1)}
          badge={{ label: formatDate(requestedDate), tone: 'info', icon: 'calendar-outline' }}
        />
      ))}
    </Section>
  );
}
