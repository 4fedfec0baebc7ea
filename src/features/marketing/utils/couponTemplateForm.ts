import { object, string, type Schema } from 'yup';
import type { CouponTemplate, CouponTemplateInput, CouponType } from '@/common/api/staffApi.generated';
import { MAX_AMOUNT } from '@/common/money';
import {
  createAmountSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  toAmount,
  toInteger,
  toAmountText,
} from '@/src/components/form/validation';

const MAX_VALID_DAYS = 365;

/** `amount` and `percent` are separate, so that switching the type reinterprets no number. */
interface CouponTemplateFormValues {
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

export function createCouponTemplateSchema(currencyDigits: number): Schema {
  return object({
    title: createRequiredTextSchema(),
    amount: string().when('type', { is: 'amount', then: () => createAmountSchema(currencyDigits, { minAmount: 1 }) }),
    percent: string().when('type', { is: 'percent', then: () => createIntegerSchema(1, 100) }),
    minSpend: createAmountSchema(currencyDigits, { isOptional: true }),
    validDays: createIntegerSchema(1, MAX_VALID_DAYS),
    pointsCost: createIntegerSchema(1, MAX_AMOUNT, { isOptional: true }),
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
    amount: type === 'amount' ? toAmountText(value, currencyDigits) : '',
    percent: type === 'percent' ? String(value) : '',
    minSpend: minSpend > 0 ? toAmountText(minSpend, currencyDigits) : '',
    validDays: String(template.validDays),
    pointsCost: String(template.pointsCost ?? ''),
  };
}

export function toCouponTemplateInput(values: CouponTemplateFormValues, currencyDigits: number): CouponTemplateInput {
  return {
    title: values.title.trim(),
    type: values.type,
    value: values.type === 'amount' ? toAmount(values.amount, currencyDigits) : toInteger(values.percent),
    minSpend: toAmount(values.minSpend, currencyDigits),
    validDays: toInteger(values.validDays),
    pointsCost: values.pointsCost.trim() === '' ? null : toInteger(values.pointsCost),
  };
}
