import { createPendingOrder, createStore } from '../support/factories';
import { test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from './capture';

test('empty board', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createStore(request);
  const page = await openStaffApp(ownerClient);
  await page.getByText('Get ready to open').waitFor();
  await captureScreen(page, 'orders/board-empty');
  await captureLoadingAndError(page, 'orders/board', '**/api/v1/orders');
});

test('order detail and sheets', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createPendingOrder(request, { total: 3450 });
  const page = await openStaffApp(ownerClient);
  await page.getByText('Pork dumplings').waitFor();
  await captureScreen(page, 'orders/board');
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: 'Ready' }).click();
  await page.getByRole('button', { name: 'Call' }).waitFor();
  await page.getByText('Pork dumplings').click();
  await page.getByRole('button', { name: 'Call number' }).waitFor();
  await captureScreen(page, 'orders/detail');
  await page.getByRole('button', { name: 'Record payment' }).click();
  await page.getByRole('radio', { name: '$40' }).click();
  await captureScreen(page, 'orders/payment');
});
