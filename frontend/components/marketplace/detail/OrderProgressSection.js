import { SERVICE_TYPES } from '../../../data/serviceTypes';
import { formatDateTime } from '../../../utils/dates';
import { AWAITING_REPLY_STATUSES, OPEN_STATUSES } from '../../../utils/marketplace';
import { joinDetails } from '../../../utils/text';
import { Card, Section, Timeline } from '../../ui';

// Events that are not a step forward.
const EVENT_MARKERS = {
  orderCancelled: { icon: 'close', tone: 'neutral' },
  orderCheckFailed: { icon: 'warning', tone: 'danger' },
  orderDateProposed: { icon: 'calendar', tone: 'warning' },
  orderDateRequested: { icon: 'calendar', tone: 'warning' },
  orderDeclined: { icon: 'close', tone: 'danger' },
  orderNoAccess: { icon: 'lock-closed', tone: 'danger' },
};

export default function OrderProgressSection({ order }) {
  const { deliverable } = SERVICE_TYPES[order.serviceType];
  const upcomingTitles = [
    AWAITING_REPLY_STATUSES.includes(order.status) && 'Date agreed',
    OPEN_STATUSES.includes(order.status) && `Visit done and ${deliverable} uploaded`,
  ].filter(Boolean);
  const items = [
    ...order.timeline.map((event) => ({
      id: event.id,
      title: event.summary,
      caption: joinDetails(event.actorName, formatDateTime(event.createdAt)),
      ...EVENT_MARKERS[event.type],
    })),
    ...upcomingTitles.map((title) => ({ id: title, title, isUpcoming: true })),
  ];

  return (
    <Section title="Progress">
      <Card>
        <Timeline items={items} />
      </Card>
    </Section>
  );
}
