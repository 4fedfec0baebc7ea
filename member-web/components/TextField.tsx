import { useId, type ComponentProps, type ReactNode } from 'react';
import styles from './TextField.module.css';

interface TextFieldProps extends Omit<ComponentProps<'input'>, 'onChange' | 'className'> {
  label: string;
  /** Keeps the label for screen readers, and shows it as the placeholder. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  onChangeText(text: string): void;
}

export function FieldError({ id, message }: { id?: string; message: string | undefined }): ReactNode {
  return message ? (
    <p id={id} role="alert" className={styles.error}>
      {message}
    </p>
  ) : null;
}

export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  onChangeText,
  ...inputProps
}: TextFieldProps): ReactNode {
  const inputId = useId();
  const errorId = useId();
  return (
    <div className={styles.field}>
      {!isLabelHidden && <label htmlFor={inputId}>{label}</label>}
      <input
        id={inputId}
        {...(isLabelHidden && { 'aria-label': label, placeholder: label })}
        {...(errorMessage && { 'aria-invalid': true, 'aria-describedby': errorId })}
        onChange={(event) => onChangeText(event.target.value)}
        {...inputProps}
      />
      <FieldError id={errorId} message={errorMessage} />
    </div>
  );
}
