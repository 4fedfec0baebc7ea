import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Report, ReportTotals } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { Row } from '@/src/components/layout/Row';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useIsWide } from '@/src/hooks/useIsWide';
import { spacing, typography, type Tone } from '@/src/theme';
import { calculateChangePercent } from '../utils/percentages';

const SMALL_PHONE_WIDTH = 380;
const MAX_HEADLINE_LENGTH = 10;
/** The average width of a character in an amount, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.55;

interface ChangeIndicatorProps {
  current: number;
  previous: number;
  comparisonLabel: string;
  /** Today is compared with a whole day, so a lower figure is not yet a decline. */
  includesToday: boolean;
  formatValue(value: number): string;
}

function ChangeIndicator({
  current,
  previous,
  comparisonLabel,
  includesToday,
  formatValue,
}: ChangeIndicatorProps): ReactNode {
  const { t } = useTranslation();
  if (current === previous) {
    return (
      <AppText variant="caption" color="textSecondary">
        {t('reports.noChange')}
      </AppText>
    );
  }
  const percent = calculateChangePercent(current, previous);
  const change =
    percent === null || percent === 0
      ? formatValue(Math.abs(current - previous))
      : t('reports.percent', { value: Math.abs(percent) });
  const direction = current > previous ? 'up' : 'down';
  const decreaseTone = includesToday ? 'neutral' : 'error';
  const tone = current > previous ? 'success' : decreaseTone;
  return (
    <Row
      wrap
      gap="xs"
      accessible
      role="img"
      aria-label={`${t(`reports.${direction}`, { change })} ${comparisonLabel}`}
      style={styles.change}
    >
      <Icon name={`arrow-${direction}`} size={14} color={tone} />
      <AppText variant="captionStrong" color={tone}>
        {change}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {comparisonLabel}
      </AppText>
    </Row>
  );
}

export function TotalTiles({ report: { period, totals, comparison } }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const isWide = useIsWide();
  const tiles: { key: keyof ReportTotals; tone: Tone; formatValue(value: number): string }[] = [
    { key: 'revenue', tone: 'primary', formatValue: formatMoney },
    { key: 'profit', tone: totals.profit < 0 ? 'error' : 'success', formatValue: formatMoney },
    { key: 'orderCount', tone: 'delivery', formatValue: formatNumber },
    { key: 'newMemberCount', tone: 'warning', formatValue: formatNumber },
  ];
  // Amounts are never rounded or cut: long ones get a smaller font, and then wider tiles.
  const maxLength = Math.max(...tiles.map(({ key, formatValue }) => formatValue(totals[key]).length));
  const variant = !isWide && (width < SMALL_PHONE_WIDTH || maxLength > MAX_HEADLINE_LENGTH) ? 'amount' : 'headline';
  const minWidth = maxLength * typography[variant].fontSize * fontScale * CHARACTER_WIDTH_RATIO + 2 * spacing.lg;
  const comparisonLabel = t(`reports.comparedWith.${period.includesToday ? period.periodType : 'custom'}`);
  return (
    <Row wrap gap="md" align="stretch">
      {tiles.map(({ key, tone, formatValue }) => (
        <Card key={key} stripeTone={tone} style={[styles.tile, isWide && styles.wideTile, { minWidth }]}>
          <AppText variant="captionStrong" color="textSecondary" style={styles.title}>
            {t(`reports.totals.${key}`)}
          </AppText>
          <AppText variant={variant}>{formatValue(totals[key])}</AppText>
          <ChangeIndicator
            current={totals[key]}
            previous={comparison.totals[key]}
            comparisonLabel={comparisonLabel}
            includesToday={period.includesToday}
            formatValue={formatValue}
          />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, gap: 2, paddingVertical: spacing.md, paddingRight: spacing.sm },
  wideTile: { flexBasis: '20%' },
  title: { textTransform: 'uppercase' },
  change: { rowGap: 0 },
});
