import { SelectField } from '../../components/forms';
import RepairWizard from '../../components/maintenance/report/RepairWizard';
import { EmptyState, QueryScreen, Screen } from '../../components/ui';
import { useReportableHomes } from '../../hooks/useMaintenance';
import { formatHomeName } from '../../utils/tenancies';

const TITLE = 'Report a repair';

const toFormValues = ({ propertyId, address1, tenancyId }) => ({
  home: { id: propertyId, address1 },
  audience: tenancyId,
});

export default function TenantRepairFormScreen({ route }) {
  return (
    <QueryScreen query={useReportableHomes()} title={TITLE}>
      {(homes) => <TenantRepairForm homes={homes} propertyId={route.params?.propertyId} />}
    </QueryScreen>
  );
}

function TenantRepairForm({ homes, propertyId }) {
  if (homes.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          illustration="home"
          title="No current tenancy"
          message="You can report repairs here once your landlord or agent has added you to a tenancy."
        />
      </Screen>
    );
  }

  function renderHomeField(form) {
    const selectHome = (tenancyId) =>
      form.setValue('home', toFormValues(homes.find((home) => home.tenancyId === tenancyId)).home);
    const options = homes.map((home) => ({ value: home.tenancyId, label: formatHomeName(home) }));
    return (
      homes.length > 1 && (
        <SelectField
          control={form.control}
          name="audience"
          label="Which home"
          options={options}
          onSelect={selectHome}
        />
      )
    );
  }

  return (
    <RepairWizard
      title={TITLE}
      submitLabel="Send report"
      initialValues={toFormValues(homes.find((home) => home.propertyId === propertyId) ?? homes[0])}
      renderHomeField={renderHomeField}
    />
  );
}
