import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import type { InboxNotification } from '@/common/api/memberApi.generated';
import { ListRow } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { useFormatters } from '../../hooks/useFormatters';
import { describeNotification } from './describeNotification';
import styles from './NotificationRow.module.css';

export function NotificationRow({ notification }: { notification: InboxNotification }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const formatters = useFormatters();
  // Opening the inbox marks it read, so the row keeps its initial state for the rest of the visit.
  const [wasUnread] = useState(!notification.read);
  const { icon, tone, title, detail, path } = describeNotification(notification.content, t, formatters);
  return (
    <ListRow
      leading={
        <span className={styles.icon}>
          <IconTile path={icon} tone={tone} />
        </span>
      }
      title={title}
      subtitle={
        <>
          <span className={styles.detail}>{detail}</span>
          <span className={styles.footer}>
            <time dateTime={notification.createdAt}>{formatters.formatDateTime(notification.createdAt)}</time>
            {wasUnread && <Pill tone="primary" label={t('inbox.unread')} />}
          </span>
        </>
      }
      onClick={path === undefined ? undefined : () => navigate(path)}
    />
  );
}
