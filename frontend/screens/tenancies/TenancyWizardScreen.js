import TenancyQueryScreen from '../../components/tenancies/TenancyQueryScreen';
import NewTenancyWizard from '../../components/tenancies/wizard/NewTenancyWizard';
import SavedTenancyWizard from '../../components/tenancies/wizard/SavedTenancyWizard';
import { QueryScreen } from '../../components/ui';
import { useProperty } from '../../hooks/useProperties';
import { useTenancyDraft } from '../../hooks/useTenancyDraft';

const TITLE = 'Add tenants';

/** Takes `tenancyId` and an optional `stepKey` to resume a tenancy, or `propertyId` to begin one. */
export default function TenancyWizardScreen({ route }) {
  const { tenancyId, stepKey, propertyId } = route.params ?? {};
  if (!tenancyId) return <NewTenancyLoader propertyId={propertyId} />;

  return (
    <TenancyQueryScreen title={TITLE}>
      {(tenancy) => <SavedTenancyWizard key={tenancy.id} tenancy={tenancy} stepKey={stepKey} />}
    </TenancyQueryScreen>
  );
}

function NewTenancyLoader({ propertyId }) {
  const propertyQuery = useProperty(propertyId);
  const { draftQuery, saveDraft } = useTenancyDraft(propertyId);

  return (
    <QueryScreen query={draftQuery.isPending ? draftQuery : propertyQuery} title={TITLE}>
      {(property) => <NewTenancyWizard property={property} draft={draftQuery.data} saveDraft={saveDraft} />}
    </QueryScreen>
  );
}
