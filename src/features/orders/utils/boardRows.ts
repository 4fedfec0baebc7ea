import type { Order } from '@/common/api/staffApi.generated';
import { WIDE_LAYOUT_MIN_WIDTH } from '@/common/tokens';
import type { TableBill } from '@/src/hooks/useOrderActions';
import type { LocalOrder } from '@/src/hooks/useOrders';
import type { Tone } from '@/src/theme';
import { getBoardGroup, isClosed, type BoardGroup } from './boardGroups';
import { listTableBills } from './listTableBills';

const THREE_COLUMN_MIN_WIDTH = 1024;

export type BoardSection = Exclude<BoardGroup, 'closed'> | 'newAndScheduled' | 'readyAndOutForDelivery';

export const BOARD_SECTIONS: Record<BoardSection, { groups: BoardGroup[]; tone: Tone }> = {
  new: { groups: ['new'], tone: 'warning' },
  scheduled: { groups: ['scheduled'], tone: 'primary' },
  newAndScheduled: { groups: ['new', 'scheduled'], tone: 'warning' },
  preparing: { groups: ['preparing'], tone: 'primary' },
  ready: { groups: ['ready'], tone: 'ready' },
  outForDelivery: { groups: ['outForDelivery'], tone: 'delivery' },
  readyAndOutForDelivery: { groups: ['ready', 'outForDelivery'], tone: 'ready' },
  unpaid: { groups: ['unpaid'], tone: 'warning' },
};

export type BoardRow =
  | { type: 'heading'; key: string; section: BoardSection; orderCount: number }
  | { type: 'openOrder' | 'closedOrder'; key: string; order: LocalOrder }
  | { type: 'closedSummary'; key: string; orders: Order[] }
  | { type: 'tableBills'; key: string; bills: TableBill[] }
  | { type: 'placeholder'; key: string };

/** The sections of each column at a window width. */
export function getColumnSections(windowWidth: number): BoardSection[][] {
  if (windowWidth >= THREE_COLUMN_MIN_WIDTH) {
    return [['newAndScheduled'], ['preparing'], ['readyAndOutForDelivery', 'unpaid']];
  }
  if (windowWidth >= WIDE_LAYOUT_MIN_WIDTH) {
    return [
      ['newAndScheduled', 'preparing'],
      ['readyAndOutForDelivery', 'unpaid'],
    ];
  }
  return [['new', 'scheduled', 'preparing', 'ready', 'outForDelivery', 'unpaid']];
}

/** A section without orders has no rows, unless `isShownWhenEmpty`. */
export function listSectionRows(
  section: BoardSection,
  orders: LocalOrder[],
  { preparationHorizon, isShownWhenEmpty }: { preparationHorizon: number; isShownWhenEmpty: boolean },
): BoardRow[] {
  const orderRows = BOARD_SECTIONS[section].groups
    .flatMap((group) => orders.filter((order) => getBoardGroup(order, preparationHorizon) === group))
    .map((order): BoardRow => ({ type: 'openOrder', key: order.id, order }));
  const heading: BoardRow = { type: 'heading', key: section, section, orderCount: orderRows.length };
  if (orderRows.length > 0) {
    return [heading, ...orderRows];
  }
  return isShownWhenEmpty ? [heading, { type: 'placeholder', key: `${section}-placeholder` }] : [];
}

export function listTableBillRows(orders: LocalOrder[]): BoardRow[] {
  const bills = listTableBills(orders);
  return bills.length > 0 ? [{ type: 'tableBills', key: 'tableBills', bills }] : [];
}

/** The summary of the closed orders and, if `isExpanded`, those orders, latest first. */
export function listClosedRows(orders: LocalOrder[], isExpanded: boolean): BoardRow[] {
  const closedOrders = orders.filter(isClosed).reverse();
  if (closedOrders.length === 0) {
    return [];
  }
  const orderRows = closedOrders.map((order): BoardRow => ({ type: 'closedOrder', key: `${order.id}-closed`, order }));
  return [{ type: 'closedSummary', key: 'closedSummary', orders: closedOrders }, ...(isExpanded ? orderRows : [])];
}
