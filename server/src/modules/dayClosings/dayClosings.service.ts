import type { AppContext } from '../../context.js';
import { addDaysToDate, getBusinessDate } from '../../domain/calendar.js';
import type { DayTotals } from '../../domain/dayTotals.js';
import { DomainError } from '../../domain/errors/DomainError.js';
import { requireNotInFuture } from '../../domain/period.js';
import type { StaffCaller } from '../../http/callers.js';
import { runIdempotent, type IdempotencyScope } from '../../http/idempotency.js';
import { toPage, type Page } from '../../http/pagination.js';
import { recordAudit } from '../audit/recordAudit.js';
import {
  listDayClosingPage,
  listRecentDayClosings,
  getDayClosing,
  insertDayClosing,
} from './dayClosings.repository.js';
import type { DayClosing, DayClosingInput, DaySummary } from './dayClosings.schemas.js';
import { getDayTotals } from './getDayTotals.js';

type DayState = Pick<DaySummary, 'businessDate' | 'totals' | 'closing' | 'previousClosing'>;

function hasTransactions(totals: DayTotals): boolean {
  return totals.paymentTotalsByStaff.length > 0 || totals.cash.expenses > 0;
}

async function getDayState({ database }: AppContext, storeId: string, businessDate: string): Promise<DayState> {
  const closings = await listRecentDayClosings(database, storeId, businessDate);
  return {
    businessDate,
    totals: await getDayTotals(database, storeId, businessDate),
    closing: closings.find((closing) => closing.businessDate === businessDate) ?? null,
    previousClosing: closings.find((closing) => closing.businessDate < businessDate) ?? null,
  };
}

export async function getDaySummary(
  context: AppContext,
  { store }: StaffCaller,
  businessDate?: string,
): Promise<DaySummary> {
  const today = getBusinessDate(context.clock.now(), store);
  const yesterday = addDaysToDate(today, -1);
  const [requestedState, yesterdayState] = await Promise.all([
    getDayState(context, store.id, businessDate ?? today),
    getDayState(context, store.id, yesterday),
  ]);
  const yesterdayNeedsClosing = yesterdayState.closing === null && hasTransactions(yesterdayState.totals);
  const defaultsToYesterday =
    businessDate === undefined && yesterdayNeedsClosing && !hasTransactions(requestedState.totals);
  return { ...(defaultsToYesterday ? yesterdayState : requestedState), today, yesterday, yesterdayNeedsClosing };
}

export async function listDayClosings(
  context: AppContext,
  caller: StaffCaller,
  offset: number,
): Promise<Page<DayClosing>> {
  return toPage(await listDayClosingPage(context.database, caller.store.id, offset), offset);
}

export async function createDayClosing(
  context: AppContext,
  caller: StaffCaller,
  input: DayClosingInput,
  idempotencyScope: IdempotencyScope,
): Promise<DayClosing> {
  const { store, staff } = caller;
  const { businessDate, openingCash, countedCash, note = '' } = input;
  const dayClosingId = await runIdempotent(context, idempotencyScope, async (transaction, id) => {
    const closedAt = context.clock.now();
    requireNotInFuture(businessDate, getBusinessDate(closedAt, store));
    const totals = await getDayTotals(transaction, store.id, businessDate);
    const expectedCash = openingCash + totals.cash.net;
    const values = { businessDate, openingCash, expectedCash, countedCash };
    const isInserted = await insertDayClosing(transaction, {
      ...values,
      id,
      storeId: store.id,
      staffId: staff.id,
      totals,
      note,
      closedAt,
    });
    if (!isInserted) {
      throw new DomainError('DAY_ALREADY_CLOSED', `businessDate ${businessDate} already has a closing`);
    }
    if (expectedCash !== input.expectedCash) {
      throw new DomainError('EXPECTED_CASH_CHANGED', `expectedCash is ${expectedCash}, not ${input.expectedCash}`, {
        expectedCash,
      });
    }
    await recordAudit(context, transaction, caller, { action: 'dayClosing.created', targetId: id, newValues: values });
  });
  return getDayClosing(context.database, dayClosingId);
}
