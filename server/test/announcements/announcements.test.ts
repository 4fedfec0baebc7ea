import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { notifications } from '../../src/database/schema/index.js';
import { createClient } from '../support/factories.js';
import { createAnnouncement, createMarketingStore, listInboxContents } from '../support/marketingFactories.js';
import { context, database, pushSender } from '../support/testServer.js';

async function getPinnedText(store) {
  return (await createClient().callOperation('getStorefront', { params: { storeSlug: store.slug } }))
    .pinnedAnnouncement;
}

function setPinned(staffClient, announcement, pinned) {
  return staffClient.sendRequest('setAnnouncementPinned', {
    params: { announcementId: announcement.id },
    body: { pinned },
  });
}

function updateText(staffClient, announcement, text) {
  return staffClient.sendRequest('updateAnnouncementText', {
    params: { announcementId: announcement.id },
    body: { text },
  });
}

function deleteAnnouncement(staffClient, announcement) {
  return staffClient.sendRequest('deleteAnnouncement', { params: { announcementId: announcement.id } });
}

async function listInboxTexts(memberClient) {
  return (await listInboxContents(memberClient)).map((content) => content.text);
}

function storeInboxWithoutAnnouncementId(member) {
  return database
    .update(notifications)
    .set({ content: { type: 'announcement', text: 'Noodles are back' } })
    .where(eq(notifications.memberId, member.id));
}

it.each([
  [200, 300],
  [400, 301],
])('responds %i to a text of %i characters', async (expectedStatus, length) => {
  const { ownerClient } = await createMarketingStore();

  const response = await ownerClient.sendRequest('createAnnouncement', {
    body: { text: 'a'.repeat(length), pinned: false, send: true },
  });

  expect(response.status).toBe(expectedStatus);
});

it("pushes the text under the store's name", async () => {
  const { ownerClient } = await createMarketingStore();

  await createAnnouncement(ownerClient);

  expect(pushSender.pushes).toMatchObject([{ title: 'Harborne Noodle Bar', body: 'Noodles are back' }]);
});

it('reaches the inbox once when the request is repeated with its Idempotency-Key', async () => {
  const { ownerClient, memberClient } = await createMarketingStore();
  await createAnnouncement(ownerClient, {}, { idempotencyKey: 'key-1' });

  await createAnnouncement(ownerClient, {}, { idempotencyKey: 'key-1' });

  expect(await listInboxContents(memberClient)).toMatchObject([{ type: 'announcement', text: 'Noodles are back' }]);
});

it('reaches the inbox when the PushSender throws', async () => {
  const { ownerClient } = await createMarketingStore();
  vi.spyOn(pushSender, 'send').mockRejectedValue(new Error('connection refused'));

  expect(await createAnnouncement(ownerClient)).toMatchObject({ recipientCount: 1, pushCount: 0 });
});

it('saves the pushCount of a PushSender that responds after the request', async () => {
  const { ownerClient } = await createMarketingStore();
  let resolvePush;
  vi.spyOn(pushSender, 'send').mockReturnValue(new Promise((resolve) => (resolvePush = resolve)));
  await createAnnouncement(ownerClient);

  resolvePush([{ token: 'token-1', success: true }]);
  await context.backgroundTasks.waitUntilIdle();

  expect((await ownerClient.callOperation('listAnnouncements')).entries).toMatchObject([{ pushCount: 1 }]);
});

it('notifies nobody when send is false', async () => {
  const { ownerClient, memberClient } = await createMarketingStore();

  await createAnnouncement(ownerClient, { pinned: true, send: false });

  expect(await listInboxContents(memberClient)).toEqual([]);
});

