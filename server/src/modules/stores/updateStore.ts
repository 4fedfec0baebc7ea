import { isDeepStrictEqual } from 'node:util';
import type { AppContext } from '../../context.js';
import type { StoreRow } from '../../database/schema/index.js';
import { runTransaction } from '../../database/transaction.js';
import type { AuditValues } from '../../domain/audit.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { getCurrencyDigits } from '../../domain/money.js';
import { ORDER_MODES } from '../../domain/orderStatus.js';
import { normalizePhone } from '../../domain/phone.js';
import { validateOpeningHours } from '../../domain/validateOpeningHours.js';
import type { StaffCaller } from '../../http/callers.js';
import { recordAudit } from '../audit/recordAudit.js';
import { toAuditValues, toStore } from './stores.mappers.js';
import * as storesRepository from './stores.repository.js';
import type { Store, StoreChanges } from './stores.schemas.js';

function applyChanges(store: StoreRow, changes: StoreChanges): StoreRow {
  const newStore = { ...store, ...changes };
  if (changes.phone !== undefined) {
    newStore.phone = normalizePhone(changes.phone, newStore.countryCode);
  }
  if (changes.modes) {
    newStore.modes = ORDER_MODES.filter((mode) => newStore.modes.includes(mode));
  }
  if (changes.closedDates) {
    newStore.closedDates = [...new Set(changes.closedDates)].sort();
  }
  if (newStore.currencyCode !== store.currencyCode) {
    newStore.currencyDigits = getCurrencyDigits(newStore.currencyCode);
  }
  return newStore;
}

function pickChangedValues(values: AuditValues, otherValues: AuditValues): AuditValues {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isDeepStrictEqual(value, otherValues[name])),
  );
}

export async function updateStore(context: AppContext, caller: StaffCaller, changes: StoreChanges): Promise<Store> {
  if (changes.openingHours) {
    validateOpeningHours(changes.openingHours);
  }
  const updatedStore = await runTransaction(context.database, async (transaction) => {
    // FOR UPDATE also waits for uncommitted inserts that reference the store, so the currency check sees them.
    const lockStrength = changes.currencyCode === undefined ? 'no key update' : 'update';
    const store = await storesRepository.lockStore(transaction, caller.store.id, lockStrength);
    const newStore = applyChanges(store, changes);
    if (newStore.modes.includes('delivery') && newStore.coordinates === null) {
      throw new DomainError('STORE_COORDINATES_REQUIRED', 'modes includes delivery but coordinates is null');
    }
    if (
      newStore.currencyCode !== store.currencyCode &&
      (await storesRepository.hasMoneyRecords(transaction, store.id))
    ) {
      throw new DomainError(
        'CURRENCY_LOCKED',
        `currencyCode ${store.currencyCode} is locked by an order, ledger entry or balance transaction`,
      );
    }
    const oldValues = pickChangedValues(toAuditValues(store), toAuditValues(newStore));
    const newValues = pickChangedValues(toAuditValues(newStore), toAuditValues(store));
    if (Object.keys(newValues).length === 0) {
      return store;
    }
    await recordAudit(context, transaction, caller, {
      action: 'store.updated',
      targetId: store.id,
      oldValues,
      newValues,
    });
    return storesRepository.updateStore(transaction, store.id, newStore);
  });
  return toStore(context, updatedStore);
}
