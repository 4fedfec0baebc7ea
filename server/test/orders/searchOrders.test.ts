import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { members, orderLines, orders } from '../../src/database/schema/index.js';
import { createStore, generatePhone, registerMember } from '../support/factories.js';
import { createManualOrder, createPendingOrder, submitOrder } from '../support/orderFactories.js';
import { clock, database } from '../support/testServer.js';

const TUESDAY_NOON = '2027-02-02T12:00:00-05:00';

async function searchOrders(staffClient, query) {
  return (await staffClient.callOperation('searchOrders', { query })).entries;
}

it('finds a number on every date, newest first', async () => {
  const fixture = await createPendingOrder();
  await createManualOrder(fixture);
  clock.setTime(TUESDAY_NOON);
  await createManualOrder(fixture);

  expect(await searchOrders(fixture.ownerClient, { text: '001' })).toMatchObject([
    { number: 1, businessDate: '2027-02-02' },
    { number: 1, businessDate: '2027-02-01' },
  ]);
});

it("finds part of a member's name whatever its letter case and diacritics", async () => {
  const fixture = await createPendingOrder();
  await submitOrder({ ...fixture, ...(await registerMember(fixture.store, { name: 'Zoë Lind' })) });

  expect(await searchOrders(fixture.ownerClient, { text: 'ZOE' })).toMatchObject([{ memberName: 'Zoë Lind' }]);
});

it('matches % literally', async () => {
  const { ownerClient } = await createPendingOrder();

  expect(await searchOrders(ownerClient, { text: '%' })).toEqual([]);
});

it('finds nothing for a number beyond the integer range', async () => {
  const { ownerClient } = await createPendingOrder();

  expect(await searchOrders(ownerClient, { text: '99999999999' })).toEqual([]);
});

it('filters by memberId', async () => {
  const fixture = await createPendingOrder();
  await createManualOrder(fixture);

  expect(await searchOrders(fixture.ownerClient, { memberId: fixture.member.id })).toMatchObject([{ number: 1 }]);
});

it("responds 404 to another store's memberId", async () => {
  const { member } = await createPendingOrder();
  const { ownerClient } = await createStore();

  expect((await ownerClient.sendRequest('searchOrders', { query: { memberId: member.id } })).status).toBe(404);
});

it('finds a number that is typed in full-width digits', async () => {
  const { ownerClient } = await createPendingOrder();

  expect(await searchOrders(ownerClient, { text: '００１' })).toMatchObject([{ number: 1 }]);
});

it('finds the orders of a name that more than 500 members with orders share', async () => {
  const { ownerClient, member, order } = await createPendingOrder();
  const [storedOrder] = await database.select().from(orders).where(eq(orders.id, order.id));
  const [storedLine] = await database.select().from(orderLines).where(eq(orderLines.orderId, order.id));
  const ids = Array.from({ length: 501 }, () => randomUUID());
  await database.insert(members).values(ids.map((id) => ({ ...member, id, name: 'Teo Varn', phone: generatePhone() })));
  await database
    .insert(orders)
    .values(ids.map((id, index) => ({ ...storedOrder, id, memberId: id, number: index + 2 })));
  await database.insert(orderLines).values(ids.map((orderId) => ({ ...storedLine, orderId })));

  expect(await searchOrders(ownerClient, { text: 'varn', offset: 500 })).toMatchObject([{ number: 2 }]);
});
