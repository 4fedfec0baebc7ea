import { DEFAULT_HOURS_VALUES, hasOverlap, overlapsPreviousDay, proposeDayStartTime, toDays } from './hoursForm';

const overnightDays = toDays([{ weekday: 5, startTime: '18:00', endTime: '02:00' }]);

it('accepts an interval that starts when the previous one ends', () => {
  expect(
    hasOverlap([
      { startTime: '15:00', endTime: '01:00' },
      { startTime: '11:00', endTime: '15:00' },
    ]),
  ).toBe(false);
});

it('detects an interval inside an overnight one', () => {
  expect(
    hasOverlap([
      { startTime: '18:00', endTime: '02:00' },
      { startTime: '20:00', endTime: '21:00' },
    ]),
  ).toBe(true);
});

it("detects that Monday overlaps Sunday's overnight interval", () => {
  const days = toDays([
    { weekday: 7, startTime: '18:00', endTime: '02:00' },
    { weekday: 1, startTime: '01:00', endTime: '09:00' },
  ]);

  expect(overlapsPreviousDay(days, 1)).toBe(true);
});

it('keeps businessDayStartTime 00:00 for hours that end at midnight', () => {
  const days = toDays([{ weekday: 5, startTime: '18:00', endTime: '00:00' }]);

  expect(proposeDayStartTime(DEFAULT_HOURS_VALUES, days)).toBe('00:00');
});

it('keeps a businessDayStartTime that the owner selected', () => {
  expect(proposeDayStartTime({ ...DEFAULT_HOURS_VALUES, businessDayStartTime: '03:00' }, overnightDays)).toBe('03:00');
});

it('reverts the proposal when hours no longer pass midnight', () => {
  expect(proposeDayStartTime({ days: overnightDays, businessDayStartTime: '05:00' }, DEFAULT_HOURS_VALUES.days)).toBe(
    '00:00',
  );
});
