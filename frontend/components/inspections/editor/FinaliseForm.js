import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAdapters } from '../../../contexts/AdaptersContext';
import { useNetwork } from '../../../contexts/NetworkContext';
import { getIdentity, useFinaliseInspection } from '../../../hooks/useInspectionQueue';
import { useRunAction } from '../../../hooks/useRunAction';
import { WHOLE_HOUSE } from '../../../utils/documents';
import { groupByRoom, isInspected } from '../../../utils/inspections';
import { toAudienceBody } from '../../../utils/repairSchemas';
import { formatCount } from '../../../utils/text';
import useAudienceOptions from '../../maintenance/useAudienceOptions';
import { Button, Callout, ListRow, OptionCard, RowGroup, Screen, Section } from '../../ui';

const UNSHARED_OPTION = {
  value: null,
  icon: 'lock-closed-outline',
  label: 'Don’t share yet',
  description: 'Only the landlord and agent see it. You can share it later.',
};
const OFFLINE_OPTION = {
  value: WHOLE_HOUSE,
  icon: 'people-outline',
  label: 'Everyone living there now',
  description: 'They get it once you’re back online.',
};
const CONFIRMATION = {
  title: 'Finalise this inspection?',
  message: 'It will be locked, and nobody can change it afterwards.',
  confirmLabel: 'Finalise',
  icon: 'lock-closed-outline',
};

export default function FinaliseForm({ inspection }) {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { isOnline } = useNetwork();
  const runAction = useRunAction();
  const finaliseInspection = useFinaliseInspection(getIdentity(inspection));
  const [audience, setAudience] = useState(null);
  const tenancyOptions = useAudienceOptions(inspection.propertyId);
  // The tenancies may not be cached. The selected option stays listed once they load.
  const needsOfflineOption =
    (audience === WHOLE_HOUSE || (!isOnline && tenancyOptions.length === 0)) &&
    !tenancyOptions.some(({ value }) => value === WHOLE_HOUSE);
  const options = [UNSHARED_OPTION, ...(needsOfflineOption ? [OFFLINE_OPTION] : []), ...tenancyOptions];
  const inspectionId = inspection.id;
  const unratedItems = inspection.items.filter((item) => !isInspected(item));

  async function submitForm() {
    const body = { sharedWithTenant: audience !== null, ...(audience && toAudienceBody(audience)) };
    if (!(await runAction(() => finaliseInspection(body), { confirmation: CONFIRMATION }))) return;
    haptics.playLightImpact();
    navigation.popTo('InspectionDetail', { inspectionId });
  }

  return (
    <Screen
      title="Review and finalise"
      subtitle={inspection.address1}
      footer={<Button title={audience ? 'Finalise and share' : 'Finalise report'} onPress={submitForm} />}
    >
      {unratedItems.length > 0 ? (
        <Callout
          tone="warning"
          title={`${formatCount(unratedItems.length, 'item', 'items')} not inspected`}
          message="The report will say so. They are listed below if you want to go back to them."
        />
      ) : (
        <Callout
          tone="success"
          title="Everything has been inspected"
          message="The report is ready to create."
        />
      )}
      <Section title="Share with tenants">
        {options.map(({ value, label, ...option }) => (
          <OptionCard
            key={String(value)}
            {...option}
            title={label}
            isSelected={value === audience}
            onPress={() => setAudience(value)}
          />
        ))}
      </Section>
      {unratedItems.length > 0 && (
        <Section title="Not inspected">
          <RowGroup>
            {groupByRoom(unratedItems).map(({ name, items }) => (
              <ListRow
                key={name}
                title={name}
                subtitle={items.map(({ item }) => item).join(', ')}
                value={String(items.length)}
                onPress={() => navigation.navigate('InspectionRoom', { inspectionId, room: name })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
