import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from './Card';
import styles from './Skeleton.module.css';

const ROW_KEYS = [0, 1, 2, 3];

export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <div role="progressbar" aria-label={t('common.loading')}>
      <ListCard>
        {ROW_KEYS.map((key) => (
          <div key={key} className={styles.row}>
            <span />
            <span />
            <span />
          </div>
        ))}
      </ListCard>
    </div>
  );
}
