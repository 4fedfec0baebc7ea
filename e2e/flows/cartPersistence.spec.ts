import { createItem, createOrderingFixture, listStoreOrders } from '../support/factories';
import { expect, test } from '../support/fixtures';
import {
  addItemToCart,
  getPlaceOrderButton,
  issueCoupon,
  openCheckoutWithItem,
  runBeforeNextOrder,
  selectCoupon,
} from '../support/memberPage';

/** Submits an order that the server commits, then fails its response and every request for its outcome. */
async function submitWithLostResponse(page) {
  await page.route('**/member/order-submissions/*', (route) => route.abort());
  await page.route(
    '**/member/orders',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getPlaceOrderButton(page).click();
  await page.getByText("Can't reach the store, try again").waitFor();
}

test('the cart and the typed note persist across a reload', async ({ request, openMemberPage }) => {
  const { store } = await createOrderingFixture(request);
  const page = await openMemberPage(store);
  await openCheckoutWithItem(page);
  await page.getByLabel('Add a note to your order').fill('No peanuts');

  await page.reload();

  await expect(page.getByText('Pork dumplings')).toBeVisible();
  await expect(page.getByLabel('Add a note to your order')).toHaveValue('No peanuts');
});

test('two tabs share one cart', async ({ request, openMemberPage }) => {
  const { store } = await createOrderingFixture(request);
  const firstTab = await openMemberPage(store);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(firstTab.url());

  await addItemToCart(secondTab);

  await expect(firstTab.getByRole('link', { name: '1 View cart $8.50' })).toBeVisible();
});

test('a submit that never reached the server leaves the cart editable', async ({ request, openMemberPage }) => {
  const { ownerClient, store, memberClient } = await createOrderingFixture(request);
  const page = await openMemberPage(store, memberClient);
  await openCheckoutWithItem(page);
  await page.context().setOffline(true);
  await getPlaceOrderButton(page).click();
  await expect(page.getByText("Can't reach the store, try again")).toBeVisible();

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Increase Pork dumplings' }).click();
  await getPlaceOrderButton(page).click();

  await expect(page.getByRole('heading', { name: 'Your number 001' })).toBeVisible();
  expect(await listStoreOrders(ownerClient)).toMatchObject([{ total: 1700 }]);
});

test('the cart cannot change while the outcome of a submit is unknown', async ({ request, openMemberPage }) => {
  const { store, memberClient } = await createOrderingFixture(request);
  const page = await openMemberPage(store, memberClient);
  await openCheckoutWithItem(page);

  await submitWithLostResponse(page);

  await expect(page.getByRole('button', { name: 'Increase Pork dumplings' })).toBeDisabled();
});

test('a retry after a lost response and a reload creates no second order', async ({ request, openMemberPage }) => {
  const { ownerClient, store, memberClient } = await createOrderingFixture(request);
  const page = await openMemberPage(store, memberClient);
  await openCheckoutWithItem(page);
  await submitWithLostResponse(page);

  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'Your number 001' })).toBeVisible();
  expect(await listStoreOrders(ownerClient)).toHaveLength(1);
});

test('a reload after a lost response opens the order that was created', async ({ request, openMemberPage }) => {
  const { store, memberClient } = await createOrderingFixture(request);
  const page = await openMemberPage(store, memberClient);
  await openCheckoutWithItem(page);
  await submitWithLostResponse(page);

  await page.unrouteAll();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Your number 001' })).toBeVisible();
});

test('a line that sells out at submit is flagged, and the rest can be ordered', async ({ request, openMemberPage }) => {
  const { ownerClient, store, item, memberClient } = await createOrderingFixture(request);
  await createItem(ownerClient, { name: 'Katsu curry' });
  const page = await openMemberPage(store, memberClient);
  await addItemToCart(page, 'Katsu curry');
  await openCheckoutWithItem(page);
  await runBeforeNextOrder(page, () =>
    ownerClient.callOperation('setItemSoldOut', { params: { itemId: item.id }, body: { soldOut: true } }),
  );

  await getPlaceOrderButton(page).click();
  await page
    .getByRole('listitem')
    .filter({ hasText: 'Sold out' })
    .getByRole('button', { name: 'Remove Pork dumplings' })
    .click();
  await getPlaceOrderButton(page).click();

  await expect(page.getByRole('heading', { name: 'Your number 001' })).toBeVisible();
  expect(await listStoreOrders(ownerClient)).toMatchObject([{ lines: [{ name: 'Katsu curry' }] }]);
});

test('a price that changes at submit is flagged and creates no order', async ({ request, openMemberPage }) => {
  const { ownerClient, store, item, memberClient } = await createOrderingFixture(request, { price: 850 });
  const page = await openMemberPage(store, memberClient);
  await openCheckoutWithItem(page);
  await runBeforeNextOrder(page, () =>
    ownerClient.callOperation('updateItem', {
      params: { itemId: item.id },
      body: { price: 950 },
    }),
  );

  await getPlaceOrderButton(page).click();

  await expect(page.getByText('The total has changed')).toBeVisible();
  await expect(page.getByText('New price · was $8.50')).toBeVisible();
  await expect(getPlaceOrderButton(page)).toContainText('$9.50');
  expect(await listStoreOrders(ownerClient)).toEqual([]);
});

test('a coupon issued during checkout becomes available', async ({ request, openMemberPage }) => {
  const { ownerClient, store, memberClient } = await createOrderingFixture(request);
  const page = await openMemberPage(store, memberClient);
  await openCheckoutWithItem(page);

  await issueCoupon(ownerClient);

  await expect(page.getByText('You have 1 coupon')).toBeVisible();
});

test('the end of a session removes the address and the coupon from localStorage', async ({
  request,
  openMemberPage,
}) => {
  const { ownerClient, store, memberClient } = await createOrderingFixture(request);
  await issueCoupon(ownerClient);
  const [coupon] = await memberClient.callOperation('listMemberCoupons');
  const page = await openMemberPage(store, memberClient);
  await openCheckoutWithItem(page);
  await selectCoupon(page);
  await page.getByRole('radio', { name: 'Delivery' }).check();
  await page.getByLabel('Delivery address').fill('12 Lake Road');

  await memberClient.callOperation('signOutMember');
  await page.reload();
  await page.getByText('Sign in to see your coupons').waitFor();

  const storedValues = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedValues).not.toContain('12 Lake Road');
  expect(storedValues).not.toContain(coupon.id);
});
