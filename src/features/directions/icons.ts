import BusFront from 'lucide-react-native/icons/bus-front';
import CarFront from 'lucide-react-native/icons/car-front';
import Compass from 'lucide-react-native/icons/compass';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import TramFront from 'lucide-react-native/icons/tram-front';

import type {IconGlyph} from '@/components/Icon';

import type {NavigationAppId} from './navigationApps';

export const NAVIGATION_APP_ICONS: Record<NavigationAppId, IconGlyph> = {
  appleMaps: MapIcon,
  googleMaps: MapPinned,
  waze: CarFront,
  citymapper: TramFront,
  moovit: BusFront,
  organicMaps: Compass,
  systemMaps: MapIcon,
};
