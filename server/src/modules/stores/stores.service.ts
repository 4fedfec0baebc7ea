import type { AppContext } from '../../context.js';
import { getCurrencyDigits } from '../../domain/money.js';
import { listOrderSlots } from '../../domain/openingHours.js';
import { PERMISSIONS } from '../../domain/permissions.js';
import { normalizePhone } from '../../domain/phone.js';
import { generateCode, UNAMBIGUOUS_CHARACTERS } from '../../domain/secrets.js';
import { getPauseEnd, type PauseDuration } from '../../domain/storePause.js';
import { validateOpeningHours } from '../../domain/validateOpeningHours.js';
import type { StaffCaller, UserCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { MAP_ARCHIVE_URL_PATH } from '../../http/webRouter.js';
import { findPinnedAnnouncement } from '../announcements/announcements.repository.js';
import { insertRole } from '../roles/roles.repository.js';
import { insertStaff } from '../staff/staff.repository.js';
import { rethrowAsStoreConflict } from '../staff/staff.service.js';
import { generateDisplayToken } from './displayLink.js';
import { toPublicStore, toStore } from './stores.mappers.js';
import * as storesRepository from './stores.repository.js';
import type { CreateStoreInput, CurrencyLock, SetupProgress, Store, Storefront } from './stores.schemas.js';

function generateSlug(storeName: string): string {
  const words =
    storeName
      .normalize('NFKD')
      .replace(/\p{Mark}/gu, '')
      .match(/[a-z0-9]{1,15}/gi) ?? [];
  return [...words.slice(0, 3), generateCode(8, UNAMBIGUOUS_CHARACTERS)].join('-').toLowerCase();
}

export async function createStore(
  context: AppContext,
  caller: UserCaller,
  { ownerName, ...setup }: CreateStoreInput,
  idempotencyScope: IdempotencyScope,
): Promise<Store> {
  validateOpeningHours(setup.openingHours);
  const createdAt = context.clock.now();
  const createdStoreId = await runIdempotent(context, idempotencyScope, async (transaction, storeId) => {
    await storesRepository.insertStore(transaction, {
      ...setup,
      id: storeId,
      slug: generateSlug(setup.name),
      phone: normalizePhone(setup.phone, setup.countryCode),
      currencyDigits: getCurrencyDigits(setup.currencyCode),
      modes: setup.coordinates ? ['pickup', 'delivery', 'dine_in'] : ['pickup', 'dine_in'],
      displayToken: generateDisplayToken(),
      createdAt,
    });
    const role = await insertRole(transaction, {
      storeId,
      name: 'Owner',
      permissions: [...PERMISSIONS],
      isOwner: true,
    });
    await insertStaff(transaction, {
      storeId,
      userId: caller.user.id,
      roleId: role.id,
      displayName: ownerName,
      createdAt,
    });
  }).catch(rethrowAsStoreConflict);
  return toStore(context, await storesRepository.getStoreById(context.database, createdStoreId));
}

export async function setStorePause(
  context: AppContext,
  { store }: StaffCaller,
  duration: PauseDuration | null,
): Promise<Store> {
  const pausedUntil = duration === null ? null : getPauseEnd(store, duration, context.clock.now());
  return toStore(context, await storesRepository.updateStore(context.database, store.id, { pausedUntil }));
}

export async function getCurrencyLock(context: AppContext, { store }: StaffCaller): Promise<CurrencyLock> {
  return { isLocked: await storesRepository.hasMoneyRecords(context.database, store.id) };
}

export async function getSetupProgress(context: AppContext, { store }: StaffCaller): Promise<SetupProgress> {
  const { hasItems, hasSelfRegisteredMembers } = await storesRepository.getStoreActivity(context.database, store.id);
  return { hasItems, hasSharedQr: store.qrSharedAt !== null || hasSelfRegisteredMembers };
}

export async function markQrShared(context: AppContext, { store }: StaffCaller): Promise<void> {
  await storesRepository.updateStore(context.database, store.id, { qrSharedAt: context.clock.now() });
}

export async function getStorefront(context: AppContext, storeSlug: string): Promise<Storefront> {
  const now = context.clock.now();
  const store = await storesRepository.getStoreBySlug(context.database, storeSlug);
  const announcement = await findPinnedAnnouncement(context.database, store.id);
  return {
    ...toPublicStore(store, now),
    orderSlots: listOrderSlots(store, now),
    pinnedAnnouncement: announcement?.text ?? null,
    mapArchiveUrl: context.configuration.mapArchivePath === undefined ? null : MAP_ARCHIVE_URL_PATH,
  };
}
