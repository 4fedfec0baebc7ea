import { chooseMenuAction } from '../support/actionMenu';
import {
  advanceOrder,
  createItem,
  createOrder,
  createPendingOrder,
  createStore,
  recordCashPayment,
  registerMember,
} from '../support/factories';
import { test } from '../support/fixtures';
import { disconnectFromServer } from '../support/network';
import { addMemberBalance, createPaidOrder, createTableWithOrders, DELIVERY_INPUT } from '../support/orderFactories';
import {
  captureActionMenu,
  captureLoadingAndError,
  captureScreen,
  captureTabletScreen,
  getDemoOwnerClient,
} from './capture';

async function captureAfterClick(page, control, expectedText, name) {
  await control.click();
  await page.getByText(expectedText).last().waitFor();
  await captureScreen(page, `orders/${name}`);
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

test('empty board', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  const page = await openStaffApp(ownerClient);
  await page.getByText('Get ready to open').waitFor();
  await captureScreen(page, 'orders/board-empty');
  await captureLoadingAndError(page, 'orders/board', '**/api/v1/orders');
});

test('filled board and its sheets', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request));
  await captureAfterClick(page, page.getByRole('radio', { name: 'All' }), 'No peanuts', 'board');
  await captureTabletScreen(page, 'orders/board');
  await captureAfterClick(page, getButton(page, 'Online orders: Open'), 'Rest of the day', 'availability');
  await captureAfterClick(page, page.getByText('Sold-out items'), 'Tempura prawns', 'sold-out');
});

test('paused board with closed orders', async ({ request, openStaffApp }) => {
  const { ownerClient, memberClient, item } = await createPaidOrder(request, 'accepted', 'ready', 'completed');
  await advanceOrder(ownerClient, await createOrder(memberClient, item), 'cancelled');
  await ownerClient.callOperation('setStorePause', { body: { duration: '30_minutes' } });
  const page = await openStaffApp(ownerClient);
  await captureAfterClick(page, page.getByText('1 completed today'), 'Cancelled', 'board-closed-orders');
  await captureAfterClick(page, page.getByRole('radio', { name: 'Delivery' }), 'No open deliveries', 'board-no-match');
  await captureAfterClick(page, getButton(page, 'Online orders: Paused'), 'Resume orders', 'availability-paused');
});

test('board after a card has changed group with motion', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createTableWithOrders(request);
  const page = await openStaffApp(ownerClient, '/', { reducedMotion: 'no-preference' });
  await captureAfterClick(page, getButton(page, 'Ready').first(), 'Complete', 'board-moved-card');
});

test('order detail and its sheets', async ({ request, openStaffApp }) => {
  const { ownerClient, order } = await createPendingOrder(request, { total: 3450 });
  const page = await openStaffApp(ownerClient, `/orders/${order.id}`);
  await captureAfterClick(page, getButton(page, 'Reject'), 'Too busy', 'reject');
  await page.keyboard.press('Escape');
  await getButton(page, 'Accept').click();
  await captureAfterClick(page, getButton(page, 'Ready'), 'Ready · Sam Okoro', 'detail');
  await captureTabletScreen(page, 'orders/detail');
  await captureActionMenu(page, 'orders/detail-actions', getButton(page, 'More actions'));
  await captureAfterClick(page, getButton(page, 'Call number'), 'Call again', 'voice-call');
  await page.keyboard.press('Escape');
  await captureAfterClick(page, getButton(page, 'Complete'), 'Pay later', 'complete-unpaid');
  await getButton(page.getByRole('dialog'), 'Record payment').click();
  await captureAfterClick(page, page.getByRole('radio', { name: '$40' }), "doesn't cover", 'payment');
  await page.keyboard.press('Escape');
  await getButton(page, 'More actions').click();
  await chooseMenuAction(page, 'Write off');
  await page.getByText('Never collected').waitFor();
  await captureScreen(page, 'orders/write-off');
  await captureLoadingAndError(page, 'orders/detail', '**/api/v1/orders/*');
});

test('balance payment with a code', async ({ request, openStaffApp }) => {
  const fixture = await createPendingOrder(request);
  const member = await addMemberBalance(fixture, 6200);
  const order = await fixture.ownerClient.callOperation('createManualOrder', {
    body: {
      mode: 'pickup',
      memberId: member.id,
      lines: [{ itemId: fixture.item.id, quantity: 1 }],
      expectedTotal: 850,
    },
  });
  const page = await openStaffApp(fixture.ownerClient, `/orders/${order.id}`);
  await getButton(page, 'Record payment').click();
  await page.getByRole('radio', { name: 'Balance' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('ABCD2345');
  await captureAfterClick(page, getButton(page, 'Confirm $8.50'), 'This code has expired', 'payment-balance');
});

test('scheduled order', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request));
  await captureAfterClick(page, page.getByText('Ines Halloway').first(), 'Scheduled:', 'detail-scheduled');
});

