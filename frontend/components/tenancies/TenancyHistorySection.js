import { useTenancyEvents } from '../../hooks/useTenancies';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText, Button, Card, QueryState, Section, Timeline } from '../ui';

const RECORD_ICONS = {
  agreement: 'create-outline',
  document: 'document-text-outline',
  inspection: 'clipboard-outline',
  maintenanceRequest: 'construct-outline',
  order: 'cube-outline',
  property: 'home-outline',
  reference: 'shield-checkmark-outline',
  rentNotice: 'trending-up-outline',
  tenancy: 'key-outline',
};

function toTimelineItem(event) {
  return {
    id: event.id,
    title: event.summary,
    caption: joinDetails(event.actorName, formatDateTime(event.createdAt)),
    icon: RECORD_ICONS[event.recordType] ?? 'ellipse-outline',
    tone: event.recordType === 'tenancy' ? 'success' : 'info',
  };
}

export default function TenancyHistorySection({ tenancy }) {
  const eventsQuery = useTenancyEvents(tenancy.id);

  return (
    <Section title="History">
      <QueryState query={eventsQuery} isCompact>
        {() => (
          <Card>
            {eventsQuery.items.length === 0 && (
              <AppText>Changes to this tenancy will be listed here.</AppText>
            )}
            <Timeline items={eventsQuery.items.map(toTimelineItem)} />
            {eventsQuery.hasNextPage && (
              <Button
                title="Show earlier events"
                variant="link"
                isCompact
                onPress={() => eventsQuery.fetchNextPage()}
              />
            )}
          </Card>
        )}
      </QueryState>
    </Section>
  );
}
