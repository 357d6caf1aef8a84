import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { getIdentity, useSaveChanges } from '../../../hooks/useInspectionQueue';
import { GOOD_RATING, MAX_ITEM_COUNT, MAX_PHOTO_COUNT, isInspected } from '../../../utils/inspections';
import { AppText, Button, ProgressBar, Row, Screen } from '../../ui';
import SyncStatus from '../SyncStatus';
import ItemCard from './ItemCard';
import RoomMenu from './RoomMenu';

const MAX_ITEM_PHOTO_COUNT = 20;

/** An alarm must be tested and a measurement taken, so neither is marked good in bulk. */
const canMarkGood = (item) => ['condition', 'hazard'].includes(item.kind) && !isInspected(item);

export default function RoomEditor({ inspection, entries, rooms, room }) {
  const navigation = useNavigation();
  const identity = getIdentity(inspection);
  const saveChanges = useSaveChanges(identity);
  const nextRoom = rooms[rooms.indexOf(room) + 1];
  const unratedItems = room.items.filter(canMarkGood);
  const remainingPhotoCount = MAX_PHOTO_COUNT - inspection.items.flatMap((item) => item.photoFileIds).length;

  const openRoom = (name) => navigation.setParams({ room: name });
  const openAllRooms = () => navigation.popTo('InspectionDetail', { inspectionId: inspection.id });
  const rateRemainingItemsGood = () =>
    saveChanges({ items: unratedItems.map(({ id }) => ({ id, rating: GOOD_RATING })) });

  return (
    <Screen
      title={room.name}
      subtitle={inspection.address1}
      actions={
        inspection.type !== 'hhsrs' && (
          <RoomMenu
            room={room}
            otherRoomNames={rooms.filter((other) => other !== room).map(({ name }) => name)}
            canAddItem={inspection.items.length < MAX_ITEM_COUNT}
            saveChanges={saveChanges}
            onRenamed={openRoom}
            onRemoved={navigation.goBack}
          />
        )
      }
      toolbar={
        <>
          <Row justify="space-between" wrap>
            <AppText variant="label" color="primary">
              {room.inspectedCount} of {room.items.length} done
            </AppText>
            <SyncStatus entries={entries} />
          </Row>
          <ProgressBar label="Room progress" progress={room.inspectedCount / room.items.length} />
        </>
      }
      footer={
        <Row align="stretch">
          {unratedItems.length > 0 && (
            <Button
              title="Mark the rest as good"
              variant="tinted"
              isCompact
              style={styles.markButton}
              onPress={rateRemainingItemsGood}
            />
          )}
          <Button
            title={nextRoom ? 'Next' : 'Done'}
            aria-label={nextRoom ? `Next: ${nextRoom.name}` : 'Done: back to all rooms'}
            style={styles.nextButton}
            onPress={() => (nextRoom ? openRoom(nextRoom.name) : openAllRooms())}
          />
        </Row>
      }
    >
      {room.items.map((item) => (
        <ItemCard
          key={item.id}
          identity={identity}
          item={item}
          maxPhotoCount={Math.min(MAX_ITEM_PHOTO_COUNT, item.photoFileIds.length + remainingPhotoCount)}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  markButton: { flex: 2 },
  nextButton: { flex: 1 },
});
