import { formatDate } from '../../utils/dates';
import { ListRow } from '../ui';

function getAppearance({ doneDate, dueDate, isOverdue }) {
  if (doneDate) return { icon: 'checkmark-circle', tone: 'success', caption: `Done ${formatDate(doneDate)}` };
  if (isOverdue)
    return { icon: 'alert-circle-outline', tone: 'danger', caption: `Overdue since ${formatDate(dueDate)}` };
  return {
    icon: 'ellipse-outline',
    tone: 'warning',
    caption: dueDate ? `Due by ${formatDate(dueDate)}` : 'To do',
  };
}

export default function MoveInDutyRow({ item, onPress }) {
  return <ListRow title={item.label} {...getAppearance(item)} onPress={onPress} />;
}
