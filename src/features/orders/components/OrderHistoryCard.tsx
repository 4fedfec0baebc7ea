import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OrderEvent } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { STATUS_APPEARANCE } from '@/src/components/orders/orderAppearance';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { Tone } from '@/src/theme';
import { useInstantFormatter } from '../hooks/useInstantFormatter';

function describeEvent(t: TFunction, { type, status }: OrderEvent): { label: string; tone: Tone } {
  switch (type) {
    case 'created':
      return { label: t('orders.history.placed'), tone: 'warning' };
    case 'paid':
      return { label: t('orders.paid'), tone: 'success' };
    case 'refunded':
      return { label: t('orders.refunded'), tone: 'error' };
    case 'status_changed':
      return {
        label: status === 'accepted' ? t('orders.history.accepted') : t(`common.orderStatuses.${status}`),
        tone: STATUS_APPEARANCE[status].tone,
      };
  }
}

function EventRow({ event }: { event: OrderEvent }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatInstant = useInstantFormatter();
  const { label, tone } = describeEvent(t, event);
  const details = [
    event.amount !== null && formatMoney(event.amount),
    event.paymentMethod && t(`common.paymentMethods.${event.paymentMethod}`),
    event.reason,
  ].filter(Boolean);
  return (
    <Row align="flex-start">
      <View style={styles.marker}>
        <Icon name="circle" size={12} color={tone} />
      </View>
      <Column grow>
        <AppText>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText color="textSecondary">{` · ${event.staffName ?? t('orders.history.member')}`}</AppText>
        </AppText>
        {details.length > 0 && (
          <AppText variant="detail" color="textSecondary">
            {details.join(' · ')}
          </AppText>
        )}
      </Column>
      <AppText variant="caption" color="textSecondary" style={styles.time}>
        {formatInstant(event.occurredAt)}
      </AppText>
    </Row>
  );
}

/** Lists `events`, which are in the sequence in which they were recorded, latest first. */
export function OrderHistoryCard({ events }: { events: OrderEvent[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('orders.history.title')}>
      {events.map((event, eventIndex) => <EventRow key={eventIndex} event={event} />).reverse()}
    </Card>
  );
}

const styles = StyleSheet.create({ marker: { paddingTop: 5 }, time: { paddingTop: 3 } });
