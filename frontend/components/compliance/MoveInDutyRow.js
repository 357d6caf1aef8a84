import { formatDate, getLondonDate } from '../../utils/dates';
import { ListRow } from '../ui';

function getAppearance({ doneDate, dueDate, isOverdue }, tenancy) {
  if (doneDate) return { icon: 'checkmark-circle', tone: 'success', caption: `Done ${formatDate(doneDate)}` };
  // The duties of a tenancy that was signed elsewhere may have been met there.
  if (tenancy.isAlreadySigned && dueDate && dueDate < getLondonDate(tenancy.createdAt)) {
    return {
      icon: 'ellipse-outline',
      tone: 'neutral',
      caption: `Not recorded. It was due by ${formatDate(dueDate)}`,
    };
  }
  if (isOverdue)
    return { icon: 'alert-circle-outline', tone: 'danger', caption: `Overdue since ${formatDate(dueDate)}` };
  return {
    icon: 'ellipse-outline',
    tone: 'warning',
    caption: dueDate ? `Due by ${formatDate(dueDate)}` : 'To do',
  };
}

export default function MoveInDutyRow({ tenancy, item, onPress }) {
  return <ListRow title={item.label} {...getAppearance(item, tenancy)} onPress={onPress} />;
}
