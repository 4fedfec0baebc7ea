import { createInstance } from 'i18next';
import { getLanguage, resolveLocale, type Language } from '@/common/languages';
import { readStoredValue, writeStoredValue } from '../state/storage';
import type { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Each language is its own chunk, so a visitor downloads only one.
const translationLoaders: Record<Language, () => Promise<typeof en>> = {
  en: async () => (await import('./locales/en')).en,
  es: async () => (await import('./locales/es')).es,
  zh: async () => (await import('./locales/zh')).zh,
};

/** `i18n.language` is a full locale, such as es-MX, and also selects date and number formats. */
export const i18n = createInstance();

async function applyLanguage(preferredLanguage: Language | undefined): Promise<void> {
  const locale = resolveLocale(navigator.languages, preferredLanguage);
  const language = getLanguage(locale) ?? 'en';
  i18n.addResourceBundle(language, 'translation', await translationLoaders[language]());
  await i18n.changeLanguage(locale);
  document.documentElement.lang = locale;
}

export async function initializeI18n(): Promise<void> {
  // React escapes text when it renders.
  await i18n.init({ resources: {}, fallbackLng: false, interpolation: { escapeValue: false } });
  await applyLanguage(readStoredValue<Language>('language') ?? undefined);
}

export async function setLanguagePreference(language: Language): Promise<void> {
  await applyLanguage(language);
  writeStoredValue('language', language);
}
