import { describe, expect, it } from 'vitest';
import { getComparisonRange, resolvePeriod, splitRange } from './period.js';

const TODAY = '2027-03-31';

describe('resolvePeriod', () => {
  it.each([
    ['day', '2027-01-01', '2027-01-01', '2027-01-01'],
    ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
    ['month', '2027-02-14', '2027-02-01', '2027-02-28'],
    ['month', '2024-02-29', '2024-02-01', '2024-02-29'],
    ['month', '2026-12-31', '2026-12-01', '2026-12-31'],
  ])('resolves the %s of %s to %s through %s', (periodType, date, startDate, endDate) => {
    expect(resolvePeriod({ periodType, startDate: date }, TODAY)).toMatchObject({ startDate, endDate });
  });

  it('gives a month whole months as previous and next', () => {
    expect(resolvePeriod({ periodType: 'month', startDate: '2027-02-01' }, TODAY)).toMatchObject({
      previous: { startDate: '2027-01-01', endDate: '2027-01-31' },
      next: { startDate: '2027-03-01', endDate: '2027-03-31' },
    });
  });

  it('gives a custom period a previous and a next of the same length', () => {
    expect(
      resolvePeriod({ periodType: 'custom', startDate: '2027-02-11', endDate: '2027-02-20' }, TODAY),
    ).toMatchObject({
      previous: { startDate: '2027-02-01', endDate: '2027-02-10' },
      next: { startDate: '2027-02-21', endDate: '2027-03-02' },
    });
  });

  it('gives the current period no next period', () => {
    expect(resolvePeriod({ periodType: 'week' }, TODAY).next).toBeNull();
  });

  it.each([
    ['2027-02-02', '2027-02-01'],
    ['2020-01-01', '2027-02-01'],
  ])('refuses a custom period from %s to %s', (startDate, endDate) => {
    expect(() => resolvePeriod({ periodType: 'custom', startDate, endDate }, TODAY)).toThrow(
      'must span 1 to 1096 days',
    );
  });
});

describe('getComparisonRange', () => {
  it('compares Monday to Wednesday with the same days of the week before', () => {
    expect(getComparisonRange(resolvePeriod({ periodType: 'week' }, TODAY), TODAY)).toEqual({
      startDate: '2027-03-22',
      endDate: '2027-03-24',
    });
  });

  it('ends the comparison of March 1 to 30 on February 28', () => {
    const period = resolvePeriod({ periodType: 'month' }, '2027-03-30');

    expect(getComparisonRange(period, '2027-03-30').endDate).toBe('2027-02-28');
  });

  it('compares a finished February with all of January', () => {
    const period = resolvePeriod({ periodType: 'month', startDate: '2027-02-01' }, TODAY);

    expect(getComparisonRange(period, TODAY)).toEqual({ startDate: '2027-01-01', endDate: '2027-01-31' });
  });
});

it('splits a range at the start of each month', () => {
  expect(splitRange({ startDate: '2027-01-20', endDate: '2027-02-05' }, 'month')).toEqual([
    { startDate: '2027-01-20', endDate: '2027-01-31' },
    { startDate: '2027-02-01', endDate: '2027-02-05' },
  ]);
});
