import type {TFunction} from 'i18next';
import * as v from 'valibot';

import type {Adapters} from '@/adapters/types';
import type {Notification} from '@/api/generated/model';
import {
  type StoredValue,
  readStoredValue,
  writeStoredValue,
} from '@/atoms/storedValue';

import {buildLocalNotification} from './content';

/** Several pages of the notification list, so that no listed id is forgotten. */
const MAX_STORED_ID_COUNT = 200;
/** Older ones appear only in Updates, so that a new phone does not display a backlog. */
const MAX_DISPLAY_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** Not an atom: background fetch writes it from outside the app's store. */
const receivedIds: StoredValue<string[]> = {
  key: 'receivedNotificationIds',
  version: 1,
  schema: v.array(v.string()),
  defaultValue: [],
};

type DisplayAdapters = Pick<Adapters, 'keyValueStorage' | 'pushGateway'>;

function isDisplayable({readAt, sentAt}: Notification): boolean {
  return (
    readAt === null && Date.now() - Date.parse(sentAt) < MAX_DISPLAY_AGE_MS
  );
}

/** Displays each notification once, whether it came by the socket, a fetch, or both. */
export async function displayNewNotifications(
  {keyValueStorage, pushGateway}: DisplayAdapters,
  t: TFunction<'notifications'>,
  notifications: Notification[],
): Promise<void> {
  const knownIds = readStoredValue(keyValueStorage, receivedIds);
  const newNotifications = notifications.filter(
    ({id}) => !knownIds.includes(id),
  );
  if (newNotifications.length === 0) {
    return;
  }
  // Written before the first await, so that a concurrent call sees these ids.
  const ids = [...newNotifications.map(({id}) => id), ...knownIds];
  writeStoredValue(
    keyValueStorage,
    receivedIds,
    ids.slice(0, MAX_STORED_ID_COUNT),
  );

  if ((await pushGateway.getPermission()) !== 'granted') {
    return;
  }
  for (const notification of newNotifications.filter(isDisplayable).reverse()) {
    await pushGateway.displayNotification(
      buildLocalNotification(t, notification),
    );
  }
}

export async function clearDisplayedNotifications({
  keyValueStorage,
  pushGateway,
}: DisplayAdapters): Promise<void> {
  keyValueStorage.removeItem(receivedIds.key);
  await pushGateway.clearNotifications();
}
