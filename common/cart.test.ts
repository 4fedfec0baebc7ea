import { expect, it } from 'vitest';
import { addLine, estimateSubtotal, setLineQuantity, toggleChoice } from './cart';

const line = { itemId: 'soup', choiceIds: ['egg', 'beef'], quantity: 1, note: '' };
const choices = [
  { id: 'egg', priceDelta: 150 },
  { id: 'beef', priceDelta: 400 },
  { id: 'tofu', priceDelta: 100 },
];

it('merges lines with the same choices in another sequence', () => {
  expect(addLine([line], { ...line, choiceIds: ['beef', 'egg'] })).toEqual([{ ...line, quantity: 2 }]);
});

it('keeps lines with different notes separate', () => {
  expect(addLine([line], { ...line, note: 'No peanuts' })).toHaveLength(2);
});

it('removes a line whose quantity is set to 0', () => {
  expect(setLineQuantity([line], 0, 0)).toEqual([]);
});

it('includes price deltas in the estimated subtotal', () => {
  expect(estimateSubtotal([{ ...line, quantity: 2 }], [{ id: 'soup', price: 1000, optionGroups: [{ choices }] }])).toBe(
    3100,
  );
});

it('replaces the selection of a single-choice group', () => {
  expect(toggleChoice({ minSelections: 1, maxSelections: 1, choices }, ['egg'], 'beef')).toEqual(['beef']);
});

it('ignores a choice beyond maxSelections', () => {
  expect(toggleChoice({ minSelections: 0, maxSelections: 2, choices }, ['egg', 'beef'], 'tofu')).toEqual([
    'egg',
    'beef',
  ]);
});
