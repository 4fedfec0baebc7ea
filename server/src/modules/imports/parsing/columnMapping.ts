import type { ColumnMapping, ImportField } from '../imports.schemas.js';
import { countFilledCells, findMaxBy, foldText, type Cell, type SheetRow } from './cells.js';
import { MAX_COLUMN_COUNT } from './limits.js';

export interface FieldDefinition {
  field: ImportField;
  isRequired?: true;
  /** Known headers, the most specific first. */
  headers: string[];
}

const MAX_HEADER_LENGTH = 200;

/** Drops case, accents and punctuation. */
function normalizeHeader(header: string): string {
  return foldText(header).replace(/[^\p{Letter}\p{Number}]/gu, '');
}

/** Ignores a bracketed suffix, as in "Price [Store name]", unless it is part of a known header: "Balance (points)". */
function toHeaderKey(cell: Cell, knownKeys: Set<string>): string {
  const header = foldText(String(cell).slice(0, MAX_HEADER_LENGTH));
  const key = normalizeHeader(header);
  return knownKeys.has(key) ? key : normalizeHeader(header.replace(/\[.*\]|\(.*\)/g, ''));
}

export function detectMapping(headerCells: Cell[], definitions: FieldDefinition[]): ColumnMapping {
  const fieldKeys = definitions.map(({ field, headers }) => ({ field, keys: headers.map(normalizeHeader) }));
  const knownKeys = new Set(fieldKeys.flatMap(({ keys }) => keys));
  const columnKeys = headerCells.slice(0, MAX_COLUMN_COUNT).map((cell) => toHeaderKey(cell, knownKeys));
  const mapping: ColumnMapping = {};
  for (const { field, keys } of fieldKeys) {
    const columnIndex = keys.map((key) => columnKeys.indexOf(key)).find((index) => index >= 0);
    if (columnIndex !== undefined) {
      mapping[field] = columnIndex;
    }
  }
  return mapping;
}

export function countKnownHeaders(cells: Cell[], definitions: FieldDefinition[]): number {
  return Object.keys(detectMapping(cells, definitions)).length;
}

function isNumeric(cell: Cell): boolean {
  return /\d/.test(String(cell)) && !/\p{Letter}{2}/u.test(String(cell));
}

/** The row with the most known headers, or else the widest row above the first number. Undefined if there is neither. */
export function findHeaderRow(candidates: SheetRow[], definitions: FieldDefinition[]): SheetRow | undefined {
  const bestMatch = findMaxBy(candidates, ({ cells }) => countKnownHeaders(cells, definitions));
  if (bestMatch && countKnownHeaders(bestMatch.cells, definitions) >= 2) {
    return bestMatch;
  }
  const firstDataIndex = candidates.findIndex(({ cells }) => cells.some(isNumeric));
  return findMaxBy(firstDataIndex < 0 ? candidates : candidates.slice(0, firstDataIndex), ({ cells }) =>
    countFilledCells(cells),
  );
}
