export const DECIMAL_MARKS = ['.', ','] as const;

export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** The decimal mark of the main language of `countryCode`. */
export function getDecimalMark(countryCode: string): DecimalMark {
  const locale = new Intl.Locale('und', { region: countryCode }).maximize();
  return new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. Escaped text is escaped again, to stay reversible. */
export function escapeFormula(text: string): string {
  return /^['\s]*[=+\-@＝＋－＠]/.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && escapeFormula(text.slice(1)) === text ? text.slice(1) : text;
}
