import type { AppContext } from '../../context.js';
import { isUniqueViolation } from '../../database/queryHelpers.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { getCurrencyDigits } from '../../domain/money.js';
import { findOverlappingInterval, listOrderSlots, type OpeningInterval } from '../../domain/openingHours.js';
import { PERMISSIONS } from '../../domain/permissions.js';
import { normalizePhone } from '../../domain/phone.js';
import { generateCode, generateToken, UNAMBIGUOUS_CHARACTERS } from '../../domain/secrets.js';
import type { StaffCaller, UserCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { MAP_ARCHIVE_URL_PATH } from '../../http/webRouter.js';
import { findPinnedAnnouncement } from '../announcements/announcements.repository.js';
import { insertRole, insertStaff } from '../staff/staff.repository.js';
import { toPublicStore, toStore } from './stores.mappers.js';
import * as storesRepository from './stores.repository.js';
import type { CreateStoreInput, SetupProgress, Store, Storefront } from './stores.schemas.js';

function generateSlug(storeName: string): string {
  const words =
    storeName
      .normalize('NFKD')
      .replace(/\p{Mark}/gu, '')
      .match(/[a-z0-9]{1,15}/gi) ?? [];
  return [...words.slice(0, 3), generateCode(8, UNAMBIGUOUS_CHARACTERS)].join('-').toLowerCase();
}

export function validateOpeningHours(openingHours: OpeningInterval[]): void {
  const interval = findOverlappingInterval(openingHours);
  if (interval) {
    const { weekday, startTime } = interval;
    throw new DomainError('OPENING_HOURS_OVERLAP', `interval at ${startTime} on weekday ${weekday} overlaps another`, {
      weekday,
    });
  }
}

export async function createStore(
  context: AppContext,
  caller: UserCaller,
  { ownerName, ...setup }: CreateStoreInput,
  idempotencyScope: IdempotencyScope,
): Promise<Store> {
  validateOpeningHours(setup.openingHours);
  const createdAt = context.clock.now();
  try {
    const createdStoreId = await runIdempotent(context, idempotencyScope, async (transaction, storeId) => {
      await storesRepository.insertStore(transaction, {
        ...setup,
        id: storeId,
        slug: generateSlug(setup.name),
        phone: normalizePhone(setup.phone, setup.countryCode),
        currencyDigits: getCurrencyDigits(setup.currencyCode),
        modes: setup.coordinates ? ['pickup', 'delivery', 'dine_in'] : ['pickup', 'dine_in'],
        displayToken: generateToken(16),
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
    });
    return toStore(context, await storesRepository.getStoreById(context.database, createdStoreId));
  } catch (error) {
    if (isUniqueViolation(error, 'staff_active_user_unique')) {
      throw new DomainError('ALREADY_IN_STORE', `user ${caller.user.id} is already active in a store`);
    }
    throw error;
  }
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
