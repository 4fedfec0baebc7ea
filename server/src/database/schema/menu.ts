import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { OptionGroup } from '../../domain/pricing.js';
import { amount, bytea } from './columns.js';
import { stores } from './stores.js';

export const categories = pgTable(
  'categories',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    name: text().notNull(),
    sortIndex: integer().notNull(),
  },
  (table) => [index('categories_store_index').on(table.storeId)],
);

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    thumbnail: bytea().notNull(),
    large: bytea().notNull(),
  },
  (table) => [index('photos_store_index').on(table.storeId)],
);

export const items = pgTable(
  'items',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    categoryId: uuid()
      .notNull()
      .references(() => categories.id),
    name: text().notNull(),
    description: text().notNull().default(''),
    allergens: text().notNull().default(''),
    price: amount().notNull(),
    cost: amount(),
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    optionGroups: jsonb().$type<OptionGroup[]>().notNull().default([]),
    soldOut: boolean().notNull().default(false),
    sortIndex: integer().notNull(),
  },
  (table) => [
    index('items_store_index').on(table.storeId),
    index('items_category_index').on(table.categoryId),
    index('items_photo_index').on(table.photoId),
  ],
);

/** Distinguishes a deleted item, which a stale cart can still hold, from an id that the store never had. */
export const deletedItems = pgTable('deleted_items', {
  id: uuid().primaryKey(),
  storeId: uuid()
    .notNull()
    .references(() => stores.id),
});

export type CategoryRow = typeof categories.$inferSelect;
export type ItemRow = typeof items.$inferSelect;
