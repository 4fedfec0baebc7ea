import { string, type StringSchema } from 'yup';
import { i18n } from '../../i18n';

/** Validates text that `Number` then converts. `min` and `max` are included. */
export function createIntegerSchema(min: number, max: number, { isOptional = false } = {}): StringSchema {
  return string()
    .trim()
    .test(
      'integer',
      () => i18n.t('store.integerInvalid', { min, max }),
      (text) => (text ? /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max : isOptional),
    );
}
