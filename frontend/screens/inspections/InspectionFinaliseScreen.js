import FinaliseForm from '../../components/inspections/editor/FinaliseForm';
import LockedScreen from '../../components/inspections/editor/LockedScreen';
import InspectionQueryScreen from '../../components/inspections/InspectionQueryScreen';
import { isLocked } from '../../hooks/useInspectionQueue';

function renderForm({ inspection, entries }) {
  if (isLocked(inspection, entries)) return <LockedScreen inspectionId={inspection.id} />;
  return <FinaliseForm inspection={inspection} />;
}

export default function InspectionFinaliseScreen({ route }) {
  return <InspectionQueryScreen inspectionId={route.params.inspectionId}>{renderForm}</InspectionQueryScreen>;
}
