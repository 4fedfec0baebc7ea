/** Upper bound of any single amount, in minor units. It keeps all arithmetic within safe integers. */
export const MAX_AMOUNT = 1_000_000_000;

/** Methods by which money enters or leaves the store. */
export const EXTERNAL_PAYMENT_METHODS = ['cash', 'card', 'transfer'] as const;
export const PAYMENT_METHODS = [...EXTERNAL_PAYMENT_METHODS, 'balance'] as const;

export type ExternalPaymentMethod = (typeof EXTERNAL_PAYMENT_METHODS)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export function getCurrencyDigits(currencyCode: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency: currencyCode });
  return format.resolvedOptions().maximumFractionDigits ?? 0;
}

/** One point per whole currency unit. */
export function calculatePoints(amount: number, currencyDigits: number): number {
  return Math.floor(amount / 10 ** currencyDigits);
}

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));

export function isCurrencyCode(code: string): boolean {
  return CURRENCY_CODES.has(code);
}
