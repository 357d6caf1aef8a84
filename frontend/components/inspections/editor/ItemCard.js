import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSaveChanges } from '../../../hooks/useInspectionQueue';
import { spacing } from '../../../styles/theme';
import { getRatingOption, isRatedKind, toPhoto } from '../../../utils/inspections';
import PhotoGrid from '../../files/PhotoGrid';
import { AppText, Card, IconButton, Row, Stack } from '../../ui';
import HazardControls from './HazardControls';
import ItemDetails from './ItemDetails';
import MeasurementInputs from './MeasurementInputs';
import RatingPicker from './RatingPicker';

function ItemCard({ identity, item, maxPhotoCount }) {
  const saveChanges = useSaveChanges(identity);
  const [isExpanded, setIsExpanded] = useState(false);
  const previousOption = getRatingOption(item.kind, item.previousRating);
  const saveItem = (change, options) => saveChanges({ items: [{ id: item.id, ...change }] }, options);

  function removeItem() {
    const confirmation = {
      title: `Remove ${item.item}?`,
      message: 'Its rating, note and photos go with it.',
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    return saveChanges({ removedItemIds: [item.id] }, { confirmation });
  }

  return (
    <Card style={styles.card}>
      <Row gap="md">
        {Boolean(item.previousPhotoFileId) && (
          <Stack style={styles.previousPhoto}>
            <PhotoGrid photos={[item.previousPhotoFileId]} columnCount={1} />
          </Stack>
        )}
        <Stack gap="none" flex={1}>
          <AppText variant="cardTitle" role="heading">
            {item.item}
          </AppText>
          {Boolean(previousOption || item.previousPhotoFileId) && (
            <AppText variant="caption">Last time: {previousOption?.label ?? 'see photo'}</AppText>
          )}
        </Stack>
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'camera-outline'}
          label={`${isExpanded ? 'Hide note' : 'Note'} and photos for ${item.item}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      {isRatedKind(item.kind) ? (
        <RatingPicker item={item} onChange={(rating) => saveItem({ rating })} />
      ) : (
        <MeasurementInputs item={item} saveItem={saveItem} />
      )}
      {item.kind === 'bedroomSize' && item.needsAction && (
        <AppText tone="danger">Below the minimum size for a licensed HMO.</AppText>
      )}
      {item.kind === 'hazard' && <HazardControls item={item} saveItem={saveItem} />}
      {isExpanded && (
        <ItemDetails item={item} maxPhotoCount={maxPhotoCount} saveItem={saveItem} onRemove={removeItem} />
      )}
      {!isExpanded && Boolean(item.note) && <AppText numberOfLines={2}>{item.note}</AppText>}
      {!isExpanded && item.photoFileIds.length > 0 && (
        <PhotoGrid photos={item.photoFileIds.map(toPhoto)} columnCount={5} />
      )}
    </Card>
  );
}

// Applying the queue's entries recreates every item that they touch, so props are compared by value.
export default memo(ItemCard, (props, nextProps) => replaceEqualDeep(props, nextProps) === props);

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  previousPhoto: { width: 44 },
});
