import { object, string, type Schema, type StringSchema } from 'yup';
import type { CouponTemplate, CouponTemplateInput, CouponType } from '@/common/api/staffApi.generated';
import { formatAmountInput, MAX_AMOUNT, parseAmount } from '@/common/money';
import { createAmountSchema, createRequiredTextSchema, toAmount } from '@/src/components/form/validation';
import { i18n } from '@/src/i18n';

const MAX_VALID_DAYS = 365;

/** `amount` and `percent` are separate, so that switching the type reinterprets no number. */
export interface CouponTemplateFormValues {
  title: string;
  type: CouponType;
  amount: string;
  percent: string;
  minSpend: string;
  validDays: string;
  pointsCost: string;
}

const EMPTY_VALUES: CouponTemplateFormValues = {
  title: '',
  type: 'amount',
  amount: '',
  percent: '',
  minSpend: '',
  validDays: '14',
  pointsCost: '',
};

/** Returns 0 unless `text` is a whole number. */
function parseInteger(text: string): number {
  return parseAmount(text, 0) ?? 0;
}

function createIntegerSchema(max: number, { isOptional = false } = {}): StringSchema {
  return string()
    .trim()
    .test(
      'integer',
      () => i18n.t('marketing.coupons.invalidInteger', { max }),
      (text) => (text ? parseInteger(text) >= 1 && parseInteger(text) <= max : isOptional),
    );
}

export function createCouponTemplateSchema(currencyDigits: number): Schema {
  return object({
    title: createRequiredTextSchema(),
    amount: string().when('type', { is: 'amount', then: () => createAmountSchema(currencyDigits, { minAmount: 1 }) }),
    percent: string().when('type', { is: 'percent', then: () => createIntegerSchema(100) }),
    minSpend: createAmountSchema(currencyDigits, { isOptional: true }),
    validDays: createIntegerSchema(MAX_VALID_DAYS),
    pointsCost: createIntegerSchema(MAX_AMOUNT, { isOptional: true }),
  });
}

export function toFormValues(template: CouponTemplate | undefined, currencyDigits: number): CouponTemplateFormValues {
  if (!template) {
    return EMPTY_VALUES;
  }
  const { title, type, value, minSpend } = template;
  return {
    title,
    type,
    amount: type === 'amount' ? formatAmountInput(value, currencyDigits) : '',
    percent: type === 'percent' ? String(value) : '',
    minSpend: minSpend > 0 ? formatAmountInput(minSpend, currencyDigits) : '',
    validDays: String(template.validDays),
    pointsCost: String(template.pointsCost ?? ''),
  };
}

export function toCouponTemplateInput(values: CouponTemplateFormValues, currencyDigits: number): CouponTemplateInput {
  return {
    title: values.title.trim(),
    type: values.type,
    value: values.type === 'amount' ? toAmount(values.amount, currencyDigits) : parseInteger(values.percent),
    minSpend: toAmount(values.minSpend, currencyDigits),
    validDays: parseInteger(values.validDays),
    pointsCost: values.pointsCost.trim() === '' ? null : parseInteger(values.pointsCost),
  };
}
