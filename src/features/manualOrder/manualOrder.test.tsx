import { screen } from '@testing-library/react-native';
import { buildOrder } from '@/src/test/builders';
import { fillField, pressButton, selectRadio } from '@/src/test/interactions';
import { buildMenu } from '@/src/test/menuBuilders';
import { createRefusal, getRequests, mockApi, NETWORK_FAILURE } from '@/src/test/mockApi';
import { advanceTime, renderApp } from '@/src/test/renderApp';

function buildQuote(overrides = {}) {
  return { subtotal: 850, discount: 0, deliveryFee: 0, total: 850, points: 8, delivery: null, ...overrides };
}

async function openCartWithDumplings(sessionOptions?) {
  await renderApp('/new-order', sessionOptions);
  await pressButton(/^Pork dumplings/);
  await pressButton('Review order');
}

beforeEach(() =>
  mockApi({
    getMenu: buildMenu(),
    quoteManualOrder: buildQuote(),
    createManualOrder: buildOrder({ status: 'accepted' }),
  }),
);

it('counts repeated taps on an item', async () => {
  await renderApp('/new-order');

  await pressButton(/^Milk tea/);
  await pressButton(/^Milk tea/);

  expect(screen.getByLabelText('Milk tea, $5.50, 2 in this order')).toBeOnTheScreen();
});

it('disables a sold-out item', async () => {
  mockApi({ getMenu: buildMenu({ soldOut: true }) });

  await renderApp('/new-order');

  expect(await screen.findByLabelText('Pork dumplings, $8.50, Sold out')).toBeDisabled();
});

it('filters the items by the search text', async () => {
  await renderApp('/new-order');

  await pressButton('Search');
  await fillField('Search items', 'tea');

  expect(screen.queryByText('Pork dumplings')).not.toBeOnTheScreen();
});

it('quotes a line with its chosen option', async () => {
  await renderApp('/new-order');

  await pressButton(/^Beef noodle soup/);
  await selectRadio(/^Large/);
  await pressButton('Add · $15.50');

  expect(getRequests('quoteManualOrder')[0].body.lines).toEqual([
    { itemId: 'item-2', quantity: 1, choiceIds: ['choice-large'], note: '' },
  ]);
});

it("submits the quote's total as expectedTotal", async () => {
  mockApi({ quoteManualOrder: buildQuote({ subtotal: 900, total: 900 }) });
  await openCartWithDumplings();

  await pressButton('Pay later');

  expect(getRequests('createManualOrder')).toMatchObject([{ body: { mode: 'pickup', expectedTotal: 900 } }]);
});

it('opens the payment sheet after Take payment', async () => {
  await openCartWithDumplings();

  await pressButton('Take payment');

  expect(await screen.findByText('Due for order 020')).toBeOnTheScreen();
});

it('reports that the order is placed when its payment sheet is dismissed', async () => {
  await openCartWithDumplings();
  await pressButton('Take payment');

  await pressButton('Close');

  expect(await screen.findByText('Order 020 placed')).toBeOnTheScreen();
});

it('empties the cart after Clear order is confirmed', async () => {
  await openCartWithDumplings();

  await pressButton('Clear order');
  await pressButton('Discard');

  expect(screen.getByText('Nothing added yet')).toBeOnTheScreen();
});

it('returns from an empty cart to the items', async () => {
  await openCartWithDumplings();
  await pressButton('Decrease Pork dumplings');

  await pressButton('Add items');

  expect(screen.getByText('Milk tea')).toBeOnTheScreen();
});

it('asks before a typed note is left in an empty cart', async () => {
  await renderApp('/');
  await pressButton('New order');
  await pressButton(/^Pork dumplings/);
  await pressButton('Review order');
  await fillField('Order note (optional)', 'Call on arrival');
  await pressButton('Decrease Pork dumplings');
  await pressButton('Add items');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('names the delivery radius under the address', async () => {
  await openCartWithDumplings();

  await selectRadio('Delivery');

  expect(screen.getByText("Check that it's within your 3 km delivery area.")).toBeOnTheScreen();
});

it('requires an address for delivery', async () => {
  await openCartWithDumplings();

  await selectRadio('Delivery');
  await pressButton('Pay later');

  expect(screen.getByText('Fill this in')).toBeOnTheScreen();
});

it('names the minimum when a delivery is below it', async () => {
  await openCartWithDumplings({ store: { minOrderSubtotal: 2000 } });
  mockApi({
    quoteManualOrder: buildQuote({ delivery: { distanceMeters: null, isOutsideArea: false, isBelowMinimum: true } }),
  });

  await selectRadio('Delivery');

  expect(await screen.findByText('Delivery needs a subtotal of at least $20.00.')).toBeOnTheScreen();
});

it('flags a line that sold out before the submit', async () => {
  await openCartWithDumplings();
  const refusal = createRefusal(409, 'LINES_UNAVAILABLE', { lineIndexes: [0] });
  mockApi({ createManualOrder: refusal, quoteManualOrder: refusal });

  await pressButton('Pay later');

  expect(await screen.findByText('Sold out or off the menu')).toBeOnTheScreen();
});

it('shows the new total when the submit is refused with TOTAL_CHANGED', async () => {
  await openCartWithDumplings();
  mockApi({
    createManualOrder: createRefusal(409, 'TOTAL_CHANGED', { total: 900 }),
    quoteManualOrder: buildQuote({ subtotal: 900, total: 900 }),
  });

  await pressButton('Pay later');

  expect(await screen.findByText('$9.00')).toBeOnTheScreen();
});

it('keeps the cart unchanged while a submit is unanswered', async () => {
  mockApi({ createManualOrder: NETWORK_FAILURE });
  await openCartWithDumplings();
  await pressButton('Pay later');

  await pressButton('Increase Pork dumplings');

  expect(screen.getByText('1 item')).toBeOnTheScreen();
});

it('retries an unanswered submit with the same key and body after the price changed', async () => {
  mockApi({ createManualOrder: NETWORK_FAILURE });
  await openCartWithDumplings();
  await pressButton('Pay later');
  mockApi({ quoteManualOrder: buildQuote({ total: 900 }) });
  await advanceTime(10_000);

  await pressButton('Try again');

  const [firstRequest, secondRequest] = getRequests('createManualOrder');
  expect(secondRequest).toMatchObject({
    body: firstRequest.body,
    headers: { 'Idempotency-Key': firstRequest.headers['Idempotency-Key'] },
  });
});

it('refuses a role without orders.manage', async () => {
  await renderApp('/new-order', { permissions: ['menu.edit'] });

  expect(await screen.findByText("Your role can't open this")).toBeOnTheScreen();
});
