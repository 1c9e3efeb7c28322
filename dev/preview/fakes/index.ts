import type {Adapters} from '@/adapters/types';
import type {Coordinate} from '@/utils/geometry';

import {getSettings} from '../device/state';
import {FakeMapView} from '../map/FakeMapView';
import {FakeDatePicker} from './FakeDatePicker';
import {fakeConnectivity} from './connectivity';
import {fakeLiveConnection} from './liveConnection';
import {createFakeLocation} from './location';
import {fakeLinking, fakeShareSheet} from './otherApps';
import {fakePhotoPicker} from './photoPicker';
import {fakePushGateway} from './pushGateway';
import {fakeKeyValueStorage, fakeTokenStorage} from './storage';

function getLanguageCodes(): string[] {
  const {languageCode} = getSettings();
  return languageCode
    ? [languageCode]
    : navigator.languages.map(tag => new Intl.Locale(tag).language);
}

export function createFakeAdapters(extractCentre: Coordinate): Adapters {
  return {
    config: {
      // The webpack dev server forwards to the API whatever it does not serve itself.
      apiUrl: window.location.origin,
      defaultCamera: {center: {lat: 42.5, lng: 12.5}, zoom: 5.5},
      operatorName: 'Associazione Varco',
      operatorEmail: 'varco@example.com',
      platform: getSettings().platform,
    },
    connectivity: fakeConnectivity,
    DatePicker: FakeDatePicker,
    keyValueStorage: fakeKeyValueStorage,
    linking: fakeLinking,
    liveConnection: fakeLiveConnection,
    locale: {getLanguageCodes},
    location: createFakeLocation(extractCentre),
    MapView: FakeMapView,
    photoPicker: fakePhotoPicker,
    pushGateway: fakePushGateway,
    shareSheet: fakeShareSheet,
    tokenStorage: fakeTokenStorage,
  };
}
