import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportResult } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { ImportKind } from '../utils/importApi';

interface TotalsCardProps {
  kind: ImportKind;
  totals: ImportResult;
  skippedRowCount: number;
  children?: ReactNode;
}

export function TotalsCard({ kind, totals, skippedRowCount, children }: TotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  return (
    <Card>
      <ValueRow isTotal label={t(`imports.${kind}.addedCount`)} value={formatNumber(totals.addedCount)} />
      {totals.updatedCount > 0 && (
        <ValueRow label={t('imports.totals.updatedCount')} value={formatNumber(totals.updatedCount)} />
      )}
      {kind === 'members' && (
        <>
          <ValueRow label={t('imports.totals.balance')} value={formatMoney(totals.balance)} />
          <ValueRow label={t('imports.totals.points')} value={formatNumber(totals.points)} />
        </>
      )}
      {children}
      {skippedRowCount > 0 && (
        <ValueRow label={t('imports.totals.skippedRowCount')} value={formatNumber(skippedRowCount)} color="warning" />
      )}
      {totals.updatedCount > 0 && totals.balance > 0 && (
        <AppText variant="detail" color="textSecondary">
          {t('imports.totals.signOutNote')}
        </AppText>
      )}
    </Card>
  );
}
