import {useImperativeHandle} from 'react';
import {Platform, View} from 'react-native';

import type {DatePickerProps} from '@/adapters/datePicker/types';
import type {KeyValueStorage} from '@/adapters/keyValueStorage/types';
import type {LocationFix} from '@/adapters/location/types';
import type {MapViewProps} from '@/adapters/map/types';
import type {Subscribe} from '@/adapters/subscription';
import type {TokenStorage} from '@/adapters/tokenStorage/types';
import type {Adapters} from '@/adapters/types';
import type {Notification, PublicPlace} from '@/api/generated/model';
import {TouchTarget} from '@/components/TouchTarget';

export const USER_COORDINATE = {lat: 45, lng: 11};

function createEvent<Value>() {
  const listeners = new Set<(value: Value) => void>();
  const subscribe: Subscribe<Value> = listener => {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  };
  const emit = (value: Value) => listeners.forEach(listener => listener(value));
  return Object.assign(subscribe, {emit});
}

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => {
      items.set(key, value);
    },
    removeItem: key => {
      items.delete(key);
    },
  };
}

function createMemoryTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  let signedOutSessions: string | null = null;
  return {
    getToken: async () => storedToken,
    setToken: async token => {
      storedToken = token;
    },
    clearToken: async () => {
      storedToken = null;
    },
    getSignedOutSessions: async () => signedOutSessions,
    setSignedOutSessions: async text => {
      signedOutSessions = text;
    },
  };
}

/** Draws each marker as a button. Fire `viewportChange` or `moveStart` on the test id "map". */
function createTestMapView() {
  const moveCamera = jest.fn();
  function TestMapView({ref, markers, ...mapProps}: MapViewProps) {
    useImperativeHandle(ref, () => ({moveCamera}), []);
    return (
      <View testID="map" {...mapProps}>
        {markers.map(marker => (
          <TouchTarget
            key={marker.id}
            label={marker.label}
            onPress={() => mapProps.onMarkerPress(marker.id)}>
            {marker.content}
          </TouchTarget>
        ))}
      </View>
    );
  }
  return Object.assign(TestMapView, {moveCamera});
}

/** Fire `select` or `dismiss` on the test id "date-picker". */
function TestDatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;

/** Methods are Jest mocks, and each subscription has an `emit`. */
export function createTestAdapters() {
  return {
    config: {
      apiUrl: 'https://api.varco.test',
      defaultCamera: {center: {lat: 42.5, lng: 12.5}, zoom: 5},
      operatorName: 'Test Operator',
      operatorEmail: 'privacy@example.com',
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
    },
    connectivity: {onOnlineChange: createEvent<boolean>()},
    DatePicker: TestDatePicker,
    keyValueStorage: createMemoryStorage(),
    linking: {
      canOpenUrl: jest.fn().mockResolvedValue(false),
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
      onUrl: createEvent<string>(),
    },
    liveConnection: {
      connect: jest.fn().mockReturnValue(jest.fn()),
      onConnect: createEvent<void>(),
      onNotification: createEvent<Notification>(),
      onPlaceChange: createEvent<PublicPlace>(),
    },
    locale: {getLanguageCodes: jest.fn().mockReturnValue(['en'])},
    location: {
      getCurrentFix: jest.fn().mockImplementation(async () => ({
        status: 'available',
        fix: {...USER_COORDINATE, timestamp: Date.now()},
      })),
      onFix: createEvent<LocationFix>(),
    },
    MapView: createTestMapView(),
    photoPicker: {
      pickPhoto: jest.fn().mockResolvedValue({status: 'cancelled'}),
      createUploadPart: jest.fn().mockResolvedValue(new Blob([])),
      deletePhoto: jest.fn().mockResolvedValue(undefined),
    },
    pushGateway: {
      getPermission: jest.fn().mockResolvedValue('undetermined'),
      register: jest.fn().mockResolvedValue('device-token'),
      onMessage: createEvent<Notification>(),
      displayNotification: jest.fn().mockResolvedValue(undefined),
      clearNotifications: jest.fn().mockResolvedValue(undefined),
      onPress: createEvent<string>(),
    },
    shareSheet: {shareText: jest.fn().mockResolvedValue(undefined)},
    tokenStorage: createMemoryTokenStorage(),
  } satisfies Adapters;
}