it('accepts one of two concurrent requests to send an unsent announcement', async () => {
  const { ownerClient } = await createMarketingStore();
  const announcement = await createAnnouncement(ownerClient, { send: false });
  const sendRequest = () =>
    ownerClient.sendRequest('sendAnnouncement', { params: { announcementId: announcement.id } });

  const responses = await Promise.all([sendRequest(), sendRequest()]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

it('replaces the pinned announcement on the storefront', async () => {
  const { ownerClient, store } = await createMarketingStore();
  await createAnnouncement(ownerClient, { pinned: true });

  await createAnnouncement(ownerClient, { text: 'Closed on Monday', pinned: true });

  expect(await getPinnedText(store)).toBe('Closed on Monday');
});

it('removes an unpinned announcement from the storefront', async () => {
  const { ownerClient, store } = await createMarketingStore();

  await setPinned(ownerClient, await createAnnouncement(ownerClient, { pinned: true }), false);

  expect(await getPinnedText(store)).toBeNull();
});

it('leaves one announcement pinned after two concurrent pins', async () => {
  const { ownerClient } = await createMarketingStore();

  await Promise.all([
    createAnnouncement(ownerClient, { pinned: true }),
    createAnnouncement(ownerClient, { pinned: true }),
  ]);

  expect((await ownerClient.callOperation('listAnnouncements')).entries).toMatchObject([
    { pinned: true },
    { pinned: false },
  ]);
});

it("responds 404 to a pin of another store's announcement", async () => {
  const announcement = await createAnnouncement((await createMarketingStore()).ownerClient);
  const { ownerClient } = await createMarketingStore();

  expect((await setPinned(ownerClient, announcement, true)).status).toBe(404);
});

describe('updateAnnouncementText', () => {
  it('corrects the inbox copy of that announcement only', async () => {
    const { ownerClient, memberClient } = await createMarketingStore();
    const announcement = await createAnnouncement(ownerClient);
    await createAnnouncement(ownerClient);

    await updateText(ownerClient, announcement, 'Dumplings are back');

    expect(await listInboxTexts(memberClient)).toEqual(['Noodles are back', 'Dumplings are back']);
  });

  it('corrects a copy that was stored without an announcementId', async () => {
    const { ownerClient, member, memberClient } = await createMarketingStore();
    const announcement = await createAnnouncement(ownerClient);
    await storeInboxWithoutAnnouncementId(member);

    await updateText(ownerClient, announcement, 'Dumplings are back');

    expect(await listInboxTexts(memberClient)).toEqual(['Dumplings are back']);
  });

  it('corrects the pinned text on the storefront', async () => {
    const { ownerClient, store } = await createMarketingStore();

    await updateText(ownerClient, await createAnnouncement(ownerClient, { pinned: true }), 'Dumplings are back');

    expect(await getPinnedText(store)).toBe('Dumplings are back');
  });

  it('sends no second push', async () => {
    const { ownerClient } = await createMarketingStore();

    await updateText(ownerClient, await createAnnouncement(ownerClient), 'Dumplings are back');
    await context.backgroundTasks.waitUntilIdle();

    expect(pushSender.pushes).toMatchObject([{ body: 'Noodles are back' }]);
  });

  it('leaves the new text in the inbox after a concurrent sendAnnouncement', async () => {
    const { ownerClient, memberClient } = await createMarketingStore();
    const announcement = await createAnnouncement(ownerClient, { send: false });

    await Promise.all([
      ownerClient.callOperation('sendAnnouncement', { params: { announcementId: announcement.id } }),
      updateText(ownerClient, announcement, 'Dumplings are back'),
    ]);

    expect(await listInboxTexts(memberClient)).toEqual(['Dumplings are back']);
  });
});

describe('deleteAnnouncement', () => {
  it('removes the announcement from the list', async () => {
    const { ownerClient } = await createMarketingStore();

    await deleteAnnouncement(ownerClient, await createAnnouncement(ownerClient));

    expect((await ownerClient.callOperation('listAnnouncements')).entries).toEqual([]);
  });

  it('removes the inbox copy of that announcement only', async () => {
    const { ownerClient, memberClient } = await createMarketingStore();
    await createAnnouncement(ownerClient, { text: 'Closed on Monday' });

    await deleteAnnouncement(ownerClient, await createAnnouncement(ownerClient));

    expect(await listInboxTexts(memberClient)).toEqual(['Closed on Monday']);
  });

  it("keeps another store's copy with the same text and no announcementId", async () => {
    const otherStore = await createMarketingStore();
    await createAnnouncement(otherStore.ownerClient);
    await storeInboxWithoutAnnouncementId(otherStore.member);
    const { ownerClient } = await createMarketingStore();

    await deleteAnnouncement(ownerClient, await createAnnouncement(ownerClient));

    expect(await listInboxTexts(otherStore.memberClient)).toEqual(['Noodles are back']);
  });

  it('removes the pinned text from the storefront', async () => {
    const { ownerClient, store } = await createMarketingStore();

    await deleteAnnouncement(ownerClient, await createAnnouncement(ownerClient, { pinned: true }));

    expect(await getPinnedText(store)).toBeNull();
  });
});
