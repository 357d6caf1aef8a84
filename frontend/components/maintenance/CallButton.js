import * as Linking from 'expo-linking';

import { useToast } from '../../contexts/ToastContext';
import { Button } from '../ui';

/** Opens the dialler. The title shows `phone`, so that it can be dialled from another device too. */
export default function CallButton({ phone, ...buttonProps }) {
  const { showToast } = useToast();

  function openDialler() {
    // "+44 (0)113" is dialled without its trunk prefix.
    const number = phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
    Linking.openURL(`tel:${number}`).catch(() =>
      showToast(`This device can’t make calls. Dial ${phone} from a phone.`, 'warning'),
    );
  }

  return (
    <Button title={`Call ${phone}`} icon="call" variant="secondary" onPress={openDialler} {...buttonProps} />
  );
}
