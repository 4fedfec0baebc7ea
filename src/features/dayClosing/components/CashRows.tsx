import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayTotals } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Column } from '@/src/components/layout/Column';
import { Divider } from '@/src/components/layout/Divider';
import { Row } from '@/src/components/layout/Row';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatters } from '@/src/hooks/useFormatters';
import { DifferencePill } from './DifferencePill';

export function ExpectedCashRows({ cash, expectedCash }: { cash: DayTotals['cash']; expectedCash: number }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Column gap="sm">
      <ValueRow label={t('dayClosing.cash.payments')} value={formatMoney(cash.payments)} />
      <ValueRow label={t('dayClosing.cash.topUps')} value={formatMoney(cash.topUps)} />
      <ValueRow label={t('dayClosing.cash.refunds')} value={formatMoney(-cash.refunds)} />
      <ValueRow label={t('dayClosing.cash.expenses')} value={formatMoney(-cash.expenses)} />
      <Divider />
      <ValueRow isTotal label={t('dayClosing.expectedCash')} value={formatMoney(expectedCash)} />
    </Column>
  );
}

export function DifferenceRow({ difference }: { difference: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row aria-live="polite">
      <AppText grow color="textSecondary">
        {t('dayClosing.difference')}
      </AppText>
      <DifferencePill difference={difference} />
    </Row>
  );
}
