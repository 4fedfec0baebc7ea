import type { AppContext } from '../../context.js';
import { getBusinessDate } from '../../domain/calendar.js';
import type { Language } from '../../domain/languages.js';
import { resolvePeriod, type PeriodQuery } from '../../domain/period.js';
import type { StaffCaller } from '../../http/callers.js';
import type { RawResponse } from '../../http/defineRoute.js';
import type { LedgerQuery } from '../ledger/ledger.schemas.js';
import { getMenuRows } from '../menu/menu.repository.js';
import { getReport } from '../reports/reports.service.js';
import { createExportFormat } from './exportFormat.js';
import { readLedgerBatches, readMemberBatches, readOrderBatches } from './exports.repository.js';
import { buildLedgerRows, buildMemberRows, buildMenuRows, buildOrderRows } from './recordRows.js';
import { buildReportRows } from './reportRows.js';

export async function exportMembers(
  { database }: AppContext,
  { store, role }: StaffCaller,
  language: Language,
): Promise<RawResponse> {
  const format = createExportFormat(store, language);
  return format.createResponse(
    'members',
    buildMemberRows(format, readMemberBatches(database, store.id), role.permissions),
  );
}

export async function exportMenu(
  { database }: AppContext,
  { store }: StaffCaller,
  language: Language,
): Promise<RawResponse> {
  const format = createExportFormat(store, language);
  const menu = await getMenuRows(database, store.id);
  return format.createResponse('menu', [buildMenuRows(format, menu, store.currencyDigits)]);
}

export async function exportOrders(
  { database, clock }: AppContext,
  { store, role }: StaffCaller,
  language: Language,
  query: PeriodQuery,
): Promise<RawResponse> {
  const format = createExportFormat(store, language);
  const batches = readOrderBatches(database, store.id, resolvePeriod(query, getBusinessDate(clock.now(), store)));
  return format.createResponse('orders', buildOrderRows(format, batches, role.permissions));
}

export async function exportLedger(
  { database, clock }: AppContext,
  { store }: StaffCaller,
  language: Language,
  query: Omit<LedgerQuery, 'offset'>,
): Promise<RawResponse> {
  const format = createExportFormat(store, language);
  const { startDate, endDate } = resolvePeriod(query, getBusinessDate(clock.now(), store));
  const batches = readLedgerBatches(database, store.id, { ...query, startDate, endDate });
  return format.createResponse('ledger', buildLedgerRows(format, batches));
}

export async function exportReport(
  context: AppContext,
  caller: StaffCaller,
  language: Language,
  query: PeriodQuery,
): Promise<RawResponse> {
  const format = createExportFormat(caller.store, language);
  return format.createResponse('report', [buildReportRows(format, await getReport(context, caller, query))]);
}
