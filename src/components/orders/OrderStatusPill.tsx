import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '@/common/api/staffApi.generated';
import { Pill } from '../Pill';
import { STATUS_APPEARANCE } from './orderAppearance';
import { getStatusLabel } from './orderLabels';

export function OrderStatusPill({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={getStatusLabel(t, order)} {...STATUS_APPEARANCE[order.status]} />;
}
