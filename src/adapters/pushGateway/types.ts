import type {Notification} from '@/api/generated/model';

import type {Subscribe} from '../subscription';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The Android channel, which is created or renamed before display. */
  channel: {id: string; name: string};
  /** The `varco://` URL that a tap opens. */
  url: string;
}

export interface PushGateway {
  getPermission: () => Promise<PushPermission>;
  /** Asks for permission and resolves to this installation's device token. Rejects when refused. */
  register: () => Promise<string>;
  /** Reports notifications that the server sends while the app is open. */
  onMessage: Subscribe<Notification>;
  displayNotification: (notification: LocalNotification) => Promise<void>;
  /** Removes every displayed notification. */
  clearNotifications: () => Promise<void>;
  /** Reports the `url` of each tapped notification once, including the tap that launched the app. */
  onPress: Subscribe<string>;
}
