import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildBoard, buildOrder, buildSession } from '@/src/test/builders';
import {
  disconnectNetwork,
  emitAppState,
  emitChange,
  emitProbeResult,
  reconnectNetwork,
} from '@/src/test/deviceEvents';
import { createRefusal, getRequests, mockApi, NETWORK_FAILURE, overrideAllResponses } from '@/src/test/mockApi';
import { advanceTime, renderApp, restartApp } from '@/src/test/renderApp';

const OFFLINE_MESSAGE = 'Offline · showing saved data';

/** Renders the board with one order, on a mock server that applies status changes to it. */
async function renderBoard(overrides?) {
  let order = buildOrder(overrides);
  mockApi({
    listOrders: () => buildBoard([order]),
    updateOrderStatus: ({ body }) => (order = { ...order, status: body.status }),
  });
  await renderApp('/');
  await screen.findByText('020');
}

/** A sheet's button follows the board's button of the same name. The delay outlasts useTapCooldown. */
async function pressLastButton(name) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await advanceTime(600);
}

async function navigateTo(path) {
  act(() => router.navigate(path));
  await advanceTime(50);
}

async function queueRefusedPayment() {
  await renderBoard({ status: 'completed' });
  mockApi({ recordPayment: createRefusal(409, 'ORDER_ALREADY_PAID') });
  await disconnectNetwork();
  await pressLastButton('Record payment');
  await pressLastButton('Confirm $8.50');
  await reconnectNetwork();
}

describe('cache', () => {
  it('shows the Offline banner over the loaded board when a poll fails', async () => {
    await renderBoard();

    overrideAllResponses(NETWORK_FAILURE);
    await advanceTime(10_100);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('020')).toBeOnTheScreen();
  });

  it('does not treat a 500 as offline', async () => {
    await renderBoard();

    overrideAllResponses(createRefusal(500, 'INTERNAL_ERROR'));
    await advanceTime(10_100);

    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });

  it('opens the board after a restart while offline', async () => {
    await renderBoard();

    overrideAllResponses(NETWORK_FAILURE);
    await restartApp('/');

    expect(await screen.findByText('020')).toBeOnTheScreen();
  });

  it('starts from the cache as soon as the probe fails, while requests still hang', async () => {
    await renderBoard();
    overrideAllResponses(() => new Promise(() => {}));
    await restartApp('/');

    await emitProbeResult(false);

    expect(await screen.findByText('020')).toBeOnTheScreen();
  });

  it('opens the detail of an order that only the cached board holds', async () => {
    await renderBoard();
    overrideAllResponses(NETWORK_FAILURE);

    await restartApp('/orders/order-1');

    expect(await screen.findByText('Total')).toBeOnTheScreen();
  });

  it('returns to sign-in when a cached session gets a 401', async () => {
    await renderBoard();

    overrideAllResponses(createRefusal(401, 'UNAUTHENTICATED'));
    await restartApp('/');

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  it('shows a toast and refreshes the session after a 403', async () => {
    await renderBoard();

    mockApi({ listOrders: createRefusal(403, 'FORBIDDEN'), getSession: buildSession({ permissions: [] }) });
    await emitChange('Orders');

    expect(await screen.findByText("Your role doesn't allow this.")).toBeOnTheScreen();
    expect(screen).toHavePathname('/more');
  });

  it("points NetInfo's probe at the server's /health", async () => {
    await renderApp('/');

    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: 'http://127.0.0.1/health', useNativeReachability: false }),
    );
  });
});

