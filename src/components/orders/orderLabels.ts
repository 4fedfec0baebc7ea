import type { TFunction } from 'i18next';
import type { Order } from '@/common/api/staffApi.generated';
import type { StaffFormatters } from '@/src/hooks/useFormatters';
import { getDiningTableName } from '../../i18n/getDiningTableName';

export function getModeLabel(t: TFunction, order: Order): string {
  return order.diningTableLabel === null
    ? t(`common.modes.${order.mode}`)
    : getDiningTableName(t, order.diningTableLabel);
}

export function getCustomerName(t: TFunction, { memberName }: Order): string {
  return memberName === '' ? t('common.deletedMember') : (memberName ?? t('common.walkIn'));
}

/** The scheduled time, or else the time of creation, after the order's businessDate. */
export function formatOrderTime(order: Order, { formatRelativeDate, formatTime }: StaffFormatters): string {
  return `${formatRelativeDate(order.businessDate)} ${formatTime(order.scheduledFor ?? order.createdAt)}`;
}

/** The kitchen may start a scheduled order hours after it is accepted, so that order is not labelled as preparing. */
export function getStatusLabel(t: TFunction, { status, scheduledFor }: Order): string {
  return status === 'accepted' && scheduledFor !== null
    ? t('orders.history.accepted')
    : t(`common.orderStatuses.${status}`);
}
