import { z } from 'zod';
import { MAX_AMOUNT } from '../../domain/money.js';
import { amountSchema, createTextSchema, idSchema, nameSchema } from '../../http/schemas.js';

export const MAX_CATEGORY_COUNT = 200;
export const MAX_ITEM_COUNT = 2000;

const optionChoiceSchema = z
  .strictObject({
    id: idSchema.describe('Chosen by the client and kept across edits, because carts refer to it'),
    name: nameSchema,
    priceDelta: z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT),
    soldOut: z.boolean(),
  })
  .meta({ id: 'OptionChoice' });

const optionGroupSchema = z
  .strictObject({
    id: idSchema,
    name: nameSchema,
    minSelections: z.int().min(0).max(50),
    maxSelections: z.int().min(1).max(50),
    choices: z.array(optionChoiceSchema).min(1).max(50),
  })
  .refine(
    (group) => group.minSelections <= Math.min(group.maxSelections, group.choices.length),
    'minSelections must not exceed maxSelections or the number of choices',
  )
  .meta({ id: 'OptionGroup' });

const optionGroupsSchema = z
  .array(optionGroupSchema)
  .max(20)
  .refine((groups) => {
    const ids = groups.flatMap((group) => [group.id, ...group.choices.map((choice) => choice.id)]);
    return new Set(ids).size === ids.length;
  }, 'group and choice ids must be unique within an item');

export const categoryParamsSchema = z.object({ categoryId: idSchema });
export const itemParamsSchema = z.object({ itemId: idSchema });

export const categoryInputSchema = z.object({ name: nameSchema });

const itemFieldsSchema = z.object({
  categoryId: idSchema,
  name: nameSchema,
  price: amountSchema,
  cost: amountSchema.nullable(),
  description: createTextSchema(500),
  allergens: createTextSchema(200),
  optionGroups: optionGroupsSchema,
  soldOut: z.boolean(),
});

export const itemInputSchema = itemFieldsSchema.extend({
  cost: itemFieldsSchema.shape.cost.default(null),
  description: itemFieldsSchema.shape.description.default(''),
  allergens: itemFieldsSchema.shape.allergens.default(''),
  optionGroups: itemFieldsSchema.shape.optionGroups.default([]),
  soldOut: itemFieldsSchema.shape.soldOut.default(false),
});

export const itemChangesSchema = itemFieldsSchema.partial();

export const positionInputSchema = z.object({
  index: z.int().min(0).max(MAX_ITEM_COUNT).describe('Zero-based. An index past the end means last'),
});

export const soldOutInputSchema = z.object({ soldOut: z.boolean() });

export const categorySchema = z.object({ id: idSchema, name: z.string() }).meta({ id: 'Category' });

const menuItemSchema = z
  .object({
    id: idSchema,
    categoryId: idSchema,
    name: z.string(),
    description: z.string(),
    allergens: z.string(),
    price: amountSchema,
    photo: z.object({ thumbnailPath: z.string(), largePath: z.string() }).nullable(),
    optionGroups: z.array(optionGroupSchema),
    soldOut: z.boolean(),
  })
  .meta({ id: 'MenuItem' });

export const editableItemSchema = menuItemSchema.extend({ cost: amountSchema.nullable() }).meta({ id: 'EditableItem' });

export const menuSchema = z
  .object({ categories: z.array(categorySchema), items: z.array(menuItemSchema) })
  .meta({ id: 'Menu' });
export const editableMenuSchema = z
  .object({ categories: z.array(categorySchema), items: z.array(editableItemSchema) })
  .meta({ id: 'EditableMenu' });

export type CategoryInput = z.output<typeof categoryInputSchema>;
export type ItemInput = z.output<typeof itemInputSchema>;
export type ItemChanges = z.output<typeof itemChangesSchema>;
export type Category = z.output<typeof categorySchema>;
export type MenuItem = z.output<typeof menuItemSchema>;
export type EditableItem = z.output<typeof editableItemSchema>;
export type Menu = z.output<typeof menuSchema>;
export type EditableMenu = z.output<typeof editableMenuSchema>;
