import { suggestCashAmounts } from './suggestCashAmounts';

it('suggests 35, 40 and 50 for 34.50', () => {
  expect(suggestCashAmounts(3450, 2)).toEqual([3500, 4000, 5000]);
});

it('scales the suggestions for a currency without decimals', () => {
  expect(suggestCashAmounts(1280, 0)).toEqual([1300, 1500, 2000]);
});
