import { and, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { Executor } from '../../database/connection.js';
import { orders } from '../../database/schema/index.js';
import type { StaffCaller } from '../../http/callers.js';
import { toPage, type Page } from '../../http/pagination.js';
import { getMember } from '../members/members.repository.js';
import { buildMemberNameCondition } from './orderSearch.repository.js';
import { toOrder } from './orders.mappers.js';
import { listOrderPage } from './orders.repository.js';
import type { Order, OrderSearchQuery } from './orders.schemas.js';

const ORDER_NUMBER_PATTERN = /^#?(\d{1,9})$/;

async function buildTextCondition(executor: Executor, storeId: string, text: string): Promise<SQL> {
  // NFKC converts the full-width digits of a Chinese keyboard.
  const digits = ORDER_NUMBER_PATTERN.exec(text.normalize('NFKC'))?.[1];
  return digits === undefined ? buildMemberNameCondition(executor, storeId, text) : eq(orders.number, Number(digits));
}

export async function searchOrders(
  { database }: AppContext,
  { store, role }: StaffCaller,
  { text, memberId, offset }: OrderSearchQuery,
): Promise<Page<Order>> {
  const member = memberId === undefined ? undefined : await getMember(database, store.id, memberId);
  const condition = and(
    member && eq(orders.memberId, member.id),
    text ? await buildTextCondition(database, store.id, text) : undefined,
  );
  const records = await listOrderPage(database, store.id, condition, offset);
  return toPage(
    records.map((order) => toOrder(order, role.permissions)),
    offset,
  );
}
