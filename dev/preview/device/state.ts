import {atom, createStore} from 'jotai';
import {atomWithStorage} from 'jotai/utils';

import type {Subscribe} from '@/adapters/subscription';

import {STORAGE_KEYS} from './storageKeys';
import type {DeviceLog, DeviceSettings} from './types';

export const NAVIGATION_APP_SCHEMES = [
  'comgooglemaps',
  'google.navigation',
  'waze',
  'citymapper',
];

const DEFAULT_SETTINGS: DeviceSettings = {
  platform: 'ios',
  languageCode: null,
  fontScale: 1,
  isOnline: true,
  locationStatus: 'available',
  position: null,
  fixAgeMs: 0,
  pushPermission: 'undetermined',
  pushPromptAnswer: 'granted',
  isCameraAllowed: true,
  installedSchemes: NAVIGATION_APP_SCHEMES,
  areBannersVisible: true,
  isBaseMapVisible: true,
};

/** Separate from the app's store, which the device knows nothing about. */
export const deviceStore = createStore();

// The side panel and the framed app are two documents; storage events keep them in step.
const changedSettingsAtom = atomWithStorage<Partial<DeviceSettings>>(
  STORAGE_KEYS.settings,
  {},
  undefined,
  {getOnInit: true},
);

export const settingsAtom = atom<DeviceSettings>(get => ({
  ...DEFAULT_SETTINGS,
  ...get(changedSettingsAtom),
}));

export function getSettings(): DeviceSettings {
  return deviceStore.get(settingsAtom);
}

export function updateSettings(settings: Partial<DeviceSettings>): void {
  deviceStore.set(changedSettingsAtom, previous => ({
    ...previous,
    ...settings,
  }));
}

export const onSettingsChange: Subscribe<DeviceSettings> = listener =>
  deviceStore.sub(settingsAtom, () => listener(getSettings()));

export const deviceLog: DeviceLog = {
  openedUrls: [],
  shares: [],
  notifications: [],
  viewport: null,
  isLiveConnected: false,
};

export interface Banner {
  source: string;
  title: string;
  body?: string;
  onOpen?: () => void;
}

export const bannerAtom = atom<Banner | null>(null);

export function showBanner(banner: Banner | null): void {
  deviceStore.set(bannerAtom, banner);
}
