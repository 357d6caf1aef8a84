import { useNavigation } from '@react-navigation/native';

import PropertyDocumentsTab from '../../components/documents/PropertyDocumentsTab';
import UploadCard from '../../components/files/UploadCard';
import PropertyInspectionsTab from '../../components/inspections/PropertyInspectionsTab';
import PropertyMaintenanceTab from '../../components/maintenance/PropertyMaintenanceTab';
import PropertyOrdersTab from '../../components/marketplace/PropertyOrdersTab';
import { ActionSheet, useDisclosure } from '../../components/modals';
import PropertyCover from '../../components/properties/PropertyCover';
import PropertyMenu from '../../components/properties/PropertyMenu';
import PropertyOverviewTab from '../../components/properties/PropertyOverviewTab';
import PropertyRedirect from '../../components/properties/PropertyRedirect';
import useCoverUpload from '../../components/properties/useCoverUpload';
import PropertyTenanciesTab from '../../components/tenancies/PropertyTenanciesTab';
import {
  Callout,
  IconButton,
  QueryScreen,
  Screen,
  SegmentedTabs,
  useIsShortWindow,
} from '../../components/ui';
import { useProperty } from '../../hooks/useProperties';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

const TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'tenancies', label: 'Tenancies', Content: PropertyTenanciesTab },
  { value: 'maintenance', label: 'Maintenance', Content: PropertyMaintenanceTab },
  { value: 'inspections', label: 'Inspections', Content: PropertyInspectionsTab },
  { value: 'documents', label: 'Documents', Content: PropertyDocumentsTab },
  { value: 'orders', label: 'Orders', Content: PropertyOrdersTab },
];

/** The optional route parameter `tab` is the `value` of one of `TABS`. */
export default function PropertyDetailScreen({ route: { params } }) {
  const propertyQuery = useProperty(params.propertyId);
  useRefetchOnFocus(propertyQuery);
  const tab = TABS.find(({ value }) => value === params.tab) ?? TABS[0];

  return (
    <QueryScreen query={propertyQuery} title="Property">
      {(property) =>
        property.status === 'draft' ? (
          <PropertyRedirect property={property} />
        ) : (
          <PropertyDetail property={property} tab={tab} onRefresh={propertyQuery.refetch} />
        )
      }
    </QueryScreen>
  );
}

function PropertyDetail({ property, tab, onRefresh }) {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const { picker, uploadCardProps } = useCoverUpload(property.id);
  const selectTab = (value) => navigation.setParams({ tab: value });
  const headerProps = useIsShortWindow()
    ? {
        title: property.address1,
        actions: <IconButton icon="ellipsis-horizontal" label="Property options" onPress={menu.open} />,
      }
    : { header: <PropertyCover property={property} onOpenMenu={menu.open} /> };

  return (
    <Screen
      isScrollable={false}
      {...headerProps}
      toolbar={
        <>
          {uploadCardProps && <UploadCard {...uploadCardProps} />}
          {picker.errorMessage && (
            <Callout
              tone="danger"
              message={picker.errorMessage}
              action={{ title: 'Dismiss', onPress: picker.clearError }}
            />
          )}
          <SegmentedTabs options={TABS} value={tab.value} onChange={selectTab} />
        </>
      }
    >
      {tab.Content ? (
        <tab.Content property={property} />
      ) : (
        <PropertyOverviewTab
          property={property}
          onRefresh={onRefresh}
          onShowTenancies={() => selectTab('tenancies')}
        />
      )}
      <PropertyMenu {...menu.sheetProps} property={property} onPickCover={picker.open} />
      <ActionSheet {...picker.sheetProps} />
    </Screen>
  );
}
