import LockedScreen from '../../components/inspections/editor/LockedScreen';
import RoomEditor from '../../components/inspections/editor/RoomEditor';
import InspectionQueryScreen from '../../components/inspections/InspectionQueryScreen';
import { EmptyState, Screen } from '../../components/ui';
import { isLocked } from '../../hooks/useInspectionQueue';
import { groupByRoom } from '../../utils/inspections';

export default function InspectionRoomScreen({ navigation, route }) {
  const { inspectionId, room: roomName } = route.params;

  function renderRoom({ inspection, entries }) {
    if (isLocked(inspection, entries)) return <LockedScreen inspectionId={inspectionId} />;
    const rooms = groupByRoom(inspection.items);
    const room = rooms.find(({ name }) => name === roomName);
    if (room)
      return (
        <RoomEditor key={roomName} inspection={inspection} entries={entries} rooms={rooms} room={room} />
      );

    return (
      <Screen title={roomName}>
        <EmptyState
          illustration="checklist"
          title="This room is no longer here"
          message="It has been renamed or removed."
          action={{
            title: 'See all rooms',
            onPress: () => navigation.popTo('InspectionDetail', { inspectionId }),
          }}
        />
      </Screen>
    );
  }

  return <InspectionQueryScreen inspectionId={inspectionId}>{renderRoom}</InspectionQueryScreen>;
}
