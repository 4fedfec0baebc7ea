import type { TFunction } from 'i18next';
import type { Order } from '@/common/api/staffApi.generated';
import { getDiningTableName } from '../../i18n/getDiningTableName';

export function getModeLabel(t: TFunction, order: Order): string {
  return order.diningTableLabel === null
    ? t(`common.modes.${order.mode}`)
    : getDiningTableName(t, order.diningTableLabel);
}

export function getCustomerName(t: TFunction, { memberName }: Order): string {
  return memberName === '' ? t('common.deletedMember') : (memberName ?? t('common.walkIn'));
}
