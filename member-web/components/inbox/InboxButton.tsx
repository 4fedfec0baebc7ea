import { mdiBellOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useGetInboxSummaryQuery } from '@/common/api/memberApi.generated';
import { POLLING_OPTIONS } from '../../hooks/pollingOptions';
import { IconButton } from '../Button';
import styles from './InboxButton.module.css';

const MAX_BADGE_COUNT = 99;

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const unreadCount = useGetInboxSummaryQuery(undefined, POLLING_OPTIONS).data?.unreadCount ?? 0;
  return (
    <span className={styles.container}>
      <IconButton
        variant="header"
        icon={mdiBellOutline}
        label={unreadCount > 0 ? t('inbox.unreadLabel', { count: unreadCount }) : t('inbox.title')}
        onClick={() => navigate('/account/inbox')}
      />
      {unreadCount > 0 && (
        <span aria-hidden className={styles.badge}>
          {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
        </span>
      )}
    </span>
  );
}
