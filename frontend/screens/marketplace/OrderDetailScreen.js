import OrderDetail from '../../components/marketplace/detail/OrderDetail';
import { QueryScreen } from '../../components/ui';
import { useOrder } from '../../hooks/useMarketplace';

export default function OrderDetailScreen({ route }) {
  const orderQuery = useOrder(route.params.orderId);

  return (
    <QueryScreen query={orderQuery} title="Order">
      {(order) => <OrderDetail key={order.id} order={order} onRefresh={orderQuery.refetch} />}
    </QueryScreen>
  );
}
