import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { createStyles, MAX_CONTENT_WIDTH, radius, spacing } from '../../theme';
import { Card } from '../Card';
import { CardGrid, useColumnCount } from '../layout/CardGrid';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { ListCard } from '../ListCard';

/** `cardGrid` and `tiles` fill the window's width. The other shapes are one centered column. */
export type SkeletonShape = 'rows' | 'cards' | 'cardGrid' | 'tiles';

const LIST_ROW_COUNT = 6;
const GRID_ROW_COUNT = 3;
const MIN_CARD_WIDTH = 340;
const MIN_TILE_WIDTH = 200;

function repeatElement(count: number, Element: () => ReactNode): ReactNode[] {
  return Array.from({ length: count }, (_value, index) => <Element key={index} />);
}

function TextLines(): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.textLines}>
      <View style={styles.longLine} />
      <View style={styles.shortLine} />
    </Column>
  );
}

function RowPlaceholder(): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.row}>
      <View style={styles.square} />
      <TextLines />
    </Row>
  );
}

function CardPlaceholder(): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <RowPlaceholder />
      <View style={styles.block} />
    </Card>
  );
}

function TilePlaceholder(): ReactNode {
  return (
    <Card>
      <View style={useStyles().block} />
      <TextLines />
    </Card>
  );
}

function Placeholders({ shape }: { shape: SkeletonShape }): ReactNode {
  const cardColumnCount = useColumnCount(MIN_CARD_WIDTH);
  const tileColumnCount = Math.max(2, useColumnCount(MIN_TILE_WIDTH));
  switch (shape) {
    case 'rows':
      return <ListCard>{repeatElement(LIST_ROW_COUNT, RowPlaceholder)}</ListCard>;
    case 'cards':
      return repeatElement(GRID_ROW_COUNT, CardPlaceholder);
    case 'cardGrid':
      return (
        <CardGrid columnCount={cardColumnCount}>
          {repeatElement(GRID_ROW_COUNT * cardColumnCount, CardPlaceholder)}
        </CardGrid>
      );
    case 'tiles':
      return (
        <CardGrid columnCount={tileColumnCount}>
          {repeatElement(GRID_ROW_COUNT * tileColumnCount, TilePlaceholder)}
        </CardGrid>
      );
  }
}

export function Skeleton({ shape }: { shape: SkeletonShape }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, (shape === 'rows' || shape === 'cards') && styles.column, pulseStyle]}
    >
      <Placeholders shape={shape} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  container: {
    flexShrink: 1,
    width: '100%',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    overflow: 'hidden',
  },
  column: { maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  row: { paddingVertical: spacing.md },
  card: { gap: 0, paddingTop: spacing.xs },
  textLines: { flexGrow: 1 },
  square: { width: 44, height: 44, borderRadius: radius.control, backgroundColor: tones.neutral.tint },
  longLine: { width: '70%', height: 14, borderRadius: radius.sm, backgroundColor: tones.neutral.tint },
  shortLine: { width: '40%', height: 12, borderRadius: radius.sm, backgroundColor: tones.neutral.tint },
  block: { height: 72, borderRadius: radius.md, backgroundColor: tones.neutral.tint },
}));
