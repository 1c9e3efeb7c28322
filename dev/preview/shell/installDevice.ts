import {deviceLog, updateSettings} from '../device/state';
import {SwitchableXmlHttpRequest} from '../fakes/connectivity';
import {incomingLinks} from '../fakes/otherApps';
import {pressNotification} from '../fakes/pushGateway';

/** Makes this window behave as the simulated phone, and exposes its controls. */
export function installDevice(): void {
  window.XMLHttpRequest = SwitchableXmlHttpRequest;
  window.previewDevice = {
    updateSettings,
    getLog: () => deviceLog,
    openLink: incomingLinks.emit,
    pressNotification,
  };
}
