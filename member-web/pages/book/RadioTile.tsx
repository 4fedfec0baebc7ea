import type { ReactNode } from 'react';
import styles from './RadioTile.module.css';

interface RadioTileProps {
  /** The name that the radio buttons of one group share. */
  name: string;
  variant?: 'tile' | 'tab';
  checked: boolean;
  disabled?: boolean;
  children: ReactNode;
  onChange(): void;
}

export function RadioTile({ variant = 'tile', children, ...inputProps }: RadioTileProps): ReactNode {
  return (
    <label className={styles[variant]}>
      <input type="radio" className={styles.input} {...inputProps} />
      <span>{children}</span>
    </label>
  );
}
