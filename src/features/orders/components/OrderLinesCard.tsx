import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Banner } from '@/src/components/feedback/Banner';
import { Column } from '@/src/components/layout/Column';
import { Divider } from '@/src/components/layout/Divider';
import { Row } from '@/src/components/layout/Row';
import { OrderTotals } from '@/src/components/orders/OrderTotals';
import { Pill } from '@/src/components/Pill';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatters } from '@/src/hooks/useFormatters';

export function OrderLinesCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Card>
      {order.lines.map((line, lineIndex) => (
        <Row key={lineIndex} align="flex-start">
          <Pill tone="primary" label={`${line.quantity}×`} />
          <Column grow>
            <AppText variant="bodyStrong">{line.name}</AppText>
            {line.options.length > 0 && (
              <AppText variant="detail" color="textSecondary">
                {line.options.map((option) => option.name).join(' · ')}
              </AppText>
            )}
            {line.note !== '' && (
              <AppText variant="label" color="warning">
                {line.note}
              </AppText>
            )}
          </Column>
          <AppText>{formatMoney(line.unitPrice * line.quantity)}</AppText>
        </Row>
      ))}
      {order.note !== '' && <Banner icon="message-alert-outline" message={order.note} />}
      <Divider />
      <OrderTotals totals={order} couponTitle={order.couponTitle} />
      {order.refundedTotal > 0 && (
        <ValueRow color="error" label={t('orders.refunded')} value={formatMoney(-order.refundedTotal)} />
      )}
    </Card>
  );
}
