import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LedgerPage } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Column } from '@/src/components/layout/Column';
import { Divider } from '@/src/components/layout/Divider';
import { Row } from '@/src/components/layout/Row';
import { useFormatters } from '@/src/hooks/useFormatters';
import { spacing } from '@/src/theme';
import { isFilterActive, type LedgerFilter } from '../hooks/useLedger';
import { ExportLedgerButton } from './ExportLedgerButton';

export function LedgerTotalsCard({
  period,
  totals,
  filter,
}: Pick<LedgerPage, 'period' | 'totals'> & { filter: LedgerFilter }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Card stripeTone={totals.net < 0 ? 'error' : 'success'}>
      <Row gap="xs" style={styles.netRow}>
        <Column grow>
          <AppText variant="detail" color="textSecondary">
            {isFilterActive(filter) ? t('accounts.filteredNet') : t('accounts.net')}
          </AppText>
          <AppText variant="headline">{formatMoney(totals.net)}</AppText>
        </Column>
        <ExportLedgerButton range={period} filter={filter} />
      </Row>
      <Divider />
      <Row wrap>
        <Column style={styles.total}>
          <AppText variant="detail" color="textSecondary">
            {t('accounts.kinds.income')}
          </AppText>
          <AppText variant="amount" color={totals.income > 0 ? 'success' : 'text'}>
            {formatMoney(totals.income)}
          </AppText>
        </Column>
        <Column style={styles.total}>
          <AppText variant="detail" color="textSecondary">
            {t('accounts.kinds.expense')}
          </AppText>
          <AppText variant="amount">{formatMoney(totals.expenses)}</AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  netRow: { marginRight: -spacing.sm },
  total: { minWidth: '45%', flexGrow: 1 },
});
