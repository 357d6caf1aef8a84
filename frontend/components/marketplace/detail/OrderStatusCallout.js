import { useNavigation } from '@react-navigation/native';

import { SERVICE_TYPES } from '../../../data/serviceTypes';
import { formatDate, formatDateWithWeekday, getToday } from '../../../utils/dates';
import { AWAITING_REPLY_STATUSES } from '../../../utils/marketplace';
import { AppText, Callout } from '../../ui';

function describeProposal({ proposedDate, requestedDate, supplierName, customerName }, isSupplier) {
  const title = `${formatDateWithWeekday(proposedDate)} proposed`;
  if (proposedDate < getToday()) return { title, message: 'That date has passed. Choose a new one.' };
  const message = isSupplier
    ? `We’ll tell you when ${customerName} answers.`
    : `${supplierName} suggests this instead of ${formatDate(requestedDate)}.`;
  return { title, message };
}

function describeRequest({ requestedDate, supplierName }, isSupplier) {
  if (requestedDate < getToday()) return { message: 'The requested date has passed. Choose a new one.' };
  return isSupplier
    ? { message: `Can you do ${formatDateWithWeekday(requestedDate)}?` }
    : { message: `We’ve asked ${supplierName}, and will tell you when they answer.` };
}

function describeBooking({ requestedDate, isVisitMissed, serviceType }, isSupplier) {
  const visitDate = formatDate(requestedDate);
  const { deliverable } = SERVICE_TYPES[serviceType];
  if (isVisitMissed) {
    return {
      tone: 'danger',
      title: `No access on ${visitDate}`,
      message: 'Choose a date for another visit.',
    };
  }
  return {
    tone: 'info',
    icon: 'calendar-outline',
    title: `Booked for ${visitDate}`,
    message: isSupplier
      ? `Upload the ${deliverable} after the visit to complete the order.`
      : `Anyone renting the home has been told. The ${deliverable} will be filed with its documents.`,
  };
}

function describeCompletion({ hasFailed, expiryDate, supplierName, customerName }, isSupplier) {
  if (hasFailed) {
    const message = isSupplier
      ? `We’ve alerted ${customerName}.`
      : 'The certificate has not been renewed. Read the report, put the faults right, then book a new check.';
    return { tone: 'danger', title: 'The check failed', message };
  }
  return {
    tone: 'success',
    title: expiryDate ? `In date until ${formatDate(expiryDate)}` : 'All done',
    message: isSupplier
      ? `Send your invoice to ${customerName}.`
      : `Filed with the property’s documents. ${supplierName} will send the invoice.`,
  };
}

const DESCRIBERS = {
  requested: describeRequest,
  dateProposed: describeProposal,
  accepted: describeBooking,
  completed: describeCompletion,
  declined: () => ({ tone: 'neutral', message: 'This order was declined, so there will be no visit.' }),
  cancelled: () => ({ tone: 'neutral', message: 'This order was cancelled, so there will be no visit.' }),
};

/** Says what happens next, and quotes the note sent with the latest action. */
export default function OrderStatusCallout({ order, isSupplier }) {
  const navigation = useNavigation();
  const { propertyId, serviceType, status, statusNote } = order;
  const rebookAction = {
    title: 'Book again',
    onPress: () => navigation.navigate('BookService', { propertyId, serviceType }),
  };
  const needsRebooking = !isSupplier && (status === 'declined' || order.hasFailed);

  return (
    <Callout
      tone="warning"
      icon={AWAITING_REPLY_STATUSES.includes(status) ? 'time-outline' : undefined}
      action={needsRebooking ? rebookAction : undefined}
      {...DESCRIBERS[status](order, isSupplier)}
    >
      {Boolean(statusNote) && <AppText color="textPrimary" selectable>{`“${statusNote}”`}</AppText>}
    </Callout>
  );
}
