import type { Language } from '../../../domain/languages.js';
import type { ImportField, ImportLayout, ImportOptions, IssueGroup, IssueReason } from '../imports.schemas.js';
import type { Cell, Parsed, SheetRow } from './cells.js';
import { addIssue } from './issues.js';

export interface StoreRegion {
  countryCode: string;
  currencyCode: string;
  currencyDigits: number;
}

export interface ImportUpload {
  file: Uint8Array;
  options: ImportOptions;
  /** The language of names that the file leaves blank. */
  language: Language;
}

export interface Table {
  layout: ImportLayout;
  /** Can be iterated repeatedly. */
  rows: Iterable<SheetRow>;
  issueGroups: IssueGroup[];
}

export function getCell({ layout }: Table, row: SheetRow, field: ImportField): Cell {
  const columnIndex = layout.mapping[field];
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

/** An empty cell would not identify its row, so the row's name is reported instead. */
export function reportCell(table: Table, row: SheetRow, field: ImportField, reason: IssueReason): void {
  const cell = getCell(table, row, field);
  const value = cell === '' ? getCell(table, row, 'name') : cell;
  addIssue(table.issueGroups, { reason, field, rowNumber: row.rowNumber, value });
}

/** Returns the parsed value, or reports the cell and returns undefined. */
export function readCell<Value>(
  table: Table,
  row: SheetRow,
  field: ImportField,
  parseCell: (cell: Cell) => Parsed<Value>,
): Value | undefined {
  const parsed = parseCell(getCell(table, row, field));
  if ('reason' in parsed) {
    reportCell(table, row, field, parsed.reason);
    return undefined;
  }
  return parsed.value;
}

/** The format shared by every unambiguous cell of `fields`. Undefined if there is no such cell or they disagree. */
export function inferFormat<Format>(
  table: Table,
  fields: ImportField[],
  detectFormat: (cell: Cell) => Format | undefined,
): Format | undefined {
  const formats = new Set<Format | undefined>();
  for (const row of table.rows) {
    fields.forEach((field) => formats.add(detectFormat(getCell(table, row, field))));
  }
  formats.delete(undefined);
  return formats.size === 1 ? [...formats][0] : undefined;
}
