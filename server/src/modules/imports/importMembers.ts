import type { AppContext } from '../../context.js';
import type { Executor } from '../../database/connection.js';
import type { Transaction } from '../../database/transaction.js';
import { getBusinessDate } from '../../domain/calendar.js';
import type { StaffCaller } from '../../http/callers.js';
import type { IdempotencyScope } from '../../http/idempotency.js';
import { signOutAllDevices } from '../memberAccount/memberDevices.repository.js';
import { commitImport, EMPTY_RESULT } from './commitImport.js';
import {
  addOpeningAmounts,
  analyzeMemberTables,
  discardCachedPlans,
  listMembersByPhone,
  insertNewMembers,
  lockMembers,
  type ImportMetadata,
  type OpeningAmounts,
} from './imports.repository.js';
import type { ImportResult, MemberImportPreview } from './imports.schemas.js';
import { createFingerprints, findFingerprints, insertFingerprints, type Fingerprints } from './memberFingerprints.js';
import { addIssue, sortIssueGroups, type Issue } from './parsing/issues.js';
import { SAMPLE_COUNT } from './parsing/limits.js';
import type { ImportedMember } from './parsing/parseMemberFile.js';
import { deserializeBatch, type SerializedBatch } from './parsing/SerializedList.js';
import type { ImportUpload } from './parsing/table.js';
import { withParsedFile } from './withParsedFile.js';

const MIN_ADDED_COUNT_TO_ANALYZE = 1000;
const AMOUNT_FIELDS = ['balance', 'points'] as const;

interface ImportRow extends ImportedMember {
  fingerprints: Fingerprints;
}

interface BatchChanges {
  newMembers: ImportedMember[];
  /** For existing members. */
  openingAmounts: OpeningAmounts[];
}

function readBatch(storeId: string, serializedBatch: SerializedBatch): ImportRow[] {
  return deserializeBatch<ImportedMember>(serializedBatch).map((member) => ({
    ...member,
    fingerprints: createFingerprints(storeId, member),
  }));
}

function listFingerprints(rows: ImportRow[]): string[] {
  return rows.flatMap((row) => [
    row.fingerprints.member,
    ...AMOUNT_FIELDS.filter((field) => row[field] > 0).map((field) => row.fingerprints[field]),
  ]);
}

function hasAmounts({ points, balance }: ImportedMember | OpeningAmounts): boolean {
  return points > 0 || balance > 0;
}

/**
 * An existing member keeps their profile, and receives a balance or points only if they have no history of that kind.
 * Nothing that has a known fingerprint is imported again.
 */
async function planBatch(
  executor: Executor,
  storeId: string,
  rows: ImportRow[],
): Promise<BatchChanges & { issues: Issue[] }> {
  // Members are read first, so that a concurrent deletion shows as either the member or their fingerprints.
  const existingMembers = await listMembersByPhone(
    executor,
    storeId,
    rows.map(({ phone }) => phone),
  );
  const knownFingerprints = await findFingerprints(executor, storeId, listFingerprints(rows));
  const membersByPhone = new Map(existingMembers.map((member) => [member.phone, member]));
  const newMembers: ImportedMember[] = [];
  const openingAmounts: OpeningAmounts[] = [];
  const issues: Issue[] = [];
  for (const { fingerprints, ...row } of rows) {
    const member = membersByPhone.get(row.phone);
    const issueRow = { rowNumber: row.rowNumber, value: row.name };
    if (!member) {
      if (knownFingerprints.has(fingerprints.member)) {
        issues.push({ ...issueRow, reason: 'former_member', field: null });
      } else {
        newMembers.push(row);
      }
      continue;
    }
    const excludedFields = AMOUNT_FIELDS.filter(
      (field) => member.hasHistory[field] || knownFingerprints.has(fingerprints[field]),
    );
    const amounts = {
      id: member.id,
      points: excludedFields.includes('points') ? 0 : row.points,
      balance: excludedFields.includes('balance') ? 0 : row.balance,
    };
    const skippedFields = excludedFields.filter((field) => row[field] > 0 && row[field] !== member[field]);
    skippedFields.forEach((field) => issues.push({ ...issueRow, reason: 'history_exists', field }));
    if (hasAmounts(amounts)) {
      openingAmounts.push(amounts);
    } else if (skippedFields.length === 0) {
      issues.push({ ...issueRow, reason: 'member_exists', field: null });
    }
  }
  return { newMembers, openingAmounts, issues };
}

