import { unescapeFormula } from '../../../domain/csvConventions.js';
import type { IssueReason } from '../imports.schemas.js';
import type { SerializedList } from './SerializedList.js';

/** Only a workbook has numeric cells, whose value does not depend on a decimal mark. An empty cell is ''. */
export type Cell = string | number;

export interface SheetRow {
  /** One-based, as a spreadsheet program shows it. */
  rowNumber: number;
  cells: Cell[];
}

/** `rows` omits empty rows. */
export interface Sheet {
  name: string;
  rows: SerializedList<SheetRow>;
}

export type Parsed<Value> = { value: Value } | { reason: IssueReason };

export function cleanText(text: string): string {
  // Contact lists wrap phone numbers in invisible direction marks.
  return unescapeFormula(text.replace(/[\u200b\u200e\u200f\u202a-\u202e]/g, '').trim());
}

/** Lowercases `text`, removes its diacritics and converts full-width characters. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
}

export function countFilledCells(cells: Cell[]): number {
  return cells.filter((cell) => cell !== '').length;
}

/** Returns the first of `values` with the highest score. */
export function findMaxBy<Value>(values: readonly Value[], getScore: (value: Value) => number): Value | undefined {
  const scores = values.map(getScore);
  return values[scores.indexOf(Math.max(...scores))];
}
