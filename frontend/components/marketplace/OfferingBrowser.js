import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAuth } from '../../contexts/AuthContext';
import { SERVICE_TYPES } from '../../data/serviceTypes';
import { useOfferings } from '../../hooks/useMarketplace';
import { canInviteSupplier, searchOfferings } from '../../utils/marketplace';
import { useDisclosure } from '../modals';
import { AppText, ChipRow, PagedList, SearchBox } from '../ui';
import InviteSupplierSheet from './InviteSupplierSheet';
import ListToolbar from './ListToolbar';
import OfferingCard from './OfferingCard';

const ALL_SERVICES = 'all';
const SERVICE_OPTIONS = [
  { value: ALL_SERVICES, label: 'All' },
  ...Object.entries(SERVICE_TYPES).map(([value, type]) => ({ value, label: type.shortLabel ?? type.label })),
];
const NO_MATCHES_STATE = {
  illustration: 'search',
  title: 'No services match',
  message: 'Check the spelling, or try a service or a supplier’s name.',
};

/** The approved suppliers' prices, which with `propertyId` are those that cover it. Fills the screen. */
export default function OfferingBrowser({ propertyId, initialServiceType = ALL_SERVICES, header }) {
  const navigation = useNavigation();
  const { user } = useAuth();
  const inviteSheet = useDisclosure();
  const offeringsQuery = useOfferings(propertyId);
  const [serviceType, setServiceType] = useState(initialServiceType);
  const [searchText, setSearchText] = useState('');
  const offerings = offeringsQuery.items.filter((offering) =>
    [ALL_SERVICES, offering.serviceType].includes(serviceType),
  );

  const noSuppliersState = {
    illustration: 'orders',
    isCompact: true,
    title: propertyId || serviceType !== ALL_SERVICES ? 'No supplier covers this yet' : 'No suppliers yet',
    ...(canInviteSupplier(user)
      ? {
          message: 'Invite someone you already use. Once they add their areas and prices, order here.',
          action: { title: 'Invite your supplier', icon: 'person-add-outline', onPress: inviteSheet.open },
        }
      : { message: 'Ask an admin at your agency to invite your supplier.' }),
  };

  return (
    <>
      <ListToolbar>
        <SearchBox
          label="Search services"
          placeholder="Service or supplier"
          value={searchText}
          onChangeText={setSearchText}
        />
        <ChipRow options={SERVICE_OPTIONS} value={serviceType} onChange={setServiceType} />
      </ListToolbar>
      <PagedList
        query={offeringsQuery}
        items={searchOfferings(offerings, searchText)}
        emptyState={offerings.length > 0 ? NO_MATCHES_STATE : noSuppliersState}
        header={
          <>
            {header}
            {offerings.length > 0 && (
              <AppText variant="caption">Fixed prices. The supplier invoices you directly.</AppText>
            )}
          </>
        }
        renderItem={({ item }) => (
          <OfferingCard
            offering={item}
            showsAreas={!propertyId}
            onPress={() => navigation.navigate('OrderForm', { offering: item, propertyId })}
          />
        )}
      />
      <InviteSupplierSheet {...inviteSheet.sheetProps} />
    </>
  );
}
