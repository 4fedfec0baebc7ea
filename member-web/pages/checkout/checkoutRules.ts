import type { MenuItem, OrderMode, Quote, Storefront } from '@/common/api/memberApi.generated';
import { hasValidChoices, toRequestedLine, type CartLine } from '@/common/cart';
import type { ScannedDiningTable } from '../../hooks/useDiningTable';
import type { NamedCartLine, OrderBody } from '../../state/cartSlice';
import type { CheckoutState } from '../../state/checkoutSlice';

type LineIssue = 'removed' | 'soldOut' | 'optionsChanged';

export interface CheckedLine {
  line: NamedCartLine;
  item: MenuItem | undefined;
  issue: LineIssue | null;
}

type ModeIssue = 'modeUnavailable' | 'diningTableMissing' | 'diningTableRefused' | 'dineInClosed' | 'dineInPaused';
type TimeIssue = 'closed' | 'paused' | 'slotUnavailable';
type DeliveryIssue = 'outsideArea' | 'belowMinimum';

/** A condition that disables submit. */
export type CheckoutIssue = ModeIssue | DeliveryIssue | 'timeUnavailable' | 'linesUnavailable';

function findLineIssue(line: CartLine, item: MenuItem | undefined): LineIssue | null {
  if (!item) {
    return 'removed';
  }
  if (item.soldOut) {
    return 'soldOut';
  }
  return hasValidChoices(item, line.choiceIds) ? null : 'optionsChanged';
}

export function checkLines(lines: NamedCartLine[], items: MenuItem[]): CheckedLine[] {
  return lines.map((line) => {
    const item = items.find(({ id }) => id === line.itemId);
    return { line, item, issue: findLineIssue(line, item) };
  });
}

export function listAvailableLines(checkedLines: CheckedLine[]): CartLine[] {
  return checkedLines.filter(({ issue }) => issue === null).map(({ line }) => toRequestedLine(line));
}

export function getDefaultMode(modes: OrderMode[]): OrderMode {
  return modes.includes('pickup') ? 'pickup' : (modes[0] ?? 'pickup');
}

export function findModeIssue(
  { modes, availability }: Storefront,
  mode: OrderMode,
  diningTable: ScannedDiningTable,
): ModeIssue | null {
  if (!modes.includes(mode)) {
    return 'modeUnavailable';
  }
  if (mode !== 'dine_in') {
    return null;
  }
  if (availability.state !== 'open') {
    return availability.state === 'closed' ? 'dineInClosed' : 'dineInPaused';
  }
  if (diningTable.isTokenRefused) {
    return 'diningTableRefused';
  }
  return diningTable.token === undefined ? 'diningTableMissing' : null;
}

export function findTimeIssue({ availability, orderSlots }: Storefront, scheduledFor: string | null): TimeIssue | null {
  if (scheduledFor !== null) {
    return orderSlots.includes(scheduledFor) ? null : 'slotUnavailable';
  }
  return availability.state === 'open' ? null : availability.state;
}

interface CheckoutConditions {
  storefront: Storefront;
  mode: OrderMode;
  scheduledFor: string | null;
  diningTable: ScannedDiningTable;
  checkedLines: CheckedLine[];
  quote: Quote | undefined;
}

/** Returns the first issue in page sequence. The server checks each of them again at submit. */
export function findCheckoutIssue({
  storefront,
  mode,
  scheduledFor,
  diningTable,
  checkedLines,
  quote,
}: CheckoutConditions): CheckoutIssue | null {
  const modeIssue = findModeIssue(storefront, mode, diningTable);
  if (modeIssue) {
    return modeIssue;
  }
  if (mode !== 'dine_in' && findTimeIssue(storefront, scheduledFor)) {
    return 'timeUnavailable';
  }
  // `quote` can belong to the previous mode while the current one loads.
  const eligibility = mode === 'delivery' ? quote?.delivery : undefined;
  if (eligibility?.isOutsideArea) {
    return 'outsideArea';
  }
  if (checkedLines.some(({ issue }) => issue !== null)) {
    return 'linesUnavailable';
  }
  return eligibility?.isBelowMinimum ? 'belowMinimum' : null;
}

type Fulfilment = Pick<OrderBody, 'mode' | 'scheduledFor' | 'delivery' | 'diningTableToken'>;

/** The fields of the order body that depend on `mode`, or null for a delivery without address or coordinates. */
export function buildFulfilment(mode: OrderMode, checkout: CheckoutState): Fulfilment | null {
  if (mode === 'dine_in') {
    return { mode, diningTableToken: checkout.diningTableScan?.token };
  }
  const scheduledFor = checkout.scheduledFor ?? undefined;
  if (mode === 'pickup') {
    return { mode, scheduledFor };
  }
  const address = checkout.deliveryAddress.trim();
  if (!address || !checkout.deliveryCoordinates) {
    return null;
  }
  return {
    mode,
    scheduledFor,
    delivery: {
      address,
      coordinates: checkout.deliveryCoordinates,
      instructions: checkout.deliveryInstructions.trim() || undefined,
      phone: checkout.deliveryPhone.trim() || undefined,
    },
  };
}
