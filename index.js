// Must come first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {registerBackgroundFetch} from '@/adapters/backgroundFetch/native';
import {createNativeAdapters} from '@/adapters/native';
import {syncNotificationsInBackground} from '@/features/notifications/backgroundSync';

import App from './App';
import {name as appName} from './app.json';

const adapters = createNativeAdapters();

function Root() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerBackgroundFetch(() => syncNotificationsInBackground(adapters));
