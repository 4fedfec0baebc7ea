import { advanceOrder, createOrder, createPendingOrder, createStore, recordCashPayment } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { disconnectFromServer, dropFirstResponse, reconnectToServer, stallServerRequests } from '../support/network';
import { createTableWithOrders } from '../support/orderFactories';

async function listStatuses(ownerClient) {
  return (await ownerClient.callOperation('listOrders')).orders.map((order) => order.status);
}

function getAcceptButton(page, orderNumber = '001') {
  return page.getByRole('article', { name: `Order ${orderNumber}` }).getByRole('button', { name: 'Accept' });
}

async function acceptOffline(page) {
  await getAcceptButton(page).waitFor();
  await disconnectFromServer(page);
  await getAcceptButton(page).click();
  await page.getByText('Waiting to sync').waitFor();
}

test('an expense that is replayed after a dropped response is recorded once', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  const page = await openStaffApp(ownerClient, '/accounts');
  await page.getByRole('button', { name: 'Add expense' }).first().click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Amount').fill('45');

  await dropFirstResponse(page, /\/ledger-entries$/, () =>
    sheet.getByRole('button', { name: /Save|Add expense/ }).click(),
  );

  expect((await ownerClient.callOperation('listLedgerEntries')).entries).toMatchObject([
    { kind: 'expense', amount: 4500 },
  ]);
});

test('a Complete that is replayed after a dropped response earns income and points once', async ({
  request,
  openStaffApp,
}) => {
  const { ownerClient, order } = await createPendingOrder(request, { total: 4800 });
  const params = { orderId: order.id };
  await advanceOrder(ownerClient, order, 'accepted', 'ready');
  await recordCashPayment(ownerClient, order);
  const page = await openStaffApp(ownerClient);

  await dropFirstResponse(page, /\/status$/, () => page.getByRole('button', { name: 'Complete', exact: true }).click());

  expect((await ownerClient.callOperation('listLedgerEntries')).entries).toMatchObject([
    { kind: 'income', amount: 4800 },
  ]);
  expect((await ownerClient.callOperation('getOrder', { params })).member.points).toBe(48);
});

test('an offline table bill pays the orders that no other device has paid', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createTableWithOrders(request);
  const { orders } = await ownerClient.callOperation('listOrders');
  const page = await openStaffApp(ownerClient, '/table-bills');
  await page.getByRole('button', { name: 'Pay $40.90' }).click();
  await disconnectFromServer(page);
  await page.getByRole('button', { name: 'Confirm $40.90' }).click();
  await page.getByText('Offline · 1 change').waitFor();

  await recordCashPayment(ownerClient, orders[0]);
  await reconnectToServer(page);

  await expect(page.getByText("1 change couldn't be saved")).toBeVisible();
  await expect
    .poll(async () => (await ownerClient.callOperation('listOrders')).orders.map((order) => order.paid))
    .toEqual([true, true, true]);
});

test('a queued change survives a restart while offline', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createPendingOrder(request);
  const page = await openStaffApp(ownerClient);
  await acceptOffline(page);

  await page.reload();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await reconnectToServer(page);

  await expect.poll(() => listStatuses(ownerClient)).toEqual(['accepted']);
});

for (const [path, expectedText] of [
  ['/members', 'Mara Quill'],
  ['/menu', 'Pork dumplings'],
  ['/accounts', 'No entries in this period'],
]) {
  test(`${path} opens from the cache after a restart while offline`, async ({ request, openStaffApp }) => {
    const { ownerClient } = await createPendingOrder(request);
    const page = await openStaffApp(ownerClient, path);
    await page.getByText(expectedText).waitFor();

    await disconnectFromServer(page);
    await page.reload();

    await expect(page.getByText(expectedText)).toBeVisible();
    await expect(page.getByText('Offline · showing saved data')).toBeVisible();
  });
}

test('the app starts without waiting for the request timeout when the server does not answer', async ({
  request,
  openStaffApp,
}) => {
  const { ownerClient } = await createPendingOrder(request);
  const page = await openStaffApp(ownerClient);
  await getAcceptButton(page).waitFor();

  await stallServerRequests(page);
  await page.addInitScript(() => Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }));
  await page.reload();

  await expect(getAcceptButton(page)).toBeVisible();
});

test("the server's status wins over a queued change", async ({ request, openStaffApp }) => {
  const { ownerClient, order } = await createPendingOrder(request);
  const page = await openStaffApp(ownerClient);
  await acceptOffline(page);

  await advanceOrder(ownerClient, order, 'accepted', 'ready');
  await reconnectToServer(page);

  await expect(page.getByText('Order 001 was changed to “Ready” on another device')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Complete', exact: true })).toBeVisible();
});

test('a change that a closed tab queued is sent by the remaining tab', async ({ request, openStaffApp }) => {
  const { ownerClient, memberClient, item } = await createPendingOrder(request);
  await createOrder(memberClient, item);
  const firstPage = await openStaffApp(ownerClient);
  const secondPage = await firstPage.context().newPage();
  await secondPage.goto('/staff/');
  await getAcceptButton(secondPage, '002').waitFor();
  await acceptOffline(firstPage);
  await getAcceptButton(secondPage, '002').click();
  await secondPage.getByText('Offline · 2 changes').waitFor();

  await secondPage.close();
  await reconnectToServer(firstPage);

  await expect.poll(() => listStatuses(ownerClient)).toEqual(['accepted', 'accepted']);
});
