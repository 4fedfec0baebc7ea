import { groupConsecutiveDates } from './dateRanges';

it('groups consecutive dates across a month boundary', () => {
  expect(groupConsecutiveDates(['2027-03-05', '2027-02-28', '2027-03-01'])).toEqual([
    { firstDate: '2027-02-28', lastDate: '2027-03-01' },
    { firstDate: '2027-03-05', lastDate: '2027-03-05' },
  ]);
});
