import type {LiveConnection} from '@/adapters/liveConnection/types';
import type {Notification, PublicPlace} from '@/api/generated/model';

import {type PushEventPage, requestDevApi} from '../devApi';
import {createEmitter} from '../device/emitter';
import {deviceLog, getSettings} from '../device/state';

const POLL_INTERVAL_MS = 500;

const connections = createEmitter<void>();
const notifications = createEmitter<Notification>();
const placeChanges = createEmitter<PublicPlace>();

/** Returns null when the device is offline or the server refuses the token. */
async function fetchEvents(
  token: string,
  startIndex: number | undefined,
): Promise<PushEventPage | null> {
  if (!getSettings().isOnline) {
    return null;
  }
  const query = startIndex === undefined ? '' : `?startIndex=${startIndex}`;
  return requestDevApi<PushEventPage>(`/push-events${query}`, {
    headers: {Authorization: `Bearer ${token}`},
  }).catch(() => null);
}

function connect(token: string) {
  let isOpen = true;

  // As with a socket, events are lost while disconnected, which is `startIndex` undefined.
  async function pollEvents(startIndex?: number): Promise<void> {
    const page = await fetchEvents(token, startIndex);
    if (!isOpen) {
      return;
    }
    deviceLog.isLiveConnected = page !== null;
    if (page && startIndex === undefined) {
      connections.emit();
    }
    for (const event of page?.events ?? []) {
      if (event.name === 'notification') {
        notifications.emit(event.payload);
      } else {
        placeChanges.emit(event.payload);
      }
    }
    setTimeout(() => pollEvents(page?.nextIndex), POLL_INTERVAL_MS);
  }

  pollEvents();
  return () => {
    isOpen = false;
    deviceLog.isLiveConnected = false;
  };
}

/** Reads what the server's fake push gateway recorded. */
export const fakeLiveConnection: LiveConnection = {
  connect,
  onConnect: connections.subscribe,
  onNotification: notifications.subscribe,
  onPlaceChange: placeChanges.subscribe,
};
