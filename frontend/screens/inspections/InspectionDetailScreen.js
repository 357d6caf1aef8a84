import InspectionProgress from '../../components/inspections/editor/InspectionProgress';
import InspectionQueryScreen from '../../components/inspections/InspectionQueryScreen';
import InspectionReport from '../../components/inspections/report/InspectionReport';
import { isLocked } from '../../hooks/useInspectionQueue';

function renderInspection({ inspection, entries, query }) {
  const Content = isLocked(inspection, entries) ? InspectionReport : InspectionProgress;
  const onRefresh = query.isEnabled ? query.refetch : undefined;
  return <Content key={inspection.id} inspection={inspection} entries={entries} onRefresh={onRefresh} />;
}

export default function InspectionDetailScreen({ route }) {
  return (
    <InspectionQueryScreen inspectionId={route.params.inspectionId}>{renderInspection}</InspectionQueryScreen>
  );
}
