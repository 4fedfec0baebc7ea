import { expect, it } from 'vitest';
import { advanceOrder, createPendingOrder } from '../support/orderFactories.js';
import { clock } from '../support/testServer.js';

async function createPolledBoard() {
  const fixture = await createPendingOrder();
  const { headers } = await fixture.ownerClient.sendRequest('listOrders');
  return {
    ...fixture,
    pollBoard: (extraHeaders?) =>
      fixture.ownerClient.sendRequest('listOrders', { headers: { 'If-None-Match': headers.etag, ...extraHeaders } }),
  };
}

it('sends no body for a poll that finds no change', async () => {
  const { pollBoard } = await createPolledBoard();
  clock.advanceBy(10_000);

  expect(await pollBoard()).toMatchObject({ status: 304, text: '' });
});

it('responds 304 although the browser has added Cache-Control: no-cache', async () => {
  const { pollBoard } = await createPolledBoard();

  expect((await pollBoard({ 'Cache-Control': 'no-cache', Pragma: 'no-cache' })).status).toBe(304);
});

it('sends the board again after a status change', async () => {
  const { ownerClient, order, pollBoard } = await createPolledBoard();

  await advanceOrder(ownerClient, order, 'accepted');

  expect((await pollBoard()).body.orders).toMatchObject([{ status: 'accepted' }]);
});

it('sends the board again after a member is renamed', async () => {
  const { ownerClient, member, pollBoard } = await createPolledBoard();

  await ownerClient.callOperation('updateMember', { params: { memberId: member.id }, body: { name: 'Mara Varn' } });

  expect((await pollBoard()).body.orders).toMatchObject([{ memberName: 'Mara Varn' }]);
});
