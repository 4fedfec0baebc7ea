import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentMethod } from '@/common/api/staffApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { AppText } from '@/src/components/AppText';
import { useConfirm } from '@/src/components/feedback/ConfirmProvider';
import type { IconName } from '@/src/components/Icon';
import { Banner } from '@/src/components/feedback/Banner';
import { IconTile } from '@/src/components/IconTile';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { PAYMENT_METHOD_ICONS, STATUS_APPEARANCE } from '@/src/components/orders/orderAppearance';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useSubmit } from '@/src/hooks/useSubmit';
import { getDiningTableName } from '@/src/i18n/getDiningTableName';
import { getErrorMessage } from '@/src/i18n/getErrorMessage';
import type { ActionPayload, PendingAction } from '@/src/services/offline/pendingAction';
import { useAppDispatch } from '@/src/state/reduxStore';
import { dismissAction } from '@/src/state/syncThunks';

interface ActionSummary {
  icon: IconName;
  title: string;
  note?: string;
}

function useActionSummary(payload: ActionPayload): ActionSummary {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  function describePayment(subject: string, paymentMethod: PaymentMethod, amount: number): ActionSummary {
    const title = `${subject} · ${t(`common.paymentMethods.${paymentMethod}`)} ${formatMoney(amount)}`;
    return { icon: PAYMENT_METHOD_ICONS[paymentMethod], title };
  }

  if (payload.type === 'ledgerEntry') {
    const title = t('sync.expense', { amount: formatMoney(payload.body.amount) });
    return { icon: 'receipt-text-outline', title, note: payload.body.note };
  }
  if (payload.type === 'tableBill') {
    const { diningTableLabel, orders, paymentMethod } = payload;
    const total = orders.reduce((sum, { amount }) => sum + amount, 0);
    return describePayment(getDiningTableName(t, diningTableLabel), paymentMethod, total);
  }
  const orderTitle = t('common.orderTitle', { number: formatOrderNumber(payload.orderNumber) });
  if (payload.type === 'payment') {
    return describePayment(orderTitle, payload.body.paymentMethod, payload.amount);
  }
  const { status, reason } = payload.body;
  const title = `${orderTitle} · ${t(`common.orderStatuses.${status}`)}`;
  return { icon: STATUS_APPEARANCE[status].icon, title, note: reason };
}

export function PendingActionRow({ action }: { action: PendingAction }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const { formatDateTime } = useFormatters();
  const { icon, title, note } = useActionSummary(action.payload);

  const dismissal = useSubmit(async () => {
    const isConfirmed = await confirm({
      title: t('sync.dismissTitle'),
      message: t('sync.dismissMessage', { title }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(dismissAction(action.id));
    }
  });

  return (
    <Column role="listitem" gap="sm">
      <Row gap="md">
        <IconTile icon={icon} tone={action.refusal ? 'error' : 'warning'} />
        <Column grow>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="detail" color="textSecondary" numberOfLines={2}>
            {[t(action.refusal ? 'sync.refused' : 'sync.waiting'), formatDateTime(action.createdAt), note]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </Column>
      </Row>
      {action.refusal && (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          message={getErrorMessage(action.refusal)}
          action={{ label: t('common.remove'), onPress: dismissal.submit }}
        />
      )}
    </Column>
  );
}
