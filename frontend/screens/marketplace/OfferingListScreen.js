import { HeaderButton, ListCard, ListRow, PagedList, RowGroup, Screen, Section } from '../../components/ui';
import { SERVICE_TYPES } from '../../data/serviceTypes';
import { useOfferings, useSupplier } from '../../hooks/useMarketplace';
import { searchOfferings } from '../../utils/marketplace';
import { formatPence } from '../../utils/money';

const PAUSED_BADGE = { label: 'Paused', tone: 'neutral' };
const NO_AREAS_BADGE = { label: 'Add your areas', tone: 'warning' };

export default function OfferingListScreen({ navigation }) {
  const offeringsQuery = useOfferings();
  const { data: supplier } = useSupplier();
  const areas = supplier?.coverageAreas.join(', ');
  const addOffering = () => navigation.navigate('OfferingForm');

  const header = (
    <>
      <RowGroup>
        <ListRow
          icon="map-outline"
          title="Areas and registration"
          subtitle={areas ? `Postcodes ${areas}` : undefined}
          caption={supplier?.registrationNumber}
          badge={areas === '' ? NO_AREAS_BADGE : undefined}
          onPress={() => navigation.navigate('SupplierProfile')}
        />
      </RowGroup>
      <Section title="Your services" />
    </>
  );

  return (
    <Screen
      title="Prices"
      isScrollable={false}
      actions={<HeaderButton title="Add" label="Add a service" icon="add" onPress={addOffering} />}
    >
      <PagedList
        query={offeringsQuery}
        items={searchOfferings(offeringsQuery.items, '')}
        header={header}
        emptyState={{
          illustration: 'orders',
          isCompact: true,
          title: 'No prices yet',
          message: 'Customers see each service with its fixed price, and order it in a few taps.',
          action: { title: 'Add your first price', onPress: addOffering },
        }}
        renderItem={({ item: offering }) => (
          <ListCard
            icon={SERVICE_TYPES[offering.serviceType].icon}
            tone={offering.isActive ? 'success' : 'neutral'}
            title={SERVICE_TYPES[offering.serviceType].label}
            subtitle={offering.description}
            badge={offering.isActive ? undefined : PAUSED_BADGE}
            value={formatPence(offering.pricePence)}
            onPress={() => navigation.navigate('OfferingForm', { offering })}
          />
        )}
      />
    </Screen>
  );
}
