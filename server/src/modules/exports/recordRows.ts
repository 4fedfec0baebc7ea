import type { CategoryRow, ItemRow, OrderLineRow } from '../../database/schema/index.js';
import type { Permission } from '../../domain/permissions.js';
import { getVisiblePhone } from '../../domain/phone.js';
import type { OptionGroup } from '../../domain/pricing.js';
import type { CsvRow, ExportFormat } from './exportFormat.js';
import type { ExportedLedgerEntry, ExportedMember, ExportedOrder } from './exports.repository.js';

const MONTH_ABBREVIATIONS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** Converts MM-DD to "14 Feb", whose day and month no spreadsheet program can swap. */
function formatBirthday(birthday: string): string {
  return `${Number(birthday.slice(3))} ${MONTH_ABBREVIATIONS[Number(birthday.slice(0, 2)) - 1]}`;
}

export async function* buildMemberRows(
  format: ExportFormat,
  batches: AsyncIterable<ExportedMember[]>,
  permissions: Permission[],
): AsyncGenerator<CsvRow[]> {
  yield [
    format.getLabels(
      'memberName',
      'phone',
      'points',
      'balance',
      'birthday',
      'notificationsEnabled',
      'registeredAt',
      'lastVisitAt',
    ),
  ];
  for await (const members of batches) {
    yield members.map((member) => [
      member.name,
      getVisiblePhone(member.phone, permissions),
      member.points,
      { amount: member.balance },
      member.birthday && formatBirthday(member.birthday),
      format.getLabel(member.notificationsEnabled ? 'yes' : 'no'),
      format.formatInstant(member.registeredAt),
      member.lastVisitAt && format.formatInstant(member.lastVisitAt),
    ]);
  }
}

/** The inverse of parseOptionGroups in the imports module. */
function serializeOptionGroups(groups: OptionGroup[], currencyDigits: number): string {
  return JSON.stringify(
    groups.map(({ name, minSelections, maxSelections, choices }) => ({
      name,
      minSelections,
      maxSelections,
      choices: choices.map((choice) => ({
        name: choice.name,
        priceDelta: choice.priceDelta / 10 ** currencyDigits,
        soldOut: choice.soldOut,
      })),
    })),
  );
}

export function buildMenuRows(
  format: ExportFormat,
  { categories, items }: { categories: CategoryRow[]; items: ItemRow[] },
  currencyDigits: number,
): CsvRow[] {
  const categoryNamesById = new Map(categories.map(({ id, name }) => [id, name]));
  return [
    format.getLabels('category', 'itemName', 'price', 'cost', 'description', 'allergens', 'soldOut', 'optionGroups'),
    ...items.map((item) => [
      categoryNamesById.get(item.categoryId) ?? null,
      item.name,
      { amount: item.price },
      { amount: item.cost },
      item.description,
      item.allergens,
      format.getLabel(item.soldOut ? 'yes' : 'no'),
      item.optionGroups.length > 0 ? serializeOptionGroups(item.optionGroups, currencyDigits) : null,
    ]),
  ];
}

function buildLineCells({ name, options, quantity, unitPrice, unitCost, note }: OrderLineRow): CsvRow {
  const optionText = options.map((option) => `${option.groupName}: ${option.name}`).join(' / ');
  return [
    name,
    optionText,
    quantity,
    { amount: unitPrice },
    { amount: unitPrice * quantity },
    { amount: unitCost },
    note,
  ];
}

function buildOrderDetailCells(
  format: ExportFormat,
  { order, memberName, memberPhone, staffName }: ExportedOrder,
  permissions: Permission[],
): CsvRow {
  return [
    ...[order.subtotal, order.discount, order.deliveryFee, order.total, order.refundedTotal].map((amount) => ({
      amount,
    })),
    order.paymentMethod && format.getLabel(order.paymentMethod),
    order.couponTitle,
    format.formatInstant(order.createdAt),
    order.scheduledFor && format.formatInstant(order.scheduledFor),
    order.settledBusinessDate,
    memberName,
    memberPhone && getVisiblePhone(memberPhone, permissions),
    order.diningTableLabel,
    staffName,
    order.note,
    order.statusReason,
  ];
}

/** One row per order line. An order's totals and details are on its first line only, so that each column can be summed. */
export async function* buildOrderRows(
  format: ExportFormat,
  batches: AsyncIterable<ExportedOrder[]>,
  permissions: Permission[],
): AsyncGenerator<CsvRow[]> {
  const detailHeaders = [
    ...format.getLabels('subtotal', 'discount', 'deliveryFee', 'total', 'refunds', 'paymentMethod', 'coupon'),
    ...format.getLabels('createdAt', 'scheduledFor', 'settledBusinessDate'),
    ...format.getLabels('member', 'phone', 'diningTable', 'staff', 'note', 'reason'),
  ];
  const emptyDetailCells = detailHeaders.map(() => null);
  yield [
    [
      ...format.getLabels('date', 'orderNumber', 'mode', 'status'),
      ...format.getLabels('item', 'options', 'quantity', 'unitPrice', 'lineTotal', 'unitCost', 'lineNote'),
      ...detailHeaders,
    ],
  ];
  for await (const exportedOrders of batches) {
    yield exportedOrders.flatMap((exportedOrder) => {
      const { businessDate, number, mode, status } = exportedOrder.order;
      return exportedOrder.lines.map((line, lineIndex) => [
        businessDate,
        number,
        ...format.getLabels(mode, status),
        ...buildLineCells(line),
        ...(lineIndex === 0 ? buildOrderDetailCells(format, exportedOrder, permissions) : emptyDetailCells),
      ]);
    });
  }
}

export async function* buildLedgerRows(
  format: ExportFormat,
  batches: AsyncIterable<ExportedLedgerEntry[]>,
): AsyncGenerator<CsvRow[]> {
  yield [
    format.getLabels(
      'date',
      'category',
      'income',
      'expenses',
      'paymentMethod',
      'source',
      'orderNumber',
      'note',
      'staff',
      'occurredAt',
    ),
  ];
  for await (const entries of batches) {
    yield entries.map(({ entry, orderNumber, staffName }) => [
      entry.businessDate,
      format.getLabel(entry.category),
      { amount: entry.kind === 'income' ? entry.amount : null },
      { amount: entry.kind === 'expense' ? entry.amount : null },
      entry.paymentMethod && format.getLabel(entry.paymentMethod),
      format.getLabel(entry.source),
      orderNumber,
      entry.note,
      staffName,
      format.formatInstant(entry.occurredAt),
    ]);
  }
}
