import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../theme';
import { ListRow } from '../ListRow';

interface AppSwitchProps {
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function AppSwitch({ label, value, disabled, onChange }: AppSwitchProps): ReactNode {
  const { colors, tones } = useTheme();
  // react-native-web colors the thumb of a switch that is on by `activeThumbColor`.
  const thumbColors = { thumbColor: colors.onHeader, activeThumbColor: colors.onHeader };
  return (
    <Switch
      accessible
      aria-label={label}
      accessibilityState={{ checked: value, disabled }}
      value={value}
      disabled={disabled}
      hitSlop={12}
      trackColor={{ false: colors.inputBorder, true: tones.primary.color }}
      {...thumbColors}
      onValueChange={onChange}
    />
  );
}

export function SwitchRow({
  description,
  leading,
  ...switchProps
}: AppSwitchProps & { description?: string; leading?: ReactNode }): ReactNode {
  return (
    <ListRow
      title={switchProps.label}
      subtitle={description}
      leading={leading}
      trailing={<AppSwitch {...switchProps} />}
    />
  );
}
