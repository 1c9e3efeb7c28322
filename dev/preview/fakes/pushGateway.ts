import type {PushGateway} from '@/adapters/pushGateway/types';

import {createEmitter} from '../device/emitter';
import {
  deviceLog,
  getSettings,
  showBanner,
  updateSettings,
} from '../device/state';
import {STORAGE_KEYS} from '../device/storageKeys';
import {fakeLiveConnection} from './liveConnection';

const pressedUrls = createEmitter<string>();

export function pressNotification(notificationId: string): void {
  const notification = deviceLog.notifications.find(
    ({id}) => id === notificationId,
  );
  if (!notification) {
    throw new Error(`No displayed notification has id ${notificationId}`);
  }
  pressedUrls.emit(notification.url);
}

export const fakePushGateway: PushGateway = {
  getPermission: async () => getSettings().pushPermission,
  register: async () => {
    if (getSettings().pushPermission === 'undetermined') {
      updateSettings({pushPermission: getSettings().pushPromptAnswer});
    }
    if (getSettings().pushPermission === 'denied') {
      throw new Error('Notification permission is denied');
    }
    const token =
      localStorage.getItem(STORAGE_KEYS.pushToken) ?? crypto.randomUUID();
    localStorage.setItem(STORAGE_KEYS.pushToken, token);
    return token;
  },
  onMessage: fakeLiveConnection.onNotification,
  displayNotification: async notification => {
    // Without permission, the system drops the notification silently.
    if (getSettings().pushPermission !== 'granted') {
      return;
    }
    deviceLog.notifications.push(notification);
    showBanner({
      source: 'Varco',
      title: notification.title,
      body: notification.body,
      onOpen: () => pressNotification(notification.id),
    });
  },
  clearNotifications: async () => {
    deviceLog.notifications = [];
    showBanner(null);
  },
  onPress: pressedUrls.subscribe,
};
