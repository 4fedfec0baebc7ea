import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { useFormatters } from '@/src/hooks/useFormatters';
import { spacing, useTheme } from '@/src/theme';

const COLLAPSED_ROW_COUNT = 6;

interface TableCardProps {
  title: string;
  headings: { name: string; count: string; amount: string };
  rows: { id: string; name: string; count: number; amount: number }[];
  emptyMessage: string;
  footnote?: string;
}

export function TableCard({ title, headings, rows, emptyMessage, footnote }: TableCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney, formatNumber } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  if (rows.length === 0) {
    return (
      <Card title={title}>
        <AppText variant="detail" color="textSecondary">
          {emptyMessage}
        </AppText>
      </Card>
    );
  }
  return (
    <Card title={title}>
      <Column role="table" aria-label={title} gap="sm">
        <Row role="row">
          <AppText role="columnheader" grow variant="caption" color="textSecondary">
            {headings.name}
          </AppText>
          <AppText role="columnheader" variant="caption" color="textSecondary">
            {headings.count}
          </AppText>
          <AppText role="columnheader" variant="caption" color="textSecondary" style={styles.amount}>
            {headings.amount}
          </AppText>
        </Row>
        {visibleRows.map(({ id, name, count, amount }) => (
          <Row key={id} role="row" style={[styles.row, { borderColor: colors.divider }]}>
            <AppText role="cell" grow variant="detail" numberOfLines={3}>
              {name}
            </AppText>
            <AppText role="cell" variant="detail" color="textSecondary">
              {formatNumber(count)}
            </AppText>
            <AppText role="cell" variant="label" style={styles.amount}>
              {formatMoney(amount)}
            </AppText>
          </Row>
        ))}
      </Column>
      {visibleRows.length < rows.length && (
        <Button variant="tinted" label={t('common.showMore')} onPress={() => setIsExpanded(true)} />
      )}
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, borderTopWidth: 1 },
  amount: { minWidth: 88, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
