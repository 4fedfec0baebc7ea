import { closeStore, createOrderingFixture, listStoreOrders } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { getPlaceOrderButton, openCheckoutWithItem, runBeforeNextOrder } from '../support/memberPage';

const NEXT_SLOT_OFFER = /Order for \w{3}, \w{3} \d+, 8:00\sAM/;

test('a closed store takes an order for its next slot', async ({ request, openMemberPage }) => {
  const { ownerClient, store, memberClient } = await createOrderingFixture(request);
  const { availability } = await closeStore(ownerClient);
  const page = await openMemberPage(store, memberClient);
  await openCheckoutWithItem(page);

  await page.getByRole('button', { name: NEXT_SLOT_OFFER }).click();
  await getPlaceOrderButton(page).click();

  await expect(page.getByText(/For \w{3}, \w{3} \d+, 8:00\sAM/)).toBeVisible();
  expect(await listStoreOrders(ownerClient)).toMatchObject([{ scheduledFor: availability.nextOpensAt }]);
});

test('a cart submitted after closing is refused, kept and offered the next slot', async ({
  request,
  openMemberPage,
}) => {
  const { ownerClient, store, memberClient } = await createOrderingFixture(request);
  const page = await openMemberPage(store, memberClient);
  await openCheckoutWithItem(page);
  await runBeforeNextOrder(page, () => closeStore(ownerClient));

  await getPlaceOrderButton(page).click();

  await expect(page.getByRole('button', { name: NEXT_SLOT_OFFER })).toBeEnabled();
  await expect(page.getByText('Pork dumplings')).toBeVisible();
  expect(await listStoreOrders(ownerClient)).toEqual([]);
});

test('a paused store disables submit until a slot is chosen', async ({ request, openMemberPage }) => {
  const { ownerClient, store } = await createOrderingFixture(request);
  await ownerClient.callOperation('setStorePause', { body: { duration: '30_minutes' } });
  const page = await openMemberPage(store);
  await openCheckoutWithItem(page);
  await expect(getPlaceOrderButton(page)).toBeDisabled();

  await page.getByRole('button', { name: 'Change' }).click();
  await page.getByRole('group', { name: 'Today' }).getByRole('button', { name: '6:00 PM' }).click();

  await expect(getPlaceOrderButton(page)).toBeEnabled();
});