function addToTotals(totals: ImportResult, { newMembers, openingAmounts }: BatchChanges): void {
  totals.addedCount += newMembers.length;
  totals.updatedCount += openingAmounts.length;
  for (const { points, balance } of [...newMembers, ...openingAmounts]) {
    totals.points += points;
    totals.balance += balance;
  }
}

async function creditExistingMembers(
  transaction: Transaction,
  metadata: ImportMetadata,
  rows: ImportRow[],
): Promise<OpeningAmounts[]> {
  const planOpeningAmounts = async (): Promise<OpeningAmounts[]> =>
    (await planBatch(transaction, metadata.storeId, rows)).openingAmounts;
  // Only members who would be credited are locked, so the others can order during the import.
  const memberIds = rows.length === 0 ? [] : (await planOpeningAmounts()).map(({ id }) => id);
  if (memberIds.length === 0) {
    return [];
  }
  await lockMembers(transaction, memberIds);
  // The second plan sees any top-up that the lock waited for. History is append-only, so it adds no member.
  const openingAmounts = await planOpeningAmounts();
  await addOpeningAmounts(transaction, metadata, openingAmounts);
  // Someone else may have registered the phone first, and must not gain access to the balance.
  await signOutAllDevices(
    transaction,
    openingAmounts.filter(({ balance }) => balance > 0).map(({ id }) => id),
  );
  return openingAmounts;
}

async function writeBatch(
  transaction: Transaction,
  metadata: ImportMetadata,
  rows: ImportRow[],
): Promise<BatchChanges> {
  const { newMembers } = await planBatch(transaction, metadata.storeId, rows);
  // A phone that has registered since the plan is not inserted, and is credited like any existing member.
  const insertedPhones = await insertNewMembers(transaction, metadata, newMembers);
  const openingAmounts = await creditExistingMembers(
    transaction,
    metadata,
    rows.filter((row) => !insertedPhones.has(row.phone) && hasAmounts(row)),
  );
  await insertFingerprints(transaction, metadata.storeId, listFingerprints(rows));
  return { newMembers: newMembers.filter(({ phone }) => insertedPhones.has(phone)), openingAmounts };
}

export function previewMemberImport(
  context: AppContext,
  { store }: StaffCaller,
  upload: ImportUpload,
): Promise<MemberImportPreview> {
  return withParsedFile('members', upload, store, async ({ layout, issueGroups, serializedBatches }) => {
    const totals = { ...EMPTY_RESULT };
    const sampleMembers: ImportedMember[] = [];
    for (const serializedBatch of serializedBatches) {
      const plan = await planBatch(context.database, store.id, readBatch(store.id, serializedBatch));
      addToTotals(totals, plan);
      plan.issues.forEach((issue) => addIssue(issueGroups, issue));
      sampleMembers.push(...plan.newMembers.slice(0, SAMPLE_COUNT - sampleMembers.length));
    }
    const skippedRowCount = layout.rowCount - totals.addedCount - totals.updatedCount;
    return { ...totals, layout, skippedRowCount, issueGroups: sortIssueGroups(issueGroups), sampleMembers };
  });
}

export function importMembers(
  context: AppContext,
  caller: StaffCaller,
  upload: ImportUpload,
  idempotencyScope: IdempotencyScope,
): Promise<ImportResult> {
  const { store, staff } = caller;
  return withParsedFile('members', upload, store, ({ serializedBatches }) =>
    commitImport(context, caller, 'store.membersImported', idempotencyScope, async (transaction) => {
      await discardCachedPlans(transaction);
      const now = context.clock.now();
      const metadata = {
        storeId: store.id,
        staffId: staff.id,
        language: upload.language,
        businessDate: getBusinessDate(now, store),
        now,
      };
      const totals = { ...EMPTY_RESULT };
      for (const serializedBatch of serializedBatches) {
        addToTotals(totals, await writeBatch(transaction, metadata, readBatch(store.id, serializedBatch)));
      }
      if (totals.addedCount >= MIN_ADDED_COUNT_TO_ANALYZE) {
        await analyzeMemberTables(transaction);
      }
      return totals;
    }),
  );
}
