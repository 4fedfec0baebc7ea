import type { AppContext } from '../../context.js';
import type { DiningTableRow, StoreRow } from '../../database/schema/index.js';
import { runTransaction, type Transaction } from '../../database/transaction.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { generateToken } from '../../domain/secrets.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { recordAudit } from '../audit/recordAudit.js';
import { getMemberPageUrl } from '../stores/stores.mappers.js';
import { getStoreBySlug, lockStore } from '../stores/stores.repository.js';
import * as diningTablesRepository from './diningTables.repository.js';
import type { DiningTable, DiningTableRange, PublicDiningTable } from './diningTables.schemas.js';

const MAX_DINING_TABLE_COUNT = 300;
const TOKEN_BYTE_COUNT = 12;

/** Sorts 2 before 10, and treats labels that differ only in letter case or leading zeros as equal. */
const labelCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'accent' });

function toDiningTable(context: AppContext, store: StoreRow, { id, label, token }: DiningTableRow): DiningTable {
  return { id, label, url: `${getMemberPageUrl(context, store)}?table=${token}` };
}

/** The store's row lock serializes the label and count checks. */
async function lockDiningTables(transaction: Transaction, storeId: string): Promise<DiningTableRow[]> {
  await lockStore(transaction, storeId);
  return diningTablesRepository.listDiningTables(transaction, storeId);
}

function isLabelInUse(diningTables: DiningTableRow[], label: string): boolean {
  return diningTables.some((diningTable) => labelCollator.compare(diningTable.label, label) === 0);
}

function requireUnusedLabel(diningTables: DiningTableRow[], label: string): void {
  if (isLabelInUse(diningTables, label)) {
    throw new DomainError('DINING_TABLE_LABEL_IN_USE', 'label is in use by another diningTable');
  }
}

function requireCountWithinLimit(diningTableCount: number): void {
  if (diningTableCount > MAX_DINING_TABLE_COUNT) {
    throw new DomainError(
      'DINING_TABLE_LIMIT_REACHED',
      `diningTableCount ${diningTableCount} exceeds maxCount ${MAX_DINING_TABLE_COUNT}`,
      { maxCount: MAX_DINING_TABLE_COUNT },
    );
  }
}

export async function listDiningTables(context: AppContext, { store }: StaffCaller): Promise<DiningTable[]> {
  const diningTables = await diningTablesRepository.listDiningTables(context.database, store.id);
  return diningTables
    .sort((first, second) => labelCollator.compare(first.label, second.label))
    .map((diningTable) => toDiningTable(context, store, diningTable));
}

export async function createDiningTable(
  context: AppContext,
  { store }: StaffCaller,
  label: string,
  idempotencyScope: IdempotencyScope,
): Promise<DiningTable> {
  const diningTableId = await runIdempotent(context, idempotencyScope, async (transaction, id) => {
    const diningTables = await lockDiningTables(transaction, store.id);
    requireUnusedLabel(diningTables, label);
    requireCountWithinLimit(diningTables.length + 1);
    await diningTablesRepository.insertDiningTables(transaction, [
      { id, storeId: store.id, label, token: generateToken(TOKEN_BYTE_COUNT), createdAt: context.clock.now() },
    ]);
  });
  return toDiningTable(
    context,
    store,
    await diningTablesRepository.getDiningTable(context.database, store.id, diningTableId),
  );
}

export async function createDiningTableRange(
  context: AppContext,
  { store }: StaffCaller,
  { firstNumber, lastNumber }: DiningTableRange,
  idempotencyScope: IdempotencyScope,
): Promise<void> {
  const rangeLength = lastNumber - firstNumber + 1;
  requireCountWithinLimit(rangeLength);
  const labels = Array.from({ length: rangeLength }, (_, index) => String(firstNumber + index));
  const createdAt = context.clock.now();
  await runIdempotent(context, idempotencyScope, async (transaction) => {
    const diningTables = await lockDiningTables(transaction, store.id);
    const newLabels = labels.filter((label) => !isLabelInUse(diningTables, label));
    requireCountWithinLimit(diningTables.length + newLabels.length);
    await diningTablesRepository.insertDiningTables(
      transaction,
      newLabels.map((label) => ({ storeId: store.id, label, token: generateToken(TOKEN_BYTE_COUNT), createdAt })),
    );
  });
}

export function renameDiningTable(
  context: AppContext,
  { store }: StaffCaller,
  diningTableId: string,
  label: string,
): Promise<DiningTable> {
  return runTransaction(context.database, async (transaction) => {
    const diningTables = await lockDiningTables(transaction, store.id);
    const diningTable = await diningTablesRepository.updateDiningTable(transaction, store.id, diningTableId, { label });
    requireUnusedLabel(
      diningTables.filter(({ id }) => id !== diningTableId),
      label,
    );
    return toDiningTable(context, store, diningTable);
  });
}

export async function deleteDiningTable(
  context: AppContext,
  { store }: StaffCaller,
  diningTableId: string,
): Promise<void> {
  await diningTablesRepository.updateDiningTable(context.database, store.id, diningTableId, {
    deletedAt: context.clock.now(),
  });
}

export function replaceDiningTableToken(
  context: AppContext,
  caller: StaffCaller,
  diningTableId: string,
): Promise<DiningTable> {
  return runTransaction(context.database, async (transaction) => {
    const store = await lockStore(transaction, caller.store.id);
    const diningTable = await diningTablesRepository.updateDiningTable(transaction, store.id, diningTableId, {
      token: generateToken(TOKEN_BYTE_COUNT),
    });
    await recordAudit(context, transaction, caller, { action: 'diningTable.tokenReplaced', targetId: diningTableId });
    return toDiningTable(context, store, diningTable);
  });
}

export async function getDiningTableByToken(
  context: AppContext,
  storeSlug: string,
  token: string,
): Promise<PublicDiningTable> {
  const store = await getStoreBySlug(context.database, storeSlug);
  const diningTable = await diningTablesRepository.findDiningTableByToken(context.database, store.id, token);
  if (!diningTable) {
    throw new DomainError('NOT_FOUND', 'diningTableToken is unknown or replaced');
  }
  return { label: diningTable.label };
}
