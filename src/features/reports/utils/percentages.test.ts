import { calculateChangePercent, calculateSharePercents } from './percentages';

it.each([
  { current: 108, previous: 100, expected: 8 },
  { current: 50, previous: 200, expected: -75 },
  { current: 50, previous: 0, expected: null },
  { current: 50, previous: -100, expected: null },
])('gives a change of $expected from $previous to $current', ({ current, previous, expected }) => {
  expect(calculateChangePercent(current, previous)).toBe(expected);
});

it.each([
  { values: [294, 208, 110], expected: [48, 34, 18] },
  { values: [1, 1, 1], expected: [34, 33, 33] },
  { values: [500, -100], expected: [100, 0] },
  { values: [0, 0], expected: [0, 0] },
])('splits $values into the shares $expected', ({ values, expected }) => {
  expect(calculateSharePercents(values)).toEqual(expected);
});
