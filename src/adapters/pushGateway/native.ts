import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {Platform} from 'react-native';
import {v4 as createUuid} from 'uuid';
import * as v from 'valibot';

import {
  type StoredValue,
  readStoredValue,
  writeStoredValue,
} from '@/atoms/storedValue';
import {COLORS} from '@/theme/tokens';

import type {KeyValueStorage} from '../keyValueStorage/types';
import type {LiveConnection} from '../liveConnection/types';
import {trackNotificationPresses} from './presses';
import type {LocalNotification, PushGateway, PushPermission} from './types';

/** The name of a drawable in the Android project. */
export const NOTIFICATION_ICON_NAME = 'ic_notification';

/** Null until the first call of `register`. */
const deviceToken: StoredValue<string | null> = {
  key: 'deviceToken',
  version: 1,
  schema: v.nullable(v.string()),
  defaultValue: null,
};

async function displayNotification({
  id,
  title,
  body,
  channel,
  url,
}: LocalNotification): Promise<void> {
  await notifee.createChannel(channel);
  await notifee.displayNotification({
    id,
    title: formatText(title),
    body: formatText(body),
    data: {url},
    android: {
      channelId: channel.id,
      smallIcon: NOTIFICATION_ICON_NAME,
      color: COLORS.light.primary,
      // Without a press action, a tap does not open the app.
      pressAction: {id: 'default'},
    },
  });
}

/** Notifee parses text as HTML on Android, and a place name can contain `<` or `&`. */
function formatText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

export function createNativePushGateway(
  storage: KeyValueStorage,
  liveConnection: Pick<LiveConnection, 'onNotification'>,
): PushGateway {
  async function getPermission(): Promise<PushPermission> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android also reports DENIED before the first prompt.
    const hasPrompted =
      Platform.OS === 'android'
        ? readStoredValue(storage, deviceToken) !== null
        : authorizationStatus === AuthorizationStatus.DENIED;
    return hasPrompted ? 'denied' : 'undetermined';
  }

  return {
    getPermission,
    register: async () => {
      const token = readStoredValue(storage, deviceToken) ?? createUuid();
      writeStoredValue(storage, deviceToken, token);
      if ((await getPermission()) !== 'granted') {
        await notifee.requestPermission();
      }
      if ((await getPermission()) !== 'granted') {
        throw new Error('Notification permission is denied');
      }
      return token;
    },
    onMessage: liveConnection.onNotification,
    displayNotification,
    clearNotifications: () => notifee.cancelAllNotifications(),
    onPress: trackNotificationPresses(),
  };
}
