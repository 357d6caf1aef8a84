import HomeField from '../../components/maintenance/report/HomeField';
import RepairWizard from '../../components/maintenance/report/RepairWizard';
import { QueryScreen } from '../../components/ui';
import { useProperty } from '../../hooks/useProperties';

const WIZARD_TEXT = { title: 'Log a repair', submitLabel: 'Log repair' };

function renderHomeField(form) {
  return <HomeField control={form.control} onSelect={() => form.setValue('audience', null)} />;
}

export default function ManagerRepairFormScreen({ route }) {
  const propertyId = route.params?.propertyId;
  const propertyQuery = useProperty(propertyId);
  if (!propertyId) return <RepairWizard {...WIZARD_TEXT} renderHomeField={renderHomeField} />;

  return (
    <QueryScreen query={propertyQuery} title={WIZARD_TEXT.title}>
      {({ id, address1 }) => <RepairWizard {...WIZARD_TEXT} initialValues={{ home: { id, address1 } }} />}
    </QueryScreen>
  );
}
