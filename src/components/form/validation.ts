import { isPossiblePhoneNumber, isSupportedCountry } from 'libphonenumber-js';
import { string, type StringSchema } from 'yup';
import { formatAmountInput, parseAmount } from '@/common/money';
import { i18n } from '../../i18n';

const EXAMPLE_AMOUNT = 1250;

// Messages are functions, so that they follow a change of language.

export function createRequiredTextSchema(): StringSchema<string> {
  return string()
    .trim()
    .required(() => i18n.t('common.validation.required'));
}

export function createAmountSchema(currencyDigits: number, { isOptional = false, minAmount = 0 } = {}): StringSchema {
  return string()
    .trim()
    .test(
      'amount',
      () => i18n.t('common.validation.amount', { example: toAmountText(EXAMPLE_AMOUNT, currencyDigits) }),
      (text) => (text ? (parseAmount(text, currencyDigits) ?? -1) >= minAmount : isOptional),
    );
}

/** `min` and `max` are included. */
export function createIntegerSchema(min: number, max: number, { isOptional = false } = {}): StringSchema {
  const isInRange = (value: number | null): boolean => value !== null && value >= min && value <= max;
  return string()
    .trim()
    .test(
      'integer',
      () => i18n.t('common.validation.integer', { min, max }),
      (text) => (text ? isInRange(parseAmount(text, 0)) : isOptional),
    );
}

export function createPhoneSchema(countryCode: string, { isOptional = false } = {}): StringSchema {
  return string()
    .trim()
    .test(
      'phone',
      () => i18n.t('common.validation.phone'),
      (text) =>
        text ? isPossiblePhoneNumber(text, isSupportedCountry(countryCode) ? countryCode : undefined) : isOptional,
    );
}

/** Converts text that createAmountSchema accepted. An empty optional field is 0. */
export function toAmount(text: string, currencyDigits: number): number {
  return parseAmount(text, currencyDigits) ?? 0;
}

/** Converts text that createIntegerSchema accepted. An empty optional field is 0. */
export function toInteger(text: string): number {
  return toAmount(text, 0);
}

/** The inverse of toAmount, in the app's language. */
export function toAmountText(amount: number, currencyDigits: number): string {
  return formatAmountInput(amount, currencyDigits, i18n.language);
}
