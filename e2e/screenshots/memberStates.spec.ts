import { advanceOrder, closeStore, createOrder, createOrderingFixture, createPendingOrder } from '../support/factories';
import { test } from '../support/fixtures';
import { createCouponTemplate, createReservation, grantPoints } from '../support/marketingFactories';
import { clickButton, issueCoupon, openCheckoutWithItem, selectCoupon } from '../support/memberPage';
import { MEMBER_PIN, signInSecondDevice } from '../support/members';
import { disconnectFromServer } from '../support/network';
import { captureLoadingAndError, captureScreen, DEMO_STORE } from './capture';

const UNREACHABLE_MESSAGE = "Can't reach the store, try again";

test('storefront states', async ({ openMemberPage }) => {
  const page = await openMemberPage({ slug: 'unknown' });
  await page.getByText("We can't find this store").waitFor();
  await captureScreen(page, 'ordering/store-not-found');
  await page.goto(`/s/${DEMO_STORE.slug}`);
  await page.route('**/assets/es-*.js', (route) => route.abort());
  await page.getByLabel('Language').selectOption('es');
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'ordering/language-error');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByLabel('Language').selectOption('en');
  await captureLoadingAndError(page, 'ordering/store', `**/public/stores/${DEMO_STORE.slug}`);
});

test('store details', async ({ request, openMemberPage }) => {
  const { ownerClient, store } = await createOrderingFixture(request);
  const openingHours = [2, 3, 4, 5, 6].flatMap((weekday) => [
    ...(weekday > 4 ? [{ weekday, startTime: '11:30', endTime: '14:30' }] : []),
    { weekday, startTime: '17:00', endTime: '22:00' },
  ]);
  await ownerClient.callOperation('updateStore', { body: { openingHours, deliveryFee: 350, minOrderSubtotal: 1500 } });
  for (const locale of ['en-US', 'es-ES', 'zh-CN']) {
    const page = await openMemberPage(store, undefined, '', { locale });
    await clickButton(page, store.address);
    await captureScreen(page, `ordering/store-details-${locale}`);
  }
});

test('paused store, edited sheet and offline ordering', async ({ request, openMemberPage }) => {
  const { ownerClient, store } = await createOrderingFixture(request);
  const page = await openMemberPage(store);
  await clickButton(page, 'Pork dumplings');
  await page.getByLabel('Add a note for the kitchen').fill('No peanuts');
  await clickButton(page, 'Close');
  await captureScreen(page, 'ordering/discard');
  await clickButton(page, 'Keep editing');
  await clickButton(page, 'Add to cart');
  await ownerClient.callOperation('setStorePause', { body: { duration: '30_minutes' } });
  await page.getByText("We've paused new orders").waitFor();
  await captureScreen(page, 'ordering/menu-paused');
  await disconnectFromServer(page);
  await page.getByText(UNREACHABLE_MESSAGE).waitFor();
  await captureScreen(page, 'ordering/menu-offline');
  await page.getByRole('link', { name: 'View cart' }).click();
  await clickButton(page, 'Order for');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'ordering/checkout-offline');
});

test('invalid registration', async ({ request, openMemberPage }) => {
  const page = await openMemberPage((await createOrderingFixture(request)).store);
  await openCheckoutWithItem(page);
  await clickButton(page, 'Place order');
  await clickButton(page, 'Confirm and order');
  await captureScreen(page, 'ordering/checkout-registration-invalid');
});

test('coupon states at checkout', async ({ request, openMemberPage }) => {
  const { ownerClient, store, memberClient } = await createOrderingFixture(request);
  const page = await openMemberPage(store, memberClient);
  await openCheckoutWithItem(page);
  await clickButton(page, 'Use a coupon');
  await page.getByText('No coupons yet').waitFor();
  await captureScreen(page, 'ordering/checkout-coupons-empty');
  await clickButton(page, 'Done');
  await issueCoupon(ownerClient);
  await selectCoupon(page);
  await page.getByText('Not applied').waitFor();
  await captureScreen(page, 'ordering/checkout-coupon-refused');
  await memberClient.callOperation('setMemberPin', { body: { memberPin: MEMBER_PIN } });
  const unverifiedPage = await openMemberPage(store, await signInSecondDevice(request, store));
  await openCheckoutWithItem(unverifiedPage);
  await clickButton(unverifiedPage, 'Use a coupon');
  await unverifiedPage.getByText('Your coupons are protected').waitFor();
  await captureScreen(unverifiedPage, 'ordering/checkout-coupons-locked');
});

