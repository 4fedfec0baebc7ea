import type { ReactNode } from 'react';
import styles from './EmptyState.module.css';
import { getToneStyle, Icon, type Tone } from './Icon';

interface EmptyStateProps {
  icon: string;
  tone?: Tone;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ icon, tone = 'primary', title, message, action }: EmptyStateProps): ReactNode {
  return (
    <div className={styles.emptyState}>
      <span className={styles.circle} style={getToneStyle(tone)}>
        <Icon path={icon} size={44} />
      </span>
      <h2>{title}</h2>
      <p>{message}</p>
      {action}
    </div>
  );
}
