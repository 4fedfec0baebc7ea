import { Unzip, UnzipInflate } from 'fflate';
import { DomainError } from '../../../domain/errors/DomainError.js';
import { MAX_UNPACKED_BYTES } from './limits.js';

// DEFLATE expands at most 1,032 times, so one chunk unpacks to about 4 MB at most.
const CHUNK_BYTES = 4096;
const MAX_CELL_TAG_LENGTH = 200;
const ERROR_CELL_PATTERN = /<c r="(?<columnName>[A-Z]+)(?<rowNumber>\d+)"[^<>]* t="e"/g;

export interface CellAddress {
  sheetIndex: number;
  rowIndex: number;
  columnIndex: number;
}

function toColumnIndex(columnName: string): number {
  return [...columnName].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0) - 1;
}

/**
 * Inflates `file` without keeping it, to enforce MAX_UNPACKED_BYTES: the sizes that an archive declares can be false.
 * Returns the cells that hold a formula error, which read-excel-file reports as empty.
 */
export function scanWorkbook(file: Uint8Array): CellAddress[] {
  const errorCells: CellAddress[] = [];
  let unpackedBytes = 0;
  const unzip = new Unzip((entry) => {
    const sheetIndex = Number(/worksheets\/sheet(\d+)\.xml$/.exec(entry.name)?.[1] ?? 0) - 1;
    let xml = '';
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      unpackedBytes += chunk.length;
      if (unpackedBytes > MAX_UNPACKED_BYTES) {
        throw new DomainError('IMPORT_CONTENT_TOO_LARGE', `workbook unpacks to more than ${MAX_UNPACKED_BYTES} bytes`);
      }
      // The overlap covers a tag that spans two chunks.
      xml =
        xml.slice(-MAX_CELL_TAG_LENGTH) + Buffer.from(chunk.buffer, chunk.byteOffset, chunk.length).toString('latin1');
      for (const [, columnName = '', rowNumber] of xml.matchAll(ERROR_CELL_PATTERN)) {
        errorCells.push({ sheetIndex, rowIndex: Number(rowNumber) - 1, columnIndex: toColumnIndex(columnName) });
      }
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < file.length; offset += CHUNK_BYTES) {
    unzip.push(file.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= file.length);
  }
  return errorCells;
}
