import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getRoomItems } from '../../../data/inspectionTemplates';
import { usePrefetchedThumbnails } from '../../../hooks/useFiles';
import { createItems, getIdentity, useSaveChanges } from '../../../hooks/useInspectionQueue';
import { useDiscardInspection } from '../../../hooks/useInspections';
import { useRunAction } from '../../../hooks/useRunAction';
import { formatDate } from '../../../utils/dates';
import { MAX_ITEM_COUNT, getInspectionTitle, groupByRoom, isInspected } from '../../../utils/inspections';
import { AppText, Button, Card, ListCard, ProgressRing, Row, Screen, Section, Stack } from '../../ui';
import SyncStatus from '../SyncStatus';
import NameSheet from './NameSheet';

const DISCARD_OPTIONS = {
  confirmation: {
    title: 'Discard this inspection?',
    message: 'Its ratings, notes and photos will be deleted for everyone.',
    confirmLabel: 'Discard it',
    cancelLabel: 'Keep it',
    isDestructive: true,
  },
  successMessage: 'Inspection discarded.',
};

function getRoomMarker({ inspectedCount, items }) {
  if (inspectedCount === items.length) return { icon: 'checkmark', tone: 'success' };
  if (inspectedCount > 0) return { icon: 'contrast-outline', tone: 'warning' };
  return { icon: 'ellipse-outline', tone: 'neutral' };
}

function RoomCard({ room, onPress }) {
  return (
    <ListCard
      {...getRoomMarker(room)}
      title={room.name}
      subtitle={`${room.inspectedCount} of ${room.items.length} done`}
      onPress={onPress}
    />
  );
}

/** The rooms of an inspection that is in progress. */
export default function InspectionProgress({ inspection, entries, onRefresh }) {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const saveChanges = useSaveChanges(getIdentity(inspection));
  const discardMutation = useDiscardInspection(inspection.id);
  const [isAddingRoom, setIsAddingRoom] = useState(false);
  const { id: inspectionId, items } = inspection;
  const rooms = groupByRoom(items);
  const inspectedCount = items.filter(isInspected).length;
  const isHhsrs = inspection.type === 'hhsrs';
  const nextRoom = rooms.find((room) => room.inspectedCount < room.items.length);
  usePrefetchedThumbnails(items.map((item) => item.previousPhotoFileId).filter(Boolean));

  const openRoom = (room) => navigation.navigate('InspectionRoom', { inspectionId, room: room.name });

  function addRoom(room) {
    const roomItems = getRoomItems(room).slice(0, MAX_ITEM_COUNT - items.length);
    return saveChanges({ items: createItems([{ room, items: roomItems }]) }, { isFormSubmit: true });
  }

  async function discardInspection() {
    if (await runAction(discardMutation.mutateAsync, DISCARD_OPTIONS)) navigation.goBack();
  }

  return (
    <Screen
      title={getInspectionTitle(inspection)}
      subtitle={inspection.address1}
      onRefresh={onRefresh}
      footer={
        <Row align="stretch">
          <Button
            title="Review and finalise"
            variant={nextRoom ? 'tinted' : 'primary'}
            isCompact={Boolean(nextRoom)}
            style={styles.finaliseButton}
            onPress={() => navigation.navigate('InspectionFinalise', { inspectionId })}
          />
          {nextRoom && (
            <Button
              title={inspectedCount === 0 ? 'Start' : 'Continue'}
              style={styles.continueButton}
              onPress={() => openRoom(nextRoom)}
            />
          )}
        </Row>
      }
    >
      <Card isMain>
        <Row gap="lg">
          <ProgressRing label="Items inspected" progress={inspectedCount / (items.length || 1)} />
          <Stack gap="xs" flex={1}>
            <AppText variant="statistic">
              {inspectedCount} of {items.length} done
            </AppText>
            <AppText variant="caption">
              {formatDate(inspection.inspectedDate)}. Every change is saved on this phone.
            </AppText>
          </Stack>
        </Row>
        <SyncStatus entries={entries} />
      </Card>
      <Section title={isHhsrs ? 'Hazards' : 'Rooms'}>
        {rooms.map((room) => (
          <RoomCard key={room.name} room={room} onPress={() => openRoom(room)} />
        ))}
        {!isHhsrs && items.length < MAX_ITEM_COUNT && (
          <Button title="Add a room" icon="add" variant="tinted" onPress={() => setIsAddingRoom(true)} />
        )}
      </Section>
      {entries.length === 0 && (
        <Button title="Discard inspection" variant="destructiveOutline" onPress={discardInspection} />
      )}
      {isAddingRoom && (
        <NameSheet
          title="Add a room"
          label="Room name"
          takenNames={rooms.map(({ name }) => name)}
          onSave={addRoom}
          onClosed={() => setIsAddingRoom(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  finaliseButton: { flex: 3 },
  continueButton: { flex: 2 },
});
