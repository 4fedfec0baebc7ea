interface StoreFormatSettings {
  timeZone: string;
  currencyCode: string;
  currencyDigits: number;
}

/** An ISO 8601 instant or a millisecond timestamp. */
type Instant = string | number;

/** A `date` is YYYY-MM-DD and a `time` is HH:mm. Instants are shown in the store's time zone. */
export interface Formatters {
  formatMoney(amount: number): string;
  /** Omits the decimals of a whole amount. */
  formatShortMoney(amount: number): string;
  formatNumber(value: number): string;
  formatDistance(meters: number): string;
  formatTime(instant: Instant): string;
  formatDateTime(instant: Instant): string;
  formatDate(date: string, options?: Intl.DateTimeFormatOptions): string;
  getLocalDate(instant: Instant): string;
  getLocalTime(instant: Instant): string;
}

const TIME_OPTIONS: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
const DATE_OPTIONS: Intl.DateTimeFormatOptions = { month: 'short', day: 'numeric' };
export const WEEKDAY_DATE_OPTIONS: Intl.DateTimeFormatOptions = { weekday: 'short', ...DATE_OPTIONS };

// Constructing an Intl formatter is far slower than using one, especially on Hermes.
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();

function formatInstant(instant: Instant, locale: string, options: Intl.DateTimeFormatOptions): string {
  const cacheKey = locale + JSON.stringify(options);
  const format = dateTimeFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  dateTimeFormats.set(cacheKey, format);
  return format.format(new Date(instant));
}

function formatDecimal(value: number, locale: string, options: Intl.NumberFormatOptions): string {
  const cacheKey = locale + JSON.stringify(options);
  const format = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(cacheKey, format);
  // Adding 0 converts -0, which Intl would print with a sign.
  return format.format(value + 0).replace('-', '−');
}

export function formatCalendarDate(
  date: string,
  locale: string,
  options: Intl.DateTimeFormatOptions = DATE_OPTIONS,
): string {
  return formatInstant(`${date}T00:00:00Z`, locale, { ...options, timeZone: 'UTC' });
}

export function formatClockTime(time: string, locale: string): string {
  return formatInstant(`2024-01-01T${time}:00Z`, locale, { ...TIME_OPTIONS, timeZone: 'UTC' });
}

/** `weekday` is ISO: 1 is Monday, as was 2024-01-01. */
export function formatWeekday(weekday: number, locale: string, style: 'long' | 'short' = 'long'): string {
  const name = formatCalendarDate(`2024-01-0${weekday}`, locale, { weekday: style });
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Adds a plus sign to a positive `value`. */
export function formatWithSign(value: number, formatValue: (value: number) => string): string {
  return (value > 0 ? '+' : '') + formatValue(value);
}

export function formatOrderNumber(orderNumber: number): string {
  return String(orderNumber).padStart(3, '0');
}

export function createFormatters(
  { timeZone, currencyCode, currencyDigits }: StoreFormatSettings,
  locale: string,
): Formatters {
  const unitSize = 10 ** currencyDigits;
  const formatCurrency = (amount: number, digitCount: number): string =>
    formatDecimal(amount / unitSize, locale, {
      style: 'currency',
      currency: currencyCode,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  return {
    formatMoney: (amount) => formatCurrency(amount, currencyDigits),
    formatShortMoney: (amount) => formatCurrency(amount, amount % unitSize === 0 ? 0 : currencyDigits),
    formatNumber: (value) => formatDecimal(value, locale, { maximumFractionDigits: 1 }),
    formatDistance: (meters) => `${formatDecimal(meters / 1000, locale, { maximumFractionDigits: 1 })} km`,
    formatTime: (instant) => formatInstant(instant, locale, { ...TIME_OPTIONS, timeZone }),
    formatDateTime: (instant) => formatInstant(instant, locale, { ...DATE_OPTIONS, ...TIME_OPTIONS, timeZone }),
    formatDate: (date, options) => formatCalendarDate(date, locale, options),
    getLocalDate(instant) {
      const [month, day, year] = formatInstant(instant, 'en-US', {
        year: 'numeric',
        month: '2-digit',
        day: '2-digit',
        timeZone,
      }).split('/');
      return `${year}-${month}-${day}`;
    },
    getLocalTime: (instant) =>
      formatInstant(instant, 'en-GB', { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZone }),
  };
}
