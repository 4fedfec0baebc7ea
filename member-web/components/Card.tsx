import type { ReactNode } from 'react';
import styles from './Card.module.css';

export function Card({ children }: { children: ReactNode }): ReactNode {
  return <div className={styles.card}>{children}</div>;
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return <div className={styles.listCard}>{children}</div>;
}

interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the whole row one button, so it must not contain other controls. */
  onClick?(): void;
}

export function ListRow({ title, subtitle, leading, trailing, onClick }: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <span className={styles.rowText}>
        <span className={styles.rowTitle}>{title}</span>
        {subtitle && <span className={styles.rowSubtitle}>{subtitle}</span>}
      </span>
      {trailing}
    </>
  );
  return onClick ? (
    <button type="button" className={styles.row} onClick={onClick}>
      {content}
    </button>
  ) : (
    <div className={styles.row}>{content}</div>
  );
}

export function SectionTitle({ children }: { children: ReactNode }): ReactNode {
  return <h2 className={styles.sectionTitle}>{children}</h2>;
}
