import { parsePhone } from '../../../domain/phone.js';
import { foldText, type Cell, type Parsed } from './cells.js';

const MAX_NAME_LENGTH = 80;

const TRUE_WORDS = ['y', 'yes', 'true', '1', 'x', 's', 'si', 'verdadero', '是'];
const FALSE_WORDS = ['n', 'no', 'false', '0', 'falso', '否'];
/** Control characters, unpaired surrogates, the replacement character, and formula errors. */
const DAMAGED_TEXT_PATTERN = /(?!\s)\p{Control}|[\p{Surrogate}\ufffd]|^#(N\/A|NAME\?|(REF|VALUE|ERROR|NUM|DIV\/0)!)$/u;

export function parseText(cell: Cell, maxLength: number): Parsed<string> {
  const text = String(cell).normalize();
  if (DAMAGED_TEXT_PATTERN.test(text)) {
    return { reason: 'text_damaged' };
  }
  return text.length > maxLength ? { reason: 'text_too_long' } : { value: text };
}

/** Returns one line of text, which can be empty. */
export function parseName(cell: Cell): Parsed<string> {
  return parseText(String(cell).replace(/[\r\n\t\u00a0]+/g, ' '), MAX_NAME_LENGTH);
}

export function parseBoolean(cell: Cell, defaultValue = false): Parsed<boolean> {
  const word = foldText(String(cell));
  if (word === '') {
    return { value: defaultValue };
  }
  return TRUE_WORDS.includes(word) || FALSE_WORDS.includes(word)
    ? { value: TRUE_WORDS.includes(word) }
    : { reason: 'boolean_invalid' };
}

/** Returns the E.164 form. */
export function parsePhoneCell(cell: Cell, countryCode: string): Parsed<string> {
  // A column formatted as numbers appends zero decimals, which are not digits of the phone.
  const text = String(cell).replace(/^(\d{7,})[.,]00?$/, '$1');
  if (text === '') {
    return { reason: 'value_missing' };
  }
  if (/\de[+-]?\d+$/i.test(text)) {
    return { reason: 'phone_scientific' };
  }
  const phone = parsePhone(text, countryCode);
  return phone === null ? { reason: 'phone_invalid' } : { value: phone };
}
