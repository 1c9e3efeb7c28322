import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';

import {createNativeLocation} from './native';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
}));

const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} =
  PermissionsAndroid.PERMISSIONS;
const position = {coords: {latitude: 46.5, longitude: 11.35}, timestamp: 1234};

function grantPermissions(...permissions) {
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async name => permissions.includes(name));
}

function failWithCode(code) {
  Geolocation.getCurrentPosition.mockImplementation((_, onError) =>
    onError({code}),
  );
}

beforeEach(() => {
  grantPermissions(ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess(position),
  );
});

afterEach(() => jest.restoreAllMocks());

it('returns the fix with the device’s own timestamp', async () => {
  const result = await createNativeLocation().getCurrentFix({canPrompt: true});

  expect(result).toEqual({
    status: 'available',
    fix: {lat: 46.5, lng: 11.35, timestamp: 1234},
  });
});

it.each([
  ['ios', 1, 'denied'],
  ['ios', 2, 'unavailable'],
  ['android', 2, 'denied'],
  ['android', 3, 'unavailable'],
])(
  'on %s reports error code %i as %s',
  async (platform, code, expectedStatus) => {
    jest.replaceProperty(Platform, 'OS', platform);
    failWithCode(code);

    const result = await createNativeLocation().getCurrentFix({
      canPrompt: true,
    });

    expect(result).toEqual({status: expectedStatus});
  },
);

it('stops watching when unsubscribed', () => {
  Geolocation.watchPosition.mockReturnValue(7);
  const unsubscribe = createNativeLocation().onFix(jest.fn());

  unsubscribe();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
});

it('reports each watched position', () => {
  const listener = jest.fn();
  createNativeLocation().onFix(listener);

  Geolocation.watchPosition.mock.calls[0][0](position);

  expect(listener).toHaveBeenCalledWith({
    lat: 46.5,
    lng: 11.35,
    timestamp: 1234,
  });
});

it('restarts the watch after reading a position on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const location = createNativeLocation();
  location.onFix(jest.fn());

  await location.getCurrentFix({canPrompt: false});

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('requests precise and approximate location together', async () => {
    grantPermissions();

    await createNativeLocation().getCurrentFix({canPrompt: true});

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
  });

  it('does not prompt without canPrompt', async () => {
    grantPermissions();

    await createNativeLocation().getCurrentFix({canPrompt: false});

    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  it('reports a refused permission as denied', async () => {
    grantPermissions();

    const result = await createNativeLocation().getCurrentFix({
      canPrompt: true,
    });

    expect(result).toEqual({status: 'denied'});
  });

  it('watches without high accuracy under the approximate permission', async () => {
    grantPermissions(ACCESS_COARSE_LOCATION);
    const location = createNativeLocation();
    await location.getCurrentFix({canPrompt: true});

    location.onFix(jest.fn());

    expect(Geolocation.watchPosition.mock.calls[0][2].enableHighAccuracy).toBe(
      false,
    );
  });
});
