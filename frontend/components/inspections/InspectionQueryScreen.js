import { useInspection } from '../../hooks/useInspections';
import { QueryState, Screen } from '../ui';

/** Renders `children({inspection, entries, query})`, which returns a Screen; until then, the query's state. */
export default function InspectionQueryScreen({ inspectionId, children }) {
  const state = useInspection(inspectionId);
  if (state.inspection) return children(state);

  return (
    <Screen title="Inspection">
      <QueryState query={state.query} />
    </Screen>
  );
}
