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

function countColumns(rows: SheetRow[]): number {
  return rows.reduce((columnCount, { cells }) => Math.max(columnCount, cells.length), 0);
}

function findBestSheet(sheets: Sheet[], definitions: FieldDefinition[]): Sheet | undefined {
  return findMaxBy(
    sheets.filter(({ rows }) => rows.length > 0),
    ({ rows }) => countKnownHeaders(findHeaderRow(rows, definitions)?.cells ?? [], definitions),
  );
}

function describeColumns(headerCells: Cell[], rows: SheetRow[], columnCount: number): ImportLayout['columns'] {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => ({
    header: toDisplayValue(headerCells[index] ?? ''),
    sampleValues: firstRows
      .map(({ cells }) => toDisplayValue(cells[index] ?? ''))
      .filter((value) => value !== '')
      .slice(0, SAMPLE_COUNT),
  }));
}

/** An unquoted delimiter, as in 8,50, shifts the rest of a CSV row into the wrong columns. */
function removeShiftedRows(table: Table, headerLength: number): void {
  // Some programs end every data row with a delimiter.
  const minRowLength = table.rows.reduce((length, { cells }) => Math.min(length, cells.length), Infinity);
  table.rows = table.rows.filter(({ rowNumber, cells }) => {
    const isShifted =
      cells.length > Math.max(headerLength, minRowLength) || countFilledCells(cells.slice(headerLength)) > 0;
    if (isShifted) {
      addIssue(table.issueGroups, { reason: 'extra_cells', field: null, rowNumber, value: cells.join(' | ') });
    }
    return !isShifted;
  });
}

/** Finds the sheet, header and columns of a CSV or xlsx file. `rows` is empty while a required field has no column. */
export async function readTable(
  file: Uint8Array,
  definitions: FieldDefinition[],
  options: ImportOptions,
): Promise<Table> {
  const { sheetIndex, dateOrder, decimalMark, ...requestedMapping } = options;
  const isWorkbook = isZipArchive(file);
  const sheets = isWorkbook ? await readWorkbookSheets(file) : [readCsv(file, definitions)];
  const sheet = sheetIndex === undefined ? findBestSheet(sheets, definitions) : sheets[sheetIndex];
  const headerRow = findHeaderRow(sheet?.rows ?? [], definitions);
  const rows = sheet?.rows.filter(({ rowNumber }) => rowNumber > (headerRow?.rowNumber ?? 0)) ?? [];
  if (!sheet || rows.length === 0) {
    throw new DomainError('IMPORT_FILE_EMPTY', 'sheet has no data rows');
  }
  requireRowCountWithinLimit(rows.length);

  const headerCells = headerRow?.cells ?? [];
  // A workbook omits empty cells, so its header can be shorter than its rows.
  const columnCount = isWorkbook
    ? countColumns(sheet.rows)
    : headerCells.length || countColumns(rows.slice(0, HEADER_SEARCH_ROW_COUNT));
  const mapping = Object.keys(requestedMapping).length > 0 ? requestedMapping : detectMapping(headerCells, definitions);
  const fields = definitions.map(({ field, isRequired = false }) => ({ field, isRequired }));
  const table: Table = {
    layout: {
      sheetNames: sheets.map(({ name }) => name),
      sheetIndex: sheets.indexOf(sheet),
      rowCount: rows.length,
      columns: describeColumns(headerCells, rows, columnCount),
      fields,
      mapping,
    },
    rows: fields.some(({ field, isRequired }) => isRequired && mapping[field] === undefined) ? [] : rows,
    issueGroups: [],
  };
  if (headerRow && !isWorkbook) {
    removeShiftedRows(table, headerCells.length);
  }
  return table;
}
