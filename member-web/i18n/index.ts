import { createInstance } from 'i18next';
import { getLanguage, resolveLocale, type Language } from '@/common/languages';
import { readStoredValue, writeStoredValue } from '../state/storage';
import type { en } from './locales/en';
import { errorPage } from './locales/en/errorPage';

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

/** Resolves to false if the language's chunk fails to load. Only the error page's text is then available. */
export async function initializeI18n(): Promise<boolean> {
  // React escapes text when it renders.
  await i18n.init({
    lng: 'en',
    resources: { en: { translation: { errorPage } } },
    fallbackLng: false,
    interpolation: { escapeValue: false },
  });
  try {
    await applyLanguage(readStoredValue<Language>('language') ?? undefined);
    return true;
  } catch {
    return false;
  }
}

export async function setLanguagePreference(language: Language): Promise<void> {
  writeStoredValue('language', language);
  await applyLanguage(language);
}
