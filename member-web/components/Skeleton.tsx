import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from './Card';
import styles from './Skeleton.module.css';

const ROW_KEYS = [0, 1, 2, 3];

/** `list` has an icon before each row, `menu` a photo after it, and `account` the member card above the rows. */
export type SkeletonVariant = 'list' | 'menu' | 'account';

export function Skeleton({ variant = 'list' }: { variant?: SkeletonVariant }): ReactNode {
  const { t } = useTranslation();
  return (
    <div role="progressbar" aria-label={t('common.loading')}>
      {variant === 'account' && <div className={styles.memberCard} />}
      <ListCard>
        {ROW_KEYS.map((key) => (
          <div key={key} className={styles.row} data-variant={variant}>
            <span />
            <span />
            <span />
          </div>
        ))}
      </ListCard>
    </div>
  );
}
