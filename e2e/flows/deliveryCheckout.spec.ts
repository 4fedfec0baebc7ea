import { createOrderingFixture, listStoreOrders } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { clickMapAtDistance, getPlaceOrderButton, openCheckoutWithItem } from '../support/memberPage';

async function openDeliveryCheckout(page) {
  await openCheckoutWithItem(page);
  await page.getByRole('radio', { name: 'Delivery' }).check();
  await page.getByLabel('Delivery address').fill('12 Lake Road');
  await page.getByRole('application').getByText('3 km').waitFor();
}

test('a delivery order carries address, instructions, phone and the located coordinates', async ({
  request,
  openMemberPage,
}) => {
  const { ownerClient, store, memberClient } = await createOrderingFixture(request);
  const geolocation = { latitude: -31.93, longitude: 115.81 };
  const page = await openMemberPage(store, memberClient, '', { geolocation, permissions: ['geolocation'] });
  await openDeliveryCheckout(page);

  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByText('1.2 km from the store').waitFor();
  await page.getByLabel('Instructions for the rider').fill('Ring twice');
  await page.getByLabel('Phone for the rider').fill('202 555 0177');
  await getPlaceOrderButton(page).click();

  await expect(page.getByText('Pay $8.50 on delivery')).toBeVisible();
  expect(await listStoreOrders(ownerClient)).toMatchObject([
    {
      delivery: {
        address: '12 Lake Road',
        instructions: 'Ring twice',
        phone: '+12025550177',
        coordinates: geolocation,
      },
    },
  ]);
});

test('submit without coordinates focuses the map', async ({ request, openMemberPage }) => {
  const { store } = await createOrderingFixture(request);
  const page = await openMemberPage(store);
  await openDeliveryCheckout(page);

  await getPlaceOrderButton(page).click();

  await expect(page.getByRole('application', { name: 'Delivery map' })).toBeFocused();
});

test('an arrow key sets the coordinates', async ({ request, openMemberPage }) => {
  const { store } = await createOrderingFixture(request);
  const page = await openMemberPage(store);
  await openDeliveryCheckout(page);

  await page.getByRole('application', { name: 'Delivery map' }).press('ArrowRight');

  await expect(page.getByText('0.4 km from the store')).toBeVisible();
});

test('a subtotal below minOrderSubtotal disables submit and shows the difference', async ({
  request,
  openMemberPage,
}) => {
  const { ownerClient, store } = await createOrderingFixture(request, { price: 850 });
  await ownerClient.callOperation('updateStore', { body: { minOrderSubtotal: 1500 } });
  const page = await openMemberPage(store);

  await openDeliveryCheckout(page);

  await expect(page.getByText('Delivery starts at $15.00. Add $6.50 more.')).toBeVisible();
  await expect(getPlaceOrderButton(page)).toBeDisabled();
});

test('a pickup checkout does not load the map', async ({ request, openMemberPage }) => {
  const { store } = await createOrderingFixture(request);
  const page = await openMemberPage(store);

  await openCheckoutWithItem(page);

  const resourceUrls = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  expect(resourceUrls.filter((url) => url.includes('DeliveryMap'))).toEqual([]);
});

test('the map sends requests to the server only', async ({ request, baseURL, openMemberPage }) => {
  const { store } = await createOrderingFixture(request);
  const page = await openMemberPage(store);
  const origins = new Set();
  page.on('request', (pageRequest) => origins.add(new URL(pageRequest.url()).origin));

  await openDeliveryCheckout(page);
  await clickMapAtDistance(page, 2);
  await page.getByText('2 km from the store').waitFor();

  expect([...origins]).toEqual([baseURL]);
});
