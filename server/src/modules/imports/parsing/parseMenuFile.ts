import type { ImportLayout, IssueGroup } from '../imports.schemas.js';
import type { SheetRow } from './cells.js';
import { MENU_FIELDS } from './fieldDefinitions.js';
import { requireItemCountWithinLimit } from './limits.js';
import { detectDecimalMark } from './parseNumbers.js';
import { parseBoolean } from './parseText.js';
import { getVariantName, readMenuItem, type ImportedItem, type ItemRows } from './readMenuItem.js';
import { readTable } from './readTable.js';
import {
  getCell,
  inferFormat,
  readCell,
  reportCell,
  type ImportUpload,
  type StoreRegion,
  type Table,
} from './table.js';

export interface ParsedMenuFile {
  layout: ImportLayout;
  issueGroups: IssueGroup[];
  items: ImportedItem[];
}

/** Reports and omits archived rows and exact repetitions. */
function listActiveRows(table: Table): SheetRow[] {
  const rowsByContent = new Map<string, SheetRow>();
  for (const row of table.rows) {
    const isArchived = readCell(table, row, 'archived', parseBoolean);
    const content = MENU_FIELDS.map(({ field }) => getCell(table, row, field)).join('\0');
    if (isArchived) {
      reportCell(table, row, 'name', 'archived');
    } else if (rowsByContent.has(content)) {
      reportCell(table, row, 'name', 'duplicate');
    } else if (isArchived === false) {
      rowsByContent.set(content, row);
    }
  }
  return [...rowsByContent.values()];
}

/** Variants share a handle, or else a name and category. A variant that leaves those blank continues the previous item. */
function groupRowsByItem(table: Table, rows: SheetRow[]): ItemRows[] {
  const rowsByKey = new Map<string, ItemRows>();
  let previous = { name: '', category: '' };
  for (const row of rows) {
    const isVariant = getVariantName(table, row) !== '';
    const name = String(getCell(table, row, 'name')) || previous.name;
    const category = String(getCell(table, row, 'category')) || (name === previous.name ? previous.category : '');
    const key = String(getCell(table, row, 'handle')) || JSON.stringify(isVariant ? [category, name] : [row.rowNumber]);
    const itemRows = rowsByKey.get(key);
    if (itemRows) {
      itemRows.push(row);
    } else {
      rowsByKey.set(key, [row]);
    }
    previous = { name, category };
  }
  return [...rowsByKey.values()];
}

export async function parseMenuFile(
  { file, options, language }: ImportUpload,
  region: StoreRegion,
): Promise<ParsedMenuFile> {
  const table = await readTable(file, MENU_FIELDS, options);
  const decimalMark = options.decimalMark ?? inferFormat(table, ['price', 'cost'], detectDecimalMark);
  const items: ImportedItem[] = [];
  for (const rows of groupRowsByItem(table, listActiveRows(table))) {
    const item = readMenuItem(table, rows, { region, language, decimalMark });
    if (item) {
      items.push(item);
      requireItemCountWithinLimit(items.length);
    }
  }
  return { layout: table.layout, issueGroups: table.issueGroups, items };
}
