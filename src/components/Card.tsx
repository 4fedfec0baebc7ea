import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, radius, shadows, spacing, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  stripeTone?: Tone;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?(): void;
}

export function Card({ title, stripeTone, style, children, onPress }: CardProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const content = (
    <>
      {stripeTone && (
        <View style={styles.stripeMask}>
          <View style={[styles.stripe, { backgroundColor: tones[stripeTone].stripe }]} />
        </View>
      )}
      {title !== undefined && (
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable style={[styles.card, style]} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{content}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  stripeMask: { position: 'absolute', inset: 0, borderRadius: radius.card, overflow: 'hidden', pointerEvents: 'none' },
  stripe: { width: 4, height: '100%' },
}));
