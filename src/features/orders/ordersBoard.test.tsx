import { screen, waitFor } from '@testing-library/react-native';
import * as orderLabels from '@/src/components/orders/orderLabels';
import { buildBoard, buildOrder, buildStore } from '@/src/test/builders';
import { fillField, pressButton, selectRadio, setSwitch } from '@/src/test/interactions';
import { createRefusal, getRequests, mockApi } from '@/src/test/mockApi';
import { advanceTime, renderApp } from '@/src/test/renderApp';

const MENU = { categories: [], items: [{ id: 'item-1', name: 'Katsu curry', photo: null, soldOut: false }] };

function renderBoard(...orders) {
  mockApi({ listOrders: buildBoard(orders), updateOrderStatus: buildOrder({ status: 'accepted' }) });
  return renderApp('/');
}

describe('board states', () => {
  it('shows the setup checklist on an empty board', async () => {
    mockApi({ getSetupProgress: { hasItems: false, hasSharedQr: false } });

    await renderApp('/');

    expect(await screen.findByText('Get ready to open')).toBeOnTheScreen();
  });

  it('offers Try again when the board fails to load', async () => {
    mockApi({ listOrders: createRefusal(500, 'INTERNAL_ERROR') });

    await renderApp('/');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('marks Try again as busy until the server responds', async () => {
    mockApi({ listOrders: createRefusal(500, 'INTERNAL_ERROR') });
    await renderApp('/');
    mockApi({ listOrders: () => new Promise(() => {}) });

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeBusy();
  });

  it('says that no open order matches the mode filter', async () => {
    await renderBoard(buildOrder({ mode: 'pickup' }));

    await selectRadio('Delivery');

    expect(screen.getByText('No open deliveries')).toBeOnTheScreen();
  });

  it('sums the completed orders net of refunds', async () => {
    await renderBoard(buildOrder({ status: 'completed', paid: true, total: 4800, refundedTotal: 1050 }));

    expect(await screen.findByText('$37.50')).toBeOnTheScreen();
  });

  it('counts a cancelled order as not completed', async () => {
    await renderBoard(buildOrder({ status: 'cancelled' }));

    expect(await screen.findByText('$0.00 · 1 not completed')).toBeOnTheScreen();
  });
});

describe('order cards', () => {
  it.each([
    ['Delivery · 1.4 km', { mode: 'delivery', delivery: { distanceMeters: 1400 } }],
    ['4 min late', { dueAt: '2027-02-01T16:56:00Z' }],
    ['2 h 5 min late', { dueAt: '2027-02-01T14:55:00Z' }],
    ['Tomorrow 11:00 AM', { businessDate: '2027-02-02', scheduledFor: '2027-02-02T16:00:00Z' }],
    ['Scheduled', { status: 'accepted', scheduledFor: '2027-02-01T20:00:00Z' }],
    [
      'On the way to 12 Elm Street',
      {
        status: 'out_for_delivery',
        statusSequence: ['out_for_delivery', 'completed'],
        delivery: { address: '12 Elm Street' },
      },
    ],
    ['Record payment', { status: 'completed', paid: false }],
  ])('shows "%s" for an order with %j', async (expectedText, overrides) => {
    await renderBoard(buildOrder(overrides));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('sends expectedStatus when an order is accepted', async () => {
    await renderBoard(buildOrder());

    await pressButton('Accept');

    await waitFor(() =>
      expect(getRequests('updateOrderStatus')).toMatchObject([
        { body: { status: 'accepted', expectedStatus: 'pending' } },
      ]),
    );
  });

  it('ignores a press on Ready that follows Accept at once', async () => {
    await renderBoard(buildOrder());
    mockApi({ listOrders: buildBoard([buildOrder({ status: 'accepted' })]) });

    await pressButton('Accept');
    await pressButton('Ready');

    await advanceTime(1000);
    expect(getRequests('updateOrderStatus')).toHaveLength(1);
  });

  it('renders no card after a poll that finds no change', async () => {
    await renderBoard(buildOrder());
    await screen.findByText('Mara Quill');
    // Every render of a card calls this function.
    const getCustomerNameSpy = jest.spyOn(orderLabels, 'getCustomerName');

    await waitFor(() => expect(getRequests('listOrders')).toHaveLength(2), { timeout: 11_000, interval: 1000 });
    await advanceTime(100);

    expect(getCustomerNameSpy).not.toHaveBeenCalled();
  });
});

describe('header', () => {
  it('pauses online orders for 30 minutes', async () => {
    mockApi({ setStorePause: buildStore() });
    await renderApp('/');

    await pressButton('Online orders: Open');
    await pressButton('30 minutes');

    expect(getRequests('setStorePause')).toMatchObject([{ body: { duration: '30_minutes' } }]);
  });

  it('resumes paused online orders', async () => {
    mockApi({ setStorePause: buildStore() });
    await renderApp('/', { store: { availability: { state: 'paused', pausedUntil: '2027-02-01T17:30:00Z' } } });

    await pressButton('Online orders: Paused');
    await pressButton('Resume orders');

    expect(getRequests('setStorePause')).toMatchObject([{ body: { duration: null } }]);
  });

  it('marks an item sold out', async () => {
    mockApi({ getMenu: MENU, setItemSoldOut: null });
    await renderApp('/');
    await pressButton('Sold-out items');

    await setSwitch('Katsu curry', true);

    await waitFor(() =>
      expect(getRequests('setItemSoldOut')).toMatchObject([{ params: { itemId: 'item-1' }, body: { soldOut: true } }]),
    );
  });

  it('counts the item as available again when the save fails', async () => {
    mockApi({ getMenu: MENU, setItemSoldOut: createRefusal(500, 'INTERNAL_ERROR') });
    await renderApp('/');
    await pressButton('Sold-out items');

    await setSwitch('Katsu curry', true);

    await screen.findByText('Something went wrong. Please try again.');
    expect(await screen.findByRole('radio', { name: 'Sold out 0' })).toBeOnTheScreen();
  });
});

describe('order search', () => {
  it('lists the orders that match the typed text', async () => {
    const entriesByText = { '': [], mara: [buildOrder()] };
    mockApi({ searchOrders: ({ query }) => ({ entries: entriesByText[query.text], nextOffset: null }) });
    await renderApp('/order-search');

    await fillField('Order number or member name', 'mara');

    expect(await screen.findByText('020 · Mara Quill')).toBeOnTheScreen();
  });

  it('says that no order matches', async () => {
    mockApi({ searchOrders: { entries: [], nextOffset: null } });
    await renderApp('/order-search');

    await fillField('Order number or member name', '999');

    expect(await screen.findByText('No orders match')).toBeOnTheScreen();
  });
});
