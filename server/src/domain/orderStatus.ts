export const ORDER_MODES = ['pickup', 'delivery', 'dine_in'] as const;
const OPEN_ORDER_STATUSES = ['pending', 'accepted', 'ready', 'out_for_delivery'] as const;
export const ORDER_STATUSES = [...OPEN_ORDER_STATUSES, 'completed', 'cancelled', 'rejected', 'written_off'] as const;

export type OrderMode = (typeof ORDER_MODES)[number];
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** The statuses of a successful order, in sequence. */
export const STATUS_SEQUENCES: Record<OrderMode, OrderStatus[]> = {
  pickup: ['pending', 'accepted', 'ready', 'completed'],
  dine_in: ['pending', 'accepted', 'ready', 'completed'],
  delivery: ['pending', 'accepted', 'ready', 'out_for_delivery', 'completed'],
};

/** For each status outside the sequence, the statuses from which it is reached. */
const SOURCE_STATUSES: Partial<Record<OrderStatus, OrderStatus[]>> = {
  cancelled: ['pending', 'accepted'],
  rejected: ['pending', 'accepted'],
  written_off: ['ready', 'out_for_delivery', 'completed'],
};

export function isTransitionAllowed(mode: OrderMode, fromStatus: OrderStatus, toStatus: OrderStatus): boolean {
  const sequence = STATUS_SEQUENCES[mode];
  const sourceStatuses = SOURCE_STATUSES[toStatus] ?? [sequence[sequence.indexOf(toStatus) - 1]];
  return sourceStatuses.includes(fromStatus);
}
