import OrderCompletionForm from '../../components/marketplace/OrderCompletionForm';
import { QueryScreen } from '../../components/ui';
import { useOrder } from '../../hooks/useMarketplace';

export default function OrderCompletionScreen({ route }) {
  return (
    <QueryScreen query={useOrder(route.params.orderId)} title="Complete the order">
      {(order) => <OrderCompletionForm order={order} />}
    </QueryScreen>
  );
}
