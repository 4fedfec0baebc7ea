import { formatCalendarDate } from './formatters';

// A birthday is MM-DD. A leap year makes February 29 available.
const LEAP_YEAR = 2000;

interface BirthdayOption {
  /** Two digits. */
  value: string;
  label: string;
}

function listTwoDigitNumbers(count: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index + 1).padStart(2, '0'));
}

export function listMonthOptions(locale: string): BirthdayOption[] {
  return listTwoDigitNumbers(12).map((month) => ({
    value: month,
    label: formatCalendarDate(`${LEAP_YEAR}-${month}-01`, locale, { month: 'long' }),
  }));
}

export const DAY_OPTIONS: BirthdayOption[] = listTwoDigitNumbers(31).map((day) => ({
  value: day,
  label: String(Number(day)),
}));

/** A part that is not chosen is ''. A birthday is optional, so both may be. */
export function isBirthdayValid(month: string, day: string): boolean {
  if (month === '' || day === '') {
    return month === day;
  }
  return new Date(Date.UTC(LEAP_YEAR, Number(month) - 1, Number(day))).getUTCDate() === Number(day);
}

export function splitBirthday(birthday: string | null): { month: string; day: string } {
  const [month = '', day = ''] = birthday?.split('-') ?? [];
  return { month, day };
}

export function joinBirthday(month: string, day: string): string | null {
  return month === '' ? null : `${month}-${day}`;
}

export function formatBirthday(birthday: string, locale: string): string {
  return formatCalendarDate(`${LEAP_YEAR}-${birthday}`, locale, { month: 'long', day: 'numeric' });
}
