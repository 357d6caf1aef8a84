import { useDisclosure } from '../../components/modals';
import PropertyPickerSheet from '../../components/properties/PropertyPickerSheet';
import TenancyQueryScreen from '../../components/tenancies/TenancyQueryScreen';
import NewTenancyWizard from '../../components/tenancies/wizard/NewTenancyWizard';
import SavedTenancyWizard from '../../components/tenancies/wizard/SavedTenancyWizard';
import { EmptyState, QueryScreen, Screen } from '../../components/ui';
import { useProperty } from '../../hooks/useProperties';
import { useTenancyDraft } from '../../hooks/useTenancyDraft';

const TITLE = 'Add tenants';

/** Takes `tenancyId` and an optional `stepKey` to resume a tenancy, or an optional `propertyId` to begin one. */
export default function TenancyWizardScreen({ route, navigation }) {
  const { tenancyId, stepKey, propertyId } = route.params ?? {};
  if (!tenancyId && !propertyId) {
    return <PropertyChoice onSelect={({ id }) => navigation.setParams({ propertyId: id })} />;
  }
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

function PropertyChoice({ onSelect }) {
  const picker = useDisclosure();

  return (
    <Screen title={TITLE}>
      <EmptyState
        illustration="people"
        title="Which home are they renting?"
        action={{ title: 'Choose a property', onPress: picker.open }}
      />
      <PropertyPickerSheet {...picker.sheetProps} onSelect={onSelect} />
    </Screen>
  );
}
