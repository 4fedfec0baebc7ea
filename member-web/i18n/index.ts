import { createInstance } from 'i18next';
import type { Language } from '@/common/languages';
import { writeStoredValue } from '../state/storage';
import { loadTranslations, type LoadedTranslations } from './loadTranslations';
import type { en } from './locales/en';
import { errorPage } from './locales/en/errorPage';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** `i18n.language` is a full locale, such as es-MX, and also selects date and number formats. */
export const i18n = createInstance();

async function applyTranslations({ locale, language, resources }: LoadedTranslations): Promise<void> {
  i18n.addResourceBundle(language, 'translation', resources);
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
    await applyTranslations(await loadTranslations());
    return true;
  } catch {
    return false;
  }
}

export async function setLanguagePreference(language: Language): Promise<void> {
  writeStoredValue('language', language);
  await applyTranslations(await loadTranslations(language));
}
