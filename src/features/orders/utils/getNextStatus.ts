import type { Order } from '@/common/api/staffApi.generated';

const FORWARD_STATUSES = ['accepted', 'ready', 'out_for_delivery', 'completed'] as const;

export type ForwardStatus = (typeof FORWARD_STATUSES)[number];

export function getNextStatus({ status, statusSequence }: Order): ForwardStatus | undefined {
  const nextStatus = statusSequence[statusSequence.indexOf(status) + 1];
  return FORWARD_STATUSES.find((candidate) => candidate === nextStatus);
}
