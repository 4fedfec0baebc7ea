import fc from 'fast-check';
import { expect, it } from 'vitest';
import { calculateTotals, priceLines } from './pricing.js';

fc.configureGlobal({ seed: 20270201, numRuns: 500 });

const cartArbitrary = fc.array(
  fc.record({
    price: fc.integer({ min: 0, max: 100_000 }),
    quantity: fc.integer({ min: 1, max: 99 }),
    choices: fc.array(fc.record({ priceDelta: fc.integer({ min: -2000, max: 2000 }), isSelected: fc.boolean() }), {
      maxLength: 4,
    }),
  }),
  { minLength: 1, maxLength: 8 },
);
const percentArbitrary = fc.integer({ min: 1, max: 100 });
const couponArbitrary = fc.oneof(
  fc.constant(null),
  fc.integer({ min: 1, max: 10_000_000 }).map((value) => ({ type: 'amount', value, minSpend: 0 })),
  percentArbitrary.map((value) => ({ type: 'percent', value, minSpend: 0 })),
);
const deliveryFeeArbitrary = fc.integer({ min: 0, max: 5000 });

/** Builds one item and one requested line from each cart entry, and prices them. */
function priceCart(cart, coupon = null, deliveryFee = 0) {
  const items = cart.map(({ price, choices }, itemIndex) => ({
    id: `item-${itemIndex}`,
    price,
    optionGroups: [
      {
        minSelections: 0,
        maxSelections: 4,
        choices: choices.map((choice, choiceIndex) => ({ ...choice, id: `choice-${choiceIndex}` })),
      },
    ],
  }));
  const lines = items.map((item, itemIndex) => ({
    itemId: item.id,
    quantity: cart[itemIndex].quantity,
    choiceIds: item.optionGroups[0].choices.filter((choice) => choice.isSelected).map((choice) => choice.id),
  }));
  return calculateTotals(priceLines(lines, items), coupon, deliveryFee);
}

it('sums quantity times price with the selected priceDeltas, with no unitPrice below 0', () => {
  fc.assert(
    fc.property(cartArbitrary, (cart) => {
      const lineTotals = cart.map(({ price, quantity, choices }) => {
        const priceDelta = choices.reduce((sum, choice) => sum + choice.priceDelta * Number(choice.isSelected), 0);
        return Math.max(0, price + priceDelta) * quantity;
      });

      expect(priceCart(cart).subtotal).toBe(lineTotals.reduce((sum, lineTotal) => sum + lineTotal));
    }),
  );
});

it('makes total equal subtotal minus discount plus deliveryFee, in integers', () => {
  fc.assert(
    fc.property(cartArbitrary, couponArbitrary, deliveryFeeArbitrary, (cart, coupon, deliveryFee) => {
      const { subtotal, discount, total } = priceCart(cart, coupon, deliveryFee);

      expect(BigInt(total)).toBe(BigInt(subtotal) - BigInt(discount) + BigInt(deliveryFee));
    }),
  );
});

it('never discounts the deliveryFee', () => {
  fc.assert(
    fc.property(cartArbitrary, couponArbitrary, deliveryFeeArbitrary, (cart, coupon, deliveryFee) => {
      expect(priceCart(cart, coupon, deliveryFee).total).toBeGreaterThanOrEqual(deliveryFee);
    }),
  );
});

it('rounds a percent discount down as exact integer division does', () => {
  fc.assert(
    fc.property(cartArbitrary, percentArbitrary, (cart, value) => {
      const { subtotal, discount } = priceCart(cart, { type: 'percent', value, minSpend: 0 });

      expect(BigInt(discount)).toBe((BigInt(subtotal) * BigInt(value)) / 100n);
    }),
  );
});

it('gives the same totals when a quantity is split over two lines', () => {
  fc.assert(
    fc.property(cartArbitrary, couponArbitrary, (cart, coupon) => {
      const doubledCart = cart.map((entry) => ({ ...entry, quantity: 2 * entry.quantity }));

      expect(priceCart([...cart, ...cart.toReversed()], coupon)).toEqual(priceCart(doubledCart, coupon));
    }),
  );
});

it('refuses a coupon whose minSpend is 1 above the subtotal, whatever the deliveryFee', () => {
  fc.assert(
    fc.property(cartArbitrary, deliveryFeeArbitrary, (cart, deliveryFee) => {
      const coupon = { type: 'amount', value: 100, minSpend: priceCart(cart).subtotal + 1 };

      expect(() => priceCart(cart, coupon, deliveryFee)).toThrow('is below minSpend');
    }),
  );
});

it('refuses a subtotal above MAX_AMOUNT', () => {
  expect(() => priceCart([{ price: 1_000_000_000, quantity: 2, choices: [] }])).toThrow('exceeds 1000000000');
});
