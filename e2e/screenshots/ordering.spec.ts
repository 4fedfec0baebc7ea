import { ApiClient } from '../support/apiClient';
import {
  advanceOrder,
  buildOptionGroup,
  closeStore,
  createDiningTable,
  createItem,
  createOrder,
  createOrderingFixture,
  createPendingOrder,
  createStore,
  recordCashPayment,
} from '../support/factories';
import { test } from '../support/fixtures';
import {
  addItemToCart,
  clickMapAtDistance,
  getPlaceOrderButton,
  issueCoupon,
  openCheckoutWithItem,
} from '../support/memberPage';
import { captureLoadingAndError, captureScreen, DEMO_STORE, getDemoOwnerClient } from './capture';

async function findDemoItems(request) {
  const { items } = await new ApiClient(request).callOperation('getMenu', { params: { storeSlug: DEMO_STORE.slug } });
  const availableItems = items.filter((item) => !item.soldOut);
  return {
    itemWithOptions: availableItems.find((item) => item.optionGroups.length > 1),
    plainItem: availableItems.find((item) => item.optionGroups.length === 0),
  };
}

for (const locale of ['en-US', 'es-ES', 'zh-CN']) {
  test(`menu to checkout in ${locale}`, async ({ request, openPage }) => {
    const { itemWithOptions, plainItem } = await findDemoItems(request);
    const diningTables = await (await getDemoOwnerClient(request)).callOperation('listDiningTables');
    const page = await openPage(diningTables[5].url, {}, { locale });
    const addButton = page.getByRole('dialog').getByRole('button').last();
    await page.getByRole('button', { name: itemWithOptions.name }).click();
    await page.getByRole('radio').nth(1).check();
    await captureScreen(page, `ordering/item-${locale}`);
    await addButton.click();
    await page.getByRole('button', { name: plainItem.name }).click();
    await addButton.click();
    await captureScreen(page, `ordering/menu-${locale}`);
    await page.getByRole('main').getByRole('link').click();
    await page.getByRole('definition').filter({ hasText: '$' }).first().waitFor();
    await page.getByRole('radio').first().check();
    await page.getByRole('contentinfo').getByRole('button', { disabled: false }).waitFor();
    await captureScreen(page, `ordering/checkout-${locale}`);
  });

  test(`delivery status in ${locale}`, async ({ request, openMemberPage }) => {
    const { ownerClient, store, item, memberClient } = await createOrderingFixture(request);
    const delivery = { address: '12 Lake Road', instructions: 'Ring twice', coordinates: store.coordinates };
    const order = await createOrder(memberClient, item, { mode: 'delivery', delivery });
    await advanceOrder(ownerClient, order, 'accepted', 'ready', 'out_for_delivery');
    const page = await openMemberPage(store, memberClient, `/orders/${order.id}`, { locale });
    await page.getByText('12 Lake Road').waitFor();
    await captureScreen(page, `ordering/status-delivery-${locale}`);
  });
}

test('menu states', async ({ request, openMemberPage }) => {
  const { ownerClient, store } = await createStore(request);
  const page = await openMemberPage(store);
  await page.getByText('The menu is on its way').waitFor();
  await captureScreen(page, 'ordering/menu-empty');
  await captureLoadingAndError(page, 'ordering/menu', '**/menu');
  await createItem(ownerClient);
  await closeStore(ownerClient);
  await page.goto(`/s/${store.slug}?table=replaced`);
  await page.getByText('QR code has been replaced').waitFor();
  await captureScreen(page, 'ordering/menu-closed');
  await page.getByRole('button', { name: 'Search the menu' }).click();
  await page.getByRole('searchbox').fill('pizza');
  await captureScreen(page, 'ordering/menu-no-match');
});

test('checkout after hours', async ({ request, openMemberPage }) => {
  const { ownerClient, store } = await createOrderingFixture(request);
  await closeStore(ownerClient);
  const page = await openMemberPage(store, undefined, '/checkout');
  await page.getByText('Your cart is empty').waitFor();
  await captureScreen(page, 'ordering/checkout-empty');
  await page.getByRole('button', { name: 'Browse the menu' }).click();
  await openCheckoutWithItem(page);
  await captureScreen(page, 'ordering/checkout-closed');
  await page.getByRole('button', { name: 'Order for' }).click();
  await page.getByRole('button', { name: 'Change' }).click();
  await captureScreen(page, 'ordering/checkout-time');
  await page.keyboard.press('Escape');
  await getPlaceOrderButton(page).click();
  await captureScreen(page, 'ordering/checkout-registration');
});

test('delivery', async ({ request, openMemberPage }) => {
  const { store } = await createOrderingFixture(request);
  const page = await openMemberPage(store);
  await openCheckoutWithItem(page);
  await page.getByRole('radio', { name: 'Delivery' }).check();
  await page.getByRole('application').waitFor();
  await getPlaceOrderButton(page).click();
  await captureScreen(page, 'ordering/delivery-invalid');
  await page.getByLabel('Delivery address').fill('12 Lake Road');
  await clickMapAtDistance(page, 5);
  await page.getByText('Outside delivery area').waitFor();
  await captureScreen(page, 'ordering/delivery-outside');
  await clickMapAtDistance(page, 2);
  await page.getByText('from the store').waitFor();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await captureScreen(page, 'ordering/delivery-inside');
});

