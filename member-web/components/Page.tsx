import { mdiArrowLeft } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { IconButton } from './Button';
import styles from './Page.module.css';
import { TabBar } from './TabBar';

export function PageHeader({
  title,
  backPath,
  actions,
}: {
  title: string;
  backPath?: string;
  actions?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <header className={styles.header}>
      {backPath !== undefined && (
        <IconButton variant="header" icon={mdiArrowLeft} label={t('common.back')} onClick={() => navigate(backPath)} />
      )}
      <h1>{title}</h1>
      {actions}
    </header>
  );
}

/** A column of cards with the page margin. */
export function PageContent({ children }: { children: ReactNode }): ReactNode {
  return <div className={styles.content}>{children}</div>;
}

interface PageProps {
  header: ReactNode;
  /** The main action, fixed at the bottom. */
  footer?: ReactNode;
  hasTabBar?: boolean;
  children: ReactNode;
}

export function Page({ header, footer, hasTabBar = true, children }: PageProps): ReactNode {
  return (
    <div className={styles.page}>
      {header}
      <main className={styles.main}>{children}</main>
      {(footer || hasTabBar) && (
        <footer className={styles.footer}>
          {footer && <div className={styles.actionBar}>{footer}</div>}
          {hasTabBar && <TabBar />}
        </footer>
      )}
    </div>
  );
}
