import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { createStyles, radius, shadows, spacing } from '../../theme';
import { AppText } from '../AppText';
import type { ButtonProps } from '../Button';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** In a narrower window the label would cover a card's own buttons. */
const LABEL_MIN_WINDOW_WIDTH = 360;

type FloatingButtonProps = Pick<ButtonProps, 'label' | 'icon' | 'style' | 'onPress'>;

export function FloatingButton({ label, icon = 'plus', style, onPress }: FloatingButtonProps): ReactNode {
  const styles = useStyles();
  const isLabelVisible = useWindowDimensions().width >= LABEL_MIN_WINDOW_WIDTH;
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isLabelVisible && styles.labelledButton, style]}
      onPress={onPress}
    >
      <Icon name={icon} size={isLabelVisible ? 20 : 26} color="onFilled" />
      {isLabelVisible && (
        <AppText variant="bodyStrong" color="onFilled">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  button: {
    position: 'absolute',
    minWidth: 52,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: tones.primary.color,
    // The ring separates the button from a card's button of the same color that scrolls under it.
    boxShadow: `0px 0px 0px 2px ${colors.page}, ${shadows.floating}`,
  },
  labelledButton: { paddingHorizontal: 20 },
}));
