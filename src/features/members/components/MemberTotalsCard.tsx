import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MemberTotals } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Column } from '@/src/components/layout/Column';
import { useFormatters } from '@/src/hooks/useFormatters';
import { spacing } from '@/src/theme';

/** A dash holds the space of a value that has not loaded. */
function Total({ label, value = '–' }: { label: string; value: string | undefined }): ReactNode {
  return (
    <Column accessible align="center" style={styles.total}>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Column>
  );
}

export function MemberTotalsCard({ totals }: { totals: MemberTotals | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatShortMoney } = useFormatters();
  return (
    <Card style={styles.card}>
      <Total label={t('members.totals.members')} value={totals && formatNumber(totals.memberCount)} />
      <Total label={t('members.totals.newMembers')} value={totals && `+${formatNumber(totals.newMemberCount)}`} />
      <Total label={t('members.totals.balances')} value={totals && formatShortMoney(totals.balanceTotal)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.md },
  total: { flexGrow: 1 },
});
