import {getLocales} from 'react-native-localize';

import type {LocaleProvider} from './types';

export const nativeLocale: LocaleProvider = {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
};
