export const LANGUAGES = ['en', 'es', 'zh'] as const;

export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español', zh: '简体中文' };

export function getLanguage(locale: string): Language | undefined {
  return LANGUAGES.find((language) => language === locale.split('-')[0]);
}

/** Picks the locale for text and formats. It keeps the device's region when the device has the preferred language. */
export function resolveLocale(deviceLocales: readonly string[], preferredLanguage: Language | undefined): string {
  const deviceLocale = deviceLocales.find((locale) =>
    preferredLanguage ? getLanguage(locale) === preferredLanguage : getLanguage(locale),
  );
  return deviceLocale ?? preferredLanguage ?? 'en';
}
