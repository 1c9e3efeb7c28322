import {Linking as SystemLinking} from 'react-native';

import type {Linking} from './types';

export function createNativeLinking(): Linking {
  // `getInitialURL` repeats its URL on each call, until Android starts a new activity.
  let reportedLaunchUrl: string | null = null;
  return {
    // iOS rejects for a scheme that LSApplicationQueriesSchemes does not list.
    canOpenUrl: url => SystemLinking.canOpenURL(url).catch(() => false),
    openUrl: url => SystemLinking.openURL(url),
    openSettings: () => SystemLinking.openSettings(),
    onUrl: listener => {
      void SystemLinking.getInitialURL().then(url => {
        if (url && url !== reportedLaunchUrl) {
          reportedLaunchUrl = url;
          listener(url);
        }
      });
      const subscription = SystemLinking.addEventListener('url', ({url}) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
