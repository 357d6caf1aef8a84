import { useRef } from 'react';
import { View } from 'react-native';

import { ListRow } from '../ui';
import BottomSheet from './BottomSheet';

/**
 * A menu of `actions` (ListRow props; falsy entries are skipped). The chosen `onPress` runs after the
 * sheet has closed, so it may open another sheet or a system picker.
 */
export default function ActionSheet({ actions, onClose, ...sheetProps }) {
  const chosenActionRef = useRef(null);

  function chooseAction(action) {
    chosenActionRef.current = action;
    onClose();
  }

  function runChosenAction() {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  return (
    <BottomSheet {...sheetProps} onClose={onClose} onClosed={runChosenAction}>
      <View>
        {actions.filter(Boolean).map((action) => (
          <ListRow key={action.title} {...action} onPress={() => chooseAction(action)} />
        ))}
      </View>
    </BottomSheet>
  );
}
