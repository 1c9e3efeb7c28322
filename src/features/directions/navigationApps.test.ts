import {
  buildDirectionsUrl,
  listInstalledAppIds,
  listQueriedUrlSchemes,
} from './navigationApps';

const DESTINATION = {lat: 45.5, lng: 11.25, name: 'Bar Sport'};

function createLinking(installedSchemes) {
  return {
    canOpenUrl: async url =>
      installedSchemes.some(scheme => url.startsWith(`${scheme}:`)),
  };
}

describe('buildDirectionsUrl', () => {
  it.each([
    ['appleMaps', 'https://maps.apple.com/?daddr=45.5,11.25&q=Bar%20Sport'],
    [
      'googleMaps',
      'https://www.google.com/maps/dir/?api=1&destination=45.5,11.25',
    ],
    ['waze', 'waze://?ll=45.5,11.25&navigate=yes'],
    [
      'citymapper',
      'citymapper://directions?endcoord=45.5,11.25&endname=Bar%20Sport',
    ],
    [
      'moovit',
      'moovit://directions?dest_lat=45.5&dest_lon=11.25&dest_name=Bar%20Sport&partner_id=Varco',
    ],
    ['organicMaps', 'om://map?v=1&ll=45.5,11.25&n=Bar%20Sport'],
    ['systemMaps', 'geo:0,0?q=45.5,11.25(Bar%20Sport)'],
  ])('sets the destination for %s', (appId, expectedUrl) => {
    expect(buildDirectionsUrl(appId, DESTINATION)).toBe(expectedUrl);
  });

  it('encodes parentheses and query delimiters in the name', () => {
    const destination = {...DESTINATION, name: 'B&B (Età) #1'};

    expect(buildDirectionsUrl('systemMaps', destination)).toBe(
      'geo:0,0?q=45.5,11.25(B%26B%20%28Et%C3%A0%29%20%231)',
    );
  });
});

describe.each([
  ['ios', 'appleMaps'],
  ['android', 'systemMaps'],
])('listInstalledAppIds on %s', (platform, systemAppId) => {
  it('falls back to the system app', async () => {
    const appIds = await listInstalledAppIds(createLinking([]), platform);

    expect(appIds).toEqual([systemAppId]);
  });

  it('leaves out apps that are not installed', async () => {
    const appIds = await listInstalledAppIds(createLinking(['waze']), platform);

    expect(appIds).toEqual(['waze', systemAppId]);
  });

  it('finds every app through the exported schemes', async () => {
    const linking = createLinking(listQueriedUrlSchemes(platform));

    expect(await listInstalledAppIds(linking, platform)).toEqual([
      'googleMaps',
      'waze',
      'citymapper',
      'moovit',
      'organicMaps',
      systemAppId,
    ]);
  });
});
