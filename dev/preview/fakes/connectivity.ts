import type {Connectivity} from '@/adapters/connectivity/types';

import {getSettings, onSettingsChange} from '../device/state';

export const fakeConnectivity: Connectivity = {
  onOnlineChange: listener => {
    let wasOnline = getSettings().isOnline;
    listener(wasOnline);
    return onSettingsChange(({isOnline}) => {
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        listener(isOnline);
      }
    });
  },
};

/** Fails like a network error while the device is offline. axios sends every API call with it. */
export class SwitchableXmlHttpRequest extends XMLHttpRequest {
  override send(body?: Document | XMLHttpRequestBodyInit | null): void {
    if (getSettings().isOnline) {
      super.send(body);
    } else {
      setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
    }
  }
}
