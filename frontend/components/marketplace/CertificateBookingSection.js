import { useNavigation } from '@react-navigation/native';

import { useOrders } from '../../hooks/useMarketplace';
import { OPEN_STATUSES } from '../../utils/marketplace';
import { ListCard, Section } from '../ui';
import OrderCard from './OrderCard';

/** The open orders that will renew a certificate, or else the way to book one. */
export default function CertificateBookingSection({ propertyId, serviceType }) {
  const navigation = useNavigation();
  const { items: orders, isLoading } = useOrders({ propertyId, serviceType, status: OPEN_STATUSES });
  if (isLoading) return null;

  return (
    <Section title="Renewal">
      {orders.map((order) => (
        <OrderCard key={order.id} order={order} />
      ))}
      {orders.length === 0 && (
        <ListCard
          icon="calendar-outline"
          title="Book the service"
          subtitle="See fixed prices. The certificate is filed for you."
          onPress={() => navigation.navigate('BookService', { propertyId, serviceType })}
        />
      )}
    </Section>
  );
}
