import { getLanguage, resolveLocale, type Language } from '@/common/languages';
import { readStoredValue } from '../state/storage';
import type { en } from './locales/en';

// Each language is its own chunk, so a visitor downloads only one.
const translationLoaders: Record<Language, () => Promise<typeof en>> = {
  en: async () => (await import('./locales/en')).en,
  es: async () => (await import('./locales/es')).es,
  zh: async () => (await import('./locales/zh')).zh,
};

export interface LoadedTranslations {
  locale: string;
  language: Language;
  resources: typeof en;
}

/** Without `preferredLanguage`, the stored preference decides, and then the browser's languages. */
export async function loadTranslations(
  preferredLanguage = readStoredValue<Language>('language'),
): Promise<LoadedTranslations> {
  const locale = resolveLocale(navigator.languages, preferredLanguage ?? undefined);
  const language = getLanguage(locale) ?? 'en';
  return { locale, language, resources: await translationLoaders[language]() };
}
