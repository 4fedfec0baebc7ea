import { createPendingOrder } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { disconnectFromServer } from '../support/network';

/** Whether the browser's HTTP cache can answer `path` without the server. */
function isInHttpCache(page, path) {
  return page.evaluate(
    (url) =>
      fetch(url, { cache: 'only-if-cached', mode: 'same-origin' }).then(
        (response) => response.ok,
        () => false,
      ),
    `/api/v1${path}`,
  );
}

function waitForNotModified(page, path) {
  return page.waitForResponse((response) => response.url().endsWith(path) && response.status() === 304);
}

test("the browser's HTTP cache does not hold the board", async ({ request, openStaffApp }) => {
  const { ownerClient } = await createPendingOrder(request);
  const page = await openStaffApp(ownerClient);

  await page.getByText('Mara Quill').waitFor();

  expect(await isInHttpCache(page, '/orders')).toBe(false);
});

test("the browser's HTTP cache holds the public menu but not a member's account", async ({
  request,
  openMemberPage,
}) => {
  const { store, memberClient } = await createPendingOrder(request);
  const page = await openMemberPage(store, memberClient, '/account');

  await page.getByText('Mara Quill').first().waitFor();

  await expect.poll(() => isInHttpCache(page, `/public/stores/${store.slug}/menu`)).toBe(true);
  expect(await isInHttpCache(page, '/member/account')).toBe(false);
});

test('an unchanged board stays on screen after a 304', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createPendingOrder(request);
  const page = await openStaffApp(ownerClient);

  await waitForNotModified(page, '/orders');

  await expect(page.getByText('Mara Quill')).toBeVisible();
  await expect(page.getByText('Offline')).toBeHidden();
});

test("a member's unchanged order stays on screen after a 304", async ({ request, openMemberPage }) => {
  const { store, memberClient, order } = await createPendingOrder(request);
  const page = await openMemberPage(store, memberClient, `/orders/${order.id}`);

  await waitForNotModified(page, `/member/orders/${order.id}`);

  await expect(page.getByText('Pork dumplings')).toBeVisible();
  await expect(page.getByText("Can't reach the store")).toBeHidden();
});

test('signing out while offline signs out the other tabs', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createPendingOrder(request);
  const firstPage = await openStaffApp(ownerClient, '/more');
  const secondPage = await firstPage.context().newPage();
  await secondPage.goto('/staff/');
  await secondPage.getByText('Mara Quill').waitFor();
  await disconnectFromServer(firstPage);

  await firstPage.getByRole('button', { name: 'Sign out' }).click();
  await firstPage.getByRole('button', { name: 'Sign out' }).last().click();

  await expect(secondPage.getByRole('button', { name: 'Send code' })).toBeVisible();
});
