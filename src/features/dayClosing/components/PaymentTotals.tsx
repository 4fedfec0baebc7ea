import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayTotals } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Avatar } from '@/src/components/Avatar';
import { Card } from '@/src/components/Card';
import { IconTile } from '@/src/components/IconTile';
import { Column } from '@/src/components/layout/Column';
import { Divider } from '@/src/components/layout/Divider';
import { ListRow } from '@/src/components/ListRow';
import { PAYMENT_METHOD_ICONS } from '@/src/components/orders/orderAppearance';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatters } from '@/src/hooks/useFormatters';

const BREAKDOWN_KEYS = ['payments', 'topUps', 'refunds'] as const;

export function PaymentTotalsByMethod({ totals }: { totals: DayTotals }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const rows = totals.paymentTotalsByMethod;

  function formatBreakdown(row: (typeof rows)[number]): string | undefined {
    if (row.topUps === 0 && row.refunds === 0) {
      return undefined;
    }
    return BREAKDOWN_KEYS.filter((key) => row[key] !== 0)
      .map((key) => t(`dayClosing.breakdown.${key}`, { amount: formatMoney(row[key]) }))
      .join('\n');
  }

  return (
    <>
      <Column>
        {rows.map((row) => (
          <ListRow
            key={row.paymentMethod}
            title={t(`common.paymentMethods.${row.paymentMethod}`)}
            subtitle={formatBreakdown(row)}
            leading={<IconTile size={36} icon={PAYMENT_METHOD_ICONS[row.paymentMethod]} />}
            trailing={<AppText variant="amount">{formatMoney(row.net)}</AppText>}
          />
        ))}
      </Column>
      <Divider />
      <ValueRow isTotal label={t('common.total')} value={formatMoney(rows.reduce((sum, { net }) => sum + net, 0))} />
    </>
  );
}

export function PaymentTotalsByStaff({ totals }: { totals: DayTotals }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (totals.paymentTotalsByStaff.length === 0) {
    return (
      <AppText variant="detail" color="textSecondary">
        {t('dayClosing.noPayments')}
      </AppText>
    );
  }
  return (
    <Column>
      {totals.paymentTotalsByStaff.map(({ staffId, staffName, net, cashNet }) => (
        <ListRow
          key={staffId}
          title={staffName}
          subtitle={t('dayClosing.inCash', { amount: formatMoney(cashNet) })}
          leading={<Avatar size={36} name={staffName} />}
          trailing={<AppText variant="amount">{formatMoney(net)}</AppText>}
        />
      ))}
    </Column>
  );
}

export function PaymentTotalCards({ totals }: { totals: DayTotals }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t('dayClosing.byMethod')}>
        <PaymentTotalsByMethod totals={totals} />
      </Card>
      <Card title={t('dayClosing.byStaff')}>
        <PaymentTotalsByStaff totals={totals} />
      </Card>
    </>
  );
}
