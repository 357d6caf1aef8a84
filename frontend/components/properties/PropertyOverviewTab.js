import { formatAddress } from '../../utils/addresses';
import { NATION_LABELS, PROPERTY_TYPE_LABELS } from '../../utils/properties';
import PropertyManagementSection from '../accounts/PropertyManagementSection';
import PropertyComplianceSection from '../compliance/PropertyComplianceSection';
import OpenThreadButton from '../messaging/OpenThreadButton';
import { Callout, KeyValueRow, RowGroup, ScrollContent, Section } from '../ui';
import PropertyLettingCard from './PropertyLettingCard';
import usePropertyActions from './usePropertyActions';

export default function PropertyOverviewTab({ property, onRefresh, onShowTenancies }) {
  const { editSection, restoreProperty } = usePropertyActions(property);
  const isActive = property.status === 'active';

  return (
    <ScrollContent onRefresh={onRefresh}>
      {isActive ? (
        <PropertyLettingCard property={property} onShowTenancies={onShowTenancies} />
      ) : (
        <Callout
          tone="neutral"
          icon="archive-outline"
          title="This property is archived"
          message="Its records are kept. Restore it to edit it or let it again."
          action={{ title: 'Restore', onPress: restoreProperty }}
        />
      )}
      <PropertyComplianceSection
        property={property}
        onEdit={isActive && (() => editSection('certificates'))}
      />
      <Section
        title="Details"
        action={isActive && { title: 'Edit details', onPress: () => editSection('details') }}
      >
        <RowGroup>
          <KeyValueRow label="Address" value={formatAddress(property)} />
          <KeyValueRow label="Type" value={PROPERTY_TYPE_LABELS[property.type] ?? 'Not set'} />
          <KeyValueRow label="Bedrooms" value={property.bedrooms ?? 'Not set'} />
          <KeyValueRow label="Shared house (HMO)" value={property.isHmo ? 'Yes' : 'No'} />
          <KeyValueRow label="Nation" value={NATION_LABELS[property.nation]} />
        </RowGroup>
      </Section>
      <PropertyManagementSection property={property} />
      {Boolean(property.agencyId) && <OpenThreadButton contextType="property" contextId={property.id} />}
    </ScrollContent>
  );
}
