import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function Pill({ label, icon, tone = 'neutral' }: { label: string; icon?: IconName; tone?: Tone }): ReactNode {
  const { tones } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
