import { createPendingOrder } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { disconnectFromServer, reconnectToServer } from '../support/network';

test('an order accepted offline reaches the server and a second device after reconnection', async ({
  request,
  openStaffApp,
}) => {
  const { ownerClient, order } = await createPendingOrder(request);
  const getServerStatus = async () =>
    (await ownerClient.callOperation('getOrder', { params: { orderId: order.id } })).status;
  const secondPage = await openStaffApp(ownerClient);
  const page = await openStaffApp(ownerClient);
  await page.getByRole('button', { name: 'Accept' }).waitFor();

  await disconnectFromServer(page);
  await expect(page.getByText('Offline · showing saved data')).toBeVisible();
  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByText('Offline · 1 change will sync when you reconnect')).toBeVisible();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await expect(secondPage.getByRole('button', { name: 'Accept' })).toBeVisible();
  expect(await getServerStatus()).toBe('pending');

  await reconnectToServer(page);

  await expect(page.getByText(/^Offline/)).toBeHidden();
  await expect(page.getByText('Waiting to sync')).toBeHidden();
  await expect(secondPage.getByRole('button', { name: 'Ready', exact: true })).toBeVisible();
  expect(await getServerStatus()).toBe('accepted');
});
