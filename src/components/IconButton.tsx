import type { ReactNode } from 'react';
import { createStyles, MIN_TOUCH_SIZE, radius, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  color?: ColorName;
  isOnHeader?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  isOnHeader,
  color = isOnHeader ? 'onHeader' : 'textSecondary',
  disabled,
  onPress,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, isOnHeader && styles.onHeader, disabled && styles.disabled]}
      onPress={onPress}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  onHeader: { backgroundColor: colors.headerControl },
  disabled: { opacity: 0.4 },
}));
