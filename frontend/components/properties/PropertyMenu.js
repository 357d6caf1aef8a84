import { formatStreet } from '../../utils/addresses';
import { ActionSheet } from '../modals';
import usePropertyActions from './usePropertyActions';

export default function PropertyMenu({ property, onPickCover, ...sheetProps }) {
  const { editSection, archiveProperty, restoreProperty, removeCover } = usePropertyActions(property);
  const hasCover = Boolean(property.coverFileId);

  const archivedActions = [
    { icon: 'arrow-undo-outline', title: 'Restore property', onPress: restoreProperty },
  ];
  const activeActions = [
    { icon: 'location-outline', title: 'Edit address', onPress: () => editSection('address') },
    { icon: 'bed-outline', title: 'Edit type and size', onPress: () => editSection('details') },
    {
      icon: 'shield-checkmark-outline',
      title: 'Edit certificate dates',
      onPress: () => editSection('certificates'),
    },
    property.canChangeLandlord && {
      icon: 'person-outline',
      title: 'Change owner',
      onPress: () => editSection('owner'),
    },
    {
      icon: 'camera-outline',
      tone: 'info',
      title: hasCover ? 'Change cover photo' : 'Add cover photo',
      onPress: onPickCover,
    },
    hasCover && { icon: 'trash-outline', tone: 'neutral', title: 'Remove cover photo', onPress: removeCover },
    { icon: 'archive-outline', title: 'Archive property', isDestructive: true, onPress: archiveProperty },
  ];

  return (
    <ActionSheet
      {...sheetProps}
      title={formatStreet(property)}
      actions={property.status === 'archived' ? archivedActions : activeActions}
    />
  );
}
