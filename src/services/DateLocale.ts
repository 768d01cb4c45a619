export interface DateLocale {
  /** A BCP 47 tag such as `en-GB`. */
  languageTag: string;
  /** Undefined selects the locale's default. */
  hourCycle: 'h12' | 'h23' | undefined;
}
