import { DECIMAL_MARKS, getDecimalMark, type DecimalMark } from '../../../domain/csvConventions.js';
import { isCurrencyCode, MAX_AMOUNT } from '../../../domain/money.js';
import type { Cell, Parsed } from './cells.js';
import type { StoreRegion } from './table.js';

const MAX_NUMBER_LENGTH = 40;
/** In minor units. It absorbs the binary rounding of values such as 0.1 + 0.2. */
const ROUNDING_TOLERANCE = 1e-4;
const CURRENCY_CODE_PATTERN = /^[A-Z]{3}|[A-Z]{3}$/i;
// The cent sign is excluded because it changes the unit.
const CURRENCY_SIGN = String.raw`(?:[A-Z]{0,3}(?!¢)\p{Sc}|[元円원]|RMB|RM|Rp|Rs\.?|kr\.?|zł|Kč|S/\.?)`;
const CURRENCY_SIGN_PATTERN = new RegExp(`(?<=^-?)${CURRENCY_SIGN}|${CURRENCY_SIGN}$`, 'u');

/** Digit groups of two are the Indian convention, as in 1,23,456. */
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^([+-]?)(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d+))?$/,
  ',': /^([+-]?)(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d+))?$/,
};

function stripCurrency(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/^\((.*)\)$/, '-$1')
    .replace(/[−–—]/, '-')
    .replace(/^'/, '')
    .replace(CURRENCY_CODE_PATTERN, (code) => (isCurrencyCode(code.toUpperCase()) ? '' : code))
    .replace(CURRENCY_SIGN_PATTERN, '')
    .trim();
}

/** Accounting formats show an absent amount as a dash. */
export function isBlankNumber(cell: Cell): boolean {
  return cell === '' || (typeof cell === 'string' && stripCurrency(cell) === '-');
}

/** The value of `text` under each decimal mark for which it is well formed. */
function listInterpretations(text: string): { decimalMark: DecimalMark; value: number }[] {
  const numberText = stripCurrency(text);
  if (numberText.length > MAX_NUMBER_LENGTH || !/\d/.test(numberText)) {
    return [];
  }
  return DECIMAL_MARKS.flatMap((decimalMark) => {
    const [match, sign, integerPart = '', fraction = '0'] = NUMBER_PATTERNS[decimalMark].exec(numberText) ?? [];
    return match ? [{ decimalMark, value: Number(`${sign}${integerPart.replace(/\D/g, '')}.${fraction}`) }] : [];
  });
}

export function detectDecimalMark(cell: Cell): DecimalMark | undefined {
  const interpretations = typeof cell === 'string' ? listInterpretations(cell) : [];
  return interpretations.length === 1 ? interpretations[0]?.decimalMark : undefined;
}

function parseNumber(cell: Cell, decimalMark: DecimalMark | undefined): Parsed<number> {
  if (typeof cell === 'number') {
    return { value: cell };
  }
  const interpretations = listInterpretations(cell);
  const [first, second] = interpretations;
  if (!first) {
    return isBlankNumber(cell) ? { value: 0 } : { reason: 'number_invalid' };
  }
  if (!second || first.value === second.value) {
    return first;
  }
  return interpretations.find((candidate) => candidate.decimalMark === decimalMark) ?? { reason: 'number_ambiguous' };
}

function checkRange(value: number): Parsed<number> {
  return value >= 0 && value <= MAX_AMOUNT ? { value } : { reason: 'number_out_of_range' };
}

/** The currency can decide a mark before three digits: ¥1,280 has no decimals, and KWD 1.250 has three. */
function getDecimalMarkByCurrency(cell: Cell, { currencyDigits, countryCode }: StoreRegion): DecimalMark | undefined {
  if (currencyDigits === 0) {
    return DECIMAL_MARKS.find((mark) => !String(cell).includes(mark));
  }
  return currencyDigits === 3 && String(cell).includes(getDecimalMark(countryCode))
    ? getDecimalMark(countryCode)
    : undefined;
}

/** Returns minor units. A blank cell is 0. */
export function parseAmount(cell: Cell, region: StoreRegion, decimalMark?: DecimalMark): Parsed<number> {
  const parsed = parseNumber(cell, decimalMark ?? getDecimalMarkByCurrency(cell, region));
  if ('reason' in parsed) {
    return parsed;
  }
  const code = CURRENCY_CODE_PATTERN.exec(String(cell))?.[0].toUpperCase() ?? '';
  if (isCurrencyCode(code) && code !== region.currencyCode) {
    return { reason: 'currency_mismatch' };
  }
  const exactAmount = parsed.value * 10 ** region.currencyDigits;
  const amount = Math.round(exactAmount);
  return Math.abs(exactAmount - amount) > ROUNDING_TOLERANCE ? { reason: 'too_many_decimals' } : checkRange(amount);
}

/** Fractions of a point are dropped. A blank cell is 0. */
export function parsePoints(cell: Cell, decimalMark?: DecimalMark): Parsed<number> {
  const parsed = parseNumber(cell, decimalMark);
  return 'reason' in parsed ? parsed : checkRange(Math.floor(parsed.value + ROUNDING_TOLERANCE));
}
