import { mdiDeleteOutline, mdiMinus, mdiPlus } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import styles from './Stepper.module.css';

interface StepperProps {
  /** What is counted, for the buttons' accessibility labels. */
  name: string;
  value: number;
  /** With 0, the last decrement shows a delete icon. */
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({ name, value, min, max, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <span className={styles.stepper}>
      <IconButton
        icon={min === 0 && value === 1 ? mdiDeleteOutline : mdiMinus}
        label={t('common.decrease', { name })}
        disabled={value <= min}
        onClick={() => onChange(value - 1)}
      />
      <output>{value}</output>
      <IconButton
        icon={mdiPlus}
        label={t('common.increase', { name })}
        disabled={value >= max}
        onClick={() => onChange(value + 1)}
      />
    </span>
  );
}
