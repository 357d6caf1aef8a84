import { useInspectionEntries } from '../../hooks/useInspectionQueue';
import { useInspections } from '../../hooks/useInspections';
import { PagedList } from '../ui';
import InspectionCard from './InspectionCard';

/** The inspections that `params` select, below any that are so far only on this phone. */
export default function InspectionList({ params = {}, showsAddress, header, emptyState }) {
  const query = useInspections(params);
  const entries = useInspectionEntries();
  const identities = new Map(entries.map(({ preview }) => [preview.identity.id, preview.identity]));
  const queuedRows = [...identities.values()].filter(
    ({ id, propertyId }) =>
      !params.search &&
      params.status !== 'final' &&
      (!params.propertyId || params.propertyId === propertyId) &&
      !query.items.some((row) => row.id === id),
  );

  const renderRow = ({ item }) => (
    <InspectionCard
      inspection={item}
      entry={entries.find(({ preview }) => preview.identity.id === item.id)}
      showsAddress={showsAddress}
    />
  );

  return (
    <PagedList
      query={query}
      items={[...queuedRows, ...query.items]}
      renderItem={renderRow}
      header={header}
      emptyState={{ illustration: 'checklist', ...emptyState }}
    />
  );
}
