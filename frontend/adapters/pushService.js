import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

/**
 * @typedef {object} PushEvent
 * @property {string} notificationId The server's id of the notification.
 * @property {boolean} isPressed Whether the user pressed it, as opposed to its delivery.
 *
 * @typedef {object} PushService
 * @property {() => Promise<string | null>} register Requests permission. Resolves to this
 *   installation's push token, or to null if permission is denied.
 * @property {(listener: (event: PushEvent) => void) => () => void} onReceive Subscribes
 *   `listener`, and returns the function that unsubscribes it.
 * @property {(notification: {id: string, title: string, body: string}) => Promise<void>} display
 * @property {() => Promise<void>} dismissAll
 */

const TOKEN_STORAGE_KEY = 'fanlight.pushToken';
const ANDROID_CHANNEL = { id: 'updates', name: 'Updates', importance: AndroidImportance.HIGH };

// A drawable that the expo-asset plugin copies from `frontend/assets/images/`; see app.json.
const ANDROID_SMALL_ICON = 'notification_icon';

const listeners = new Set();
// The press that launches the app arrives before the session is restored and a listener subscribes.
let unhandledPress = null;

function publishEvent({ type, detail }) {
  if (type !== EventType.PRESS && type !== EventType.DELIVERED) {
    return;
  }
  const event = { notificationId: detail.notification.id, isPressed: type === EventType.PRESS };
  if (event.isPressed && listeners.size === 0) unhandledPress = event;
  listeners.forEach((listener) => listener(event));
}

// Notifee requires its single background handler to be set when the bundle loads.
notifee.onBackgroundEvent(async (event) => publishEvent(event));
notifee.onForegroundEvent(publishEvent);

// Android reports the press that launched the app on request, and again on every later request.
if (Platform.OS === 'android') {
  notifee
    .getInitialNotification()
    .then((detail) => detail && publishEvent({ type: EventType.PRESS, detail }));
}

async function getOrCreateToken() {
  const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
  return token;
}

/** Notifee parses Android titles and bodies as HTML. */
function encodeText(text) {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** @type {PushService} */
export const pushService = {
  async register() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? getOrCreateToken() : null;
  },

  onReceive(listener) {
    listeners.add(listener);
    if (unhandledPress) listener(unhandledPress);
    unhandledPress = null;
    return () => listeners.delete(listener);
  },

  async display({ id, title, body }) {
    const channelId = await notifee.createChannel(ANDROID_CHANNEL);
    await notifee.displayNotification({
      id,
      title: encodeText(title),
      body: encodeText(body),
      android: { channelId, smallIcon: ANDROID_SMALL_ICON, pressAction: { id: 'default' } },
    });
  },

  dismissAll() {
    return notifee.cancelAllNotifications();
  },
};
