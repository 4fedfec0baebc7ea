import { mdiMapMarkerOutline, mdiSilverwareForkKnife } from '@mdi/js';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import type { MemberOrder } from '@/common/api/memberApi.generated';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, ListCard, ListRow } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { MemberPinOffer } from '../../components/MemberPinOffer';
import { OrderTotals } from '../../components/OrderTotals';
import { Page, PageContent } from '../../components/Page';
import { StoreContactRow } from '../../components/StoreContactRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useReadyChime } from '../../hooks/useReadyChime';
import { formatDiningTableName } from '../../i18n/formatDiningTableName';
import { CancelOrderButton } from './CancelOrderButton';
import styles from './OrderDetails.module.css';
import { OrderProgress } from './OrderProgress';
import { isInStatusSequence, isOrderOpen } from './orderStatus';
import { PaymentBanner } from './PaymentBanner';
import { StatusHeader } from './StatusHeader';

function OrderLines({ order }: { order: MemberOrder }): ReactNode {
  const { formatMoney } = useFormatters();
  return (
    <ul className={styles.lines}>
      {order.lines.map((line, lineIndex) => (
        <li key={lineIndex}>
          <b>{line.quantity}×</b>
          <span className={styles.lineText}>
            {line.name}
            {line.options.length > 0 && <small>{line.options.map((option) => option.name).join(' · ')}</small>}
            {line.note && (
              <small>
                <q>{line.note}</q>
              </small>
            )}
          </span>
          <small>{formatMoney(line.unitPrice * line.quantity)}</small>
        </li>
      ))}
      {order.note && (
        <li>
          <small>
            <q>{order.note}</q>
          </small>
        </li>
      )}
    </ul>
  );
}

export function OrderDetails({ order, refreshError }: { order: MemberOrder; refreshError: unknown }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  useReadyChime(order.status);

  // The status is at the top of the page.
  useEffect(() => {
    scrollTo(0, 0);
  }, [order.status]);

  return (
    <Page header={<StatusHeader order={order} />}>
      <PageContent>
        <OrderProgress order={order} />
        <ErrorBanner error={refreshError} />
        <PaymentBanner order={order} />
        <Card>
          <OrderLines order={order} />
          <OrderTotals totals={order} couponTitle={order.couponTitle} isCompact />
        </Card>
        <ListCard>
          {order.diningTableLabel && (
            <ListRow
              leading={<IconTile path={mdiSilverwareForkKnife} />}
              title={formatDiningTableName(order.diningTableLabel, t)}
              subtitle={t('checkout.modes.dine_in')}
            />
          )}
          {order.delivery?.address && (
            <ListRow
              leading={<IconTile path={mdiMapMarkerOutline} />}
              title={order.delivery.address}
              subtitle={order.delivery.instructions}
            />
          )}
          <StoreContactRow />
        </ListCard>
        {(order.mode === 'dine_in' || !isOrderOpen(order)) && (
          <Button
            variant="tinted"
            label={t(isOrderOpen(order) ? 'orderStatus.orderMore' : 'common.browseMenu')}
            onClick={() => navigate('/')}
          />
        )}
        <CancelOrderButton order={order} />
        {isInStatusSequence(order) && <MemberPinOffer />}
      </PageContent>
    </Page>
  );
}
