import {type i18n as I18n, createInstance} from 'i18next';

// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import {en} from './en';
import {it} from './it';

const RESOURCES = {en, it} satisfies Record<string, typeof en>;

export type Language = keyof typeof RESOURCES;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

function isLanguage(languageCode: string): languageCode is Language {
  return Object.hasOwn(RESOURCES, languageCode);
}

/** Returns the first of `languageCodes` that the app is translated into, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}

export function createI18n(languageCodes: string[]): I18n {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: selectLanguage(languageCodes),
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders plain text, so HTML escaping would show as entities.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
