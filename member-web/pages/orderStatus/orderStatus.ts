import {
  mdiCancel,
  mdiCloseCircleOutline,
  mdiFlagOutline,
  mdiMopedOutline,
  mdiPotSteamOutline,
  mdiReceiptTextOutline,
  mdiRoomService,
} from '@mdi/js';
import type { TFunction } from 'i18next';
import type { MemberOrder, OrderStatus } from '@/common/api/memberApi.generated';

export const STATUS_ICONS: Record<OrderStatus, string> = {
  pending: mdiReceiptTextOutline,
  accepted: mdiPotSteamOutline,
  ready: mdiRoomService,
  out_for_delivery: mdiMopedOutline,
  completed: mdiFlagOutline,
  cancelled: mdiCancel,
  rejected: mdiCloseCircleOutline,
  written_off: mdiCancel,
};

/** False for an order that was cancelled, rejected or written off. */
export function isInStatusSequence(order: MemberOrder): boolean {
  return order.statusSequence.includes(order.status);
}

export function isOrderOpen(order: MemberOrder): boolean {
  return isInStatusSequence(order) && order.status !== 'completed';
}

export function formatOrderStatus({ status, mode, scheduledFor }: MemberOrder, t: TFunction): string {
  if (status === 'completed') {
    return t(`orderStatus.completed.${mode}`);
  }
  return status === 'accepted' && scheduledFor !== null
    ? t('orderStatus.confirmed')
    : t(`orderStatus.statuses.${status}`);
}
