import { createDiningTable, createOrderingFixture, listStoreOrders } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { getPlaceOrderButton, openCheckoutWithItem, placeOrderAsGuest } from '../support/memberPage';

const DAY_MS = 24 * 60 * 60 * 1000;

test("an order from a table's QR keeps its table across a reload", async ({ request, openPage }) => {
  const { ownerClient } = await createOrderingFixture(request);
  const page = await openPage((await createDiningTable(ownerClient, '6')).url);
  await page.getByText('Table 6').waitFor();

  await page.reload();
  await openCheckoutWithItem(page);
  await placeOrderAsGuest(page);

  await expect(page.getByRole('heading', { name: 'Your number 001' })).toBeVisible();
  expect(await listStoreOrders(ownerClient)).toMatchObject([{ mode: 'dine_in', diningTableLabel: '6' }]);
});

test('a scanned table has expired a day later', async ({ request, openPage }) => {
  const { ownerClient } = await createOrderingFixture(request);
  const page = await openPage((await createDiningTable(ownerClient, '6')).url);
  await openCheckoutWithItem(page);

  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.reload();

  await expect(page.getByRole('radio', { name: 'Pickup' })).toBeChecked();
  await expect(page.getByText('Table 6')).toBeHidden();
});

test('a replaced table token is explained and disables submit', async ({ request, openPage }) => {
  const { ownerClient } = await createOrderingFixture(request);
  const diningTable = await createDiningTable(ownerClient);
  await ownerClient.callOperation('replaceDiningTableToken', { params: { diningTableId: diningTable.id } });
  const page = await openPage(diningTable.url);

  await openCheckoutWithItem(page);

  await expect(page.getByText("This table's QR code has been replaced")).toBeVisible();
  await expect(getPlaceOrderButton(page)).toBeDisabled();
});
