import { expect, it } from 'vitest';
import { resolveLocale } from './languages';

it.each([
  [['fr-FR', 'es-MX'], undefined, 'es-MX'],
  [['fr-FR'], undefined, 'en'],
  [['en-US'], 'zh', 'zh'],
  [['es-ES', 'en-GB'], 'en', 'en-GB'],
])('resolves device locales %j with preference %s to %s', (deviceLocales, preferredLanguage, expected) => {
  expect(resolveLocale(deviceLocales, preferredLanguage)).toBe(expected);
});
