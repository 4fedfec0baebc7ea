import { DomainError } from '../../../domain/errors/DomainError.js';
import type { ImportLayout, ImportOptions } from '../imports.schemas.js';
import { countFilledCells, findMaxBy, type Cell, type Sheet, type SheetRow } from './cells.js';
import { countKnownHeaders, detectMapping, findHeaderRow, type FieldDefinition } from './columnMapping.js';
import { addIssue, toDisplayValue } from './issues.js';
import { HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT, requireRowCountWithinLimit, SAMPLE_COUNT } from './limits.js';
import { readCsv } from './readCsv.js';
import type { Table } from './table.js';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

function isZipArchive(file: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => file[index] === byte);
}

/** Every file starts a new worker, so the workbook libraries load only for a workbook. */
async function readWorkbookSheets(file: Uint8Array): Promise<Sheet[]> {
  const { readWorkbook } = await import('./workbook/readWorkbook.js');
  return readWorkbook(file);
}

function filterRows(rows: Iterable<SheetRow>, predicate: (row: SheetRow) => boolean): Iterable<SheetRow> {
  return {
    *[Symbol.iterator]() {
      for (const row of rows) {
        if (predicate(row)) {
          yield row;
        }
      }
    },
  };
}

function listFirstRows(rows: Iterable<SheetRow>): SheetRow[] {
  const firstRows: SheetRow[] = [];
  for (const row of rows) {
    if (firstRows.push(row) === HEADER_SEARCH_ROW_COUNT) {
      break;
    }
  }
  return firstRows;
}

function measureRows(rows: Iterable<SheetRow>): { rowCount: number; minLength: number; maxLength: number } {
  const size = { rowCount: 0, minLength: Infinity, maxLength: 0 };
  for (const { cells } of rows) {
    size.rowCount += 1;
    size.minLength = Math.min(size.minLength, cells.length);
    size.maxLength = Math.max(size.maxLength, cells.length);
  }
  return size;
}

function findBestSheet(sheets: Sheet[], definitions: FieldDefinition[]): Sheet | undefined {
  return findMaxBy(
    sheets.filter(({ rows }) => rows.length > 0),
    ({ rows }) => countKnownHeaders(findHeaderRow(listFirstRows(rows), definitions)?.cells ?? [], definitions),
  );
}

function describeColumns(headerCells: Cell[], firstRows: SheetRow[], columnCount: number): ImportLayout['columns'] {
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => ({
    header: toDisplayValue(headerCells[index] ?? ''),
    sampleValues: firstRows
      .map(({ cells }) => toDisplayValue(cells[index] ?? ''))
      .filter((value) => value !== '')
      .slice(0, SAMPLE_COUNT),
  }));
}

/** An unquoted delimiter, as in 8,50, shifts the rest of a CSV row into the wrong columns. */
function removeShiftedRows(table: Table, headerLength: number, minRowLength: number): void {
  // Some programs end every data row with a delimiter.
  const isShifted = ({ cells }: SheetRow): boolean =>
    cells.length > Math.max(headerLength, minRowLength) || countFilledCells(cells.slice(headerLength)) > 0;
  for (const { rowNumber, cells } of filterRows(table.rows, isShifted)) {
    addIssue(table.issueGroups, { reason: 'extra_cells', field: null, rowNumber, value: cells.join(' | ') });
  }
  table.rows = filterRows(table.rows, (row) => !isShifted(row));
}

/** Finds the sheet, header and columns of a CSV or xlsx file. `rows` is empty while a required field has no column. */
export async function readTable(
  file: Uint8Array,
  definitions: FieldDefinition[],
  options: ImportOptions,
): Promise<Table> {
  const { sheetIndex, dateOrder, decimalMark, ...requestedMapping } = options;
  const isWorkbook = isZipArchive(file);
  const sheets = isWorkbook ? await readWorkbookSheets(file) : [await readCsv(file, definitions)];
  const sheet = sheetIndex === undefined ? findBestSheet(sheets, definitions) : sheets[sheetIndex];
  const headerRow = findHeaderRow(listFirstRows(sheet?.rows ?? []), definitions);
  const rows = filterRows(sheet?.rows ?? [], ({ rowNumber }) => rowNumber > (headerRow?.rowNumber ?? 0));
  const { rowCount, minLength, maxLength } = measureRows(rows);
  if (!sheet || rowCount === 0) {
    throw new DomainError('IMPORT_FILE_EMPTY', 'sheet has no data rows');
  }
  requireRowCountWithinLimit(rowCount);

  const headerCells = headerRow?.cells ?? [];
  // A workbook omits empty cells, so its header can be shorter than its rows. A longer CSV row is shifted.
  const isCsvWithHeader = !isWorkbook && headerRow !== undefined;
  const columnCount = isCsvWithHeader ? headerCells.length : Math.max(headerCells.length, maxLength);
  const mapping = Object.keys(requestedMapping).length > 0 ? requestedMapping : detectMapping(headerCells, definitions);
  const fields = definitions.map(({ field, isRequired = false }) => ({ field, isRequired }));
  const table: Table = {
    layout: {
      sheetNames: sheets.map(({ name }) => name),
      sheetIndex: sheets.indexOf(sheet),
      rowCount,
      columns: describeColumns(headerCells, listFirstRows(rows), columnCount),
      fields,
      mapping,
    },
    rows: fields.some(({ field, isRequired }) => isRequired && mapping[field] === undefined) ? [] : rows,
    issueGroups: [],
  };
  if (isCsvWithHeader) {
    removeShiftedRows(table, headerCells.length, minLength);
  }
  return table;
}
