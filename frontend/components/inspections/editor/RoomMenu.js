import { useState } from 'react';

import { createItems } from '../../../hooks/useInspectionQueue';
import { ActionSheet, useDisclosure } from '../../modals';
import { IconButton } from '../../ui';
import NameSheet from './NameSheet';

/** Adds an item to `room`, renames it or removes it. */
export default function RoomMenu({ room, otherRoomNames, canAddItem, saveChanges, onRenamed, onRemoved }) {
  const menu = useDisclosure();
  const [openSheet, setOpenSheet] = useState(null);
  const [newName, setNewName] = useState(null);
  const itemIds = room.items.map(({ id }) => id);

  function addItem(item) {
    const isUniform = room.items.every(({ kind }) => kind === room.items[0].kind);
    const kind = isUniform ? room.items[0].kind : 'condition';
    return saveChanges(
      { items: createItems([{ room: room.name, items: [{ item, kind }] }]) },
      { isFormSubmit: true },
    );
  }

  // The screen is keyed by the room's name, so the rename waits until the sheet has closed.
  async function finishRename() {
    setOpenSheet(null);
    if (newName && (await saveChanges({ items: itemIds.map((id) => ({ id, room: newName })) }))) {
      onRenamed(newName);
    }
  }

  async function removeRoom() {
    const confirmation = {
      title: `Remove ${room.name}?`,
      message: 'Its ratings, notes and photos go with it.',
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    if (await saveChanges({ removedItemIds: itemIds }, { confirmation })) onRemoved();
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Room options" onPress={menu.open} />
      <ActionSheet
        {...menu.sheetProps}
        title={room.name}
        actions={[
          canAddItem && { icon: 'add', title: 'Add an item', onPress: () => setOpenSheet('item') },
          { icon: 'pencil-outline', title: 'Rename room', onPress: () => setOpenSheet('room') },
          { icon: 'trash-outline', title: 'Remove room', isDestructive: true, onPress: removeRoom },
        ]}
      />
      {openSheet === 'item' && (
        <NameSheet
          title="Add an item"
          label="Item name"
          onSave={addItem}
          onClosed={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'room' && (
        <NameSheet
          title="Rename room"
          label="Room name"
          initialName={room.name}
          takenNames={otherRoomNames}
          onSave={setNewName}
          onClosed={finishRename}
        />
      )}
    </>
  );
}
