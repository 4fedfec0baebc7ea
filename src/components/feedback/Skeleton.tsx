import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { createStyles, MAX_CONTENT_WIDTH, radius, spacing } from '../../theme';
import { Card } from '../Card';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { ListCard } from '../ListCard';

export type SkeletonShape = 'cards' | 'rows' | 'tiles';

const PLACEHOLDER_KEYS = [0, 1, 2, 3, 4, 5];

export function Skeleton({ shape }: { shape: SkeletonShape }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  const textLines = (
    <>
      <View style={styles.longLine} />
      <View style={styles.shortLine} />
    </>
  );
  const row = (
    <Row gap="md">
      <View style={styles.square} />
      <Column grow gap="sm">
        {textLines}
      </Column>
    </Row>
  );
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, pulseStyle]}
    >
      {shape === 'rows' && (
        <ListCard>
          {PLACEHOLDER_KEYS.map((key) => (
            <View key={key} style={styles.row}>
              {row}
            </View>
          ))}
        </ListCard>
      )}
      {shape === 'cards' &&
        PLACEHOLDER_KEYS.slice(3).map((key) => (
          <Card key={key}>
            {row}
            <View style={styles.block} />
          </Card>
        ))}
      {shape === 'tiles' && (
        <Row wrap gap="md">
          {PLACEHOLDER_KEYS.map((key) => (
            <Card key={key} style={styles.tile}>
              <View style={styles.block} />
              {textLines}
            </Card>
          ))}
        </Row>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  container: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    overflow: 'hidden',
  },
  row: { paddingVertical: spacing.md },
  tile: { flexBasis: '40%', flexGrow: 1 },
  square: { width: 44, height: 44, borderRadius: radius.control, backgroundColor: tones.neutral.tint },
  longLine: { width: '70%', height: 14, borderRadius: radius.sm, backgroundColor: tones.neutral.tint },
  shortLine: { width: '40%', height: 12, borderRadius: radius.sm, backgroundColor: tones.neutral.tint },
  block: { height: 72, borderRadius: radius.md, backgroundColor: tones.neutral.tint },
}));
