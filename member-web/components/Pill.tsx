import type { ReactNode } from 'react';
import { getToneStyle, Icon, type Tone } from './Icon';
import styles from './Pill.module.css';

export function Pill({ label, icon, tone = 'neutral' }: { label: string; icon?: string; tone?: Tone }): ReactNode {
  return (
    <span className={styles.pill} style={getToneStyle(tone)}>
      {icon && <Icon path={icon} size={14} />}
      {label}
    </span>
  );
}
