import { useState } from 'react';

import { formatAddress } from '../../utils/addresses';
import { PickerBox } from '../forms';
import { useDisclosure } from '../modals';
import PropertyPickerSheet from '../properties/PropertyPickerSheet';
import OfferingBrowser from './OfferingBrowser';

export default function MarketplaceTab() {
  const [property, setProperty] = useState(null);
  const propertySheet = useDisclosure();

  return (
    <>
      <OfferingBrowser
        propertyId={property?.id}
        header={
          <PickerBox
            label="Property"
            text={property && formatAddress(property)}
            placeholder="See who covers a property"
            onPress={propertySheet.open}
            onClear={() => setProperty(null)}
          />
        }
      />
      <PropertyPickerSheet {...propertySheet.sheetProps} onSelect={setProperty} />
    </>
  );
}
