import type { ComponentProps, ReactNode } from 'react';
import styles from './ChoiceInput.module.css';

export interface ChoiceInputProps extends Omit<ComponentProps<'input'>, 'className' | 'children'> {
  type: 'radio' | 'checkbox';
}

export function ChoiceInput(props: ChoiceInputProps): ReactNode {
  return <input className={styles.input} {...props} />;
}
