import { eq } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { staff as staffTable } from '../../src/database/schema/index.js';
import { createStaff } from '../support/factories.js';
import { buildOrderInput, createOrderingStore } from '../support/orderFactories.js';
import { context, database, pushSender } from '../support/testServer.js';

/** Returns the pushes that a member's order sends to a staff member with `permissions` and `staffValues`. */
async function getPushesForOrder(permissions, staffValues = { active: true }) {
  const { store, memberClient, item } = await createOrderingStore();
  const { staff } = await createStaff(store, permissions);
  await database.update(staffTable).set(staffValues).where(eq(staffTable.id, staff.id));
  await memberClient.callOperation('createOrder', { body: buildOrderInput(item) });
  await context.backgroundTasks.waitUntilIdle();
  return pushSender.pushes.filter(({ token }) => token === staff.pushToken);
}

it("pushes a member's order to staff who manage orders", async () => {
  expect(await getPushesForOrder(['orders.manage'])).toMatchObject([
    { title: 'Harborne Noodle Bar', body: 'New order 001' },
  ]);
});

it("pushes in the staff member's language", async () => {
  expect(await getPushesForOrder(['orders.manage'], { language: 'es' })).toMatchObject([{ body: 'Nuevo pedido 001' }]);
});

it('does not push to staff without orders.manage', async () => {
  expect(await getPushesForOrder(['reports.view'])).toEqual([]);
});

it('does not push to deactivated staff', async () => {
  expect(await getPushesForOrder(['orders.manage'], { active: false })).toEqual([]);
});

it('creates the order when PushSender fails', async () => {
  const { memberClient, item } = await createOrderingStore();
  vi.spyOn(pushSender, 'send').mockRejectedValue(new Error('push service unavailable'));

  const response = await memberClient.sendRequest('createOrder', { body: buildOrderInput(item) });

  expect(response.status).toBe(200);
});
