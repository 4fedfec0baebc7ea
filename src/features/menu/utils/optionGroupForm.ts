import { array, object, type Schema } from 'yup';
import type { OptionChoice, OptionGroup } from '@/common/api/staffApi.generated';
import { createAmountSchema, createRequiredTextSchema, toAmount, toAmountText } from '@/src/components/form/validation';
import { generateId } from '@/src/services/generateId';

/** A decimal keypad has no minus key, so priceDelta is edited as an unsigned `amount` and a sign. */
export interface ChoiceFormValues extends Omit<OptionChoice, 'priceDelta'> {
  amount: string;
  isNegative: boolean;
}

export interface OptionGroupFormValues extends Omit<OptionGroup, 'choices'> {
  choices: ChoiceFormValues[];
}

export function createOptionGroupSchema(currencyDigits: number): Schema {
  const choiceSchema = object({
    name: createRequiredTextSchema(),
    amount: createAmountSchema(currencyDigits, { isOptional: true }),
  });
  return object({ name: createRequiredTextSchema(), choices: array(choiceSchema) });
}

export function createEmptyChoiceValues(): ChoiceFormValues {
  return { id: generateId(), name: '', amount: '', isNegative: false, soldOut: false };
}

export function createEmptyGroupValues(): OptionGroupFormValues {
  return { id: generateId(), name: '', minSelections: 0, maxSelections: 1, choices: [createEmptyChoiceValues()] };
}

/** Restores minSelections <= maxSelections <= choices.length. */
export function clampSelections(values: OptionGroupFormValues): OptionGroupFormValues {
  const maxSelections = Math.min(values.maxSelections, values.choices.length);
  return { ...values, maxSelections, minSelections: Math.min(values.minSelections, maxSelections) };
}

export function toOptionGroupValues(group: OptionGroup, currencyDigits: number): OptionGroupFormValues {
  const choices = group.choices.map(({ priceDelta, ...choice }) => ({
    ...choice,
    amount: priceDelta === 0 ? '' : toAmountText(Math.abs(priceDelta), currencyDigits),
    isNegative: priceDelta < 0,
  }));
  return { ...group, choices };
}

export function toOptionGroup(values: OptionGroupFormValues, currencyDigits: number): OptionGroup {
  const choices = values.choices.map(({ id, name, amount, isNegative, soldOut }) => ({
    id,
    name: name.trim(),
    priceDelta: (isNegative ? -1 : 1) * toAmount(amount, currencyDigits),
    soldOut,
  }));
  return { ...values, name: values.name.trim(), choices };
}

export function copyOptionGroup(group: OptionGroup): OptionGroup {
  return { ...group, id: generateId(), choices: group.choices.map((choice) => ({ ...choice, id: generateId() })) };
}
