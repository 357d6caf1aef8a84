import { formatDateTime } from '../../../utils/dates';
import { STATUS_BADGES, getUpcomingStatuses } from '../../../utils/repairs';
import { joinDetails } from '../../../utils/text';
import { Card, Section, Timeline } from '../../ui';

// Events that are not a step forward in status.
const EVENT_MARKERS = {
  repairAssigned: { icon: 'person', tone: 'neutral' },
  repairReopened: { icon: 'refresh', tone: 'warning' },
  repairShared: { icon: 'people', tone: 'neutral' },
  repairUrgencyChanged: { icon: 'flag', tone: 'warning' },
  repairVisitChanged: { icon: 'calendar', tone: 'info' },
};

export default function ProgressSection({ repair }) {
  const pastItems = repair.timeline.map(({ id, type, summary, actorName, createdAt }) => ({
    id,
    title: summary,
    caption: joinDetails(actorName, formatDateTime(createdAt)),
    ...EVENT_MARKERS[type],
  }));
  const upcomingItems = getUpcomingStatuses(repair).map((status) => ({
    id: status,
    title: STATUS_BADGES[status].label,
    isUpcoming: true,
  }));

  return (
    <Section title="Progress">
      <Card>
        <Timeline items={[...pastItems, ...upcomingItems]} />
      </Card>
    </Section>
  );
}
