import {
  advanceOrder,
  createItem,
  createOrder,
  createPendingOrder,
  createStore,
  registerMember,
} from '../support/factories';
import { test } from '../support/fixtures';
import { disconnectFromServer, reconnectToServer } from '../support/network';
import { createTableWithOrders } from '../support/orderFactories';
import { captureLoadingAndError, captureScreen, getDemoOwnerClient } from './capture';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function getDisplayUrl(ownerClient) {
  return (await ownerClient.callOperation('getDisplayLink')).url;
}

test('board notices', async ({ request, openStaffApp }) => {
  const page = await openStaffApp((await createStore(request)).ownerClient);
  await page.getByText('No orders yet today').waitFor();
  await captureScreen(page, 'sync/sound-prompt');
  await pressButton(page, 'Turn on sound');
  await page.getByText('only while the app is open').waitFor();
  await captureScreen(page, 'sync/notifications-off');
});

test('offline queue', async ({ request, openStaffApp }) => {
  const { ownerClient, memberClient, item, order } = await createPendingOrder(request);
  await advanceOrder(ownerClient, order, 'accepted', 'ready', 'completed');
  const secondOrder = await createOrder(memberClient, item);
  const page = await openStaffApp(ownerClient);
  await page.getByRole('button', { name: 'Accept' }).waitFor();
  await disconnectFromServer(page);
  await pressButton(page, 'Accept');
  await pressButton(page, 'Record payment');
  await pressButton(page, 'Confirm $8.50');
  await page.getByText('Offline · 2 changes').waitFor();
  await page.getByText('Payment recorded').waitFor({ state: 'hidden' });
  await captureScreen(page, 'sync/offline-board');
  await pressButton(page, 'View');
  await captureScreen(page, 'sync/queue-waiting');
  await advanceOrder(ownerClient, secondOrder, 'accepted', 'ready');
  await ownerClient.callOperation('recordPayment', { params: { orderId: order.id }, body: { paymentMethod: 'card' } });
  await reconnectToServer(page);
  await page.getByText(/^Not saved/).waitFor();
  await captureScreen(page, 'sync/queue-refused');
  await pressButton(page, 'Remove');
  await captureScreen(page, 'sync/queue-dismiss');
  await pressButton(page, 'Remove');
  await page.getByText('Nothing left to sync').waitFor();
  await captureScreen(page, 'sync/queue-empty');
});

test('queued table bill beside a refused payment', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createTableWithOrders(request);
  const page = await openStaffApp(ownerClient, '/table-bills');
  await page.getByRole('checkbox', { name: '002' }).click();
  await page.getByRole('checkbox', { name: '003' }).click();
  await disconnectFromServer(page);
  await pressButton(page, 'Pay $18.50');
  await pressButton(page, 'Confirm $18.50');
  const { id: orderId } = (await ownerClient.callOperation('listOrders')).orders.find(({ number }) => number === 1);
  await ownerClient.callOperation('recordPayment', { params: { orderId }, body: { paymentMethod: 'card' } });
  await reconnectToServer(page);
  await page.getByText("1 change couldn't be saved").waitFor();
  await disconnectFromServer(page);
  await page.getByRole('checkbox', { name: '002' }).click();
  await page.getByRole('checkbox', { name: '003' }).click();
  await pressButton(page, 'Pay $22.40');
  await pressButton(page, 'Confirm $22.40');
  await page.getByText('Offline · 1 change').waitFor();
  await page.getByText('Payment recorded').waitFor({ state: 'hidden' });
  await pressButton(page, 'View');
  await captureScreen(page, 'sync/queue-mixed');
});

test('offline members', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createPendingOrder(request);
  const page = await openStaffApp(ownerClient, '/members', { viewport: { width: 1280, height: 800 } });
  await page.getByText('Mara Quill').waitFor();
  await disconnectFromServer(page);
  await page.getByText('Mara Quill').click();
  await page.getByText('Offline · showing saved data').first().waitFor();
  await captureScreen(page, 'sync/offline-members');
});

for (const locale of ['en-US', 'es-ES', 'zh-CN']) {
  test(`kitchen and number display in ${locale}`, async ({ request, openPage, openStaffApp }) => {
    const ownerClient = await getDemoOwnerClient(request);
    const kitchenPage = await openStaffApp(ownerClient, '/kitchen', { locale });
    await kitchenPage.getByRole('article').first().waitFor();
    await captureScreen(kitchenPage, `kitchen/tickets-${locale}`);
    const displayPage = await openPage(await getDisplayUrl(ownerClient), {}, { locale });
    await displayPage.getByRole('listitem').first().waitFor();
    await captureScreen(displayPage, `display/numbers-${locale}`);
  });
}

test('empty kitchen and number display', async ({ request, openPage, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  const kitchenPage = await openStaffApp(ownerClient, '/kitchen');
  await kitchenPage.getByText('Nothing to prepare').waitFor();
  await captureScreen(kitchenPage, 'kitchen/empty');
  await captureLoadingAndError(kitchenPage, 'kitchen/tickets', '**/api/v1/orders');
  const displayPage = await openPage(await getDisplayUrl(ownerClient));
  await displayPage.getByText('No orders in the kitchen').waitFor();
  await captureScreen(displayPage, 'display/empty');
  await captureLoadingAndError(displayPage, 'display/numbers', '**/api/v1/**/display/*');
  await ownerClient.callOperation('replaceDisplayToken');
  await displayPage.getByText('This display link no longer works').waitFor();
  await captureScreen(displayPage, 'display/invalid-link');
});

test('busy kitchen and number display with long names', async ({ request, openPage, openStaffApp }) => {
  const { ownerClient, store } = await createStore(request, {
    name: 'The Original Harborne Street Noodle Bar and Dumpling House',
  });
  const item = await createItem(ownerClient, {
    name: 'Slow-braised Sichuan beef shank noodle soup with pickled greens',
  });
  const memberClient = await registerMember(request, store, { name: 'Maximiliana Featherstonehaugh-Cholmondeley' });
  const lines = [{ itemId: item.id, quantity: 1, note: 'No coriander, and the broth in a separate container' }];
  await advanceOrder(
    ownerClient,
    await createOrder(memberClient, item, { lines, note: 'Severe peanut allergy' }),
    'accepted',
  );
  for (const statuses of [...Array(22).fill([]), ...Array(11).fill(['ready'])]) {
    const body = { mode: 'pickup', lines: [{ itemId: item.id, quantity: 12 }], expectedTotal: 12 * item.price };
    await advanceOrder(ownerClient, await ownerClient.callOperation('createManualOrder', { body }), ...statuses);
  }
  const displayPage = await openPage(await getDisplayUrl(ownerClient));
  await displayPage.getByRole('listitem').first().waitFor();
  await disconnectFromServer(displayPage);
  const kitchenPage = await openStaffApp(ownerClient, '/kitchen');
  await kitchenPage.getByRole('article').first().waitFor();
  await captureScreen(kitchenPage, 'kitchen/long-names');
  await displayPage.getByText('Reconnecting').waitFor();
  await captureScreen(displayPage, 'display/busy-offline');
});
