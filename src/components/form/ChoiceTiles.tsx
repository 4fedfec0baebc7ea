import type { ReactNode } from 'react';
import { createStyles, radius, spacing, type ColorName } from '../../theme';
import { AppText } from '../AppText';
import type { Option } from '../Chips';
import { Icon, type IconName } from '../Icon';
import { Row } from '../layout/Row';
import { Touchable } from '../Touchable';

export interface TileOption<Value> extends Option<Value> {
  icon: IconName;
  disabled?: boolean;
}

interface ChoiceTilesProps<Value> {
  options: TileOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function ChoiceTiles<Value extends string>({ options, value, onChange }: ChoiceTilesProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" align="stretch">
      {options.map((option) => {
        const isSelected = option.value === value;
        const unselectedColor: ColorName = option.disabled ? 'textMuted' : 'text';
        const color = isSelected ? 'primary' : unselectedColor;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            style={[styles.tile, isSelected && styles.selectedTile, option.disabled && styles.disabledTile]}
            onPress={() => onChange(option.value)}
          >
            <Icon name={option.icon} color={color} />
            <AppText variant="label" color={color}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  tile: {
    flexGrow: 1,
    minWidth: 62,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.md - 2,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
  selectedTile: { borderColor: tones.primary.color, backgroundColor: tones.primary.tint },
  disabledTile: { borderColor: colors.inset, backgroundColor: colors.inset },
}));
