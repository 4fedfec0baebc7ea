import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking, Platform, Text } from 'react-native';
import { buildBoard, buildOrder } from '@/src/test/builders';
import { emitChange } from '@/src/test/deviceEvents';
import { fillField, pressButton, selectRadio } from '@/src/test/interactions';
import { getRequests, mockApi } from '@/src/test/mockApi';
import { renderApp } from '@/src/test/renderApp';

const SETTLED = { status: 'completed', paid: true, paymentMethod: 'cash', total: 4800 };
const DELIVERY = {
  address: '12 Elm Street',
  coordinates: { latitude: 40.01, longitude: -75 },
  distanceMeters: 1112,
  instructions: null,
  phone: '+12025550199',
};

async function renderDetail(overrides, options?) {
  mockApi({
    getOrder: buildOrder(overrides),
    refundOrder: buildOrder(overrides),
    updateOrderStatus: buildOrder(overrides),
  });
  await renderApp('/orders/order-1', options);
  await screen.findByText('Subtotal');
}

describe('summary', () => {
  it('labels an order with a partial refund', async () => {
    await renderDetail({ ...SETTLED, refundedTotal: 1050 });

    expect(screen.getByText('Part refunded')).toBeOnTheScreen();
  });

  it('shows the scheduled time', async () => {
    await renderDetail({ businessDate: '2027-02-02', scheduledFor: '2027-02-02T23:30:00Z' });

    expect(screen.getByText('Scheduled: Tomorrow 6:30 PM')).toBeOnTheScreen();
  });

  it('labels an accepted order with a scheduled time as Accepted', async () => {
    await renderDetail({ status: 'accepted', scheduledFor: '2027-02-02T23:30:00Z', events: [] });

    expect(screen.getByText('Accepted')).toBeOnTheScreen();
  });

  it('does not label a cancelled order as Unpaid', async () => {
    await renderDetail({ status: 'cancelled', paid: false });

    expect(screen.queryByText('Unpaid')).toBeNull();
  });

  it('names the staff member of an event in the history', async () => {
    const event = {
      type: 'status_changed',
      status: 'accepted',
      amount: null,
      staffName: 'Kit Marsh',
      occurredAt: '2027-02-01T17:00:00Z',
    };

    await renderDetail({ status: 'accepted', events: [event] });

    expect(screen.getByText('Accepted · Kit Marsh')).toBeOnTheScreen();
  });

  it.each([
    ['Refund', 'orders.manage', SETTLED],
    ['More actions', 'orders.manage', { status: 'ready' }],
    ['Call number', 'accounts.edit', { status: 'ready' }],
    ['Accept', 'members.view', { status: 'pending' }],
  ])('has no %s button for a role with only %s', async (name, permission, overrides) => {
    await renderDetail(overrides, { permissions: [permission] });

    expect(screen.queryByRole('button', { name })).toBeNull();
  });
});

describe('delivery', () => {
  it('shows the destination on the DeliveryMap adapter', async () => {
    const DeliveryMap = ({ deliveryCoordinates }) => <Text>Latitude {deliveryCoordinates.latitude}</Text>;

    await renderDetail({ delivery: DELIVERY }, { adapters: { DeliveryMap } });

    expect(screen.getByText('Latitude 40.01')).toBeOnTheScreen();
  });

  it.each([
    ['Open in maps', Platform.select({ ios: 'maps:?q=40.01%2C-75', android: 'geo:0,0?q=40.01%2C-75' })],
    ['Call', 'tel:+12025550199'],
  ])('makes %s open %s', async (name, expectedUrl) => {
    const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderDetail({ delivery: DELIVERY });

    await pressButton(name);

    expect(openUrlSpy).toHaveBeenCalledWith(expectedUrl);
  });

  it('has no Call button for a masked phone', async () => {
    await renderDetail({ delivery: { ...DELIVERY, phone: '•••• 0199' } });

    expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
  });
});

describe('rejection', () => {
  it('requires a reason', async () => {
    await renderDetail({ status: 'pending' });

    await pressButton('Reject');
    await pressButton('Reject order');

    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  });

  it("says that a walk-in order's reason is kept in its history", async () => {
    await renderDetail({ memberName: null });

    await pressButton('Reject');

    expect(screen.getByText(/^The reason is kept in the order's history/)).toBeOnTheScreen();
  });

  it('says what to return when another device records a payment while the sheet is open', async () => {
    await renderDetail({ status: 'pending', total: 4800 });
    await pressButton('Reject');

    mockApi({ listOrders: buildBoard([buildOrder({ ...SETTLED, status: 'pending' })]) });
    await emitChange('Orders');

    expect(screen.getByText('Hand back $48.00 in cash.')).toBeOnTheScreen();
  });

  it('says what to return for an order that is paid in cash', async () => {
    await renderDetail({ ...SETTLED, status: 'pending' });

    await pressButton('Reject');

    expect(await screen.findByText('Hand back $48.00 in cash.')).toBeOnTheScreen();
  });
});

describe('refund', () => {
  it('sends a partial amount with its reason', async () => {
    await renderDetail(SETTLED);
    await pressButton('Refund');

    await fillField('Amount to refund', '10,50');
    await selectRadio('Wrong item');
    await pressButton('Refund $10.50');

    await waitFor(() =>
      expect(getRequests('refundOrder')).toMatchObject([{ body: { amount: 1050, reason: 'Wrong item' } }]),
    );
  });

  it('proposes the amount that earlier refunds have left', async () => {
    await renderDetail({ ...SETTLED, refundedTotal: 1050 });

    await pressButton('Refund');

    expect(await screen.findByLabelText('Amount to refund')).toHaveDisplayValue('37.50');
  });

  it('shows a field error for the amount 8,5,0', async () => {
    await renderDetail(SETTLED);
    await pressButton('Refund');

    await fillField('Amount to refund', '8,5,0');
    await userEvent.press(screen.getAllByRole('button', { name: 'Refund' }).at(-1));

    expect(await screen.findByText('Enter an amount, like 12.50')).toBeOnTheScreen();
  });
});
