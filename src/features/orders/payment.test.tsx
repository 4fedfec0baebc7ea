import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildBoard, buildOrder } from '@/src/test/builders';
import { disconnectNetwork, emitChange } from '@/src/test/deviceEvents';
import { fillField, pressButton, selectRadio, setSwitch } from '@/src/test/interactions';
import { createRefusal, getRequests, mockApi } from '@/src/test/mockApi';
import { advanceTime, renderApp } from '@/src/test/renderApp';

const MEMBER = { id: 'member-1', name: 'Mara Quill', phone: '+12025550143', points: 312, balance: 6200 };

async function openPaymentSheet(overrides = {}, options?) {
  const order = buildOrder({ status: 'ready', total: 3450, member: MEMBER, ...overrides });
  mockApi({ getOrder: order, payOrderByBalance: order });
  await renderApp('/orders/order-1', options);
  await pressButton('Record payment');
}

async function selectBalance(overrides?, options?) {
  await openPaymentSheet(overrides, options);
  await selectRadio('Balance');
}

function receiveBoard(orders) {
  mockApi({ listOrders: buildBoard(orders) });
  return emitChange('Orders');
}

describe('cash', () => {
  it('shows change of $5.50 when $40 is received for $34.50', async () => {
    await openPaymentSheet();

    await selectRadio('$40');

    expect(screen.getByText('$5.50')).toBeOnTheScreen();
  });

  it('disables Confirm when less cash than the total is received', async () => {
    await openPaymentSheet();

    await fillField('Cash received', '30');

    expect(screen.getByRole('button', { name: 'Confirm $34.50' })).toBeDisabled();
  });
});

describe('a change on another device', () => {
  it.each([
    ['This order is already paid.', { paid: true }],
    ['This order is closed and takes no payment.', { status: 'cancelled' }],
  ])('shows "%s" in the open sheet', async (expectedMessage, changes) => {
    await openPaymentSheet();

    await receiveBoard([buildOrder(changes)]);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('disables Confirm once the order is paid', async () => {
    await openPaymentSheet();

    await receiveBoard([buildOrder({ paid: true })]);

    expect(screen.getByRole('button', { name: 'Confirm $34.50' })).toBeDisabled();
  });
});

describe('balance', () => {
  it('is disabled when it does not cover the total', async () => {
    await openPaymentSheet({ member: { ...MEMBER, balance: 1200 } });

    expect(await screen.findByRole('radio', { name: 'Balance' })).toBeDisabled();
  });

  it('says that it needs a connection while offline', async () => {
    await openPaymentSheet();

    await disconnectNetwork();

    expect(await screen.findByText('Paying by balance needs a connection.')).toBeOnTheScreen();
  });

  it('pays an order from a verified device without proof', async () => {
    await selectBalance({ isFromVerifiedDevice: true });

    await pressButton('Confirm $34.50');

    expect(getRequests('payOrderByBalance').map((request) => request.body)).toEqual([{}]);
  });

  it('disables Confirm for any other order until there is proof', async () => {
    await selectBalance();

    expect(screen.getByRole('button', { name: 'Confirm $34.50' })).toBeDisabled();
  });

  it('shows a refused memberCode under its field', async () => {
    await selectBalance();
    mockApi({ payOrderByBalance: createRefusal(422, 'PAYER_CODE_INVALID') });

    await fillField('Member code', 'ABCD2345');
    await pressButton('Confirm $34.50');

    expect(await screen.findByText(/^This code has expired/)).toBeOnTheScreen();
  });

  it('sends an identity confirmation in place of a memberCode', async () => {
    await selectBalance();

    await setSwitch('I checked who this is', true);
    await pressButton('Confirm $34.50');

    expect(getRequests('payOrderByBalance')).toMatchObject([{ body: { isIdentityConfirmed: true } }]);
  });

  it('offers no identity confirmation without members.view', async () => {
    await selectBalance({}, { permissions: ['orders.manage'] });

    expect(screen.queryByLabelText('I checked who this is')).toBeNull();
  });
});

describe('table bills', () => {
  const tableOrders = [1850, 1250, 990].map((total, index) =>
    buildOrder({
      id: `order-${index + 1}`,
      number: index + 1,
      status: 'accepted',
      diningTableId: 'table-1',
      diningTableLabel: '6',
      total,
    }),
  );

  async function renderTableBills(orders) {
    mockApi({ listOrders: buildBoard(orders), payTableBill: null });
    await renderApp('/table-bills');
  }

  it('omits paid and cancelled orders', async () => {
    await renderTableBills([
      { ...tableOrders[0], paid: true },
      { ...tableOrders[1], status: 'cancelled' },
    ]);

    expect(await screen.findByText('No open table bills')).toBeOnTheScreen();
  });

  it('sends only the selected orders', async () => {
    await renderTableBills(tableOrders);

    await userEvent.press(await screen.findByRole('checkbox', { name: /002/ }));
    await pressButton('Pay $28.40');
    await pressButton('Confirm $28.40');

    expect(getRequests('payTableBill')).toMatchObject([
      { body: { orderIds: ['order-1', 'order-3'], paymentMethod: 'cash' } },
    ]);
  });

  it('omits an order that arrives while the payment sheet is open', async () => {
    await renderTableBills(tableOrders.slice(0, 2));
    await pressButton('Pay $31.00');
    mockApi({ listOrders: buildBoard(tableOrders) });
    await advanceTime(10_500);

    await pressButton('Confirm $31.00');

    await waitFor(() =>
      expect(getRequests('payTableBill')).toMatchObject([{ body: { orderIds: ['order-1', 'order-2'] } }]),
    );
  });

  it('disables Confirm when another device pays a selected order', async () => {
    await renderTableBills(tableOrders);
    await pressButton('Pay $40.90');

    await receiveBoard([{ ...tableOrders[0], paid: true }, ...tableOrders.slice(1)]);

    expect(screen.getByRole('button', { name: 'Confirm $40.90' })).toBeDisabled();
  });

  it('queues the bill as one action while offline', async () => {
    await renderTableBills(tableOrders);
    await disconnectNetwork();

    await pressButton('Pay $40.90');
    await pressButton('Confirm $40.90');

    expect(await screen.findByText(/1 change will sync/)).toBeOnTheScreen();
  });
});
