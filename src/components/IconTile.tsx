import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 44, isRound }: IconTileProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].tint }, isRound && styles.round]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  round: { borderRadius: radius.pill },
});
