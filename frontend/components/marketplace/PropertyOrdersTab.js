import { useNavigation } from '@react-navigation/native';

import { useOrders } from '../../hooks/useMarketplace';
import { Button, PagedList } from '../ui';
import OrderCard from './OrderCard';

const NO_ORDERS_STATE = {
  illustration: 'orders',
  title: 'No orders yet',
  message: 'Safety checks, inventories and cleaning that you order for this property appear here.',
};

export default function PropertyOrdersTab({ property }) {
  const navigation = useNavigation();
  const ordersQuery = useOrders({ propertyId: property.id });
  const openMarketplace = () => navigation.navigate('BookService', { propertyId: property.id });

  return (
    <PagedList
      query={ordersQuery}
      header={
        property.status !== 'archived' && (
          <Button title="Order a service" icon="add" variant="tinted" onPress={openMarketplace} />
        )
      }
      renderItem={({ item }) => <OrderCard order={item} />}
      emptyState={NO_ORDERS_STATE}
    />
  );
}
