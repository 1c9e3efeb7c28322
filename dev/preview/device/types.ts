import type {AppConfig} from '@/adapters/config/types';
import type {LocationResult} from '@/adapters/location/types';
import type {
  LocalNotification,
  PushPermission,
} from '@/adapters/pushGateway/types';
import type {Coordinate, Viewport} from '@/utils/geometry';

/** The state of the simulated phone. It survives a reload. */
export interface DeviceSettings {
  platform: AppConfig['platform'];
  /** Null follows the browser. Read at launch. */
  languageCode: string | null;
  fontScale: number;
  isOnline: boolean;
  locationStatus: LocationResult['status'];
  /** Null is the centre of the imported extract. */
  position: Coordinate | null;
  fixAgeMs: number;
  pushPermission: PushPermission;
  /** What the user answers when `pushPermission` is undetermined and the app asks. */
  pushPromptAnswer: 'granted' | 'denied';
  isCameraAllowed: boolean;
  /** The URL schemes that an installed app handles, besides the system's own. */
  installedSchemes: string[];
  areBannersVisible: boolean;
  /** False leaves only the markers, which saves the cost of software WebGL. Read at launch. */
  isBaseMapVisible: boolean;
}

/** What the app has handed to the system since it launched. */
export interface DeviceLog {
  openedUrls: string[];
  shares: {title: string; message: string}[];
  notifications: LocalNotification[];
  viewport: Viewport | null;
  isLiveConnected: boolean;
}

/** How the side panel and the end-to-end tests operate the phone. */
export interface DeviceControl {
  updateSettings: (settings: Partial<DeviceSettings>) => void;
  getLog: () => DeviceLog;
  openLink: (url: string) => void;
  pressNotification: (notificationId: string) => void;
}

declare global {
  interface Window {
    previewDevice: DeviceControl;
  }
}
