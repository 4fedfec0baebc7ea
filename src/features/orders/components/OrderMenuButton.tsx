import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '@/common/api/staffApi.generated';
import { IconButton } from '@/src/components/IconButton';
import { isPayable } from '@/src/components/orders/paymentState';
import { useActionMenu, type MenuAction } from '@/src/hooks/useActionMenu';
import { useHasPermission } from '@/src/hooks/useMembership';
import type { OrderSheetRequest } from './OrderSheets';

/** The less frequent actions that the order's status and the role allow. Renders nothing if there are none. */
export function OrderMenuButton({
  order,
  onOpenSheet,
}: {
  order: Order;
  onOpenSheet(request: OrderSheetRequest): void;
}): ReactNode {
  const { t } = useTranslation();
  const showActionMenu = useActionMenu();
  const canManageOrders = useHasPermission('orders.manage');
  const canEditAccounts = useHasPermission('accounts.edit');
  const isCancellable = order.status === 'pending' || order.status === 'accepted';

  function createSheetAction(type: OrderSheetRequest['type'], label: string): MenuAction {
    return { label, isDestructive: true, onPress: () => onOpenSheet({ type, order }) };
  }

  const tableBillsAction = { label: t('orders.tableBills.title'), onPress: () => router.push('/table-bills') };
  const paymentAction = { label: t('orders.recordPayment'), onPress: () => onOpenSheet({ type: 'payment', order }) };
  const actions = [
    canManageOrders && isPayable(order) && order.status === 'pending' && paymentAction,
    canManageOrders && isPayable(order) && order.diningTableId !== null && tableBillsAction,
    canManageOrders && isCancellable && createSheetAction('rejected', t('orders.end.rejected.confirm')),
    canManageOrders && isCancellable && createSheetAction('cancelled', t('orders.end.cancelled.confirm')),
    canEditAccounts && isPayable(order) && !isCancellable && createSheetAction('writeOff', t('orders.writeOff.action')),
  ];
  return (
    actions.some(Boolean) && (
      <IconButton
        isOnHeader
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => showActionMenu(actions)}
      />
    )
  );
}
