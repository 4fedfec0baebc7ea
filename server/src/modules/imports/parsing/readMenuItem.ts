import { randomUUID } from 'node:crypto';
import { compile } from 'html-to-text';
import type { DecimalMark } from '../../../domain/csvConventions.js';
import type { Language } from '../../../domain/languages.js';
import type { OptionGroup } from '../../../domain/pricing.js';
import type { ItemInput } from '../../menu/menu.schemas.js';
import type { ImportField } from '../imports.schemas.js';
import { foldText, type Cell, type Parsed, type SheetRow } from './cells.js';
import { addIssue, truncateText } from './issues.js';
import { isBlankNumber, parseAmount } from './parseNumbers.js';
import { parseOptionGroups, validateOptionGroups } from './parseOptionGroups.js';
import { parseBoolean, parseName, parseText } from './parseText.js';
import { getCell, readCell, reportCell, type StoreRegion, type Table } from './table.js';

const MAX_DESCRIPTION_LENGTH = 500;
const MAX_HTML_LENGTH = 32_767;
const MAX_ALLERGENS_LENGTH = 200;
const DEFAULT_GROUP_NAMES: Record<Language, string> = { en: 'Option', es: 'Opción', zh: '规格' };
const HTML_PATTERN = /<\/[a-z]\w*>|<(br|p)\s?\/?>|&(amp|nbsp|quot|#\d+);/i;

const convertHtmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
  ],
});

export interface ImportedItem extends Omit<ItemInput, 'categoryId'> {
  rowNumbers: number[];
  /** Empty if the file names none. */
  categoryName: string;
}

export interface MenuFormat {
  region: StoreRegion;
  language: Language;
  decimalMark: DecimalMark | undefined;
}

/** The rows of one item, one per variant. */
export type ItemRows = [SheetRow, ...SheetRow[]];

type Variant = Pick<ItemInput, 'name' | 'price' | 'cost' | 'soldOut'> & { rowNumber: number };
type ItemDetails = Pick<ImportedItem, 'name' | 'categoryName' | 'description' | 'allergens' | 'optionGroups'>;

function joinCells(table: Table, row: SheetRow, fields: ImportField[]): string {
  return fields
    .map((field) => getCell(table, row, field))
    .filter((cell) => cell !== '')
    .join(' / ');
}

export function getVariantName(table: Table, row: SheetRow): string {
  return joinCells(table, row, ['optionValue1', 'optionValue2', 'optionValue3']);
}

function parsePrice(cell: Cell, { region, decimalMark }: MenuFormat): Parsed<number> {
  if (isBlankNumber(cell)) {
    return { reason: 'value_missing' };
  }
  return foldText(String(cell)) === 'variable' ? { reason: 'price_variable' } : parseAmount(cell, region, decimalMark);
}

function parseCost(cell: Cell, { region, decimalMark }: MenuFormat): Parsed<number | null> {
  return isBlankNumber(cell) ? { value: null } : parseAmount(cell, region, decimalMark);
}

function readVariant(table: Table, row: SheetRow, format: MenuFormat): Variant | undefined {
  const price = readCell(table, row, 'price', (cell) => parsePrice(cell, format));
  const cost = readCell(table, row, 'cost', (cell) => parseCost(cell, format));
  const soldOut = readCell(table, row, 'soldOut', parseBoolean);
  const available = readCell(table, row, 'available', (cell) => parseBoolean(cell, true));
  if (price === undefined || cost === undefined || soldOut === undefined || available === undefined) {
    return undefined;
  }
  // Loyverse, whose files have a handle column, writes an unset cost as 0.00.
  const isCostUnset = cost === 0 && table.layout.mapping.handle !== undefined;
  return {
    rowNumber: row.rowNumber,
    name: getVariantName(table, row),
    price,
    cost: isCostUnset ? null : cost,
    soldOut: soldOut || !available,
  };
}

function readItemDetails(table: Table, row: SheetRow, { region }: MenuFormat): ItemDetails | undefined {
  const name = readCell(table, row, 'name', (cell) => (cell === '' ? { reason: 'value_missing' } : parseName(cell)));
  const categoryName = readCell(table, row, 'category', parseName);
  const text = readCell(table, row, 'description', (cell) => parseText(cell, MAX_HTML_LENGTH));
  const allergens = readCell(table, row, 'allergens', (cell) => parseText(cell, MAX_ALLERGENS_LENGTH));
  const optionGroups = readCell(table, row, 'optionGroups', (cell) => parseOptionGroups(cell, region.currencyDigits));
  if (
    name === undefined ||
    categoryName === undefined ||
    text === undefined ||
    allergens === undefined ||
    !optionGroups
  ) {
    return undefined;
  }
  // The menu export, which has an optionGroups column, holds plain text.
  const isHtml = table.layout.mapping.optionGroups === undefined && HTML_PATTERN.test(text);
  const description = isHtml ? convertHtmlToText(text).replace(/\s+/g, ' ').trim() : text;
  if (description.length > MAX_DESCRIPTION_LENGTH) {
    reportCell(table, row, 'description', 'description_truncated');
  }
  return {
    name,
    categoryName,
    description: truncateText(description, MAX_DESCRIPTION_LENGTH),
    allergens,
    optionGroups,
  };
}

function buildVariantGroup(name: string, variants: Variant[], basePrice: number): OptionGroup {
  const choices = variants.map((variant) => ({
    id: randomUUID(),
    name: variant.name,
    priceDelta: variant.price - basePrice,
    soldOut: variant.soldOut,
  }));
  return { id: randomUUID(), name, minSelections: 1, maxSelections: 1, choices };
}

/**
 * Variants become one required option group, and the cheapest sets the item's price and cost.
 * One invalid row skips the whole item, because a later import adds no choices to an existing item.
 */
export function readMenuItem(table: Table, rows: ItemRows, format: MenuFormat): ImportedItem | undefined {
  const details = readItemDetails(table, rows[0], format);
  const variants = (details ? rows : rows.slice(1)).flatMap((row) => readVariant(table, row, format) ?? []);
  const reportVariants = (reason: 'variant_invalid' | 'options_invalid'): void =>
    variants.forEach(({ rowNumber, name }) =>
      addIssue(table.issueGroups, {
        reason,
        field: null,
        rowNumber,
        value: `${getCell(table, rows[0], 'name')} ${name}`.trim(),
      }),
    );
  if (!details || variants.length < rows.length) {
    reportVariants('variant_invalid');
    return undefined;
  }
  const { price, cost } = variants.reduce((cheapest, variant) => (variant.price < cheapest.price ? variant : cheapest));
  const groupName =
    joinCells(table, rows[0], ['optionName1', 'optionName2', 'optionName3']) || DEFAULT_GROUP_NAMES[format.language];
  const variantGroups = variants.length > 1 ? [buildVariantGroup(groupName, variants, price)] : [];
  const optionGroups = validateOptionGroups([...variantGroups, ...details.optionGroups]);
  if ('reason' in optionGroups) {
    reportVariants('options_invalid');
    return undefined;
  }
  return {
    ...details,
    rowNumbers: rows.map(({ rowNumber }) => rowNumber),
    price,
    cost,
    optionGroups: optionGroups.value,
    soldOut: variants.every(({ soldOut }) => soldOut),
  };
}
