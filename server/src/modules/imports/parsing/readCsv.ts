import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { DomainError } from '../../../domain/errors/DomainError.js';
import { cleanText, countFilledCells, findMaxBy, type Sheet, type SheetRow } from './cells.js';
import { countKnownHeaders, type FieldDefinition } from './columnMapping.js';
import { HEADER_SEARCH_ROW_COUNT, requireCellCountWithinLimit, requireRowCountWithinLimit } from './limits.js';
import { SerializedList } from './SerializedList.js';

// The comma is last, so that it loses a tie: it also occurs as a decimal mark.
const DELIMITERS = ['\t', ';', '|', ','];
const CHUNK_BYTES = 64 * 1024;
const LINE_FEED = 0x0a;

function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
}

/** Each chunk ends with a line, so that it splits neither a character nor a CRLF. */
function* decodeChunks(file: Uint8Array): Generator<string> {
  let startIndex = 0;
  while (startIndex < file.length) {
    const endIndex = file.indexOf(LINE_FEED, startIndex + CHUNK_BYTES) + 1 || file.length;
    yield decodeText(file.subarray(startIndex, endIndex));
    startIndex = endIndex;
  }
}

/** Prefers the delimiter that yields known headers, then the one that splits the most rows. Title rows mislead papaparse's own detection. */
function detectDelimiter(file: Uint8Array, definitions: FieldDefinition[]): string {
  const sample = decodeText(file.subarray(0, CHUNK_BYTES));
  const bestDelimiter = findMaxBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' });
    const splitRows = data.slice(0, HEADER_SEARCH_ROW_COUNT).filter((cells) => cells.length > 1);
    const knownHeaderCount = Math.max(0, ...splitRows.map((cells) => countKnownHeaders(cells, definitions)));
    return knownHeaderCount * HEADER_SEARCH_ROW_COUNT + splitRows.length;
  });
  return bestDelimiter ?? ',';
}

function countDelimiters(file: Uint8Array, delimiter: string): number {
  const delimiterByte = delimiter.charCodeAt(0);
  let delimiterCount = 0;
  for (let index = file.indexOf(delimiterByte); index >= 0; index = file.indexOf(delimiterByte, index + 1)) {
    delimiterCount += 1;
  }
  return delimiterCount;
}

/** Some programs write ="0123" to keep Excel from converting text to a number. */
function toCell(text: string): string {
  return cleanText(text.replace(/^="([^"]*)"$/, '$1'));
}

export async function readCsv(file: Uint8Array, definitions: FieldDefinition[]): Promise<Sheet> {
  if (!isUtf8(file)) {
    throw new DomainError('IMPORT_NOT_UTF8', 'file is neither UTF-8 text nor an xlsx workbook');
  }
  const delimiter = detectDelimiter(file, definitions);
  requireCellCountWithinLimit(countDelimiters(file, delimiter));
  const rows = new SerializedList<SheetRow>();
  let rowNumber = 0;

  function addRow({ data, errors }: Papa.ParseStepResult<string[]>): void {
    rowNumber += 1;
    if (errors.length > 0) {
      throw new DomainError('IMPORT_QUOTES_INVALID', `row ${rowNumber} has an unbalanced quote`, { rowNumber });
    }
    const cells = data.map(toCell);
    if (countFilledCells(cells) > 0) {
      rows.push({ rowNumber, cells });
      requireRowCountWithinLimit(rows.length - HEADER_SEARCH_ROW_COUNT);
    }
  }

  await new Promise((complete, error) => {
    Papa.parse(Readable.from(decodeChunks(file)), { delimiter, newline: '\n', step: addRow, complete, error });
  });
  return { name: '', rows };
}
