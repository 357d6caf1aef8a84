import MarketplaceTab from '../../components/marketplace/MarketplaceTab';
import OrderBrowser from '../../components/marketplace/OrderBrowser';
import ReferenceListTab from '../../components/referencing/ReferenceListTab';
import { HeaderButton, Screen, SegmentedTabs } from '../../components/ui';

const SEGMENTS = [
  { value: 'marketplace', label: 'Marketplace' },
  { value: 'orders', label: 'Orders' },
  { value: 'referencing', label: 'Referencing' },
];

export default function ServicesScreen({ navigation, route }) {
  const { value: segment } = SEGMENTS.find(({ value }) => value === route.params?.segment) ?? SEGMENTS[0];
  const openSegment = (value) => navigation.setParams({ segment: value });

  return (
    <Screen
      title="Services"
      isScrollable={false}
      actions={
        <HeaderButton
          title="Suppliers"
          icon="people-outline"
          variant="secondary"
          onPress={() => navigation.navigate('SupplierList')}
        />
      }
      toolbar={<SegmentedTabs options={SEGMENTS} value={segment} onChange={openSegment} />}
    >
      {segment === 'marketplace' && <MarketplaceTab />}
      {segment === 'orders' && (
        <OrderBrowser
          emptyState={{
            message: 'Order safety checks, inventories and cleaning at a fixed price.',
            action: { title: 'Browse the marketplace', onPress: () => openSegment('marketplace') },
          }}
        />
      )}
      {segment === 'referencing' && <ReferenceListTab />}
    </Screen>
  );
}
