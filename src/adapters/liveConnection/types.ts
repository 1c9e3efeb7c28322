import type {Notification, PublicPlace} from '@/api/generated/model';

import type {Subscribe, Unsubscribe} from '../subscription';

/** A receive-only connection to the server, open while a member uses the app. */
export interface LiveConnection {
  /** Connects with the session token, and reconnects until unsubscribed. */
  connect: (token: string) => Unsubscribe;
  /** Fires on every connection and reconnection; events in between are lost. */
  onConnect: Subscribe<void>;
  onNotification: Subscribe<Notification>;
  onPlaceChange: Subscribe<PublicPlace>;
}
