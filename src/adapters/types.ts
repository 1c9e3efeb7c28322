import type {AppConfig} from './config/types';
import type {Connectivity} from './connectivity/types';
import type {DatePicker} from './datePicker/types';
import type {KeyValueStorage} from './keyValueStorage/types';
import type {Linking} from './linking/types';
import type {LiveConnection} from './liveConnection/types';
import type {LocaleProvider} from './locale/types';
import type {LocationProvider} from './location/types';
import type {MapView} from './map/types';
import type {PhotoPicker} from './photoPicker/types';
import type {PushGateway} from './pushGateway/types';
import type {ShareSheet} from './shareSheet/types';
import type {TokenStorage} from './tokenStorage/types';

/** Every device capability that the app uses. An entry point passes them to `<App>`. */
export interface Adapters {
  config: AppConfig;
  connectivity: Connectivity;
  DatePicker: DatePicker;
  keyValueStorage: KeyValueStorage;
  linking: Linking;
  liveConnection: LiveConnection;
  locale: LocaleProvider;
  location: LocationProvider;
  MapView: MapView;
  photoPicker: PhotoPicker;
  pushGateway: PushGateway;
  shareSheet: ShareSheet;
  tokenStorage: TokenStorage;
}
