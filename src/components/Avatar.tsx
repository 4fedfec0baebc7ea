import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';

const AVATAR_TONES: Tone[] = ['delivery', 'primary', 'ready', 'success', 'warning', 'error'];

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const { tones } = useTheme();
  const initials = name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <AppText variant={size > 48 ? 'title' : 'bodyStrong'} color={tone} allowFontScaling={false}>
        {initials}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
