/** Null when `previous` is not positive, because a percentage of zero or of a loss has no meaning. */
export function calculateChangePercent(current: number, previous: number): number | null {
  return previous > 0 ? Math.round(((current - previous) / previous) * 100) : null;
}

/** Whole percentages that add up to 100, by the largest remainder method. A negative value has no share. */
export function calculateSharePercents(values: number[]): number[] {
  const positiveValues = values.map((value) => Math.max(0, value));
  const total = positiveValues.reduce((sum, value) => sum + value, 0);
  if (total === 0) {
    return positiveValues;
  }
  const shares = positiveValues.map((value) => ({
    percent: Math.floor((value * 100) / total),
    remainder: (value * 100) % total,
  }));
  const missingPercent = shares.reduce((remaining, share) => remaining - share.percent, 100);
  const roundedUpShares = [...shares]
    .sort((first, second) => second.remainder - first.remainder)
    .slice(0, missingPercent);
  return shares.map((share) => share.percent + (roundedUpShares.includes(share) ? 1 : 0));
}
