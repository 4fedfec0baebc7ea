import { Readable } from 'node:stream';
import Papa from 'papaparse';
import type { StoreRow } from '../../database/schema/index.js';
import { toLocalDateTime } from '../../domain/calendar.js';
import { escapeFormula, getDecimalMark } from '../../domain/csvConventions.js';
import type { Language } from '../../domain/languages.js';
import { RawResponse } from '../../http/defineRoute.js';
import { EXPORT_LABELS, type LabelKey } from './exportLabels.js';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

/** `amount` is in minor units. */
export type CsvCell = string | number | null | { amount: number | null };
export type CsvRow = CsvCell[];

export interface ExportFormat {
  getLabel(key: LabelKey): string;
  getLabels(...keys: LabelKey[]): string[];
  formatInstant(instant: Date): string;
  /** Requests the next batch only when the client has received the previous ones. */
  createResponse(baseName: string, rowBatches: AsyncIterable<CsvRow[]> | CsvRow[][]): RawResponse;
}

export function createExportFormat(
  { countryCode, currencyDigits, timeZone }: StoreRow,
  language: Language,
): ExportFormat {
  const decimalMark = getDecimalMark(countryCode);
  // Excel expects semicolons in regions that write a decimal comma.
  const delimiter = decimalMark === ',' ? ';' : ',';
  const getLabel = (key: LabelKey): string => EXPORT_LABELS[key][language];

  function formatCell(cell: CsvCell): string {
    if (typeof cell === 'string') {
      return escapeFormula(cell);
    }
    if (cell === null || typeof cell === 'number') {
      return String(cell ?? '');
    }
    return cell.amount === null
      ? ''
      : (cell.amount / 10 ** currencyDigits).toFixed(currencyDigits).replace('.', decimalMark);
  }

  async function* serializeBatches(rowBatches: AsyncIterable<CsvRow[]> | CsvRow[][]): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK;
    for await (const rows of rowBatches) {
      // Text that holds another region's delimiter is quoted too, so that no program splits it into cells.
      const text = Papa.unparse(
        rows.map((row) => row.map(formatCell)),
        { delimiter, quotes: (value: string) => /[;\t]/.test(value) },
      );
      yield `${text}\r\n`;
    }
  }

  return {
    getLabel,
    getLabels: (...keys) => keys.map(getLabel),
    formatInstant(instant) {
      const { date, time } = toLocalDateTime(instant, timeZone);
      return `${date} ${time}`;
    },
    createResponse: (baseName, rowBatches) =>
      new RawResponse(Readable.from(serializeBatches(rowBatches), { objectMode: false }), {
        'Content-Disposition': `attachment; filename="${baseName}.csv"`,
        'Cache-Control': 'no-store',
      }),
  };
}
