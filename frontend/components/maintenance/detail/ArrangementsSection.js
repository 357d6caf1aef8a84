import { useNavigation } from '@react-navigation/native';

import { useAuth } from '../../../contexts/AuthContext';
import { formatDate } from '../../../utils/dates';
import { isOpen } from '../../../utils/repairs';
import { isManager } from '../../../utils/roles';
import { formatList } from '../../../utils/text';
import { KeyValueRow, RowGroup, Section } from '../../ui';
import CallButton from '../CallButton';

function describeAudience({ tenancies }) {
  if (tenancies.length === 0) return 'No tenants';
  return formatList(tenancies.map(({ roomName }) => roomName ?? 'The tenants'));
}

function PhoneRow({ label, phone }) {
  return (
    <KeyValueRow label={label}>
      <CallButton phone={phone} isCompact />
    </KeyValueRow>
  );
}

export default function ArrangementsSection({ repair }) {
  const navigation = useNavigation();
  const { user } = useAuth();
  const editAction = {
    title: repair.visitDate || repair.contractorName ? 'Edit' : 'Book a visit',
    onPress: () => navigation.navigate('MaintenanceEdit', { requestId: repair.id }),
  };

  return (
    <Section title="Arrangements" action={isManager(user) && isOpen(repair) && editAction}>
      <RowGroup>
        <KeyValueRow
          label="Visit"
          value={
            repair.visitDate
              ? formatDate(repair.visitDate)
              : isOpen(repair)
                ? 'Not booked yet'
                : 'None booked'
          }
        />
        {repair.contractorName && <KeyValueRow label="Contractor" value={repair.contractorName} />}
        {repair.contractorPhone && <PhoneRow label="Contractor’s phone" phone={repair.contractorPhone} />}
        {(isManager(user) || repair.assigneeName) && (
          <KeyValueRow label="Assigned to" value={repair.assigneeName ?? 'Nobody yet'} />
        )}
        <KeyValueRow
          label="Access"
          value={repair.allowsKeyAccess ? 'Keys can be used' : 'Someone must be home'}
        />
        {repair.accessNotes && <KeyValueRow label="Access notes" value={repair.accessNotes} />}
        {repair.reporterPhone && repair.reportedBy !== user.id && (
          <PhoneRow label={repair.reporterName} phone={repair.reporterPhone} />
        )}
        {isManager(user) && <KeyValueRow label="Shared with" value={describeAudience(repair)} />}
      </RowGroup>
    </Section>
  );
}
