import type { AppContext } from '../../context.js';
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
  type ExistingMember,
  type ImportMetadata,
  type OpeningAmounts,
} from './imports.repository.js';
import type { ImportResult, MemberImportPreview } from './imports.schemas.js';
import { addIssue, sortIssueGroups, type Issue } from './parsing/issues.js';
import { SAMPLE_COUNT } from './parsing/limits.js';
import type { ImportedMember } from './parsing/parseMemberFile.js';
import type { ImportUpload } from './parsing/table.js';
import { withParsedFile } from './withParsedFile.js';

const MIN_ADDED_COUNT_TO_ANALYZE = 1000;
const AMOUNT_FIELDS = ['balance', 'points'] as const;

interface BatchChanges {
  newMembers: ImportedMember[];
  /** For existing members. */
  openingAmounts: OpeningAmounts[];
}

function listPhones(rows: ImportedMember[]): string[] {
  return rows.map(({ phone }) => phone);
}

function hasAmounts({ points, balance }: ImportedMember | OpeningAmounts): boolean {
  return points > 0 || balance > 0;
}

/** An existing member keeps their profile, and receives a balance or points only if they have no history of that kind. */
function planBatch(rows: ImportedMember[], existingMembers: ExistingMember[]): BatchChanges & { issues: Issue[] } {
  const membersByPhone = new Map(existingMembers.map((member) => [member.phone, member]));
  const newMembers: ImportedMember[] = [];
  const openingAmounts: OpeningAmounts[] = [];
  const issues: Issue[] = [];
  for (const row of rows) {
    const member = membersByPhone.get(row.phone);
    if (!member) {
      newMembers.push(row);
      continue;
    }
    const { id, hasHistory } = member;
    const amounts = { id, points: hasHistory.points ? 0 : row.points, balance: hasHistory.balance ? 0 : row.balance };
    const skippedFields = AMOUNT_FIELDS.filter(
      (field) => hasHistory[field] && row[field] > 0 && row[field] !== member[field],
    );
    const issueRow = { rowNumber: row.rowNumber, value: row.name };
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

async function writeBatch(
  transaction: Transaction,
  metadata: ImportMetadata,
  rows: ImportedMember[],
): Promise<BatchChanges> {
  const newPhones = await insertNewMembers(transaction, metadata, rows);
  const newMembers = rows.filter(({ phone }) => newPhones.has(phone));
  const existingRows = rows.filter((row) => !newPhones.has(row.phone) && hasAmounts(row));
  const planOpeningAmounts = async (): Promise<OpeningAmounts[]> =>
    planBatch(existingRows, await listMembersByPhone(transaction, metadata.storeId, listPhones(existingRows)))
      .openingAmounts;
  // Only members who would be credited are locked, so the others can order during the import.
  const memberIds = existingRows.length === 0 ? [] : (await planOpeningAmounts()).map(({ id }) => id);
  if (memberIds.length === 0) {
    return { newMembers, openingAmounts: [] };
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
  return { newMembers, openingAmounts };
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
      const rows: ImportedMember[] = JSON.parse(serializedBatch);
      const plan = planBatch(rows, await listMembersByPhone(context.database, store.id, listPhones(rows)));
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
        addToTotals(totals, await writeBatch(transaction, metadata, JSON.parse(serializedBatch)));
      }
      if (totals.addedCount >= MIN_ADDED_COUNT_TO_ANALYZE) {
        await analyzeMemberTables(transaction);
      }
      return totals;
    }),
  );
}
