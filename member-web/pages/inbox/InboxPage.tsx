import { mdiBellOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Page, PageContent, PageHeader } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import { NotificationRow } from './NotificationRow';
import { useNotifications } from './useNotifications';

function NotificationList(): ReactNode {
  const { t } = useTranslation();
  const notificationList = useNotifications();
  return (
    <QueryState query={notificationList}>
      {(notifications) =>
        notifications.length === 0 ? (
          <EmptyState icon={mdiBellOutline} title={t('inbox.emptyTitle')} message={t('inbox.emptyMessage')} />
        ) : (
          <>
            <ListCard>
              {notifications.map((notification) => (
                <NotificationRow key={notification.id} notification={notification} />
              ))}
            </ListCard>
            <ShowMoreButton list={notificationList} />
          </>
        )
      }
    </QueryState>
  );
}

export default function InboxPage(): ReactNode {
  const { t } = useTranslation();
  if (!useIsSignedIn()) {
    return <Navigate to="/account" replace />;
  }
  return (
    <Page header={<PageHeader title={t('inbox.title')} backPath="/account" />}>
      <PageContent>
        <NotificationList />
      </PageContent>
    </Page>
  );
}
