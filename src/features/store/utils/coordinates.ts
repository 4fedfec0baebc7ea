import type { Coordinates } from '@/common/api/staffApi.generated';

const FRACTION_DIGIT_COUNT = 6;

// A fraction is required: whole degrees are too coarse, and "40,41" could be one number with a decimal comma.
const DECIMAL = String.raw`([-+]?\d{1,3}[.,]\d+)`;
const DEGREES_MINUTES_SECONDS = String.raw`([\d.,]+)\s*°?\s*(?:([\d.,]+)['′]\s*)?(?:([\d.,]+)["′]+\s*)?`;

const DECIMAL_PATTERNS = [
  new RegExp(String.raw`^\(?${DECIMAL}[\s,;]+${DECIMAL}\)?$`),
  // In a maps link, the marker's position takes precedence over the viewport's centre.
  new RegExp(`!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(`(?:@|[?&](?:q|ll|query|coordinate)=)${DECIMAL}(?:,|%2C)${DECIMAL}`),
];

// O is west in Spanish.
const HEMISPHERE_PATTERN = new RegExp(
  String.raw`^${DEGREES_MINUTES_SECONDS}([NS])[\s,;]*${DEGREES_MINUTES_SECONDS}([EWO])$`,
);

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

function toSignedDegrees([degrees, minutes, seconds, hemisphere]: (string | undefined)[]): number {
  const sign = hemisphere === 'N' || hemisphere === 'E' ? 1 : -1;
  return sign * (parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600);
}

function toCoordinates(latitude: number, longitude: number): Coordinates | null {
  const roundDegrees = (degrees: number): number => Number(degrees.toFixed(FRACTION_DIGIT_COUNT));
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
    ? { latitude: roundDegrees(latitude), longitude: roundDegrees(longitude) }
    : null;
}

/** Parses the formats that maps apps copy: a decimal pair, degrees with hemispheres, or a link. */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = text.normalize('NFKC').replaceAll('−', '-').trim();
  const decimalMatch = DECIMAL_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean);
  if (decimalMatch) {
    return toCoordinates(parseDecimal(decimalMatch[1]), parseDecimal(decimalMatch[2]));
  }
  const match = HEMISPHERE_PATTERN.exec(normalizedText.toUpperCase());
  return match && toCoordinates(toSignedDegrees(match.slice(1, 5)), toSignedDegrees(match.slice(5)));
}

export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${latitude.toFixed(FRACTION_DIGIT_COUNT)}, ${longitude.toFixed(FRACTION_DIGIT_COUNT)}`;
}
