import { useNavigation } from '@react-navigation/native';

import { useSupplier } from '../../hooks/useMarketplace';
import { Callout } from '../ui';

/** The next step before customers can find this supplier. Renders nothing once they can. */
export default function SupplierSetupCallout() {
  const navigation = useNavigation();
  const { data: supplier } = useSupplier();

  if (supplier?.coverageAreas.length === 0) {
    return (
      <Callout
        tone="warning"
        title="Customers can’t find you yet"
        message="Tell us which postcode areas you cover."
        action={{ title: 'Add your areas', onPress: () => navigation.navigate('SupplierProfile') }}
      />
    );
  }
  return (
    supplier?.serviceTypes.length === 0 && (
      <Callout
        tone="warning"
        title="Customers can’t order yet"
        message="Add a service with its fixed price."
        action={{ title: 'Add a price', onPress: () => navigation.navigate('OfferingForm') }}
      />
    )
  );
}
