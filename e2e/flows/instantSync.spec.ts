import { advanceOrder, createOrder, createPendingOrder } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { reloadWithoutTimeouts } from '../support/timers';

const POLLING_INTERVAL_MS = 10_000;

async function openNumberDisplay(openPage, ownerClient) {
  const page = await openPage((await ownerClient.callOperation('getDisplayLink')).url);
  await page.getByRole('heading', { name: 'Preparing' }).waitFor();
  return page;
}

test('a new order reaches the board without polling', async ({ request, openStaffApp }) => {
  const { ownerClient, memberClient, item } = await createPendingOrder(request);
  const page = await openStaffApp(ownerClient);
  await reloadWithoutTimeouts(page, POLLING_INTERVAL_MS);
  await page.getByRole('article', { name: 'Order 001' }).waitFor();

  await createOrder(memberClient, item);

  await expect(page.getByRole('article', { name: 'Order 002' })).toBeVisible();
});

test('Ready in the kitchen moves the number on the display without polling', async ({
  request,
  openPage,
  openStaffApp,
}) => {
  const { ownerClient, order } = await createPendingOrder(request);
  await advanceOrder(ownerClient, order, 'accepted');
  const kitchenPage = await openStaffApp(ownerClient, '/kitchen');
  await kitchenPage.getByRole('button', { name: 'Ready' }).waitFor();
  const displayPage = await openNumberDisplay(openPage, ownerClient);
  await reloadWithoutTimeouts(displayPage, POLLING_INTERVAL_MS);
  await displayPage.getByRole('listitem').waitFor();

  await kitchenPage.getByRole('button', { name: 'Ready' }).click();

  await expect(displayPage.getByRole('region', { name: 'Ready' })).toContainText('001');
  await expect(displayPage.getByRole('region', { name: 'Preparing' })).not.toContainText('001');
});

test('the display shows numbers and nothing personal', async ({ request, openPage }) => {
  const { ownerClient, order } = await createPendingOrder(request);
  await advanceOrder(ownerClient, order, 'accepted');

  const page = await openNumberDisplay(openPage, ownerClient);

  await expect(page.getByRole('listitem')).toHaveText(['001']);
  await expect(page.locator('body')).not.toContainText(/Mara|0143|dumplings/);
});

test('an open display stops when its link is replaced', async ({ request, openPage }) => {
  const { ownerClient } = await createPendingOrder(request);
  const page = await openNumberDisplay(openPage, ownerClient);

  await ownerClient.callOperation('replaceDisplayToken');

  await expect(page.getByText('This display link no longer works')).toBeVisible();
});

test('a browser plays the bell from its sound prompt', async ({ request, openStaffApp }) => {
  const { ownerClient, order } = await createPendingOrder(request);
  await advanceOrder(ownerClient, order, 'accepted');
  const page = await openStaffApp(ownerClient);

  await page.getByRole('button', { name: 'Turn on sound' }).click();

  await expect(page.getByRole('button', { name: 'Turn on sound' })).toBeHidden();
});

test('a browser attempts no playback before the first interaction', async ({ request, openStaffApp }) => {
  const { ownerClient, memberClient, item } = await createPendingOrder(request);
  const page = await openStaffApp(ownerClient);
  // Playwright's own calls count as user activation, so the state of an untouched page is mocked.
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'userActivation', { value: { hasBeenActive: false } });
    HTMLMediaElement.prototype.play = () => Promise.reject(new DOMException('autoplay is blocked', 'NotAllowedError'));
  });
  await page.reload();
  await page.getByRole('article', { name: 'Order 001' }).waitFor();

  await createOrder(memberClient, item);
  await page.getByRole('article', { name: 'Order 002' }).waitFor();

  expect(await page.pageErrors()).toEqual([]);
});
