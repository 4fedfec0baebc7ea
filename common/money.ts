export const MAX_AMOUNT = 1_000_000_000;

/** Parses a typed amount into minor units. Either `.` or `,` is the decimal mark. Returns null for anything else. */
export function parseAmount(text: string, currencyDigits: number): number | null {
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(text.normalize('NFKC').trim());
  const [, wholeDigits = '', fractionDigits = ''] = match ?? [];
  if (wholeDigits + fractionDigits === '' || fractionDigits.length > currencyDigits) {
    return null;
  }
  const amount = Number(wholeDigits + fractionDigits.padEnd(currencyDigits, '0'));
  return amount <= MAX_AMOUNT ? amount : null;
}

/** The text that an amount field starts with: the decimal mark of `locale`, no currency sign and no grouping. */
export function formatAmountInput(amount: number, currencyDigits: number, locale: string): string {
  const decimalMark = (0.5).toLocaleString(locale).includes(',') ? ',' : '.';
  return (amount / 10 ** currencyDigits).toFixed(currencyDigits).replace('.', decimalMark);
}
