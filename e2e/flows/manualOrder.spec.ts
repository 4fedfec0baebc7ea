import { createDiningTable, createItem, createStore, listStoreOrders, registerMember } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { issueCouponToAll } from '../support/marketingFactories';

async function createStoreWithItems(request) {
  const fixture = await createStore(request);
  const dumplings = await createItem(fixture.ownerClient);
  await createItem(fixture.ownerClient, { name: 'Milk tea', price: 550 });
  return { ...fixture, dumplings };
}

async function reviewBothItems(page) {
  await page.getByRole('button', { name: 'New order' }).click();
  await page.getByRole('button', { name: /^Pork dumplings/ }).click();
  await page.getByRole('button', { name: /^Milk tea/ }).click();
  await page.getByRole('button', { name: 'Review order' }).click();
}

test('a two-item cash sale takes 6 taps from the board until it is paid', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStoreWithItems(request);
  const page = await openStaffApp(ownerClient);
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await reviewBothItems(page);
  await page.getByRole('button', { name: 'Take payment' }).click();
  await page.getByRole('button', { name: 'Confirm $14.00' }).click();

  await expect
    .poll(() => listStoreOrders(ownerClient))
    .toMatchObject([{ status: 'accepted', total: 1400, paid: true, paymentMethod: 'cash' }]);
  await expect(page.getByText('001', { exact: true })).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBe(6);
});

test("a dine-in order carries its table, member and the member's coupon", async ({ request, openStaffApp }) => {
  const { ownerClient, store } = await createStoreWithItems(request);
  await registerMember(request, store);
  await createDiningTable(ownerClient, '6');
  await issueCouponToAll(ownerClient, { title: 'Lunch treat', value: 500 });
  const page = await openStaffApp(ownerClient);
  await reviewBothItems(page);

  await page.getByRole('radio', { name: 'Dine-in' }).click();
  await page.getByLabel('Table', { exact: true }).selectOption('Table 6');
  await page.getByRole('button', { name: 'Link a member' }).click();
  await page.getByLabel('Phone', { exact: true }).fill('202 555 0143');
  await page.getByRole('button', { name: 'Find', exact: true }).click();
  await page.getByRole('radio', { name: 'Lunch treat' }).click();
  await page.getByRole('button', { name: 'Pay later' }).click();

  await expect
    .poll(() => listStoreOrders(ownerClient))
    .toMatchObject([{ mode: 'dine_in', diningTableLabel: '6', memberName: 'Mara Quill', discount: 500, total: 900 }]);
});

test('a delivery order carries its address', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStoreWithItems(request);
  const page = await openStaffApp(ownerClient);
  await reviewBothItems(page);

  await page.getByRole('radio', { name: 'Delivery' }).click();
  await page.getByLabel('Delivery address').fill('12 Grantham Street');
  await page.getByRole('button', { name: 'Pay later' }).click();

  await expect
    .poll(() => listStoreOrders(ownerClient))
    .toMatchObject([{ delivery: { address: '12 Grantham Street' } }]);
});

test('the rest of the cart is ordered after a line that sold out is removed', async ({ request, openStaffApp }) => {
  const { ownerClient, dumplings } = await createStoreWithItems(request);
  const page = await openStaffApp(ownerClient);
  await reviewBothItems(page);
  await ownerClient.callOperation('setItemSoldOut', { params: { itemId: dumplings.id }, body: { soldOut: true } });

  await page.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('button', { name: 'Pay later' }).click();

  await expect.poll(() => listStoreOrders(ownerClient)).toMatchObject([{ lines: [{ name: 'Milk tea' }] }]);
});

test('retrying a submit whose response was lost creates one order', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStoreWithItems(request);
  const page = await openStaffApp(ownerClient);
  await reviewBothItems(page);
  await page.route('**/api/v1/orders', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.getByRole('button', { name: 'Take payment' }).click();
  await page.getByText("We couldn't confirm this order").waitFor();
  await page.unrouteAll({ behavior: 'wait' });

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Due for order 001')).toBeVisible();
  expect(await listStoreOrders(ownerClient)).toHaveLength(1);
});
