import {useAtomValue} from 'jotai';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';

import {deviceStore, settingsAtom} from '../device/state';

export function StatusBar() {
  const {isOnline} = useAtomValue(settingsAtom, {store: deviceStore});
  const NetworkIcon = isOnline ? Wifi : Plane;
  return (
    <div className="status-bar" aria-hidden>
      <span>9:41</span>
      <NetworkIcon size={17} color="currentColor" />
      <BatteryFull size={21} color="currentColor" />
    </div>
  );
}
