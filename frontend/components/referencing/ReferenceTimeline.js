import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Card, Timeline } from '../ui';

const EVENT_ITEMS = {
  referenceOrdered: { title: 'Ordered, with consent' },
  referencePaymentDeclined: { title: 'Card declined', tone: 'warning', icon: 'close' },
  referencePaid: { title: 'Paid and submitted' },
  referenceReceived: { title: 'Received by the provider' },
  referenceStarted: { title: 'Checks started' },
  referenceCompleted: { title: 'Report delivered' },
  referenceFailed: { title: 'Not carried out by the provider', tone: 'warning', icon: 'alert' },
  referenceRefunded: { title: 'Payment returned', tone: 'info', icon: 'arrow-undo' },
};
const EXPECTED_EVENT_TYPES = ['referencePaid', 'referenceReceived', 'referenceCompleted'];

export default function ReferenceTimeline({ reference: { timeline, status } }) {
  const pastItems = timeline.map((event) => ({
    id: event.id,
    title: event.summary,
    ...EVENT_ITEMS[event.type],
    caption: joinDetails(event.actorName, formatDateTime(event.createdAt)),
  }));
  const upcomingItems = EXPECTED_EVENT_TYPES.filter(
    (type) => status !== 'failed' && !timeline.some((event) => event.type === type),
  ).map((type) => ({ id: type, ...EVENT_ITEMS[type], isUpcoming: true }));

  return (
    <Card>
      <Timeline items={[...pastItems, ...upcomingItems]} />
    </Card>
  );
}
