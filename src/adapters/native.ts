import {readNativeConfig} from './config/native';
import {createNativeConnectivity} from './connectivity/native';
import {NativeDatePicker} from './datePicker/native';
import {createNativeKeyValueStorage} from './keyValueStorage/native';
import {createNativeLinking} from './linking/native';
import {createSocketIoConnection} from './liveConnection/socketIo';
import {nativeLocale} from './locale/native';
import {createNativeLocation} from './location/native';
import {NativeMapView} from './map/native';
import {nativePhotoPicker} from './photoPicker/native';
import {createNativePushGateway} from './pushGateway/native';
import {nativeShareSheet} from './shareSheet/native';
import {nativeTokenStorage} from './tokenStorage/native';
import type {Adapters} from './types';

export function createNativeAdapters(): Adapters {
  const config = readNativeConfig();
  const keyValueStorage = createNativeKeyValueStorage();
  const liveConnection = createSocketIoConnection(config.apiUrl);
  return {
    config,
    connectivity: createNativeConnectivity(config.apiUrl),
    DatePicker: NativeDatePicker,
    keyValueStorage,
    linking: createNativeLinking(),
    liveConnection,
    locale: nativeLocale,
    location: createNativeLocation(),
    MapView: NativeMapView,
    photoPicker: nativePhotoPicker,
    pushGateway: createNativePushGateway(keyValueStorage, liveConnection),
    shareSheet: nativeShareSheet,
    tokenStorage: nativeTokenStorage,
  };
}