test('payment sheet of an order that another device settles', async ({ request, openStaffApp }) => {
  const { ownerClient, order } = await createPendingOrder(request);
  await advanceOrder(ownerClient, order, 'accepted');
  const page = await openStaffApp(ownerClient, `/orders/${order.id}`);
  await getButton(page, 'Record payment').click();
  await recordCashPayment(ownerClient, order);
  await page.getByText('already paid').waitFor();
  await captureScreen(page, 'orders/payment-already-paid');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'More actions').click();
  await chooseMenuAction(page, 'Cancel order');
  await page.getByText('Hand back').waitFor();
  await captureScreen(page, 'orders/cancel-paid');
});

test('order detail while offline', async ({ request, openStaffApp }) => {
  const { ownerClient, order } = await createPendingOrder(request);
  const page = await openStaffApp(ownerClient, `/orders/${order.id}`);
  await getButton(page, 'Accept').waitFor();
  await disconnectFromServer(page);
  await captureAfterClick(page, getButton(page, 'Accept'), 'Waiting to sync', 'detail-offline');
});

test('refund', async ({ request, openStaffApp }) => {
  const { ownerClient, order } = await createPaidOrder(request, 'accepted', 'ready', 'completed');
  const page = await openStaffApp(ownerClient, `/orders/${order.id}`);
  await getButton(page, 'Refund').click();
  await page.getByLabel('Amount to refund').fill('10.50');
  await captureAfterClick(page, page.getByRole('radio', { name: 'Wrong item' }), 'Hand back', 'refund');
  await captureAfterClick(page, getButton(page, 'Refund $10.50'), 'Part refunded', 'detail-refunded');
});

test('order search', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request), '/order-search', {
    viewport: { width: 1280, height: 800 },
  });
  await captureAfterClick(page, page.getByText('Teo Varn').first(), 'History', 'search');
  await captureTabletScreen(page, 'orders/search');
  await page.getByRole('textbox').fill('Nobody');
  await page.getByText('No orders match').waitFor();
  await captureScreen(page, 'orders/search-no-match');
  await captureLoadingAndError(page, 'orders/search', '**/api/v1/order-search*');
});

test('table bills', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createTableWithOrders(request);
  const page = await openStaffApp(ownerClient, '/table-bills');
  await captureAfterClick(page, page.getByRole('checkbox').last(), 'Pay $31.00', 'table-bills');
  await page.getByRole('checkbox').last().click();
  await captureAfterClick(page, getButton(page, 'Pay $40.90'), 'Cash received', 'table-bill-payment');
  await captureAfterClick(page, getButton(page, 'Confirm $40.90'), 'No open table bills', 'table-bills-empty');
});

test('long names', async ({ request, openStaffApp }) => {
  const { ownerClient, store } = await createStore(request, {
    name: 'The Very Long Named Harborne Noodle and Dumpling Bar',
  });
  const item = await createItem(ownerClient, {
    name: 'Slow-braised beef shin noodle soup with pickled mustard greens',
    price: 1234550,
  });
  const memberClient = await registerMember(request, store, { name: 'Maximiliana Featherstonehaugh-Cholmondeley' });
  await createOrder(memberClient, item, {
    ...DELIVERY_INPUT,
    note: 'Please pack the broth and the noodles separately, and add four sets of chopsticks',
  });
  const page = await openStaffApp(ownerClient);
  await page.getByText('Slow-braised').waitFor();
  await captureScreen(page, 'orders/board-long-names');
  await captureAfterClick(page, page.getByText('Slow-braised'), 'Open in maps', 'detail-long-names');
});

for (const [locale, paymentLabel] of Object.entries({ 'es-ES': 'Registrar pago', 'zh-CN': '收款' })) {
  test(`board and detail in ${locale}`, async ({ request, openStaffApp }) => {
    const page = await openStaffApp(await getDemoOwnerClient(request), '/', { locale });
    await page.getByText('No peanuts').waitFor();
    await captureScreen(page, `orders/board-${locale}`);
    await captureTabletScreen(page, `orders/board-${locale}`);
    await getButton(page, paymentLabel).click();
    await captureScreen(page, `orders/payment-${locale}`);
    await page.keyboard.press('Escape');
    await captureAfterClick(page, page.getByText('Teo Varn'), 'Side gate', `detail-${locale}`);
  });
}
