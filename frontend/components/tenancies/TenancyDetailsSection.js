import { formatDate } from '../../utils/dates';
import { END_REASON_LABELS } from '../../utils/tenancies';
import { KeyValueRow, RowGroup, Section } from '../ui';

export default function TenancyDetailsSection({ tenancy }) {
  const isSigned = Boolean(tenancy.signedAt);
  const rows = [
    ['Rented', tenancy.roomName ?? 'The whole home'],
    ['Start date', formatDate(tenancy.startDate)],
    ['Notice given', tenancy.noticeGivenAt && formatDate(tenancy.noticeGivenAt)],
    ['Last day', tenancy.endDate && formatDate(tenancy.endDate)],
    ['Reason for ending', END_REASON_LABELS[tenancy.endReason]],
    ['Last rent increase', tenancy.lastRentIncreaseDate && formatDate(tenancy.lastRentIncreaseDate)],
    ['Notices by email', isSigned && (tenancy.allowsEmailService ? 'Allowed' : 'Not allowed')],
    ['Landlord', tenancy.landlordName],
    ['Managed by', tenancy.agencyName],
  ];

  return (
    <Section title="Details">
      <RowGroup>
        {rows.map(
          ([label, value]) => Boolean(value) && <KeyValueRow key={label} label={label} value={value} />,
        )}
      </RowGroup>
    </Section>
  );
}
