import {useAtomValue} from 'jotai';
import {useLayoutEffect, useMemo} from 'react';

import {useThemeColors} from '@/theme/useTheme';
import type {Coordinate} from '@/utils/geometry';

import App from '../../../App';
import {deviceStore, settingsAtom} from '../device/state';
import {createFakeAdapters} from '../fakes';
import {SystemBanner} from './SystemBanner';
import {toColorVariables} from './colorVariables';

import './phone.css';

/** The simulated phone's screen: the app with its fakes, and the system's banners. */
export function Phone({extractCentre}: {extractCentre: Coordinate}) {
  const {fontScale, areBannersVisible} = useAtomValue(settingsAtom, {
    store: deviceStore,
  });
  const colors = useThemeColors();
  const app = useMemo(
    () => <App adapters={createFakeAdapters(extractCentre)} />,
    [extractCentre],
  );

  // The app sizes only its text in rem.
  useLayoutEffect(() => {
    document.documentElement.style.fontSize = `${fontScale * 100}%`;
  }, [fontScale]);

  return (
    <div className="phone" style={toColorVariables(colors)}>
      {areBannersVisible && <SystemBanner />}
      <main>{app}</main>
    </div>
  );
}
