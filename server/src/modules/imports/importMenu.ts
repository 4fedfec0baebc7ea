import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context.js';
import type { Executor } from '../../database/connection.js';
import type { CategoryRow } from '../../database/schema/index.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import type { Language } from '../../domain/languages.js';
import type { StaffCaller } from '../../http/callers.js';
import type { IdempotencyScope } from '../../http/idempotency.js';
import { getMenuRows, incrementMenuVersion } from '../menu/menu.repository.js';
import { MAX_CATEGORY_COUNT } from '../menu/menu.schemas.js';
import { commitImport, EMPTY_RESULT } from './commitImport.js';
import { insertMenuRows } from './imports.repository.js';
import type { ImportResult, MenuImportPreview } from './imports.schemas.js';
import { addIssue, sortIssueGroups } from './parsing/issues.js';
import { requireItemCountWithinLimit, SAMPLE_COUNT } from './parsing/limits.js';
import type { ImportedItem } from './parsing/readMenuItem.js';
import type { ImportUpload } from './parsing/table.js';
import { withParsedFile } from './withParsedFile.js';

const DEFAULT_CATEGORY_NAMES: Record<Language, string> = { en: 'Other', es: 'Otros', zh: '其他' };

interface MenuPlan {
  newCategories: CategoryRow[];
  newItems: (ImportedItem & { storeId: string; categoryId: string; sortIndex: number })[];
  existingItems: ImportedItem[];
}

function toNameKey(...names: string[]): string {
  return names.map((name) => name.normalize('NFKC').replace(/\s+/g, ' ').replace(/\.$/, '').toLowerCase()).join('\0');
}

function getNextSortIndex(rows: { sortIndex: number }[]): number {
  return Math.max(-1, ...rows.map(({ sortIndex }) => sortIndex)) + 1;
}

/** An item exists if its category has one of that name. An item without a category is looked up in every category. */
async function planMenu(
  executor: Executor,
  storeId: string,
  importedItems: ImportedItem[],
  language: Language,
): Promise<MenuPlan> {
  const { categories, items } = await getMenuRows(executor, storeId);
  const categoryNamesById = new Map(categories.map(({ id, name }) => [id, name]));
  const categoriesByKey = new Map(categories.map((category) => [toNameKey(category.name), category]));
  const itemKeys = new Set(
    items.flatMap(({ categoryId, name }) => [
      toNameKey(categoryNamesById.get(categoryId) ?? '', name),
      toNameKey('', name),
    ]),
  );
  const firstCategoryIndex = getNextSortIndex(categories);
  const firstItemIndex = getNextSortIndex(items);
  const plan: MenuPlan = { newCategories: [], newItems: [], existingItems: [] };

  function addCategory(name: string): CategoryRow {
    const category = { id: randomUUID(), storeId, name, sortIndex: firstCategoryIndex + plan.newCategories.length };
    plan.newCategories.push(category);
    categoriesByKey.set(toNameKey(name), category);
    return category;
  }

  for (const item of importedItems) {
    if (itemKeys.has(toNameKey(item.categoryName, item.name))) {
      plan.existingItems.push(item);
    } else {
      const categoryName = item.categoryName || DEFAULT_CATEGORY_NAMES[language];
      const category = categoriesByKey.get(toNameKey(categoryName)) ?? addCategory(categoryName);
      plan.newItems.push({
        ...item,
        storeId,
        categoryId: category.id,
        categoryName: category.name,
        sortIndex: firstItemIndex + plan.newItems.length,
      });
    }
  }
  requireItemCountWithinLimit(items.length + plan.newItems.length);
  if (categories.length + plan.newCategories.length > MAX_CATEGORY_COUNT) {
    throw new DomainError('CATEGORY_LIMIT_REACHED', `import would exceed ${MAX_CATEGORY_COUNT} categories`, {
      maxCount: MAX_CATEGORY_COUNT,
    });
  }
  return plan;
}

export function previewMenuImport(
  context: AppContext,
  { store }: StaffCaller,
  upload: ImportUpload,
): Promise<MenuImportPreview> {
  return withParsedFile('menu', upload, store, async ({ layout, issueGroups, items }) => {
    const { newCategories, newItems, existingItems } = await planMenu(
      context.database,
      store.id,
      items,
      upload.language,
    );
    for (const { name, rowNumbers } of existingItems) {
      rowNumbers.forEach((rowNumber) =>
        addIssue(issueGroups, { reason: 'item_exists', field: null, rowNumber, value: name }),
      );
    }
    return {
      ...EMPTY_RESULT,
      layout,
      addedCount: newItems.length,
      addedCategoryCount: newCategories.length,
      skippedRowCount: layout.rowCount - newItems.flatMap(({ rowNumbers }) => rowNumbers).length,
      issueGroups: sortIssueGroups(issueGroups),
      sampleItems: newItems.slice(0, SAMPLE_COUNT).map(({ name, categoryName, price, optionGroups }) => ({
        name,
        categoryName,
        price,
        choiceNames: optionGroups[0]?.choices.map((choice) => choice.name) ?? [],
      })),
    };
  });
}

export function importMenu(
  context: AppContext,
  caller: StaffCaller,
  upload: ImportUpload,
  idempotencyScope: IdempotencyScope,
): Promise<ImportResult> {
  const { store } = caller;
  return withParsedFile('menu', upload, store, ({ items }) =>
    commitImport(context, caller, 'store.menuImported', idempotencyScope, async (transaction) => {
      await incrementMenuVersion(transaction, store.id);
      const { newCategories, newItems } = await planMenu(transaction, store.id, items, upload.language);
      await insertMenuRows(
        transaction,
        newCategories,
        newItems.map(({ rowNumbers, categoryName, ...item }) => item),
      );
      return { addedCount: newItems.length };
    }),
  );
}
