import { createPendingOrder } from '../support/factories';
import { expect, test } from '../support/fixtures';

const COMPUTER = { viewport: { width: 1280, height: 800 } };

async function openBoard(request, openStaffApp) {
  const { ownerClient } = await createPendingOrder(request);
  return openStaffApp(ownerClient, '/', COMPUTER);
}

async function openRejectSheet(page) {
  await page.getByRole('button', { name: 'Reject', exact: true }).press('Enter');
  await page.getByRole('button', { name: 'Reject order' }).waitFor();
  return page.getByRole('dialog');
}

test("the browser's back button returns from an order to the board", async ({ request, openStaffApp }) => {
  const page = await openBoard(request, openStaffApp);
  await page.getByText('Pork dumplings').click();
  await page.waitForURL(/\/staff\/orders\//);

  await page.goBack();

  await expect(page.getByRole('article', { name: 'Order 001' })).toBeVisible();
});

test('Tab enters a sheet that has just opened', async ({ request, openStaffApp }) => {
  const page = await openBoard(request, openStaffApp);
  const sheet = await openRejectSheet(page);

  await page.keyboard.press('Tab');

  await expect(sheet.locator(':focus')).toHaveCount(1);
});

test("Tab wraps from a sheet's last control to its first", async ({ request, openStaffApp }) => {
  const sheet = await openRejectSheet(await openBoard(request, openStaffApp));

  await sheet.getByRole('button', { name: 'Reject order' }).press('Tab');

  await expect(sheet.getByRole('button', { name: 'Close' })).toBeFocused();
});

test('Escape closes a sheet and returns the focus to the button that opened it', async ({ request, openStaffApp }) => {
  const page = await openBoard(request, openStaffApp);
  const sheet = await openRejectSheet(page);
  await page.keyboard.press('Tab');

  await page.keyboard.press('Escape');

  await expect(sheet).toBeHidden();
  await expect(page.getByRole('button', { name: 'Reject', exact: true })).toBeFocused();
});

test('rotating a tablet keeps an open sheet and its text', async ({ request, openStaffApp }) => {
  const page = await openBoard(request, openStaffApp);
  const sheet = await openRejectSheet(page);
  await sheet.getByRole('textbox').fill('Out of dumplings');

  await page.setViewportSize({ width: 744, height: 1133 });

  await expect(sheet.getByRole('button', { name: 'Reject order' })).toBeInViewport();
  await expect(sheet.getByRole('textbox')).toHaveValue('Out of dumplings');
});
