import {Linking as SystemLinking} from 'react-native';

import type {Linking} from './types';

export function createNativeLinking(): Linking {
  // `getInitialURL` returns the same URL for the life of the process.
  let hasReadLaunchUrl = false;
  return {
    // iOS rejects for a scheme that LSApplicationQueriesSchemes does not list.
    canOpenUrl: url => SystemLinking.canOpenURL(url).catch(() => false),
    openUrl: url => SystemLinking.openURL(url),
    openSettings: () => SystemLinking.openSettings(),
    onUrl: listener => {
      if (!hasReadLaunchUrl) {
        hasReadLaunchUrl = true;
        void SystemLinking.getInitialURL().then(url => url && listener(url));
      }
      const subscription = SystemLinking.addEventListener('url', ({url}) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
