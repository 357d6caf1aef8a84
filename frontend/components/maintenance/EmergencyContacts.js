import { StyleSheet } from 'react-native';

import { useAuth } from '../../contexts/AuthContext';
import { useReportableHomes } from '../../hooks/useMaintenance';
import { spacing } from '../../styles/theme';
import { isManager } from '../../utils/roles';
import { AppText, Stack } from '../ui';
import CallButton from './CallButton';

const GAS_EMERGENCY_PHONE = '0800 111 999';

function Contact({ label, phone, variant }) {
  return (
    <Stack gap="sm">
      <AppText color="textPrimary">{label}</AppText>
      {Boolean(phone) && <CallButton phone={phone} variant={variant} />}
    </Stack>
  );
}

/** The phone numbers for an emergency of `category` at `propertyId`. It needs no connection. */
export default function EmergencyContacts({ propertyId, category }) {
  const { user } = useAuth();
  const home = useReportableHomes().data?.find((candidate) => candidate.propertyId === propertyId);
  const managerName = home?.managerName ?? 'your landlord or agent';
  const tenantLabel = home?.emergencyPhone
    ? `Out of hours: ${managerName}`
    : `Phone ${managerName} on the number in your tenancy agreement.`;

  return (
    <Stack style={styles.contacts}>
      {category === 'gas' && (
        <Contact
          label="Gas emergency line, free and open 24 hours"
          phone={GAS_EMERGENCY_PHONE}
          variant="destructive"
        />
      )}
      <Contact
        label={isManager(user) ? 'Phone your emergency contractor now.' : tenantLabel}
        phone={home?.emergencyPhone}
        variant={category === 'gas' ? 'secondary' : 'destructive'}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  contacts: { marginTop: spacing.sm },
});
