import type { ComponentProps, ReactNode } from 'react';
import styles from './Button.module.css';
import { Icon } from './Icon';

interface ButtonProps extends Omit<ComponentProps<'button'>, 'children' | 'className'> {
  label: string;
  icon?: string;
  /** Shown at the right end, such as a price. */
  trailingText?: string;
  variant?: 'filled' | 'tinted' | 'neutral' | 'danger' | 'text';
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  trailingText,
  variant = 'filled',
  isLoading,
  disabled,
  ...props
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={styles.button}
      data-variant={variant}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      {...props}
    >
      {icon && <Icon path={icon} size={20} />}
      <span>{label}</span>
      {trailingText && <span className={styles.trailingText}>{trailingText}</span>}
    </button>
  );
}

interface IconButtonProps extends Omit<ComponentProps<'button'>, 'children' | 'className'> {
  icon: string;
  /** The accessibility label. */
  label: string;
  variant?: 'plain' | 'header' | 'raised';
}

export function IconButton({ icon, label, variant = 'plain', ...props }: IconButtonProps): ReactNode {
  return (
    <button type="button" className={styles.iconButton} data-variant={variant} aria-label={label} {...props}>
      <Icon path={icon} />
    </button>
  );
}
