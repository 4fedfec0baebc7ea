import type { ReactNode } from 'react';
import styles from './Icon.module.css';

export type Tone = 'primary' | 'info' | 'warning' | 'error' | 'ready' | 'delivery' | 'neutral';

export function getToneStyle(tone: Tone): { color: string; background: string } {
  return { color: `var(--color-${tone})`, background: `var(--color-${tone}-tint)` };
}

/** `path` is an icon from @mdi/js. */
export function Icon({ path, size = 22 }: { path: string; size?: number }): ReactNode {
  return (
    <svg aria-hidden className={styles.icon} viewBox="0 0 24 24" width={size} height={size}>
      <path d={path} />
    </svg>
  );
}

export function IconTile({ path, tone = 'primary' }: { path: string; tone?: Tone }): ReactNode {
  return (
    <span className={styles.tile} style={getToneStyle(tone)}>
      <Icon path={path} size={24} />
    </span>
  );
}
