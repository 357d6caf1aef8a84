import { z } from 'zod';

import { useToast } from '../../contexts/ToastContext';
import { useEndAppointment, useRequestAppointment, useResolveAppointment } from '../../hooks/useAppointments';
import { useRunAction } from '../../hooks/useRunAction';
import { formatAddress } from '../../utils/addresses';
import { emailSchema } from '../../utils/fieldSchemas';
import { FormSheet, TextField, useZodForm } from '../forms';
import { ActionSheet, useDisclosure } from '../modals';
import { Callout, ListCard } from '../ui';

const requestSchema = z.object({ email: emailSchema });

/** A landlord's view of who manages their property. */
export default function AgencyCard({ property, management: { agency, pendingAppointment } }) {
  const requestSheet = useDisclosure();

  return (
    <>
      {agency && <AppointedAgencyCard propertyId={property.id} agency={agency} />}
      {pendingAppointment && <PendingAppointmentCard appointment={pendingAppointment} />}
      {!agency && !pendingAppointment && (
        <ListCard
          icon="business-outline"
          tone="neutral"
          title={property.status === 'active' ? 'Appoint an agency' : 'No agency'}
          subtitle="You manage this property yourself."
          onPress={property.status === 'active' ? requestSheet.open : undefined}
        />
      )}
      <RequestAppointmentSheet propertyId={property.id} {...requestSheet.sheetProps} />
    </>
  );
}

function AppointedAgencyCard({ propertyId, agency }) {
  const menu = useDisclosure();
  const runAction = useRunAction();
  const endAppointment = useEndAppointment();

  const confirmEnding = () =>
    runAction(() => endAppointment.mutateAsync(propertyId), {
      confirmation: {
        title: 'End this appointment?',
        message: `${agency.name} loses access to this property straight away. Its tenancies and history stay with you.`,
        confirmLabel: 'End appointment',
        isDestructive: true,
      },
      successMessage: 'You now manage this property yourself.',
    });

  return (
    <>
      <ListCard
        icon="business-outline"
        title={agency.name}
        subtitle={agency.address && formatAddress(agency.address)}
        caption={agency.outOfHoursPhone && `Out of hours: ${agency.outOfHoursPhone}`}
        onPress={menu.open}
      />
      <ActionSheet
        title={agency.name}
        actions={[
          { icon: 'exit-outline', title: 'End the appointment', isDestructive: true, onPress: confirmEnding },
        ]}
        {...menu.sheetProps}
      />
    </>
  );
}

function PendingAppointmentCard({ appointment }) {
  const runAction = useRunAction();
  const resolveAppointment = useResolveAppointment();

  const confirmWithdrawal = () =>
    runAction(() => resolveAppointment.mutateAsync({ id: appointment.id, action: 'withdraw' }), {
      confirmation: { title: 'Withdraw your request?', confirmLabel: 'Withdraw', isDestructive: true },
      successMessage: 'Request withdrawn.',
    });

  return (
    <Callout
      tone="warning"
      icon="time-outline"
      title="Waiting for the agency"
      message={`We’ve asked ${appointment.email}. They see only the address and your name until they accept.`}
      action={{ title: 'Withdraw request', onPress: confirmWithdrawal }}
    />
  );
}

function RequestAppointmentSheet({ propertyId, ...sheetProps }) {
  const { showToast } = useToast();
  const requestAppointment = useRequestAppointment();
  const form = useZodForm(requestSchema, { email: '' });

  async function sendRequest({ email }) {
    await requestAppointment.mutateAsync({ propertyId, email });
    showToast('Request sent.');
  }

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title="Appoint an agency"
      submitLabel="Send request"
      onSubmit={sendRequest}
    >
      <Callout message="Once they accept, their staff can see and work on this property, its tenancies and its history, but not your messages with an earlier agency. You keep your access, and either of you can end it." />
      <TextField
        control={form.control}
        name="email"
        label="Agency admin’s email"
        kind="email"
        autoComplete="off"
        hint="The address that their admin signs in with."
        isLast
      />
    </FormSheet>
  );
}
