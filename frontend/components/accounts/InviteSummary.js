import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import { ROLE_LABELS } from '../../utils/roles';
import { AppText, BrandMark, KeyValueRow, RowGroup, Stack } from '../ui';

const PURPOSES = {
  agentAdmin: 'Join their team as an admin, and manage the agency’s homes and staff.',
  agentStaff: 'Join their team, and manage the agency’s homes.',
  landlord: 'Follow your properties, tenancies and repairs, and work on them alongside your agent.',
  tenant: 'Sign documents, report repairs and send messages about your home.',
  supplier: 'Set your prices and receive their orders.',
};

export default function InviteSummary({ invite }) {
  return (
    <>
      <Stack gap="sm" align="center" style={styles.heading}>
        <BrandMark />
        <AppText variant="title" role="heading" align="center">
          {invite.inviterName} has invited you
        </AppText>
        <AppText align="center">{PURPOSES[invite.role]}</AppText>
      </Stack>
      <RowGroup>
        <KeyValueRow label="Joining as" value={ROLE_LABELS[invite.role]} />
        {Boolean(invite.propertyAddress) && <KeyValueRow label="Home" value={invite.propertyAddress} />}
        <KeyValueRow label="Sent to" value={invite.email} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { padding: spacing.lg },
});
