import { Section } from '../ui';
import TenantReferenceList from './TenantReferenceList';

export default function TenancyReferencesSection({ tenancy }) {
  return (
    <Section title="References">
      <TenantReferenceList tenants={tenancy.tenants} subject={{ tenancyId: tenancy.id }} />
    </Section>
  );
}
