import { decodeQr } from '../support/decodeQr';
import { createItem, createStore, listStoreOrders } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { openCheckoutWithItem, placeOrderAsGuest } from '../support/memberPage';

test('a customer who scans the store QR and orders becomes a member with pending order 1', async ({
  request,
  openPage,
  openStaffApp,
}) => {
  const { ownerClient } = await createStore(request);
  await createItem(ownerClient);
  const staffPage = await openStaffApp(ownerClient, '/store-qr');

  const memberPage = await openPage(await decodeQr(staffPage.getByRole('img', { name: 'Store QR' })));
  await openCheckoutWithItem(memberPage);
  await placeOrderAsGuest(memberPage);

  await expect(memberPage.getByRole('heading', { name: 'Your number 001' })).toBeVisible();
  expect((await ownerClient.callOperation('searchMembers')).entries).toMatchObject([
    { name: 'Mara Quill', phone: '+12025550143' },
  ]);
  expect(await listStoreOrders(ownerClient)).toMatchObject([{ number: 1, status: 'pending', mode: 'pickup' }]);
});
