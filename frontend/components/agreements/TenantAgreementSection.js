import { useAgreements } from '../../hooks/useAgreements';
import { SIGNABLE_STATUSES } from '../../utils/agreements';
import { ErrorState, Section } from '../ui';
import AgreementLink from './AgreementLink';

const UNSIGNED_STATUSES = ['draft', ...SIGNABLE_STATUSES];

/** The tenant's agreements that are not yet fully signed. It renders nothing if there are none. */
export default function TenantAgreementSection() {
  const { items: agreements, isError, error, refetch } = useAgreements({ status: UNSIGNED_STATUSES });
  if (agreements.length === 0 && !isError) return null;

  return (
    <Section title="Your agreement">
      {agreements.length === 0 && <ErrorState error={error} onRetry={refetch} isCompact />}
      {agreements.map((agreement) => (
        <AgreementLink
          key={agreement.id}
          agreement={agreement}
          title={agreements.length > 1 ? agreement.premises : undefined}
        />
      ))}
    </Section>
  );
}
