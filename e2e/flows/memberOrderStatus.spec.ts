import { advanceOrder, createPendingOrder } from '../support/factories';
import { expect, test } from '../support/fixtures';

test('a member cancels a pending order', async ({ request, openMemberPage }) => {
  const { store, memberClient, order } = await createPendingOrder(request);
  const page = await openMemberPage(store, memberClient, `/orders/${order.id}`);

  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click();

  await expect(page.getByRole('heading', { name: 'Cancelled' })).toBeVisible();
});

test('an accepted order has no Cancel button', async ({ request, openMemberPage }) => {
  const { ownerClient, store, memberClient, order } = await createPendingOrder(request);
  const page = await openMemberPage(store, memberClient, `/orders/${order.id}`);

  await advanceOrder(ownerClient, order, 'accepted');

  await expect(page.getByRole('heading', { name: 'Preparing' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel order' })).toBeHidden();
});

test('a rejected order shows the reason', async ({ request, openMemberPage }) => {
  const { ownerClient, store, memberClient, order } = await createPendingOrder(request);
  const page = await openMemberPage(store, memberClient, `/orders/${order.id}`);

  await ownerClient.callOperation('updateOrderStatus', {
    params: { orderId: order.id },
    body: { status: 'rejected', expectedStatus: 'pending', reason: 'The steamer is broken' },
  });

  await expect(page.getByText('The steamer is broken')).toBeVisible();
});

test('the page plays a three-note chime when the order becomes ready', async ({ request, openMemberPage }) => {
  const { ownerClient, store, memberClient, order } = await createPendingOrder(request);
  const page = await openMemberPage(store, memberClient, `/orders/${order.id}`);
  await page.getByRole('heading', { name: 'Placed' }).click();
  await page.evaluate(() => {
    const { start } = OscillatorNode.prototype;
    window.startedOscillatorCount = 0;
    OscillatorNode.prototype.start = function (startTime) {
      window.startedOscillatorCount += 1;
      start.call(this, startTime);
    };
  });

  await advanceOrder(ownerClient, order, 'accepted', 'ready');

  await expect.poll(() => page.evaluate(() => window.startedOscillatorCount)).toBe(3);
});
