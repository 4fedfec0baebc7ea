import type { AppContext } from '../../context.js';
import type { Executor } from '../../database/connection.js';
import { getBusinessDate } from '../../domain/calendar.js';
import type { StaffCaller } from '../../http/callers.js';
import type { RawResponse } from '../../http/defineRoute.js';
import { getCachedResponse } from '../../http/responseCache.js';
import { toMemberSummary } from '../members/members.mappers.js';
import { getMember } from '../members/members.repository.js';
import { isFromVerifiedDevice } from './orderMembers.repository.js';
import { toOrder } from './orders.mappers.js';
import { getBoardVersion, getOrder, listBoardOrders, listOrderEvents } from './orders.repository.js';
import type { OrderBoard, OrderDetail } from './orders.schemas.js';

export async function listOrders({ database, clock }: AppContext, { store, role }: StaffCaller): Promise<RawResponse> {
  const businessDate = getBusinessDate(clock.now(), store);
  const version = `${businessDate}:${await getBoardVersion(database, store.id, businessDate)}`;
  // Phones are masked by permission, so roles with different permissions never share an entry.
  return getCachedResponse(`board:${store.id}:${role.permissions.join()}`, version, async (): Promise<OrderBoard> => {
    const orders = await listBoardOrders(database, store.id, businessDate);
    return { businessDate, orders: orders.map((order) => toOrder(order, role.permissions)) };
  });
}

export async function getOrderDetail(
  executor: Executor,
  { store, role }: StaffCaller,
  orderId: string,
): Promise<OrderDetail> {
  const order = await getOrder(executor, store.id, orderId);
  // A deleted member has an empty name.
  const member =
    order.memberId !== null && order.memberName !== '' ? await getMember(executor, store.id, order.memberId) : null;
  return {
    ...toOrder(order, role.permissions),
    member: member && toMemberSummary(member, role.permissions),
    isFromVerifiedDevice: await isFromVerifiedDevice(executor, order),
    events: await listOrderEvents(executor, orderId),
  };
}