test('coupons, flagged lines and an unanswered submit', async ({ request, openMemberPage }) => {
  const { ownerClient, store, item, memberClient } = await createOrderingFixture(request);
  const curry = await createItem(ownerClient, { name: 'Katsu curry', price: 1400 });
  await issueCoupon(ownerClient);
  await issueCoupon(ownerClient, { title: 'Welcome treat', type: 'percent', value: 10, minSpend: 0 });
  const page = await openMemberPage(store, memberClient);
  await addItemToCart(page, curry.name);
  await openCheckoutWithItem(page);
  await page.getByRole('button', { name: 'Use a coupon' }).click();
  await page.getByRole('radio', { name: 'Welcome treat' }).check();
  await captureScreen(page, 'ordering/checkout-coupons');
  await page.keyboard.press('Escape');
  await ownerClient.callOperation('updateItem', {
    params: { itemId: curry.id },
    body: { price: 1500 },
  });
  await ownerClient.callOperation('setItemSoldOut', { params: { itemId: item.id }, body: { soldOut: true } });
  await page.getByText('you save $1.50').waitFor();
  await captureScreen(page, 'ordering/checkout-flagged');
  await page.getByRole('button', { name: 'Remove' }).click();
  await page.route('**/member/order{s,-submissions/*}', (route) => route.abort());
  await getPlaceOrderButton(page).click();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'ordering/checkout-unanswered');
});

test('order status', async ({ request, openMemberPage }) => {
  const { ownerClient, store, item, memberClient, order } = await createPendingOrder(request, { total: 3450 });
  const page = await openMemberPage(store, memberClient, `/orders/${order.id}`);
  await page.getByRole('heading', { name: 'Placed' }).waitFor();
  await captureScreen(page, 'ordering/status-pending');
  await page.getByRole('button', { name: 'Cancel order' }).click();
  await captureScreen(page, 'ordering/status-cancellation');
  await page.keyboard.press('Escape');
  const readyOrder = await advanceOrder(ownerClient, order, 'accepted', 'ready');
  await page.getByRole('heading', { name: 'Ready' }).waitFor();
  await captureScreen(page, 'ordering/status-ready');
  await recordCashPayment(ownerClient, order);
  await advanceOrder(ownerClient, readyOrder, 'completed');
  await page.getByRole('heading', { name: 'Collected' }).waitFor();
  await captureScreen(page, 'ordering/status-completed');
  await ownerClient.callOperation('refundOrder', {
    params: { orderId: order.id },
    body: { amount: 1050, reason: 'Missing item' },
  });
  await page.getByText('$10.50 refunded').waitFor();
  await captureScreen(page, 'ordering/status-refunded');
  const rejectedOrder = await createOrder(memberClient, item);
  await ownerClient.callOperation('updateOrderStatus', {
    params: { orderId: rejectedOrder.id },
    body: { status: 'rejected', expectedStatus: 'pending', reason: 'We have run out of dumplings for today' },
  });
  await page.goto(`/s/${store.slug}/orders/${rejectedOrder.id}`);
  await page.getByText('Not accepted').waitFor();
  await captureScreen(page, 'ordering/status-rejected');
  await page.goto(`/s/${store.slug}/orders/${item.id}`);
  await page.getByText("We can't show this order").waitFor();
  await captureScreen(page, 'ordering/status-not-found');
});

test('written-off order', async ({ request, openMemberPage }) => {
  const { ownerClient, store, memberClient, order } = await createPendingOrder(request);
  await advanceOrder(ownerClient, order, 'accepted', 'ready');
  await ownerClient.callOperation('writeOffOrder', {
    params: { orderId: order.id },
    body: { expectedStatus: 'ready', reason: 'Never collected' },
  });
  const page = await openMemberPage(store, memberClient, `/orders/${order.id}`);
  await page.getByRole('heading', { name: 'Closed' }).waitFor();
  await captureScreen(page, 'ordering/status-written-off');
});

test('editing a cart line', async ({ request, openMemberPage }) => {
  const optionGroups = [buildOptionGroup('Extras', 0, 2, { Egg: 150, 'Chilli oil': 0 })];
  const { store } = await createOrderingFixture(request, { optionGroups });
  const page = await openMemberPage(store);
  await openCheckoutWithItem(page);
  await page.getByRole('button', { name: /^Pork dumplings/ }).click();
  await page.getByRole('checkbox', { name: 'Egg' }).check();
  await captureScreen(page, 'ordering/checkout-line');
});

test('long names', async ({ request, openMemberPage }) => {
  const name = 'Slow-braised Taiwanese beef shin noodle soup with pickled mustard greens';
  const optionGroups = [buildOptionGroup('Extra toppings from the chef’s counter', 0, 2, { [name]: 125000, Egg: 0 })];
  const { ownerClient, store, item, memberClient } = await createOrderingFixture(
    request,
    { name, description: `${name}. ${name}.`, price: 123450, optionGroups },
    { name: 'The Original Harborne Street Noodle and Dumpling House' },
  );
  await createOrder(memberClient, item);
  const diningTable = await createDiningTable(ownerClient, 'Garden terrace left');
  const page = await openMemberPage(store, memberClient, diningTable.queryString);
  await page.getByRole('button', { name }).click();
  await page.getByRole('checkbox', { name }).check();
  await captureScreen(page, 'ordering/long-item');
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await captureScreen(page, 'ordering/long-menu');
  await page.getByRole('link', { name: 'View cart' }).click();
  await page.getByText("You'll earn").waitFor();
  await captureScreen(page, 'ordering/long-checkout');
  await getPlaceOrderButton(page).click();
  await page.getByRole('heading', { name: 'Placed' }).waitFor();
  await captureScreen(page, 'ordering/long-status');
});

test('error page', async ({ page }) => {
  await page.route('**/CheckoutPage-*.js', (route) => route.abort());
  await page.goto(`/s/${DEMO_STORE.slug}/checkout`);
  await page.getByRole('button', { name: 'Reload' }).waitFor();
  await captureScreen(page, 'ordering/error-page');
});
