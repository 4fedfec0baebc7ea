import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, useTheme, type Tone } from '../theme';

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'primary' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].color }]} />
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: tones.neutral.tint },
  fill: { height: 8, borderRadius: radius.pill },
}));
