import { useState } from 'react';
import { Keyboard } from 'react-native';

/** Visibility state for a sheet: `<ActionSheet {...menu.sheetProps} />`, opened by `menu.open`. */
export default function useDisclosure() {
  const [isVisible, setIsVisible] = useState(false);
  const close = () => setIsVisible(false);

  function open() {
    Keyboard.dismiss();
    setIsVisible(true);
  }

  return { open, close, sheetProps: { isVisible, onClose: close } };
}
