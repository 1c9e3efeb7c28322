import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';

import type {Subscribe} from '../subscription';

/**
 * Call once, outside React: notifee needs its background handler before any component mounts.
 *
 * A tap that launches the app can arrive both as an event and as the initial
 * notification, and before the navigator subscribes.
 */
export function trackNotificationPresses(): Subscribe<string> {
  const listeners = new Set<(url: string) => void>();
  const pressedIds = new Set<string | undefined>();
  let pendingUrl: string | null = null;

  function deliverPendingUrl() {
    const url = pendingUrl;
    if (url !== null && listeners.size > 0) {
      pendingUrl = null;
      listeners.forEach(listener => listener(url));
    }
  }

  function recordPress(notification: Notification | undefined) {
    const url = notification?.data?.url;
    if (typeof url === 'string' && !pressedIds.has(notification?.id)) {
      pressedIds.add(notification?.id);
      pendingUrl = url;
      deliverPendingUrl();
    }
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS) {
      recordPress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    deliverPendingUrl();
    // Android reads this from the activity, which a headless task does not have.
    void notifee
      .getInitialNotification()
      .then(initial => recordPress(initial?.notification));
    return () => {
      listeners.delete(listener);
    };
  };
}
