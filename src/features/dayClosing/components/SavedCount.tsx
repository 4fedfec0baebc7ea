import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayClosing } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Column } from '@/src/components/layout/Column';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatters } from '@/src/hooks/useFormatters';
import { DifferenceRow, ExpectedCashRows } from './CashRows';

export function SavedCount({ closing }: { closing: DayClosing }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatters();
  return (
    <Column gap="sm">
      <AppText variant="detail" color="textSecondary">
        {t('dayClosing.closedBy', { name: closing.staffName, time: formatDateTime(closing.closedAt) })}
      </AppText>
      <ValueRow label={t('dayClosing.openingCash')} value={formatMoney(closing.openingCash)} />
      <ExpectedCashRows cash={closing.totals.cash} expectedCash={closing.expectedCash} />
      <ValueRow isTotal label={t('dayClosing.countedCash')} value={formatMoney(closing.countedCash)} />
      <DifferenceRow difference={closing.difference} />
      {closing.note !== '' && <AppText>{closing.note}</AppText>}
    </Column>
  );
}
