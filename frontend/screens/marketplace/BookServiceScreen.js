import OfferingBrowser from '../../components/marketplace/OfferingBrowser';
import { Screen } from '../../components/ui';
import { useProperty } from '../../hooks/useProperties';

export default function BookServiceScreen({ route }) {
  const { propertyId, serviceType } = route.params;
  const { data: property } = useProperty(propertyId);

  return (
    <Screen title="Order a service" subtitle={property?.address1} isScrollable={false}>
      <OfferingBrowser propertyId={propertyId} initialServiceType={serviceType} />
    </Screen>
  );
}