test('order status while preparing, loading and offline', async ({ request, openMemberPage }) => {
  const { ownerClient, store, memberClient, order } = await createPendingOrder(request);
  await advanceOrder(ownerClient, order, 'accepted');
  const page = await openMemberPage(store, memberClient, `/orders/${order.id}`);
  await captureLoadingAndError(page, 'ordering/status', '**/member/orders/*');
  await page.reload();
  await page.getByRole('heading', { name: 'Preparing' }).waitFor();
  await captureScreen(page, 'ordering/status-preparing');
  await disconnectFromServer(page);
  await page.getByText(UNREACHABLE_MESSAGE).waitFor();
  await captureScreen(page, 'ordering/status-offline');
});

test('scheduled order', async ({ request, openMemberPage }) => {
  const { ownerClient, store, item, memberClient } = await createOrderingFixture(request);
  const { availability } = await closeStore(ownerClient);
  const order = await createOrder(memberClient, item, { scheduledFor: availability.nextOpensAt });
  await advanceOrder(ownerClient, order, 'accepted');
  const page = await openMemberPage(store, memberClient, `/orders/${order.id}`);
  await page.getByText('Scheduled for').waitFor();
  await captureScreen(page, 'ordering/status-scheduled');
});

test('empty history and offline account', async ({ request, openMemberPage }) => {
  const { store, memberClient } = await createOrderingFixture(request);
  const page = await openMemberPage(store, memberClient, '/account');
  await page.getByText('No orders yet').waitFor();
  await captureScreen(page, 'account/empty');
  await clickButton(page, '0 Points');
  await page.getByText('Nothing here yet').waitFor();
  await captureScreen(page, 'account/points-empty');
  await clickButton(page, 'Close');
  await disconnectFromServer(page);
  await page.getByText(UNREACHABLE_MESSAGE).waitFor();
  await captureScreen(page, 'account/offline');
  await clickButton(page, 'Your member code');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'account/code-offline');
});

test('largest party', async ({ request, openMemberPage }) => {
  const { ownerClient, store } = await createOrderingFixture(request);
  await ownerClient.callOperation('updateStore', { body: { seatCapacity: 2 } });
  const page = await openMemberPage(store, undefined, '/book');
  await page.getByText('For a larger party').waitFor();
  await captureScreen(page, 'reservations/member-form-largest-party');
});

for (const locale of ['es-ES', 'zh-CN']) {
  test(`registration, rewards, inbox and reservation in ${locale}`, async ({ request, openMemberPage }) => {
    const { ownerClient, store, memberClient, order } = await createPendingOrder(request);
    await advanceOrder(ownerClient, order, 'accepted');
    await issueCoupon(ownerClient);
    await createCouponTemplate(ownerClient, { title: 'Free drink', value: 400, pointsCost: 150 });
    await createCouponTemplate(ownerClient, { title: '$10 reward', value: 1000, minSpend: 3000, pointsCost: 400 });
    await grantPoints(ownerClient, 312);
    await createReservation(memberClient, store);
    const guestPage = await openMemberPage(store, undefined, '/account', { locale });
    await guestPage.getByRole('checkbox').waitFor();
    await captureScreen(guestPage, `account/signed-out-${locale}`);
    const page = await openMemberPage(store, memberClient, '/account', { locale });
    await clickButton(page, '88');
    await captureScreen(page, `account/rewards-${locale}`);
    await page.goto(`/s/${store.slug}/account/inbox`);
    await page.getByText('$5 off lunch').waitFor();
    await captureScreen(page, `account/inbox-${locale}`);
    await page.goto(`/s/${store.slug}/book`);
    await page.getByRole('article').waitFor();
    await captureScreen(page, `reservations/member-status-${locale}`);
  });
}
