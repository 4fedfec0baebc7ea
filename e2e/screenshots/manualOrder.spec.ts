import { createItem, createStore, registerMember } from '../support/factories';
import { test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen, captureTabletScreen, getDemoOwnerClient } from './capture';

test('manual order', async ({ request, openStaffApp }) => {
  const page = await openStaffApp(await getDemoOwnerClient(request), '/new-order');
  await page.getByRole('button', { name: /^Beef noodle soup/ }).click();
  await page.getByRole('radio', { name: 'Large' }).click();
  await page.getByRole('button', { name: 'Increase quantity' }).click();
  await page.getByLabel('Note for this item').fill('No coriander');
  await captureScreen(page, 'manual-order/options');
  await page.getByRole('button', { name: /^Add ·/ }).click();
  await page.getByRole('button', { name: /^Pork dumplings/ }).click();
  await captureScreen(page, 'manual-order/grid');
  await captureTabletScreen(page, 'manual-order/grid');
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByLabel('Search items').fill('tea');
  await captureScreen(page, 'manual-order/search');
  await page.getByRole('button', { name: 'Review order' }).click();
  await page.getByRole('radio', { name: 'Dine-in' }).click();
  await page.getByLabel('Table', { exact: true }).selectOption('Table 6');
  await captureScreen(page, 'manual-order/cart');
  await page.getByRole('radio', { name: 'Delivery' }).click();
  await page.getByRole('button', { name: 'Pay later' }).click();
  await captureScreen(page, 'manual-order/delivery-invalid');
  await page.getByRole('button', { name: 'Clear order' }).click();
  await captureScreen(page, 'manual-order/discard');
  await page.getByRole('button', { name: 'Discard' }).click();
  await captureScreen(page, 'manual-order/cart-empty');
});

test('manual order with a member and refusals', async ({ request, openStaffApp }) => {
  const { ownerClient, store } = await createStore(request);
  const item = await createItem(ownerClient);
  await registerMember(request, store, { name: 'Maximiliana Featherstonehaugh-Quill' });
  for (const [title, minSpend] of Object.entries({ 'Welcome treat': 0, 'Family dinner': 3000 })) {
    const body = { title, type: 'percent', value: 20, minSpend, validDays: 7, pointsCost: null };
    const { id } = await ownerClient.callOperation('createCouponTemplate', { body });
    await ownerClient.callOperation('issueCoupons', { params: { couponTemplateId: id }, body: { segment: 'all' } });
  }
  const page = await openStaffApp(ownerClient, '/new-order');
  await page.getByRole('button', { name: /^Pork dumplings/ }).click();
  await page.getByRole('button', { name: 'Find member' }).click();
  await page.getByLabel('Phone', { exact: true }).fill('202 555 0143');
  await captureScreen(page, 'manual-order/member-lookup');
  await page.getByRole('button', { name: 'Find', exact: true }).click();
  await page.getByRole('button', { name: 'Review order' }).click();
  await page.getByRole('radio', { name: 'Welcome treat' }).click();
  await page.getByText('Subtotal', { exact: true }).waitFor();
  await captureScreen(page, 'manual-order/coupon');

  const setSoldOut = (soldOut) =>
    ownerClient.callOperation('setItemSoldOut', { params: { itemId: item.id }, body: { soldOut } });
  await setSoldOut(true);
  await page.getByText('Sold out or off the menu').waitFor();
  await captureScreen(page, 'manual-order/sold-out');
  await setSoldOut(false);
  await page.getByText('Subtotal', { exact: true }).waitFor();

  await page.route('**/api/v1/orders', (route) => route.abort());
  await page.getByRole('button', { name: 'Take payment' }).click();
  await page.getByText("We couldn't confirm this order").waitFor();
  await captureScreen(page, 'manual-order/unanswered');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'manual-order/leave');
});

test('payment of a manual order', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  await createItem(ownerClient);
  const page = await openStaffApp(ownerClient, '/new-order');
  await page.getByRole('button', { name: /^Pork dumplings/ }).click();
  await page.getByRole('button', { name: 'Review order' }).click();
  await page.getByRole('button', { name: 'Take payment' }).click();
  await page.getByText('Due for order 001').waitFor();
  await captureScreen(page, 'manual-order/payment');
});

test('manual order without a menu', async ({ request, openStaffApp }) => {
  const page = await openStaffApp((await createStore(request)).ownerClient, '/new-order');
  await page.getByText('No items on the menu yet').waitFor();
  await captureScreen(page, 'manual-order/empty');
  await captureLoadingAndError(page, 'manual-order/grid', '**/api/v1/public/stores/*/menu');
});
