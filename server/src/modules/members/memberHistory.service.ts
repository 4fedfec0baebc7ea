import type { AppContext } from '../../context.js';
import type { StaffCaller } from '../../http/callers.js';
import { toPage, type Page } from '../../http/pagination.js';
import { listBalanceTransactionPage, listPointTransactionPage } from './memberHistory.repository.js';
import { getMember } from './members.repository.js';
import type { BalanceTransaction, PointTransaction } from './memberTransactions.schemas.js';

export async function listPointTransactions(
  { database }: AppContext,
  { store }: StaffCaller,
  memberId: string,
  offset: number,
): Promise<Page<PointTransaction>> {
  const member = await getMember(database, store.id, memberId);
  return toPage(await listPointTransactionPage(database, member.id, offset), offset);
}

export async function listBalanceTransactions(
  { database }: AppContext,
  { store }: StaffCaller,
  memberId: string,
  offset: number,
): Promise<Page<BalanceTransaction>> {
  const member = await getMember(database, store.id, memberId);
  return toPage(await listBalanceTransactionPage(database, member.id, offset), offset);
}
