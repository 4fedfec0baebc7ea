import { issueCouponToAll } from './marketingFactories';

export function issueCoupon(ownerClient, overrides = {}) {
  return issueCouponToAll(ownerClient, { minSpend: 3000, ...overrides });
}

/** `scope` is a page or a locator. */
export function clickButton(scope, name) {
  return scope.getByRole('button', { name }).click();
}

export async function addItemToCart(page, itemName = 'Pork dumplings') {
  await clickButton(page, itemName);
  await clickButton(page, 'Add to cart');
}

export async function openCheckoutWithItem(page, itemName?) {
  await addItemToCart(page, itemName);
  await page.getByRole('link', { name: 'View cart' }).click();
  await getPlaceOrderButton(page).filter({ hasText: '$' }).waitFor();
}

export function getPlaceOrderButton(page) {
  return page.getByRole('button', { name: 'Place order' });
}

/** Runs `operation` after the page has sent its next order and before the server receives it. */
export function runBeforeNextOrder(page, operation) {
  return page.route(
    '**/member/orders',
    async (route) => {
      await operation();
      await route.continue();
    },
    { times: 1 },
  );
}

export async function placeOrderAsGuest(page, { phone = '202 555 0143', name = 'Mara Quill' } = {}) {
  await getPlaceOrderButton(page).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox', { name: 'Phone' }).fill(phone);
  await dialog.getByRole('textbox', { name: 'Name' }).fill(name);
  await dialog.getByRole('checkbox').check();
  await dialog.getByRole('button', { name: 'Confirm and order' }).click();
}

export async function selectCoupon(page, title = '$5 off lunch') {
  await page.getByRole('button', { name: 'Use a coupon' }).click();
  await page.getByRole('radio', { name: title }).check();
  await page.getByRole('button', { name: 'Done' }).click();
}

/** Clicks the map east of a store whose radius is 3 km. The map's height then spans 12 km. */
export async function clickMapAtDistance(page, distanceKm) {
  const map = page.getByRole('application', { name: 'Delivery map' });
  await map.getByText('3 km').waitFor();
  const { width, height } = await map.boundingBox();
  await map.click({ position: { x: width / 2 + (height * distanceKm) / 12, y: height / 2 } });
}
