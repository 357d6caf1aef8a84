import PropertyChoices from '../../components/properties/PropertyChoices';
import TenancyQueryScreen from '../../components/tenancies/TenancyQueryScreen';
import NewTenancyWizard from '../../components/tenancies/wizard/NewTenancyWizard';
import SavedTenancyWizard from '../../components/tenancies/wizard/SavedTenancyWizard';
import { QueryScreen, Screen } from '../../components/ui';
import { useProperty } from '../../hooks/useProperties';
import { useTenancyDraft } from '../../hooks/useTenancyDraft';

const TITLE = 'Add tenants';

/**
 * Takes `tenancyId` and an optional `stepKey` to resume a tenancy. To begin one, it takes an optional
 * `propertyId` and the first `tenant` (`{name, email}`); a stored draft has precedence over `tenant`.
 */
export default function TenancyWizardScreen({ route, navigation }) {
  const { tenancyId, stepKey, propertyId, tenant } = route.params ?? {};
  if (!tenancyId && !propertyId) {
    return (
      <Screen title={TITLE} subtitle="Which home are they renting?" isScrollable={false}>
        <PropertyChoices
          onAdd={() => navigation.replace('PropertyWizard')}
          onSelect={({ id }) => navigation.setParams({ propertyId: id })}
        />
      </Screen>
    );
  }
  if (!tenancyId) return <NewTenancyLoader propertyId={propertyId} tenant={tenant} />;

  return (
    <TenancyQueryScreen title={TITLE}>
      {(tenancy) => <SavedTenancyWizard key={tenancy.id} tenancy={tenancy} stepKey={stepKey} />}
    </TenancyQueryScreen>
  );
}

function NewTenancyLoader({ propertyId, tenant }) {
  const propertyQuery = useProperty(propertyId);
  const { draftQuery, saveDraft } = useTenancyDraft(propertyId);

  return (
    <QueryScreen query={draftQuery.isPending ? draftQuery : propertyQuery} title={TITLE}>
      {(property) => (
        <NewTenancyWizard property={property} tenant={tenant} draft={draftQuery.data} saveDraft={saveDraft} />
      )}
    </QueryScreen>
  );
}
