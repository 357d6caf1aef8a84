import InspectionList from '../../components/inspections/InspectionList';
import { Screen } from '../../components/ui';

const EMPTY_STATE = {
  title: 'No reports yet',
  message: 'Inspection reports that your landlord or agent shares with you appear here.',
};

export default function TenantReportListScreen() {
  return (
    <Screen title="Inspection reports" isScrollable={false}>
      <InspectionList showsAddress emptyState={EMPTY_STATE} />
    </Screen>
  );
}
