import { mdiAlertCircleOutline, mdiCheckCircleOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../i18n/getErrorMessage';
import styles from './Banner.module.css';
import { getToneStyle, Icon, type Tone } from './Icon';

export function Banner({
  icon,
  tone = 'warning',
  children,
}: {
  icon: string;
  tone?: Tone;
  children: ReactNode;
}): ReactNode {
  return (
    <div role={tone === 'error' ? 'alert' : undefined} className={styles.banner} style={getToneStyle(tone)}>
      <Icon path={icon} size={18} />
      <p>{children}</p>
    </div>
  );
}

export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  return error ? (
    <Banner tone="error" icon={mdiAlertCircleOutline}>
      {getErrorMessage(error)}
    </Banner>
  ) : null;
}

export function SuccessBanner({ children }: { children: ReactNode }): ReactNode {
  return (
    <Banner tone="primary" icon={mdiCheckCircleOutline}>
      {children}
    </Banner>
  );
}
