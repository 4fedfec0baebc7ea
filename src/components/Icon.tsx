import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { resolveColor, useTheme, type ColorName } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFont = MaterialCommunityIcons.font;

export function Icon({
  name,
  size = 22,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  const theme = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={resolveColor(theme, color)} />;
}
