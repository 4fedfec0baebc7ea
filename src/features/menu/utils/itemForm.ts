import { object, type Schema } from 'yup';
import type { EditableItem, OptionChoice, OptionGroup, UpdateItemApiArg } from '@/common/api/staffApi.generated';
import { parseAmount } from '@/common/money';
import type { PickedFile } from '@/src/adapters/adapters';
import { createAmountSchema, createRequiredTextSchema, toAmount, toAmountText } from '@/src/components/form/validation';

type ItemFields = Required<UpdateItemApiArg['body']>;

export interface ItemFormValues {
  categoryId: string;
  name: string;
  price: string;
  cost: string;
  description: string;
  allergens: string;
  soldOut: boolean;
  optionGroups: OptionGroup[];
  /** The stored photo, or a file that is uploaded on save. */
  photo: EditableItem['photo'] | PickedFile;
}

export function createItemSchema(currencyDigits: number): Schema {
  return object({
    name: createRequiredTextSchema(),
    price: createAmountSchema(currencyDigits),
    cost: createAmountSchema(currencyDigits, { isOptional: true }),
  });
}

export function createEmptyItemValues(categoryId: string): ItemFormValues {
  return {
    categoryId,
    name: '',
    price: '',
    cost: '',
    description: '',
    allergens: '',
    soldOut: false,
    optionGroups: [],
    photo: null,
  };
}

export function toItemFormValues(item: EditableItem, currencyDigits: number): ItemFormValues {
  return {
    ...item,
    price: toAmountText(item.price, currencyDigits),
    cost: item.cost === null ? '' : toAmountText(item.cost, currencyDigits),
  };
}

export function toItemFields(values: ItemFormValues, currencyDigits: number): ItemFields {
  return {
    categoryId: values.categoryId,
    name: values.name.trim(),
    price: toAmount(values.price, currencyDigits),
    cost: parseAmount(values.cost, currencyDigits),
    description: values.description.trim(),
    allergens: values.allergens.trim(),
    soldOut: values.soldOut,
    optionGroups: values.optionGroups,
  };
}

function findChoice(groups: OptionGroup[], choiceId: string): OptionChoice | undefined {
  return groups.flatMap((group) => group.choices).find(({ id }) => id === choiceId);
}

/** optionGroups is saved as a whole, so a choice whose soldOut the form did not change takes it from `latestGroups`. */
export function mergeSoldOutChoices(
  initialGroups: OptionGroup[],
  editedGroups: OptionGroup[],
  latestGroups: OptionGroup[],
): OptionGroup[] {
  function mergeChoice(choice: OptionChoice): OptionChoice {
    const latestChoice = findChoice(latestGroups, choice.id);
    const isUnchanged = findChoice(initialGroups, choice.id)?.soldOut === choice.soldOut;
    return latestChoice && isUnchanged ? { ...choice, soldOut: latestChoice.soldOut } : choice;
  }
  return editedGroups.map((group) => ({ ...group, choices: group.choices.map(mergeChoice) }));
}
