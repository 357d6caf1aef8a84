import { randomUUID } from 'expo-crypto';

/**
 * An in-memory `PushService`. It records its calls, and `emitEvent` emits an event as a phone would.
 */
export function createFakePushService() {
  const listeners = new Set();
  const installationToken = `fake-${randomUUID()}`;
  const service = {
    isPermissionGranted: true,
    registrations: [],
    displayedNotifications: [],

    async register() {
      const token = service.isPermissionGranted ? installationToken : null;
      service.registrations.push({ token });
      return token;
    },

    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async display(notification) {
      service.displayedNotifications.push(notification);
    },

    async dismissAll() {
      service.displayedNotifications = [];
    },

    emitEvent({ notificationId, isPressed = false }) {
      listeners.forEach((listener) => listener({ notificationId, isPressed }));
    },
  };
  return service;
}
