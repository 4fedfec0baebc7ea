import { expect, it } from 'vitest';
import { formatOpeningIntervals } from './openingHours';

const openingHours = [
  { weekday: 5, startTime: '18:00', endTime: '02:00' },
  { weekday: 5, startTime: '11:00', endTime: '14:30' },
  { weekday: 6, startTime: '00:00', endTime: '00:00' },
];

it("lists a weekday's intervals by start time", () => {
  expect(formatOpeningIntervals(openingHours, 5, 'es-ES', 'All day')).toEqual(['11:00 – 14:30', '18:00 – 2:00']);
});

it('returns allDayLabel for a 24-hour interval', () => {
  expect(formatOpeningIntervals(openingHours, 6, 'es-ES', 'All day')).toEqual(['All day']);
});

it('returns no range for a closed weekday', () => {
  expect(formatOpeningIntervals(openingHours, 1, 'es-ES', 'All day')).toEqual([]);
});
