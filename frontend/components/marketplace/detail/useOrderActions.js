import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useToast } from '../../../contexts/ToastContext';
import { SERVICE_TYPES } from '../../../data/serviceTypes';
import { useOrderAction } from '../../../hooks/useMarketplace';
import { useRunAction } from '../../../hooks/useRunAction';
import { formatDate } from '../../../utils/dates';
import { useDisclosure } from '../../modals';

const REASON_SHEETS = {
  decline: {
    title: 'Decline this order?',
    message: 'If only the date is the problem, propose another instead.',
    submitLabel: 'Decline order',
    isDestructive: true,
    successMessage: 'Order declined.',
  },
  cancel: {
    title: 'Cancel this order?',
    message: 'We’ll tell the supplier, and any tenants who expect the visit.',
    submitLabel: 'Yes, cancel it',
    isDestructive: true,
    successMessage: 'Order cancelled.',
  },
  noAccess: {
    title: 'Record no access',
    message: 'The attempt is dated and kept on record, and the tenants are told.',
    label: 'What happened?',
    submitLabel: 'Record attempt',
    successMessage: 'Attempt recorded.',
  },
};

/**
 * Return the order's allowed `actions`, most likely first, with the props of the two sheets that they open.
 * An action has `isNextStep` if the order waits for this user to choose it or one like it.
 */
export default function useOrderActions(order, isSupplier) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const runAction = useRunAction();
  const { mutateAsync: sendAction } = useOrderAction(order.id);
  const dateSheet = useDisclosure();
  const reasonSheet = useDisclosure();
  const [reasonAction, setReasonAction] = useState('cancel');
  const { successMessage, ...reasonTexts } = REASON_SHEETS[reasonAction];
  const { allowedActions, proposedDate, requestedDate } = order;
  const dateAction = allowedActions.includes('proposeDate') ? 'proposeDate' : 'reschedule';
  const mustAnswerProposal = !isSupplier && order.status === 'dateProposed';

  function bookVisit(body) {
    const message = `Booked for ${formatDate(proposedDate ?? requestedDate)}.`;
    return runAction(() => sendAction(body), { successMessage: message });
  }

  function askForReason(action) {
    setReasonAction(action);
    reasonSheet.open();
  }

  async function sendReason(note) {
    await sendAction({ action: reasonAction, note });
    showToast(successMessage);
  }

  async function sendNewDate(values) {
    await sendAction({ action: dateAction, ...values });
    showToast('New date sent.');
  }

  const definitions = {
    accept: { title: 'Accept', isNextStep: true, onPress: () => bookVisit({ action: 'accept' }) },
    acceptProposal: {
      title: 'Accept proposal',
      isNextStep: true,
      onPress: () => bookVisit({ action: 'acceptProposal', proposedDate }),
    },
    proposeDate: { title: 'Propose date', isNextStep: true, onPress: dateSheet.open },
    decline: {
      title: 'Decline',
      isNextStep: true,
      isDestructive: true,
      onPress: () => askForReason('decline'),
    },
    reschedule: {
      title: 'Change date',
      icon: 'calendar-outline',
      isNextStep: mustAnswerProposal || order.isVisitMissed,
      onPress: dateSheet.open,
    },
    complete: {
      title: `Upload ${SERVICE_TYPES[order.serviceType].deliverable}`,
      isNextStep: true,
      onPress: () => navigation.navigate('OrderCompletion', { orderId: order.id }),
    },
    noAccess: {
      title: 'Record no access',
      icon: 'lock-closed-outline',
      onPress: () => askForReason('noAccess'),
    },
    cancel: {
      title: 'Cancel order',
      icon: 'close-circle-outline',
      isNextStep: mustAnswerProposal,
      isDestructive: true,
      onPress: () => askForReason('cancel'),
    },
  };

  return {
    actions: Object.keys(definitions)
      .filter((action) => allowedActions.includes(action))
      .map((action) => definitions[action]),
    dateSheetProps: {
      ...dateSheet.sheetProps,
      subtitle: `It is booked once ${isSupplier ? order.customerName : order.supplierName} accepts.`,
      onSubmit: sendNewDate,
    },
    reasonSheetProps: { ...reasonSheet.sheetProps, ...reasonTexts, isOptional: true, onSubmit: sendReason },
  };
}
