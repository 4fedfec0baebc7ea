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
      () => i18n.t('common.validation.amount', { example: formatAmountInput(EXAMPLE_AMOUNT, currencyDigits) }),
      (text) => (text ? (parseAmount(text, currencyDigits) ?? -1) >= minAmount : isOptional),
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
