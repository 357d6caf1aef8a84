import { useOpenPath } from '../../hooks/useOpenPath';
import { formatDate } from '../../utils/dates';
import { ListCard, ListRow } from '../ui';
import { TASK_KINDS } from './taskKinds';

// Indexed by `task.priority`.
const PRIORITY_APPEARANCES = [
  { tone: 'danger', label: 'Emergency' },
  { tone: 'danger', label: 'Overdue' },
  { tone: 'warning' },
  { tone: 'info' },
  { tone: 'neutral' },
];

// A newer server may send a kind that this version of the app does not know.
const UNKNOWN_KIND = {
  icon: 'alert-circle-outline',
  title: 'Needs your attention',
  getPath: (task) => `properties/${task.propertyId}`,
};

export const getTaskKey = (task) => `${task.kind}:${task.refId}`;

export default function TaskRow({ task, isCard }) {
  const openPath = useOpenPath();
  const { icon, title, getPath, dateLabel, badgeLabel } = TASK_KINDS[task.kind] ?? UNKNOWN_KIND;
  const { tone, label } = PRIORITY_APPEARANCES[task.priority];
  const Container = isCard ? ListCard : ListRow;

  return (
    <Container
      icon={icon}
      tone={tone}
      title={typeof title === 'function' ? title(task) : title}
      subtitle={task.propertyAddress}
      badge={label && { label: badgeLabel ?? label, tone }}
      caption={dateLabel && `${dateLabel} ${formatDate(task.dueDate)}`}
      onPress={() => openPath(getPath(task))}
    />
  );
}
