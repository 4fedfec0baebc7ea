import { createItem, createPendingOrder, createStore } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { createPaidOrder, createTableWithOrders } from '../support/orderFactories';
import { reloadWithoutTimeouts } from '../support/timers';

const TAP_COOLDOWN_MS = 500;
const WITH_MOTION = { reducedMotion: 'no-preference' };

test('a double tap on Accept advances the order by one status', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createPendingOrder(request);
  const page = await openStaffApp(ownerClient, '/', WITH_MOTION);
  await reloadWithoutTimeouts(page, TAP_COOLDOWN_MS);

  await page.getByRole('button', { name: 'Accept' }).dblclick({ delay: 80 });
  await page.getByRole('button', { name: 'Ready', exact: true }).waitFor();
  // The reload ends the cooldown.
  await page.reload();

  await page.getByRole('button', { name: 'Ready', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Call', exact: true })).toBeVisible();
});

test('a board with 200 open orders mounts fewer than 40 cards', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  const item = await createItem(ownerClient);
  const body = { mode: 'pickup', lines: [{ itemId: item.id, quantity: 1 }], expectedTotal: item.price };
  for (let orderIndex = 0; orderIndex < 200; orderIndex += 1) {
    await ownerClient.callOperation('createManualOrder', { body });
  }
  const page = await openStaffApp(ownerClient, '/', WITH_MOTION);

  await page.getByRole('article', { name: 'Order 012' }).scrollIntoViewIfNeeded();
  await page.getByRole('article', { name: 'Order 020' }).waitFor();

  expect(await page.getByRole('article').count()).toBeLessThan(40);
});

test('a sheet that fades out is removed from the page', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createPendingOrder(request);
  const page = await openStaffApp(ownerClient, '/', WITH_MOTION);
  await page.getByRole('button', { name: 'Reject' }).click();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Too busy')).toHaveCount(0);
});

test("the next kitchen ticket moves to a ready ticket's cell", async ({ request, openStaffApp }) => {
  const { ownerClient } = await createTableWithOrders(request);
  const page = await openStaffApp(ownerClient, '/kitchen', WITH_MOTION);
  const firstTicket = page.getByRole('article', { name: 'Order 001' });
  await firstTicket.hover();
  const expectedBox = await firstTicket.boundingBox();

  await firstTicket.getByRole('button', { name: 'Ready' }).click();

  await expect.poll(() => page.getByRole('article', { name: 'Order 002' }).boundingBox()).toEqual(expectedBox);
});

test('a toast appears under the header', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  const page = await openStaffApp(ownerClient, '/', WITH_MOTION);
  const headerButtonBox = await page.getByRole('button', { name: 'Search orders' }).boundingBox();

  await page.getByRole('button', { name: 'Online orders: Open' }).click();
  await page.getByRole('button', { name: '30 minutes' }).click();

  await expect
    .poll(async () => (await page.getByRole('alert').boundingBox()).y)
    .toBeGreaterThan(headerButtonBox.y + headerButtonBox.height);
});

test("a search by a member's name leads to the order", async ({ request, openStaffApp }) => {
  const { ownerClient } = await createPaidOrder(request, 'accepted', 'ready', 'completed');
  const page = await openStaffApp(ownerClient);

  await page.getByRole('button', { name: 'Search orders' }).click();
  await page.getByLabel('Order number or member name').fill('quill');
  await page.getByText('001 · Mara Quill').click();

  await expect(page.getByRole('heading', { name: 'Order 001' })).toBeVisible();
});
