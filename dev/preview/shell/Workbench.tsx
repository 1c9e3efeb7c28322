import {useRef, useState} from 'react';

import {COLORS, type ColorSchemeName} from '@/theme/tokens';
import {useColorSchemeName} from '@/theme/useTheme';

import type {DevEnvironment} from '../devApi';
import {AccountPanel} from './AccountPanel';
import {DevicePanel} from './DevicePanel';
import {StatusBar} from './StatusBar';
import {toColorVariables} from './colorVariables';

import './workbench.css';

/** The page of a wide window: a phone frame, and the panel that operates it. */
export function Workbench({environment}: {environment: DevEnvironment}) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const browserColorScheme = useColorSchemeName();
  const [chosenColorScheme, setColorScheme] = useState<ColorSchemeName>();
  const colorScheme = chosenColorScheme ?? browserColorScheme;

  function restartApp() {
    frameRef.current?.contentWindow?.location.reload();
  }

  function getMapCentre() {
    const device = frameRef.current?.contentWindow?.previewDevice;
    return device?.getLog().viewport?.center ?? null;
  }

  return (
    <div
      className="workbench"
      // A frame takes its `prefers-color-scheme` from the `color-scheme` that it inherits.
      style={{...toColorVariables(COLORS[colorScheme]), colorScheme}}>
      <div className="phone-frame">
        <StatusBar />
        <iframe
          ref={frameRef}
          title="Varco"
          src={`/index.html${window.location.search}`}
        />
        <div className="home-indicator" />
      </div>
      <aside className="panel" aria-label="Preview controls">
        <AccountPanel
          testLogins={environment.testLogins}
          restartApp={restartApp}
        />
        <DevicePanel
          colorScheme={colorScheme}
          onColorSchemeChange={setColorScheme}
          getMapCentre={getMapCentre}
          restartApp={restartApp}
        />
      </aside>
    </div>
  );
}
