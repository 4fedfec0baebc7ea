import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Row } from '@/src/components/layout/Row';
import { useFormatters } from '@/src/hooks/useFormatters';
import { radius, useTheme } from '@/src/theme';

const CHART_HEIGHT = 180;
/** Up to this many bars carry their values. More get a y-axis instead. */
const MAX_LABELLED_BAR_COUNT = 7;
/** chart-kit reserves at least this width for the y-axis labels, also when they are hidden. */
const Y_AXIS_WIDTH = 28;
/** Leaves room above the tallest bar for its value. */
const VALUE_LABEL_SCALE = 1.15;
/** Keeps the ticks of a small count at whole numbers. */
const MIN_AXIS_MAXIMUM = 4;
// A browser draws SVG text in a serif font unless one is named.
const FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

interface ChartBar {
  axisLabel: string;
  value: number;
  /** Shown above the chart while the bar is selected. */
  label: string;
  valueText: string;
}

/** The tallest bar is selected until another is tapped. */
export function BarChartCard({ title, bars }: { title: string; bars: ChartBar[] }): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { formatNumber } = useFormatters();
  const [width, setWidth] = useState(0);
  const [tappedLabel, setTappedLabel] = useState<string>();
  const values = bars.map(({ value }) => value);
  const maxValue = Math.max(...values);
  const selectedBar = bars.find(({ label }) => label === tappedLabel) ?? bars.find(({ value }) => value === maxValue);
  const hasValueLabels = bars.length <= MAX_LABELLED_BAR_COUNT;
  const scale = hasValueLabels ? VALUE_LABEL_SCALE : 1;
  const hiddenWidth = hasValueLabels ? Y_AXIS_WIDTH : 0;

  function formatCompactNumber(value: number): string {
    if (Math.abs(value) >= 1e6) {
      return t('reports.millions', { value: formatNumber(value / 1e6) });
    }
    return Math.abs(value) >= 1e3
      ? t('reports.thousands', { value: formatNumber(value / 1e3) })
      : formatNumber(Math.abs(value) >= 10 ? Math.round(value) : value);
  }

  return (
    <Card title={title} style={styles.card}>
      <Row>
        <AppText grow variant="detail" color="textSecondary">
          {selectedBar?.label}
        </AppText>
        <AppText variant="label">{selectedBar?.valueText}</AppText>
      </Row>
      <View
        testID="chart-frame"
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BarChart
            accessibilityLabel={bars.map(({ label, valueText }) => `${label}: ${valueText}`).join('; ')}
            data={values.map((value, index) => ({ index, value }))}
            xKey="index"
            yKey="value"
            width={width + hiddenWidth}
            height={CHART_HEIGHT}
            yDomain={{
              min: Math.min(0, ...values) * scale,
              max: Math.max(MIN_AXIS_MAXIMUM, maxValue) * scale,
              nice: !hasValueLabels,
            }}
            yTickCount={4}
            barRadius={radius.sm}
            barWidthRatio={0.9}
            labelStrategy={hasValueLabels ? 'show' : 'auto'}
            showValuesOnTopOfBars={hasValueLabels}
            showYAxisLabels={!hasValueLabels}
            showHorizontalGridLines={!hasValueLabels}
            tooltip={false}
            selectionAnimation={false}
            interaction={{ mode: 'tap', onSelect: ({ dataIndex }) => setTappedLabel(bars[dataIndex]?.label) }}
            theme={{
              background: colors.card,
              plotBackground: colors.card,
              grid: colors.divider,
              mutedText: colors.textSecondary,
              typography: { fontFamily: FONT_FAMILY, axisLabelSize: 12 },
            }}
            formatXLabel={(_value, index) => bars[index]?.axisLabel ?? ''}
            formatYLabel={formatCompactNumber}
            renderBar={({ bar, radius: barRadius }) => (
              <Rect
                x={bar.x}
                y={bar.y}
                width={bar.width}
                height={bar.height}
                rx={barRadius}
                fill={bar.value < 0 ? tones.error.color : tones.primary.color}
                fillOpacity={bars[bar.dataIndex] === selectedBar ? 1 : 0.45}
              />
            )}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: 4 },
  chart: { height: CHART_HEIGHT, alignItems: 'flex-end', overflow: 'hidden' },
});
