import {type Locator, type Page, expect} from '@playwright/test';

import {
  STORAGE_KEYS,
  buildAppEntry,
  buildSessionEntries,
} from '../../dev/preview/device/storageKeys';
import type {DeviceLog, DeviceSettings} from '../../dev/preview/device/types';
import type {Member, TestPlace} from './backend';

const LAUNCH_TIMEOUT_MS = 30_000;

export interface LaunchOptions extends Partial<DeviceSettings> {
  /** Starts signed in. */
  member?: Member;
  /** Puts the phone at the centre of this place's area. The default is Valserena. */
  near?: TestPlace;
  /** Launches from the link to this place, which opens its card. */
  placeId?: string;
  /** Initial values of persisted atoms, by key. */
  storage?: Record<string, unknown>;
}

/** Operates the simulated phone around the app. */
export class Phone {
  constructor(
    private readonly page: Page,
    private readonly defaultSettings: Partial<DeviceSettings>,
  ) {}

  /** Opens the app as a fresh install, and waits until the map is ready. Call it once a test. */
  async launch({
    member,
    near,
    placeId,
    storage = {},
    ...settings
  }: LaunchOptions = {}): Promise<void> {
    const deviceSettings = {
      ...this.defaultSettings,
      position: near?.areaCentre ?? null,
      ...settings,
    };
    const entries = {
      [STORAGE_KEYS.settings]: JSON.stringify(deviceSettings),
      ...(member && buildSessionEntries(member)),
    };
    for (const [key, value] of Object.entries(storage)) {
      Object.assign(entries, buildAppEntry(key, value));
    }
    await this.page.addInitScript(initialEntries => {
      if (localStorage.length === 0) {
        Object.assign(localStorage, initialEntries);
      }
    }, entries);
    await this.open(placeId ? `/?link=varco://places/${placeId}` : '/');
  }

  /** Ends the app and opens it again. Storage and settings, such as offline, stay. */
  async restart(): Promise<void> {
    await this.open('/');
  }

  async update(settings: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate(
      changes => window.previewDevice.updateSettings(changes),
      settings,
    );
  }

  /** For `expect.poll`, since the app reaches the system asynchronously. */
  readLog(): Promise<DeviceLog> {
    return this.page.evaluate(() => window.previewDevice.getLog());
  }

  /** Returns the pins and clusters on the map, or those whose label contains `name`. */
  getMarkers(name?: string | RegExp): Locator {
    const markers = this.page.getByTestId('map-marker');
    return name ? markers.and(this.page.getByLabel(name)) : markers;
  }

  async openLink(url: string): Promise<void> {
    await this.page.evaluate(link => window.previewDevice.openLink(link), url);
  }

  async pressNotification(notificationId: string): Promise<void> {
    await this.page.evaluate(
      id => window.previewDevice.pressNotification(id),
      notificationId,
    );
  }

  /** Live events from before the connection are lost, so wait for it before causing one. */
  async waitForLiveConnection(): Promise<void> {
    await expect
      .poll(async () => (await this.readLog()).isLiveConnected)
      .toBe(true);
  }

  private async open(path: string): Promise<void> {
    await this.page.goto(path);
    await this.page.waitForFunction(
      () => window.previewDevice?.getLog().viewport,
      undefined,
      {timeout: LAUNCH_TIMEOUT_MS},
    );
  }
}
