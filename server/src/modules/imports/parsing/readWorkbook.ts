import readXlsxFile from 'read-excel-file/node';
import { DomainError } from '../../../domain/errors/DomainError.js';
import { cleanText, countFilledCells, type Cell, type Sheet } from './cells.js';
import { scanWorkbook } from './scanWorkbook.js';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function isZipArchive(file: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => file[index] === byte);
}

function toCell(value: unknown): Cell {
  if (value instanceof Date && !Number.isNaN(value.getTime())) {
    return value.toISOString().slice(0, 10);
  }
  return typeof value === 'number' ? value : cleanText(String(value ?? ''));
}

export async function readWorkbook(file: Uint8Array): Promise<Sheet[]> {
  try {
    const errorCells = scanWorkbook(file);
    const sheets = await readXlsxFile(Buffer.from(file.buffer, file.byteOffset, file.length));
    for (const { sheetIndex, rowIndex, columnIndex } of errorCells) {
      const values = sheets[sheetIndex]?.data[rowIndex];
      if (values?.[columnIndex] === null) {
        values[columnIndex] = '#ERROR!';
      }
    }
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({ rowNumber: index + 1, cells: values.map(toCell) }))
        .filter(({ cells }) => countFilledCells(cells) > 0),
    }));
  } catch (error) {
    // The libraries' messages can quote cell values, so they are not passed on.
    throw error instanceof DomainError
      ? error
      : new DomainError('IMPORT_WORKBOOK_INVALID', 'file is not a readable xlsx workbook');
  }
}
