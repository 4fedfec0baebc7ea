import { getCalendars } from 'expo-localization';
import { parseCoordinates } from './coordinates';
import { groupConsecutiveDates } from './dateRanges';
import { getDeviceRegion } from './detailsForm';
import { DEFAULT_HOURS_VALUES, hasOverlap, overlapsPreviousDay, proposeDayStartTime, toDays } from './hoursForm';

describe('parseCoordinates', () => {
  it.each([
    '-31.92, 115.8055',
    '(-31.9200000, 115.8055000)',
    ' −31.92 115.8055 ',
    '-31,92, 115,8055',
    '-31.92，115.8055',
    '31.92000° S, 115.80550° E',
    '31,92000° S, 115,80550° E',
    `31°55'12.0"S 115°48'19.8"E`,
    '31°55′12″S 115°48′19.8″E',
    'https://maps.example/@-31.92,115.8055,17z',
    'https://maps.example/@-31.5,115.1,17z/data=!3d-31.92!4d115.8055',
    'https://maps.example/?ll=-31.92%2C115.8055',
  ])('parses %s', (text) => {
    expect(parseCoordinates(text)).toEqual({ latitude: -31.92, longitude: 115.8055 });
  });

  it.each(['', '48 Harborne Street', '40,41', '115.8055, -31.92', '1.5, 181.0', '1.2.3 N, 4 E'])(
    'returns null for "%s"',
    (text) => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );
});

describe('opening hours', () => {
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
    expect(proposeDayStartTime({ ...DEFAULT_HOURS_VALUES, businessDayStartTime: '03:00' }, overnightDays)).toBe(
      '03:00',
    );
  });

  it('reverts the proposal when hours no longer pass midnight', () => {
    expect(proposeDayStartTime({ days: overnightDays, businessDayStartTime: '05:00' }, DEFAULT_HOURS_VALUES.days)).toBe(
      '00:00',
    );
  });
});

it('groups consecutive dates across a month boundary', () => {
  expect(groupConsecutiveDates(['2027-03-05', '2027-02-28', '2027-03-01'])).toEqual([
    { firstDate: '2027-02-28', lastDate: '2027-03-01' },
    { firstDate: '2027-03-05', lastDate: '2027-03-05' },
  ]);
});

it('takes the country from the time zone of an en-US device abroad', () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'Australia/Perth' }]);

  expect(getDeviceRegion()).toEqual({ countryCode: 'AU', timeZone: 'Australia/Perth', currencyCode: 'AUD' });
});
