import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getRoomItems } from '../../../data/inspectionTemplates';
import { useDownloadedImage } from '../../../hooks/useFiles';
import { createItems, getIdentity, useSaveChanges } from '../../../hooks/useInspectionQueue';
import { useDiscardInspection } from '../../../hooks/useInspections';
import { useRunAction } from '../../../hooks/useRunAction';
import { formatDate } from '../../../utils/dates';
import { MAX_ITEM_COUNT, getInspectionTitle, groupByRoom, isInspected } from '../../../utils/inspections';
import {
  AppText,
  Button,
  Card,
  ListCard,
  ProgressBar,
  ProgressRing,
  Row,
  Screen,
  Section,
  Stack,
} from '../../ui';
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

/** Downloads a thumbnail while there is a connection, for a room that may have none. */
function ThumbnailPrefetcher({ fileId }) {
  useDownloadedImage(fileId, 'thumbnail');
  return null;
}

function RoomCard({ room, onPress }) {
  const isDone = room.inspectedCount === room.items.length;

  return (
    <ListCard
      icon={isDone ? 'checkmark' : 'ellipse-outline'}
      tone={isDone ? 'success' : 'neutral'}
      title={room.name}
      subtitle={`${room.inspectedCount} of ${room.items.length} done`}
      onPress={onPress}
    >
      <ProgressBar label={`${room.name} progress`} progress={room.inspectedCount / room.items.length} />
    </ListCard>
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
        <Button
          title="Review and finalise"
          onPress={() => navigation.navigate('InspectionFinalise', { inspectionId })}
        />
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
          <RoomCard
            key={room.name}
            room={room}
            onPress={() => navigation.navigate('InspectionRoom', { inspectionId, room: room.name })}
          />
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
      {items
        .filter((item) => item.previousPhotoFileId)
        .map((item) => (
          <ThumbnailPrefetcher key={item.id} fileId={item.previousPhotoFileId} />
        ))}
    </Screen>
  );
}
