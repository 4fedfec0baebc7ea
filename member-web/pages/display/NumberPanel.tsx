import type { CSSProperties, ReactNode } from 'react';
import { formatOrderNumber } from '@/common/formatters';
import { Icon } from '../../components/Icon';
import styles from './NumberPanel.module.css';

const MIN_COLUMN_COUNT = 2;
const MIN_ROW_COUNT = 3;
const ROWS_PER_COLUMN = 2;

interface NumberPanelProps {
  status: 'preparing' | 'ready';
  icon: string;
  title: string;
  emptyMessage: string;
  orderNumbers: number[];
}

/** Nobody scrolls a TV, so the grid gets denser until every number fits. */
function getGridStyle(numberCount: number): CSSProperties & Record<'--column-count' | '--row-count', number> {
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(Math.sqrt(numberCount / ROWS_PER_COLUMN)));
  return {
    '--column-count': columnCount,
    '--row-count': Math.max(MIN_ROW_COUNT, Math.ceil(numberCount / columnCount)),
  };
}

export function NumberPanel({ status, icon, title, emptyMessage, orderNumbers }: NumberPanelProps): ReactNode {
  return (
    <section className={styles.panel} data-status={status} aria-label={title}>
      <h2 className={styles.title}>
        <Icon path={icon} />
        {title}
      </h2>
      <div className={styles.content} aria-live={status === 'ready' ? 'polite' : undefined}>
        {orderNumbers.length === 0 ? (
          <p className={styles.emptyMessage}>{emptyMessage}</p>
        ) : (
          <ul className={styles.grid} style={getGridStyle(orderNumbers.length)}>
            {orderNumbers.map((orderNumber) => (
              <li key={orderNumber} className={styles.number}>
                {formatOrderNumber(orderNumber)}
              </li>
            ))}
          </ul>
        )}
      </div>
    </section>
  );
}
