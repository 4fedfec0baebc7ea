import { isDateFormat } from 'numfmt';
import { cleanText, type Cell } from '../cells.js';
import { readElements, type Archive, type XmlElement } from './archive.js';

const DAY_MS = 24 * 60 * 60 * 1000;
/** Inclusive ranges of the numFmtIds that ECMA-376 predefines as dates and times, in any locale. */
const BUILT_IN_DATE_FORMAT_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;

/** The workbook-wide data that a cell's value depends on. */
export interface CellContext {
  sharedStrings: string[];
  /** By style index. */
  isDateStyle: boolean[];
  /** The timestamp of serial date 0. */
  epochTimestamp: number;
}

/** Decodes the _xHHHH_ escapes of characters that XML cannot hold. */
export function decodeText(text: string): string {
  return text.replace(/_x([\da-fA-F]{4})_/g, (_match, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

export async function readSharedStrings(archive: Archive, path: string): Promise<string[]> {
  const sharedStrings: string[] = [];
  await readElements(archive, path, ({ name, text }) => {
    if (name === 'si') {
      // `text` is a slice of an XML chunk, and would keep the whole chunk in memory unless it is copied.
      sharedStrings.push(structuredClone(cleanText(decodeText(text))));
    }
  });
  return sharedStrings;
}

/** Returns, for each cell style, whether its number format shows a date. */
export async function readDateStyles(archive: Archive, path: string): Promise<boolean[]> {
  const formatCodesById = new Map<number, string | undefined>();
  const formatIds: number[] = [];
  await readElements(archive, path, ({ name, attributes, parent }) => {
    if (name === 'numFmt' && parent?.name === 'numFmts') {
      formatCodesById.set(Number(attributes.numFmtId), attributes.formatCode);
    } else if (name === 'xf' && parent?.name === 'cellXfs') {
      formatIds.push(Number(attributes.numFmtId));
    }
  });
  return formatIds.map((formatId) => {
    const formatCode = formatCodesById.get(formatId);
    return formatCode
      ? isDateFormat(formatCode)
      : BUILT_IN_DATE_FORMAT_RANGES.some(([minId, maxId]) => formatId >= minId && formatId <= maxId);
  });
}

function toNumericCell({ attributes, text }: XmlElement, { isDateStyle, epochTimestamp }: CellContext): Cell {
  const value = Number(text);
  if (!Number.isFinite(value)) {
    throw new Error(`cell ${attributes.r} is not numeric`);
  }
  const date = isDateStyle[Number(attributes.s)] && new Date(epochTimestamp + Math.floor(value * DAY_MS));
  if (!date) {
    return value;
  }
  return Number.isNaN(date.getTime()) ? String(date) : date.toISOString().slice(0, 10);
}

/** Converts a `c` element. A date becomes YYYY-MM-DD. */
export function toCell(element: XmlElement, context: CellContext): Cell {
  const { attributes, text } = element;
  if (text === '' && attributes.t !== 'e') {
    return '';
  }
  switch (attributes.t) {
    case 's': {
      const sharedString = context.sharedStrings[Number(text)];
      if (sharedString === undefined) {
        throw new Error(`cell ${attributes.r} refers to a missing shared string`);
      }
      return sharedString;
    }
    case 'str':
    case 'inlineStr':
      return cleanText(decodeText(text));
    case 'b':
      return String(text === '1' || text === 'true');
    case 'd':
      return text.slice(0, 10);
    case 'e':
      return '#ERROR!';
    default:
      return toNumericCell(element, context);
  }
}
