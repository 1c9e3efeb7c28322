export interface LocaleProvider {
  /** ISO 639-1 codes of the phone's languages, most preferred first. */
  getLanguageCodes: () => string[];
}
