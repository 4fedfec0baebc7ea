import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderMode, PaymentMethod, Report } from '@/common/api/staffApi.generated';
import { Card } from '@/src/components/Card';
import { Divider } from '@/src/components/layout/Divider';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { Tone } from '@/src/theme';
import { ShareBars } from './ShareBars';

const MODE_TONES: Record<OrderMode, Tone> = { dine_in: 'primary', pickup: 'ready', delivery: 'delivery' };
const METHOD_TONES: Record<PaymentMethod, Tone> = {
  cash: 'success',
  card: 'primary',
  transfer: 'ready',
  balance: 'delivery',
};

export function OrderModesCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const parts = report.ordersByMode.map(({ mode, orderCount }) => ({
    label: t(`common.modes.${mode}`),
    value: orderCount,
    tone: MODE_TONES[mode],
  }));
  return (
    <Card title={t('reports.ordersByMode')}>
      <ShareBars parts={parts} formatValue={formatNumber} />
      <Divider />
      <ValueRow label={t('reports.averageOrder')} value={formatMoney(report.averageOrderTotal)} />
    </Card>
  );
}

export function PaymentMethodsCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const parts = report.revenueByPaymentMethod.map(({ paymentMethod, revenue }) => ({
    label: t(`common.paymentMethods.${paymentMethod}`),
    value: revenue,
    tone: METHOD_TONES[paymentMethod],
  }));
  return (
    <Card title={t('reports.paymentMethods')}>
      <ShareBars parts={parts} formatValue={formatMoney} />
    </Card>
  );
}
