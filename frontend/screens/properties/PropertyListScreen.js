import SpreadsheetMenu from '../../components/imports/SpreadsheetMenu';
import PropertyCard from '../../components/properties/PropertyCard';
import { ChipRow, HeaderButton, PagedList, Screen, SearchBox } from '../../components/ui';
import { useProperties } from '../../hooks/useProperties';
import useSearchText from '../../hooks/useSearchText';

const FILTERS = {
  all: {
    label: 'All',
    emptyState: { title: 'No properties yet', message: 'Add your first home. It takes about a minute.' },
  },
  let: {
    label: 'Let',
    params: { filter: 'let' },
    emptyState: {
      illustration: 'people',
      title: 'Nothing is let yet',
      message: 'Open a property to add its tenants.',
    },
  },
  vacant: {
    label: 'Vacant',
    params: { filter: 'vacant' },
    emptyState: { title: 'No vacant homes', message: 'Homes without tenants appear here.' },
  },
  needsAttention: {
    label: 'Needs attention',
    params: { filter: 'needsAttention' },
    emptyState: {
      illustration: 'done',
      title: 'Nothing needs attention',
      message: 'Homes appear here when a certificate is missing, expired or due soon.',
    },
  },
  drafts: {
    label: 'Drafts',
    params: { status: 'draft' },
    emptyState: {
      illustration: 'checklist',
      title: 'No drafts',
      message: 'If you stop part-way through adding a property, it waits here.',
    },
  },
  archived: {
    label: 'Archived',
    params: { status: 'archived' },
    emptyState: {
      illustration: 'documents',
      title: 'Nothing archived',
      message: 'Archive a home you no longer let, and its records are kept here.',
    },
  },
};
const FILTER_OPTIONS = Object.entries(FILTERS).map(([value, { label }]) => ({ value, label }));

const renderPropertyCard = ({ item }) => <PropertyCard property={item} />;

/** The optional route parameter `filter` is a key of `FILTERS`. */
export default function PropertyListScreen({ navigation, route }) {
  const filter = Object.hasOwn(FILTERS, route.params?.filter) ? route.params.filter : 'all';
  const { search, searchBoxProps, clearSearch } = useSearchText();
  const propertiesQuery = useProperties({ ...FILTERS[filter].params, search });
  const addAction = {
    title: 'Add property',
    icon: 'add',
    onPress: () => navigation.navigate('PropertyWizard'),
  };

  const emptyState = search
    ? {
        illustration: 'search',
        title: 'No matching properties',
        message: 'Try part of the address, a postcode, or a landlord’s or tenant’s name.',
        action: { title: 'Clear search', variant: 'secondary', onPress: clearSearch },
      }
    : { ...FILTERS[filter].emptyState, action: filter === 'all' ? addAction : undefined };

  return (
    <Screen
      title="Properties"
      isScrollable={false}
      actions={
        <>
          <SpreadsheetMenu />
          <HeaderButton {...addAction} title="Add" />
        </>
      }
      toolbar={
        <>
          <SearchBox
            label="Search properties"
            placeholder="Address, landlord or tenant"
            {...searchBoxProps}
          />
          <ChipRow
            options={FILTER_OPTIONS}
            value={filter}
            onChange={(value) => navigation.setParams({ filter: value })}
          />
        </>
      }
    >
      <PagedList
        key={`${filter} ${search}`}
        query={propertiesQuery}
        renderItem={renderPropertyCard}
        emptyState={emptyState}
      />
    </Screen>
  );
}