describe('queue', () => {
  it('shows an offline status change at once, marked as waiting', async () => {
    await renderBoard();
    await disconnectNetwork();

    await pressLastButton('Accept');

    expect(screen.getByRole('button', { name: 'Ready' })).toBeOnTheScreen();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });

  it('does not mark a change as waiting during a normal round trip', async () => {
    await renderBoard();
    mockApi({ updateOrderStatus: () => new Promise(() => {}) });

    await pressLastButton('Accept');

    expect(screen.getByRole('button', { name: 'Ready' })).toBeOnTheScreen();
    expect(screen.queryByText('Waiting to sync')).toBeNull();
  });

  it('keeps a queued change through a poll', async () => {
    await renderBoard();
    mockApi({ updateOrderStatus: createRefusal(500, 'INTERNAL_ERROR') });
    await pressLastButton('Accept');

    await advanceTime(10_100);

    expect(screen.getByRole('button', { name: 'Ready' })).toBeOnTheScreen();
  });

  it('reports a failure, and no change, when the action cannot be stored', async () => {
    await renderBoard();
    const storageError = new Error('database or disk is full');
    AsyncStorage.setItem.mockRejectedValueOnce(storageError).mockRejectedValueOnce(storageError);

    await pressLastButton('Accept');

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  it('lists the queued changes in a sheet', async () => {
    await renderBoard();
    await disconnectNetwork();
    await pressLastButton('Accept');
    await pressLastButton('Ready');

    await pressLastButton('View');

    expect(screen.getByText('Order 020 · Preparing')).toBeOnTheScreen();
    expect(screen.getByText('Order 020 · Ready')).toBeOnTheScreen();
  });

  it('explains a conflict in a toast', async () => {
    await renderBoard();
    await disconnectNetwork();
    await pressLastButton('Accept');
    const order = buildOrder({ status: 'cancelled' });
    mockApi({ updateOrderStatus: createRefusal(409, 'ORDER_STATUS_CONFLICT', { order }) });

    await reconnectNetwork();

    expect(await screen.findByText(/^Order 020 was changed to “Cancelled” on another device/)).toBeOnTheScreen();
  });

  it('lists a refused payment, also after a restart', async () => {
    await queueRefusedPayment();

    await restartApp('/');
    await pressLastButton('View');

    expect(screen.getByText('Order 020 · Cash $8.50')).toBeOnTheScreen();
    expect(screen.getByText('This order is already paid.')).toBeOnTheScreen();
  });

  it('removes a refused payment after staff confirm', async () => {
    await queueRefusedPayment();

    await pressLastButton('View');
    await pressLastButton('Remove');
    await pressLastButton('Remove');

    expect(screen.getByText('Nothing left to sync')).toBeOnTheScreen();
  });

  it('lists a queued table bill with its total', async () => {
    await renderBoard({ status: 'accepted', diningTableId: 'table-1', diningTableLabel: '6' });
    await navigateTo('/table-bills');
    await disconnectNetwork();
    await pressLastButton('Pay $8.50');
    await pressLastButton('Confirm $8.50');

    await pressLastButton('View');

    expect(screen.getByText('Table 6 · Cash $8.50')).toBeOnTheScreen();
  });

  it('warns about queued actions before signing out', async () => {
    await renderBoard();
    await disconnectNetwork();
    await pressLastButton('Accept');

    await navigateTo('/more');
    await pressLastButton('Sign out');

    expect(screen.getByText(/^1 change hasn't synced/)).toBeOnTheScreen();
  });
});

describe('refetching', () => {
  it('refetches when the socket announces a change', async () => {
    await renderBoard();

    mockApi({ listOrders: buildBoard([buildOrder({ number: 21 })]) });
    await emitChange('Orders');

    expect(screen.getByText('021')).toBeOnTheScreen();
  });

  it('refetches on return to the foreground', async () => {
    await renderBoard();

    mockApi({ listOrders: buildBoard([buildOrder({ number: 21 })]) });
    await emitAppState('active');

    expect(screen.getByText('021')).toBeOnTheScreen();
  });

  it('does not refetch the hidden Reports tab when orders change', async () => {
    await renderApp('/reports');
    await navigateTo('/');

    await emitChange('Orders', 'Ledger', 'Members');

    expect(getRequests('getReport')).toHaveLength(1);
  });
});
