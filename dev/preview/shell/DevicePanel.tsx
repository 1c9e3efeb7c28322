import {useAtomValue} from 'jotai';

import type {ColorSchemeName} from '@/theme/tokens';
import type {Coordinate} from '@/utils/geometry';

import {
  NAVIGATION_APP_SCHEMES,
  deviceStore,
  settingsAtom,
  updateSettings,
} from '../device/state';
import {Choice} from './Choice';

interface DevicePanelProps {
  colorScheme: ColorSchemeName;
  onColorSchemeChange: (colorScheme: ColorSchemeName) => void;
  getMapCentre: () => Coordinate | null;
  restartApp: () => void;
}

export function DevicePanel({
  colorScheme,
  onColorSchemeChange,
  getMapCentre,
  restartApp,
}: DevicePanelProps) {
  const settings = useAtomValue(settingsAtom, {store: deviceStore});

  function updateAndRestart(...args: Parameters<typeof updateSettings>) {
    updateSettings(...args);
    restartApp();
  }

  function reinstallApp() {
    localStorage.clear();
    window.location.reload();
  }

  return (
    <section>
      <h2>Phone</h2>
      <Choice
        label="Network"
        options={{Online: true, Offline: false}}
        value={settings.isOnline}
        onChange={isOnline => updateSettings({isOnline})}
      />
      <Choice
        label="Location"
        options={
          {On: 'available', Denied: 'denied', 'No fix': 'unavailable'} as const
        }
        value={settings.locationStatus}
        onChange={locationStatus => updateAndRestart({locationStatus})}
      />
      <Choice
        label="Push"
        options={
          {Ask: 'undetermined', On: 'granted', Denied: 'denied'} as const
        }
        value={settings.pushPermission}
        onChange={pushPermission => updateAndRestart({pushPermission})}
      />
      <Choice
        label="Map apps"
        options={{Three: true, None: false}}
        value={settings.installedSchemes.length > 0}
        onChange={hasApps =>
          updateSettings({
            installedSchemes: hasApps ? NAVIGATION_APP_SCHEMES : [],
          })
        }
      />
      <Choice
        label="Language"
        options={{Browser: null, English: 'en', Italiano: 'it'}}
        value={settings.languageCode}
        onChange={languageCode => updateAndRestart({languageCode})}
      />
      <Choice
        label="Theme"
        options={{Light: 'light', Dark: 'dark'} as const}
        value={colorScheme}
        onChange={onColorSchemeChange}
      />
      <Choice
        label="Text size"
        options={{'100%': 1, '150%': 1.5, '200%': 2}}
        value={settings.fontScale}
        onChange={fontScale => updateSettings({fontScale})}
      />
      <button
        type="button"
        onClick={() => updateSettings({position: getMapCentre()})}>
        Move me to the map centre
      </button>
      <button type="button" onClick={restartApp}>
        Restart app
      </button>
      <button type="button" onClick={reinstallApp}>
        Reinstall app
      </button>
    </section>
  );
}
