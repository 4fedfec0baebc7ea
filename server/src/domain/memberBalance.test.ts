import { expect, it } from 'vitest';
import { calculateBonusBalance } from './memberBalance.js';

const TOP_UP_WITH_BONUS = [
  { kind: 'top_up', amount: 10_000 },
  { kind: 'bonus', amount: 1000 },
];

it('spends paid-in money before the bonus', () => {
  expect(calculateBonusBalance([...TOP_UP_WITH_BONUS, { kind: 'payment', amount: -4800, orderId: 'a' }])).toBe(1000);
});

it('spends the bonus once the paid-in money is spent', () => {
  expect(calculateBonusBalance([...TOP_UP_WITH_BONUS, { kind: 'payment', amount: -10_600, orderId: 'a' }])).toBe(400);
});

it('does not count a spent bonus against a later top-up', () => {
  const changes = [
    ...TOP_UP_WITH_BONUS,
    { kind: 'payment', amount: -11_000, orderId: 'a' },
    { kind: 'top_up', amount: 5000 },
  ];

  expect(calculateBonusBalance(changes)).toBe(0);
});

it('restores a spent bonus once when its order is refunded in parts', () => {
  const changes = [
    ...TOP_UP_WITH_BONUS,
    { kind: 'payment', amount: -11_000, orderId: 'a' },
    { kind: 'refund', amount: 700, orderId: 'a' },
    { kind: 'refund', amount: 10_300, orderId: 'a' },
  ];

  expect(calculateBonusBalance(changes)).toBe(1000);
});

it('does not restore a spent bonus that was voided before its order was refunded', () => {
  const changes = [
    ...TOP_UP_WITH_BONUS,
    { kind: 'payment', amount: -11_000, orderId: 'a' },
    { kind: 'top_up', amount: 20_000 },
    { kind: 'bonus_void', amount: -1000 },
    { kind: 'top_up_void', amount: -10_000 },
    { kind: 'refund', amount: 11_000, orderId: 'a' },
  ];

  expect(calculateBonusBalance(changes)).toBe(0);
});

it('does not count a bonus that an adjustment removed against a later top-up', () => {
  const changes = [...TOP_UP_WITH_BONUS, { kind: 'adjustment', amount: -11_000 }, { kind: 'top_up', amount: 5000 }];

  expect(calculateBonusBalance(changes)).toBe(0);
});
