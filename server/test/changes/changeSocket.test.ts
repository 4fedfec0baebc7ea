import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApp } from '../../src/app.js';
import { LISTENER_APPLICATION_NAME } from '../../src/modules/changes/changeListener.js';
import { publishChange } from '../../src/modules/changes/publishChange.js';
import { getStoreById } from '../../src/modules/stores/stores.repository.js';
import { startHttpServer } from '../../src/server.js';
import { openChangeSocket, subscribeToChanges } from '../support/changeSockets.js';
import { createStore, registerMember, signIn } from '../support/factories.js';
import { createAnnouncement, createMarketingStore } from '../support/marketingFactories.js';
import { advanceOrder, buildOrderInput, createOrderingStore, createPendingOrder } from '../support/orderFactories.js';
import { context, database } from '../support/testServer.js';

async function publishInOrder(...events) {
  for (const event of events) {
    publishChange(context, event);
    await context.backgroundTasks.waitUntilIdle();
  }
}

afterEach(() => {
  vi.useRealTimers();
});

describe('delivery', () => {
  it("notifies staff on another server of a member's order", async () => {
    const { ownerClient, memberClient, item } = await createOrderingStore();
    const secondServer = await startHttpServer(context, createApp(context));
    onTestFinished(() => secondServer.stop());
    const connection = await subscribeToChanges(
      { type: 'staff', token: ownerClient.token },
      `http://127.0.0.1:${secondServer.port}`,
    );

    await memberClient.callOperation('createOrder', { body: buildOrderInput(item) });

    expect(await connection.readTagsUntil('Orders')).toContain('Orders');
  });

  it('notifies a member that their order changed', async () => {
    const { ownerClient, memberClient, order } = await createPendingOrder();
    const connection = await subscribeToChanges({ type: 'member', token: memberClient.token });

    await advanceOrder(ownerClient, order, 'accepted');

    expect(await connection.readTagsUntil('Orders')).toContain('Orders');
  });

  it('notifies a member when an announcement is pinned', async () => {
    const { ownerClient, memberClient } = await createMarketingStore();
    const connection = await subscribeToChanges({ type: 'member', token: memberClient.token });

    await createAnnouncement(ownerClient, { pinned: true });

    expect(await connection.readMessage()).toEqual({ type: 'change', tags: ['Store'] });
  });

  it('notifies staff when an invite is redeemed', async () => {
    const { ownerClient } = await createStore();
    const [role] = await ownerClient.callOperation('listRoles');
    const { code } = await ownerClient.callOperation('createInvite', { body: { roleId: role.id } });
    const connection = await subscribeToChanges({ type: 'staff', token: ownerClient.token });

    await (await signIn()).callOperation('redeemInvite', { body: { code, displayName: 'Kit Marsh' } });

    expect(await connection.readMessage()).toEqual({ type: 'change', tags: ['Staff', 'Audit'] });
  });

  it("sends staff nothing about another store's changes", async () => {
    const { ownerClient, store } = await createStore();
    const { store: otherStore } = await createStore();
    const connection = await subscribeToChanges({ type: 'staff', token: ownerClient.token });

    await publishInOrder({ storeId: otherStore.id, tags: ['Ledger'] }, { storeId: store.id, tags: ['Audit'] });

    expect(await connection.readTagsUntil('Audit')).not.toContain('Ledger');
  });

  it("sends a member neither the staff's nor another member's changes", async () => {
    const { store } = await createStore();
    const { memberClient } = await registerMember(store);
    const { member: otherMember } = await registerMember(store);
    const connection = await subscribeToChanges({ type: 'member', token: memberClient.token });

    await publishInOrder(
      { storeId: store.id, memberId: otherMember.id, tags: ['Notifications'] },
      { storeId: store.id, tags: ['Orders', 'Menu'] },
    );

    expect(await connection.readTagsUntil('Menu')).toEqual(['Menu']);
  });

  it('sends a number display only the tags that it shows', async () => {
    const { store } = await createStore();
    const { displayToken } = await getStoreById(database, store.id);
    const connection = await subscribeToChanges({ type: 'display', token: displayToken, storeSlug: store.slug });

    await publishInOrder({ storeId: store.id, tags: ['Ledger', 'Orders'] });

    expect(await connection.readMessage()).toEqual({ type: 'change', tags: ['Orders'] });
  });
});

describe('authentication', () => {
  it.each([
    ['an unknown staff token', '{"type":"staff","token":"unknown"}'],
    ['an unknown display token', '{"type":"display","token":"unknown","storeSlug":"unknown"}'],
    ['a message that is not JSON', 'token'],
  ])('closes with 4401 after %s', async (_description, message) => {
    const { socket, closeCode } = await openChangeSocket();

    socket.send(message);

    expect(await closeCode).toBe(4401);
  });

  it('refuses a member token as staff credentials', async () => {
    const { memberClient } = await createOrderingStore();
    const { socket, closeCode } = await openChangeSocket();

    socket.send(JSON.stringify({ type: 'staff', token: memberClient.token }));

    expect(await closeCode).toBe(4401);
  });

  it('closes with 1009 after a message above 1 kB', async () => {
    const { socket, closeCode } = await openChangeSocket();

    socket.send('x'.repeat(2000));

    expect(await closeCode).toBe(1009);
  });

  it('closes with 4408 when no credentials arrive in 10 s', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
    const { closeCode } = await openChangeSocket();

    vi.advanceTimersByTime(10_000);

    expect(await closeCode).toBe(4408);
  });
});

describe('heartbeat', () => {
  async function subscribeWithFakeIntervals() {
    const { ownerClient } = await createStore();
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'], shouldClearNativeTimers: true });
    return { ownerClient, ...(await subscribeToChanges({ type: 'staff', token: ownerClient.token })) };
  }

  it('is sent every 25 s', async () => {
    const { readMessage } = await subscribeWithFakeIntervals();

    vi.advanceTimersByTime(25_000);

    expect(await readMessage()).toEqual({ type: 'heartbeat', tags: [] });
  });

  it('closes the socket of a session that has signed out', async () => {
    const { ownerClient, closeCode } = await subscribeWithFakeIntervals();
    await ownerClient.callOperation('signOut');

    vi.advanceTimersByTime(25_000);

    expect(await closeCode).toBe(4401);
  });

  it('terminates a socket that has not responded to the previous ping', async () => {
    const { closeCode } = await subscribeWithFakeIntervals();

    vi.advanceTimersByTime(50_000);

    expect(await closeCode).toBe(1006);
  });
});

it('invalidates every tag and resumes delivery after its database connection is terminated', async () => {
  const { ownerClient, store } = await createStore();
  const connection = await subscribeToChanges({ type: 'staff', token: ownerClient.token });

  await database.$client.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1',
    [LISTENER_APPLICATION_NAME],
  );
  await connection.readTagsUntil('Audit');
  await publishInOrder({ storeId: store.id, tags: ['Orders'] });

  expect(await connection.readMessage()).toEqual({ type: 'change', tags: ['Orders'] });
});

it('closes its sockets with 1001 when the server stops', async () => {
  const { ownerClient } = await createStore();
  const server = await startHttpServer(context, createApp(context));
  const { closeCode } = await subscribeToChanges(
    { type: 'staff', token: ownerClient.token },
    `http://127.0.0.1:${server.port}`,
  );

  await server.stop();

  expect(await closeCode).toBe(1001);
});
