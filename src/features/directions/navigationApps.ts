import type {AppConfig} from '@/adapters/config/types';
import type {Linking} from '@/adapters/linking/types';
import type {Coordinate} from '@/utils/geometry';

type Platform = AppConfig['platform'];

export const NAVIGATION_APP_IDS = [
  'appleMaps',
  'googleMaps',
  'waze',
  'citymapper',
  'moovit',
  'organicMaps',
  'systemMaps',
] as const;

export type NavigationAppId = (typeof NAVIGATION_APP_IDS)[number];

export interface Destination extends Coordinate {
  name: string;
}

/** The fallback, which is offered without checking that it is installed. */
const SYSTEM_APP_IDS: Record<Platform, NavigationAppId> = {
  ios: 'appleMaps',
  android: 'systemMaps',
};

/** An app is installed when the phone can open its probe URL. */
const PROBE_URLS: Partial<Record<NavigationAppId, Record<Platform, string>>> = {
  googleMaps: {ios: 'comgooglemaps://', android: 'google.navigation:q=0,0'},
  waze: {ios: 'waze://', android: 'waze://'},
  citymapper: {ios: 'citymapper://', android: 'citymapper://directions'},
  moovit: {ios: 'moovit://', android: 'moovit://directions'},
  organicMaps: {ios: 'om://', android: 'om://map'},
};

/** The schemes that `LSApplicationQueriesSchemes` or the manifest's `<queries>` must declare. */
export function listQueriedUrlSchemes(platform: Platform): string[] {
  return Object.values(PROBE_URLS).map(urls =>
    urls[platform].replace(/:.*/, ''),
  );
}

/** The system's maps app is always the last one. */
export async function listInstalledAppIds(
  linking: Pick<Linking, 'canOpenUrl'>,
  platform: Platform,
): Promise<NavigationAppId[]> {
  const results = await Promise.all(
    NAVIGATION_APP_IDS.map(appId => {
      const probeUrl = PROBE_URLS[appId]?.[platform];
      return probeUrl !== undefined && linking.canOpenUrl(probeUrl);
    }),
  );
  return [
    ...NAVIGATION_APP_IDS.filter((_, index) => results[index]),
    SYSTEM_APP_IDS[platform],
  ];
}

/** `encodeURIComponent` keeps parentheses, which would end the label of a `geo:` URL. */
function encodeName(name: string): string {
  return encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
}

export function buildDirectionsUrl(
  appId: NavigationAppId,
  {lat, lng, name}: Destination,
): string {
  const point = `${lat},${lng}`;
  const label = encodeName(name);
  const urls: Record<NavigationAppId, string> = {
    appleMaps: `https://maps.apple.com/?daddr=${point}&q=${label}`,
    googleMaps: `https://www.google.com/maps/dir/?api=1&destination=${point}`,
    waze: `waze://?ll=${point}&navigate=yes`,
    citymapper: `citymapper://directions?endcoord=${point}&endname=${label}`,
    moovit: `moovit://directions?dest_lat=${lat}&dest_lon=${lng}&dest_name=${label}&partner_id=Varco`,
    organicMaps: `om://map?v=1&ll=${point}&n=${label}`,
    systemMaps: `geo:0,0?q=${point}(${label})`,
  };
  return urls[appId];
}
