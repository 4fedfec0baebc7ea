import type { ReactNode } from 'react';
import { ChoiceInput, type ChoiceInputProps } from './ChoiceInput';
import styles from './ChoiceRow.module.css';

interface ChoiceRowProps extends ChoiceInputProps {
  label: string;
  description?: ReactNode;
  trailing?: ReactNode;
}

export function ChoiceRow({ label, description, trailing, ...inputProps }: ChoiceRowProps): ReactNode {
  return (
    <label className={styles.row}>
      <ChoiceInput {...inputProps} />
      <span className={styles.text}>
        <span className={styles.label}>{label}</span>
        {description && <span className={styles.detail}>{description}</span>}
      </span>
      {trailing && <span className={styles.detail}>{trailing}</span>}
    </label>
  );
}
