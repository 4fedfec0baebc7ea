import type { Executor } from '../../database/connection.js';
import type { StoreRow } from '../../database/schema/index.js';
import { ORDER_MODES } from '../../domain/orderStatus.js';
import type { DateRange } from '../../domain/period.js';
import { sumBy } from '../../domain/sumBy.js';
import { listHandledOrderCounts, listOrderGroups, type OrderGroup } from './reports.repository.js';
import type { Report, ReportTotals } from './reports.schemas.js';

const HOURS_PER_DAY = 24;

type OrderSections = Pick<ReportTotals, 'orderCount'> &
  Pick<Report, 'averageOrderTotal' | 'writeOffs' | 'ordersByMode' | 'ordersByHour' | 'staffPerformance'>;

function sumOrders(
  groups: OrderGroup[],
  predicate: (group: OrderGroup) => boolean,
): { orderCount: number; total: number } {
  const matchingGroups = groups.filter(predicate);
  return { orderCount: sumBy(matchingGroups, 'orderCount'), total: sumBy(matchingGroups, 'total') };
}

function listBusinessDayHours({ businessDayStartTime }: StoreRow): number[] {
  const firstHour = Number(businessDayStartTime.slice(0, 2));
  return Array.from({ length: HOURS_PER_DAY }, (_value, index) => (firstHour + index) % HOURS_PER_DAY);
}

export async function getOrderSections(executor: Executor, store: StoreRow, range: DateRange): Promise<OrderSections> {
  const groups = await listOrderGroups(executor, store, range);
  const handledOrderCounts = await listHandledOrderCounts(executor, store.id, range);
  const completedGroups = groups.filter(({ status }) => status === 'completed');
  const orderCount = sumBy(completedGroups, 'orderCount');
  return {
    orderCount,
    averageOrderTotal: orderCount === 0 ? 0 : Math.round(sumBy(completedGroups, 'total') / orderCount),
    writeOffs: sumOrders(groups, ({ status }) => status === 'written_off'),
    ordersByMode: ORDER_MODES.map((mode) => {
      const modeTotals = sumOrders(completedGroups, (group) => group.mode === mode);
      return { mode, orderCount: modeTotals.orderCount, sales: modeTotals.total };
    }),
    ordersByHour: listBusinessDayHours(store).map((hour) => ({
      hour,
      orderCount: sumOrders(completedGroups, (group) => group.hour === hour).orderCount,
    })),
    staffPerformance: handledOrderCounts
      .map((row) => ({ ...row, sales: sumOrders(completedGroups, ({ staffId }) => staffId === row.staffId).total }))
      .filter(({ handledOrderCount, sales }) => handledOrderCount > 0 || sales > 0)
      .sort((first, second) => second.sales - first.sales || second.handledOrderCount - first.handledOrderCount),
  };
}
