import type { DateOrder } from '../imports.schemas.js';
import { foldText, type Cell, type Parsed } from './cells.js';

const MAX_DATE_LENGTH = 60;
const MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const MONTH_NAMES = ['en', 'es'].flatMap((language) => {
  const format = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return MONTH_LENGTHS.map((_, index) => ({ month: index + 1, name: foldText(format.format(Date.UTC(2000, index))) }));
});

const TIME_PATTERN = /[t ,]+\d{1,2}:\d{2}.*$/;
/** Each captures the month, then the day. */
const MONTH_DAY_PATTERNS = [
  /^\d{4}[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})\.?$/,
  /^(?:19|20)\d{2}(\d{2})(\d{2})$/,
  /^--(\d{2})-?(\d{2})$/,
  /^(?:\d{2,4}年)?(\d{1,2})月(\d{1,2})[日号]?$/,
];
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/. ]+(\d{1,2})(?:[-/. ]+(?:\d{2}|\d{4}))?\.?$/;

interface Interpretation {
  month: number;
  day: number;
  dateOrder?: DateOrder;
}

function interpretMonthName(text: string): Interpretation[] {
  const words = text.match(/[a-z]{3,}/g) ?? [];
  const month = MONTH_NAMES.find(({ name }) => words.some((word) => name.startsWith(word)))?.month;
  const dayText = text.match(/\d+/g)?.find((digits) => digits.length <= 2);
  return month === undefined || dayText === undefined ? [] : [{ month, day: Number(dayText) }];
}

function interpretDate(text: string): Interpretation[] {
  for (const pattern of MONTH_DAY_PATTERNS) {
    const [match, month, day] = pattern.exec(text) ?? [];
    if (match) {
      return [{ month: Number(month), day: Number(day) }];
    }
  }
  const [match, first, second] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (!match) {
    return interpretMonthName(text);
  }
  return [
    { day: Number(first), month: Number(second), dateOrder: 'day_first' },
    { month: Number(first), day: Number(second), dateOrder: 'month_first' },
  ];
}

function listInterpretations(cell: Cell): Interpretation[] {
  // A numeric cell has lost its trailing zeros, so 3.1 could have been typed as 3.10.
  if (typeof cell === 'number' ? !Number.isInteger(cell) : cell.length > MAX_DATE_LENGTH) {
    return [];
  }
  const text = foldText(String(cell)).replace(/^'/, '').replace(TIME_PATTERN, '');
  return interpretDate(text).filter(({ month, day }) => day >= 1 && day <= (MONTH_LENGTHS[month - 1] ?? 0));
}

export function detectDateOrder(cell: Cell): DateOrder | undefined {
  const interpretations = listInterpretations(cell);
  return interpretations.length === 1 ? interpretations[0]?.dateOrder : undefined;
}

/** Returns MM-DD, or null for a blank cell. */
export function parseBirthday(cell: Cell, dateOrder?: DateOrder): Parsed<string | null> {
  if (cell === '' || cell === '-') {
    return { value: null };
  }
  const interpretations = listInterpretations(cell);
  const [first, second] = interpretations;
  if (!first) {
    return { reason: 'date_invalid' };
  }
  const date =
    !second || first.day === second.day
      ? first
      : interpretations.find((candidate) => candidate.dateOrder === dateOrder);
  return date
    ? { value: [date.month, date.day].map((part) => String(part).padStart(2, '0')).join('-') }
    : { reason: 'date_ambiguous' };
}
