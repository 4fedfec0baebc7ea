// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { getLanguage, resolveLocale, type Language } from '@/common/languages';
import { en } from './locales/en';
import { es } from './locales/es';
import { zh } from './locales/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LANGUAGE_STORAGE_KEY = 'dishbell.staff.language';

function getLocale(preferredLanguage: Language | undefined): string {
  return resolveLocale(
    getLocales().map((locale) => locale.languageTag),
    preferredLanguage,
  );
}

/** `i18n.language` is a full locale, such as es-MX, and also selects date and number formats. */
export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, es: { translation: es }, zh: { translation: zh } },
  lng: getLocale(undefined),
  fallbackLng: 'en',
  initAsync: false,
  // React escapes text when it renders.
  interpolation: { escapeValue: false },
});

export async function readLanguagePreference(): Promise<Language | undefined> {
  return getLanguage((await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY)) ?? '');
}

export async function restoreLanguage(): Promise<void> {
  await i18n.changeLanguage(getLocale(await readLanguagePreference()));
}

/** Undefined follows the device. */
export async function setLanguagePreference(language: Language | undefined): Promise<void> {
  await AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, language ?? '');
  await restoreLanguage();
}
