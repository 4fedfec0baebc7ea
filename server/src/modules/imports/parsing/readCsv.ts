import Papa from 'papaparse';
import { DomainError } from '../../../domain/errors/DomainError.js';
import { cleanText, countFilledCells, findMaxBy, type Sheet, type SheetRow } from './cells.js';
import { countKnownHeaders, type FieldDefinition } from './columnMapping.js';
import { HEADER_SEARCH_ROW_COUNT, requireCellCountWithinLimit, requireRowCountWithinLimit } from './limits.js';

// The comma is last, so that it loses a tie: it also occurs as a decimal mark.
const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;

function decodeUtf8(file: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file);
  } catch {
    throw new DomainError('IMPORT_NOT_UTF8', 'file is neither UTF-8 text nor an xlsx workbook');
  }
}

/** Prefers the delimiter that yields known headers, then the one that splits the most rows. Title rows mislead papaparse's own detection. */
function detectDelimiter(text: string, definitions: FieldDefinition[]): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const bestDelimiter = findMaxBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' });
    const splitRows = data.slice(0, HEADER_SEARCH_ROW_COUNT).filter((cells) => cells.length > 1);
    const knownHeaderCount = Math.max(0, ...splitRows.map((cells) => countKnownHeaders(cells, definitions)));
    return knownHeaderCount * HEADER_SEARCH_ROW_COUNT + splitRows.length;
  });
  return bestDelimiter ?? ',';
}

function countDelimiters(text: string, delimiter: string): number {
  let delimiterCount = 0;
  for (let index = text.indexOf(delimiter); index >= 0; index = text.indexOf(delimiter, index + 1)) {
    delimiterCount += 1;
  }
  return delimiterCount;
}

/** Some programs write ="0123" to keep Excel from converting text to a number. */
function toCell(text: string): string {
  return cleanText(text.replace(/^="([^"]*)"$/, '$1'));
}

export function readCsv(file: Uint8Array, definitions: FieldDefinition[]): Sheet {
  const text = decodeUtf8(file).replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(text, definitions);
  requireCellCountWithinLimit(countDelimiters(text, delimiter));
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode allocates an array of every line before the first step.
    fastMode: false,
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new DomainError('IMPORT_QUOTES_INVALID', `row ${rowNumber} has an unbalanced quote`, { rowNumber });
      }
      const cells = data.map(toCell);
      if (countFilledCells(cells) > 0) {
        rows.push({ rowNumber, cells });
        requireRowCountWithinLimit(rows.length - HEADER_SEARCH_ROW_COUNT);
      }
    },
  });
  return { name: '', rows };
}
