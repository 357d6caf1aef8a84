import * as Linking from 'expo-linking';

import { useToast } from '../contexts/ToastContext';

/** Opens the dialler or the email app, and explains in a toast if the device has none. */
export function useContactLinks() {
  const { showToast } = useToast();

  function callNumber(phone) {
    // "+44 (0)113" is dialled without its trunk prefix.
    const number = phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
    Linking.openURL(`tel:${number}`).catch(() =>
      showToast(`This device can’t make calls. Dial ${phone} from a phone.`, 'warning'),
    );
  }

  function composeEmail(email) {
    Linking.openURL(`mailto:${encodeURIComponent(email).replace('%40', '@')}`).catch(() =>
      showToast(`No email app opened. Write to ${email}.`, 'warning'),
    );
  }

  /** Return the ActionSheet actions for whichever of `phone` and `email` is set. */
  function getContactActions({ phone, email }) {
    return [
      phone && { icon: 'call-outline', title: 'Call', subtitle: phone, onPress: () => callNumber(phone) },
      email && { icon: 'mail-outline', title: 'Email', subtitle: email, onPress: () => composeEmail(email) },
    ];
  }

  return { callNumber, composeEmail, getContactActions };
}
