import type {Subscribe} from '../subscription';

export interface Linking {
  /** Resolves to false, and never rejects, when no installed app handles `url`. */
  canOpenUrl: (url: string) => Promise<boolean>;
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  /** Reports each `varco://` URL that opens the app, including, once, the launch URL. */
  onUrl: Subscribe<string>;
}
