import type { AppContext } from '../../context.js';
import type { AnnouncementRow, StoreRow } from '../../database/schema/index.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { toPage, type Page } from '../../http/pagination.js';
import { isStoreMember } from '../members/members.repository.js';
import { countRecipients, createBroadcast, pushAndSaveCount, type Broadcast } from '../notifications/notifyMembers.js';
import { lockStore } from '../stores/stores.repository.js';
import {
  clearPinnedAnnouncement,
  deleteAnnouncementRow,
  getAnnouncement,
  insertAnnouncement,
  listAnnouncementPage,
  lockAnnouncement,
  updateAnnouncement,
  updatePushCount,
} from './announcements.repository.js';
import type { Announcement, AnnouncementInput } from './announcements.schemas.js';
import { deleteInboxCopies, toInboxContent, updateInboxCopies } from './inboxCopies.repository.js';

function toAnnouncement(announcement: AnnouncementRow): Announcement {
  const { id, text, pinned, createdAt, sentAt, recipientCount, pushCount } = announcement;
  return { id, text, pinned, createdAt, sentAt, recipientCount, pushCount };
}

async function pinAnnouncement(
  transaction: Transaction,
  storeId: string,
  announcementId: string,
): Promise<AnnouncementRow> {
  // Without the lock, concurrent requests would violate the unique index on the pinned announcement.
  await lockStore(transaction, storeId);
  await clearPinnedAnnouncement(transaction, storeId);
  return updateAnnouncement(transaction, storeId, announcementId, { pinned: true });
}

async function deliverAnnouncement(
  context: AppContext,
  transaction: Transaction,
  store: StoreRow,
  announcementId: string,
): Promise<Broadcast> {
  const announcement = await lockAnnouncement(transaction, store.id, announcementId);
  if (announcement.sentAt) {
    throw new DomainError(
      'ANNOUNCEMENT_ALREADY_SENT',
      `announcement ${announcementId} was sent at ${announcement.sentAt.toISOString()}`,
    );
  }
  const broadcast = await createBroadcast(
    context,
    transaction,
    store,
    isStoreMember(store.id),
    toInboxContent(announcement),
  );
  await updateAnnouncement(transaction, store.id, announcementId, {
    sentAt: context.clock.now(),
    recipientCount: countRecipients(broadcast),
  });
  return broadcast;
}

/** `broadcast` is undefined if the request delivered nothing, as when it is a repeat. */
async function pushAndGetAnnouncement(
  context: AppContext,
  storeId: string,
  announcementId: string,
  broadcast: Broadcast | undefined,
): Promise<Announcement> {
  if (broadcast) {
    await pushAndSaveCount(context, broadcast, (pushCount) =>
      updatePushCount(context.database, announcementId, pushCount),
    );
  }
  return toAnnouncement(await getAnnouncement(context.database, storeId, announcementId));
}

export async function listAnnouncements(
  context: AppContext,
  { store }: StaffCaller,
  offset: number,
): Promise<Page<Announcement>> {
  const announcements = await listAnnouncementPage(context.database, store.id, offset);
  return toPage(announcements.map(toAnnouncement), offset);
}

export async function createAnnouncement(
  context: AppContext,
  { store }: StaffCaller,
  { text, pinned, send }: AnnouncementInput,
  idempotencyScope: IdempotencyScope,
): Promise<Announcement> {
  let broadcast: Broadcast | undefined;
  const announcementId = await runIdempotent(context, idempotencyScope, async (transaction, id) => {
    await insertAnnouncement(transaction, {
      id,
      storeId: store.id,
      text,
      pinned: false,
      createdAt: context.clock.now(),
    });
    if (send) {
      broadcast = await deliverAnnouncement(context, transaction, store, id);
    }
    // Pinning locks the store's row until commit, so it follows the slow bulk delivery.
    if (pinned) {
      await pinAnnouncement(transaction, store.id, id);
    }
  });
  return pushAndGetAnnouncement(context, store.id, announcementId, broadcast);
}

export async function sendAnnouncement(
  context: AppContext,
  { store }: StaffCaller,
  announcementId: string,
  idempotencyScope: IdempotencyScope,
): Promise<Announcement> {
  let broadcast: Broadcast | undefined;
  await runIdempotent(context, idempotencyScope, async (transaction) => {
    broadcast = await deliverAnnouncement(context, transaction, store, announcementId);
  });
  return pushAndGetAnnouncement(context, store.id, announcementId, broadcast);
}

export async function setAnnouncementPinned(
  context: AppContext,
  { store }: StaffCaller,
  announcementId: string,
  pinned: boolean,
): Promise<Announcement> {
  const announcement = pinned
    ? await runTransaction(context.database, (transaction) => pinAnnouncement(transaction, store.id, announcementId))
    : await updateAnnouncement(context.database, store.id, announcementId, { pinned });
  return toAnnouncement(announcement);
}

export function updateAnnouncementText(
  context: AppContext,
  { store }: StaffCaller,
  announcementId: string,
  text: string,
): Promise<Announcement> {
  return runTransaction(context.database, async (transaction) => {
    const announcement = await lockAnnouncement(transaction, store.id, announcementId);
    if (announcement.sentAt) {
      await updateInboxCopies(transaction, announcement, text);
    }
    return toAnnouncement(await updateAnnouncement(transaction, store.id, announcementId, { text }));
  });
}

export function deleteAnnouncement(context: AppContext, { store }: StaffCaller, announcementId: string): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    const announcement = await lockAnnouncement(transaction, store.id, announcementId);
    if (announcement.sentAt) {
      await deleteInboxCopies(transaction, announcement);
    }
    await deleteAnnouncementRow(transaction, store.id, announcementId);
  });
}
