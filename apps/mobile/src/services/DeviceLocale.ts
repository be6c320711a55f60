export interface DeviceLocale {
  /** The phone's ISO 639 language codes, most preferred first. */
  getLanguageCodes(): string[];
  /** The ISO 4217 currency of the phone's region. */
  getCurrencyCode(): string | null;
}
