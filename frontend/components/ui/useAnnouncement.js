import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Make the screen reader speak `message` whenever it changes; a falsy value is ignored.
 * On iOS and Android, `role="alert"` alone announces nothing.
 */
export default function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
