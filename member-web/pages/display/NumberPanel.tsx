import type { CSSProperties, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatOrderNumber } from '@/common/formatters';
import { Icon } from '../../components/Icon';
import styles from './NumberPanel.module.css';

const MIN_COLUMN_COUNT = 2;
const MIN_ROW_COUNT = 3;
const ROWS_PER_COLUMN = 2;
const SKELETON_TILE_KEYS = [0, 1, 2];

interface NumberPanelProps {
  status: 'preparing' | 'ready';
  icon: string;
  title: string;
  emptyMessage: string;
  /** Undefined during the first load. */
  orderNumbers: number[] | undefined;
}

/** The display does not scroll, so the grid's column and row counts grow with `numberCount`. */
function getGridStyle(numberCount: number): CSSProperties & Record<'--column-count' | '--row-count', number> {
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(Math.sqrt(numberCount / ROWS_PER_COLUMN)));
  return {
    '--column-count': columnCount,
    '--row-count': Math.max(MIN_ROW_COUNT, Math.ceil(numberCount / columnCount)),
  };
}

function SkeletonGrid(): ReactNode {
  const { t } = useTranslation();
  return (
    <div
      role="progressbar"
      aria-label={t('common.loading')}
      className={styles.grid}
      style={getGridStyle(SKELETON_TILE_KEYS.length)}
    >
      {SKELETON_TILE_KEYS.map((key) => (
        <span key={key} className={styles.skeletonTile} />
      ))}
    </div>
  );
}

function NumberGrid({ orderNumbers, emptyMessage }: { orderNumbers: number[]; emptyMessage: string }): ReactNode {
  if (orderNumbers.length === 0) {
    return <p className={styles.emptyMessage}>{emptyMessage}</p>;
  }
  return (
    <ul className={styles.grid} style={getGridStyle(orderNumbers.length)}>
      {orderNumbers.map((orderNumber) => (
        <li key={orderNumber} className={styles.number}>
          {formatOrderNumber(orderNumber)}
        </li>
      ))}
    </ul>
  );
}

export function NumberPanel({ status, icon, title, emptyMessage, orderNumbers }: NumberPanelProps): ReactNode {
  return (
    <section className={styles.panel} data-status={status} aria-label={title}>
      <h2 className={styles.title}>
        <Icon path={icon} />
        {title}
      </h2>
      <div className={styles.content} aria-live={status === 'ready' ? 'polite' : undefined}>
        {orderNumbers ? <NumberGrid orderNumbers={orderNumbers} emptyMessage={emptyMessage} /> : <SkeletonGrid />}
      </div>
    </section>
  );
}
