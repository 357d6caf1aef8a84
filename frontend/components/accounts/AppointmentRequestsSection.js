import { useNavigation } from '@react-navigation/native';

import { useAppointments } from '../../hooks/useAppointments';
import { formatStreet } from '../../utils/addresses';
import { ListCard, Section } from '../ui';

/** The landlords' requests that wait for this admin. Renders nothing without any. */
export default function AppointmentRequestsSection() {
  const navigation = useNavigation();
  const { items: appointments } = useAppointments();
  if (appointments.length === 0) return null;

  return (
    <Section title="Requests from landlords">
      {appointments.map(({ id, address, landlordName }) => (
        <ListCard
          key={id}
          icon="home-outline"
          tone="warning"
          title={formatStreet(address)}
          subtitle={landlordName}
          onPress={() => navigation.navigate('Appointment', { appointmentId: id })}
        />
      ))}
    </Section>
  );
}
