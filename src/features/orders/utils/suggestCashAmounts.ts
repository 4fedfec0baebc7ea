const DENOMINATION_FACTORS = [1, 5, 10, 20, 50, 100];
const SUGGESTION_COUNT = 3;

/** Round amounts above `total` that a customer is likely to hand over. */
export function suggestCashAmounts(total: number, currencyDigits: number): number[] {
  const baseAmount = 10 ** Math.max(currencyDigits, String(total).length - 2);
  const roundedAmounts = DENOMINATION_FACTORS.map(
    (factor) => Math.ceil(total / (baseAmount * factor)) * baseAmount * factor,
  );
  return [...new Set(roundedAmounts)]
    .filter((amount) => amount > total)
    .sort((first, second) => first - second)
    .slice(0, SUGGESTION_COUNT);
}
