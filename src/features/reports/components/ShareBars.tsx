import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/src/components/AppText';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { ProgressBar } from '@/src/components/ProgressBar';
import type { Tone } from '@/src/theme';
import { calculateSharePercents } from '../utils/percentages';

interface ShareBarsProps {
  parts: { label: string; value: number; tone: Tone }[];
  formatValue(value: number): string;
}

/** The parts of a total, largest first. */
export function ShareBars({ parts, formatValue }: ShareBarsProps): ReactNode {
  const { t } = useTranslation();
  const sortedParts = [...parts].sort((first, second) => second.value - first.value);
  const percents = calculateSharePercents(sortedParts.map(({ value }) => value));
  return sortedParts.map(({ label, value, tone }, index) => {
    const percent = percents[index] ?? 0;
    return (
      <Column key={label} gap="xs">
        <Row gap="xs">
          <AppText grow variant="detail" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="label">{formatValue(value)}</AppText>
          <AppText variant="detail" color="textSecondary">{`· ${t('reports.percent', { value: percent })}`}</AppText>
        </Row>
        <ProgressBar label={label} fraction={percent / 100} tone={tone} />
      </Column>
    );
  });
}
