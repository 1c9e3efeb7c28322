import type {Subscribe} from '../subscription';

export interface Connectivity {
  /** Reports the current state soon after subscribing, then each change. */
  onOnlineChange: Subscribe<boolean>;
}
