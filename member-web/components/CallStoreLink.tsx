import { mdiPhoneOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStorefront } from '../hooks/useStorefront';
import styles from './CallStoreLink.module.css';
import { Icon } from './Icon';

export function CallStoreLink(): ReactNode {
  const { t } = useTranslation();
  const { phone } = useStorefront();
  return (
    <a className={styles.phoneLink} href={`tel:${phone}`} aria-label={t('common.callStore')}>
      <Icon path={mdiPhoneOutline} size={24} />
    </a>
  );
}
