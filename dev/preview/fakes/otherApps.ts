import type {Linking} from '@/adapters/linking/types';
import type {ShareSheet} from '@/adapters/shareSheet/types';

import {createEmitter} from '../device/emitter';
import {deviceLog, getSettings, showBanner} from '../device/state';

const SYSTEM_SCHEMES = [
  'http',
  'https',
  'tel',
  'mailto',
  'geo',
  'maps',
  'app-settings',
];

export const incomingLinks = createEmitter<string>();

// The page `/?link=varco://places/ID` is a launch from that link.
let launchUrl = new URLSearchParams(window.location.search).get('link');

async function canOpenUrl(url: string): Promise<boolean> {
  const schemes = [...SYSTEM_SCHEMES, ...getSettings().installedSchemes];
  return schemes.some(scheme => url.startsWith(`${scheme}:`));
}

async function openUrl(url: string): Promise<void> {
  if (!(await canOpenUrl(url))) {
    throw new Error(`No installed app handles ${url}`);
  }
  deviceLog.openedUrls.push(url);
  showBanner({source: 'Another app', title: 'Opened this link', body: url});
}

export const fakeLinking: Linking = {
  canOpenUrl,
  openUrl,
  openSettings: () => openUrl('app-settings:'),
  onUrl: listener => {
    const unsubscribe = incomingLinks.subscribe(listener);
    // The system reports the launch URL asynchronously.
    setTimeout(() => {
      if (launchUrl) {
        incomingLinks.emit(launchUrl);
        launchUrl = null;
      }
    });
    return unsubscribe;
  },
};

export const fakeShareSheet: ShareSheet = {
  shareText: async content => {
    deviceLog.shares.push(content);
    showBanner({
      source: 'Share',
      title: 'Shared this text',
      body: content.message,
    });
  },
};
