import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface StepperProps {
  /** What is counted, for the buttons' accessibility labels. */
  name: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({ name, value, min, max, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        color="text"
        label={t('common.decrease', { name })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="amount" align="center" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="plus"
        color="text"
        label={t('common.increase', { name })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.tint,
  },
  value: { minWidth: 20 },
}));
