import type { ComponentProps, ReactNode } from 'react';
import styles from './ChoiceRow.module.css';

interface ChoiceRowProps extends Omit<ComponentProps<'input'>, 'className' | 'children'> {
  type: 'radio' | 'checkbox';
  label: string;
  description?: ReactNode;
  trailing?: ReactNode;
}

export function ChoiceRow({ label, description, trailing, ...inputProps }: ChoiceRowProps): ReactNode {
  return (
    <label className={styles.row}>
      <input {...inputProps} />
      <span className={styles.text}>
        <span className={styles.label}>{label}</span>
        {description && <span className={styles.detail}>{description}</span>}
      </span>
      {trailing && <span className={styles.detail}>{trailing}</span>}
    </label>
  );
}
