import {
  AppText,
  Button,
  Callout,
  EmptyState,
  KeyValueRow,
  QueryScreen,
  RowGroup,
  Screen,
} from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import { useAppointment, useResolveAppointment } from '../../hooks/useAppointments';
import { useRunAction } from '../../hooks/useRunAction';
import { formatAddress } from '../../utils/addresses';
import { formatDate } from '../../utils/dates';

const TITLE = 'Request to manage';

const OUTCOMES = {
  accepted: { tone: 'success', message: 'You accepted this request.' },
  declined: { tone: 'neutral', message: 'You declined this request.' },
  withdrawn: { tone: 'neutral', message: 'The landlord withdrew this request.' },
};

/** A landlord's request, as the agency's admin sees it. */
export default function AppointmentScreen({ navigation, route }) {
  const { appointmentId: id } = route.params;
  const { user } = useAuth();
  const runAction = useRunAction();
  const appointmentQuery = useAppointment(id);
  const resolveAppointment = useResolveAppointment();

  async function acceptRequest(propertyId) {
    const isAccepted = await runAction(() => resolveAppointment.mutateAsync({ id, action: 'accept' }), {
      successMessage: 'Your agency now manages this property.',
    });
    if (isAccepted) navigation.replace('PropertyDetail', { propertyId });
  }

  function declineRequest() {
    return runAction(() => resolveAppointment.mutateAsync({ id, action: 'decline' }), {
      confirmation: {
        title: 'Decline this request?',
        message: 'We’ll tell the landlord.',
        confirmLabel: 'Decline request',
        isDestructive: true,
      },
    });
  }

  const renderActions = ({ propertyId }) => (
    <>
      <Button title="Accept" onPress={() => acceptRequest(propertyId)} />
      <Button title="Decline" variant="secondary" onPress={declineRequest} />
    </>
  );

  return (
    <QueryScreen query={appointmentQuery} title={TITLE}>
      {(appointment) => (
        <Screen title={TITLE} footer={appointment.status === 'pending' && renderActions(appointment)}>
          <EmptyState isCompact title={`${appointment.landlordName} wants to appoint ${user.agencyName}`} />
          <RowGroup>
            <KeyValueRow label="Property" value={formatAddress(appointment.address)} />
            <KeyValueRow label="Asked on" value={formatDate(appointment.createdAt)} />
          </RowGroup>
          {appointment.status === 'pending' ? (
            <AppText>
              If you accept, all of your staff can work on this property, with its tenancies and history. The
              landlord keeps their access, and either of you can end the appointment.
            </AppText>
          ) : (
            <Callout {...OUTCOMES[appointment.status]} />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
