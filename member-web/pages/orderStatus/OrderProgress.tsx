import { mdiCheck } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberOrder } from '@/common/api/memberApi.generated';
import { ListCard, ListRow } from '../../components/Card';
import { Icon, IconTile } from '../../components/Icon';
import styles from './OrderProgress.module.css';
import { formatOrderStatus, isInStatusSequence, STATUS_ICONS } from './orderStatus';

function StatusSteps({ order }: { order: MemberOrder }): ReactNode {
  const { t } = useTranslation();
  const currentIndex = order.statusSequence.indexOf(order.status);
  return (
    <ol className={styles.steps} aria-label={t('orderStatus.progress')}>
      {order.statusSequence.map((status, stepIndex) => {
        const isCompleted = stepIndex < currentIndex || order.status === 'completed';
        return (
          <li key={status} data-completed={isCompleted} aria-current={stepIndex === currentIndex ? 'step' : undefined}>
            <span className={styles.marker}>
              <Icon path={isCompleted ? mdiCheck : STATUS_ICONS[status]} size={18} />
            </span>
            {formatOrderStatus({ ...order, status }, t)}
          </li>
        );
      })}
    </ol>
  );
}

/** The steps of the order's statusSequence, or the reason why the order left it. */
export function OrderProgress({ order }: { order: MemberOrder }): ReactNode {
  const { t } = useTranslation();
  if (isInStatusSequence(order)) {
    return <StatusSteps order={order} />;
  }
  // The statusReason of a write-off is internal to the store.
  if (order.status === 'written_off' || !order.statusReason) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        leading={<IconTile path={STATUS_ICONS[order.status]} tone="error" />}
        title={t('orderStatus.reason')}
        subtitle={order.statusReason}
      />
    </ListCard>
  );
}
