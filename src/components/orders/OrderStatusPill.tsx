import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderStatus } from '@/common/api/staffApi.generated';
import { Pill } from '../Pill';
import { STATUS_APPEARANCE } from './orderAppearance';

export function OrderStatusPill({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`common.orderStatuses.${status}`)} {...STATUS_APPEARANCE[status]} />;
}
