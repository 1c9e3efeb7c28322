import {test as base, expect} from '@playwright/test';

import type {DeviceSettings} from '../../dev/preview/device/types';
import {Backend} from './backend';
import {Phone} from './phone';

/** Console messages that do not come from our code. */
const FOREIGN_MESSAGES = [
  // Chromium reports each error status, and its software WebGL.
  /^Failed to load resource/,
  /GL Driver Message|software WebGL/,
  // react-native-root-toast asks for the native animation driver.
  /`useNativeDriver` is not supported/,
  // Reanimated notes that the tests run with reduced motion.
  /Reduced motion setting is enabled/,
];

interface Fixtures {
  deviceSettings: Partial<DeviceSettings>;
  backend: Backend;
  phone: Phone;
  consoleCheck: void;
}

export const test = base.extend<Fixtures>({
  deviceSettings: [{}, {option: true}],

  backend: ({request}, provide) => provide(new Backend(request)),

  // Banners repeat the app's texts, which would make locators ambiguous.
  phone: ({page, deviceSettings}, provide) =>
    provide(
      new Phone(page, {
        areBannersVisible: false,
        isBaseMapVisible: false,
        ...deviceSettings,
      }),
    ),

  consoleCheck: [
    async ({page}, runTest) => {
      const problems: string[] = [];
      page.on('pageerror', error =>
        problems.push(error.stack ?? error.message),
      );
      page.on('console', message => {
        const isProblem = ['warning', 'error'].includes(message.type());
        const text = message.text();
        if (
          isProblem &&
          !FOREIGN_MESSAGES.some(pattern => pattern.test(text))
        ) {
          problems.push(text);
        }
      });
      await runTest();
      expect(problems, 'console warnings and errors').toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
