import { useNavigation } from '@react-navigation/native';

import { formatDate } from '../../utils/dates';
import { getTenancyPhase, isUnsigned } from '../../utils/tenancies';
import { Callout } from '../ui';

function describeForTenant(tenancy, createAction) {
  const phase = getTenancyPhase(tenancy);
  if (tenancy.successorId) {
    const message = 'A new tenancy replaces this one once everyone has signed it. Your deposit carries over.';
    const action = createAction('View the new tenancy', 'TenancyDetail', tenancy.successorId);
    return phase === 'ended'
      ? { message: 'A new tenancy has replaced this one.', action }
      : { message, action };
  }
  if (phase === 'active' && tenancy.noticeEndDate) {
    const message = `Notice has been given for ${formatDate(tenancy.noticeEndDate)}. Your landlord or agent will confirm the last day.`;
    return { tone: 'warning', title: 'Notice given', message };
  }
  return {
    draft: { message: 'Your agreement is being prepared. We’ll tell you when it’s ready to sign.' },
    upcoming: {
      tone: 'success',
      title: 'Everyone has signed',
      message: `You can move in on ${formatDate(tenancy.startDate)}.`,
    },
    ending: tenancy.endDate && {
      tone: 'warning',
      title: `Your tenancy ends on ${formatDate(tenancy.endDate)}`,
      message: 'Arrange to hand back your keys by then.',
    },
    ended: {
      tone: 'neutral',
      title: 'This tenancy has ended',
      message: 'You can still open your agreement, notices and other papers from your time here.',
    },
    cancelled: {
      tone: 'neutral',
      title: 'This tenancy was cancelled',
      message: 'There is nothing to sign. If you didn’t expect this, contact your landlord or agent.',
    },
  }[phase];
}

function describeForManager(tenancy, createAction) {
  const phase = getTenancyPhase(tenancy);
  if (phase === 'active' && tenancy.noticeEndDate) {
    return {
      tone: 'warning',
      title: `A tenant has given notice for ${formatDate(tenancy.noticeEndDate)}`,
      message:
        'England’s notice rules don’t apply here. Check the date against the agreement, then record the end.',
      action: createAction('Record the end', 'TenancyEnd', tenancy.id),
    };
  }
  if (tenancy.successorId) {
    const message =
      phase === 'active'
        ? 'This tenancy continues until everyone has signed the new one.'
        : 'The deposit carries over to the new tenancy.';
    return {
      title: 'Change of sharer',
      message,
      action: createAction('View the new tenancy', 'TenancyDetail', tenancy.successorId),
    };
  }
  if (tenancy.predecessorId && isUnsigned(tenancy)) {
    const message = 'Once everyone has signed, this replaces the current tenancy and takes over its deposit.';
    return {
      title: 'Change of sharer',
      message,
      action: createAction('View the current tenancy', 'TenancyDetail', tenancy.predecessorId),
    };
  }
  return {
    upcoming: {
      tone: 'success',
      message: `This tenancy becomes active by itself on ${formatDate(tenancy.startDate)}.`,
    },
    ending: tenancy.endDate && {
      tone: 'warning',
      title: `Ends on ${formatDate(tenancy.endDate)}`,
      message: 'The next tenancy can start on any day after that.',
    },
  }[phase];
}

/** The explanation and next action of a tenancy that has not started, is ending or is closed. */
export default function TenancyStatusCallout({ tenancy, isManagerView }) {
  const navigation = useNavigation();
  const createAction = (title, screenName, tenancyId) => ({
    title,
    onPress: () => navigation.push(screenName, { tenancyId }),
  });
  const calloutProps = (isManagerView ? describeForManager : describeForTenant)(tenancy, createAction);

  return calloutProps ? <Callout {...calloutProps} /> : null;
}
