import { useNavigation } from '@react-navigation/native';

import { isOpen } from '../../../utils/repairs';
import { ActionSheet, useDisclosure } from '../../modals';
import { IconButton } from '../../ui';
import useAudienceOptions from '../useAudienceOptions';
import ShareRepairSheet from './ShareRepairSheet';

/** A manager's menu: `statusActions`, then editing, sharing and the property. */
export default function RepairMenu({ repair, statusActions }) {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const shareSheet = useDisclosure();
  const audienceOptions = useAudienceOptions(repair.propertyId);
  const canShare = repair.tenancies.length === 0 && audienceOptions.length > 0;

  const actions = [
    ...statusActions.map(({ title, icon, onPress }) => ({ title, icon, onPress })),
    isOpen(repair) && {
      title: 'Edit arrangements',
      icon: 'calendar-outline',
      onPress: () => navigation.navigate('MaintenanceEdit', { requestId: repair.id }),
    },
    canShare && { title: 'Share with tenants', icon: 'people-outline', onPress: shareSheet.open },
    {
      title: 'View property',
      icon: 'home-outline',
      onPress: () => navigation.navigate('PropertyDetail', { propertyId: repair.propertyId }),
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Repair options" onPress={menu.open} />
      <ActionSheet {...menu.sheetProps} title="Repair options" subtitle={repair.address1} actions={actions} />
      <ShareRepairSheet {...shareSheet.sheetProps} repair={repair} options={audienceOptions} />
    </>
  );
}
