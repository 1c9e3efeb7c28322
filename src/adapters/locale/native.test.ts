import {nativeLocale} from './native';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    {languageCode: 'de', languageTag: 'de-IT'},
    {languageCode: 'it', languageTag: 'it-IT'},
  ],
}));

it('returns the language codes in order of preference', () => {
  expect(nativeLocale.getLanguageCodes()).toEqual(['de', 'it']);
});
