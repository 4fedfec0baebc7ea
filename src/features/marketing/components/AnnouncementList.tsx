import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Announcement } from '@/common/api/staffApi.generated';
import type { ButtonProps } from '@/src/components/Button';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { ShowMoreButton } from '@/src/components/ShowMoreButton';
import { useAnnouncements } from '../hooks/useAnnouncements';
import { AnnouncementCard } from './AnnouncementCard';
import { EditAnnouncementSheet } from './EditAnnouncementSheet';

export function AnnouncementList({ createAction }: { createAction: ButtonProps }): ReactNode {
  const { t } = useTranslation();
  const announcementList = useAnnouncements();
  const [editedAnnouncement, setEditedAnnouncement] = useState<Announcement>();
  return (
    <>
      <QueryState query={announcementList} skeleton="cards">
        {(announcements) => (
          <ScrollContent onRefresh={announcementList.refetch}>
            {announcements.length === 0 && (
              <EmptyState
                icon="bullhorn-outline"
                title={t('marketing.announcements.emptyTitle')}
                message={t('marketing.announcements.emptyMessage')}
                action={createAction}
              />
            )}
            {announcements.map((announcement) => (
              <AnnouncementCard
                key={announcement.id}
                announcement={announcement}
                onEdit={() => setEditedAnnouncement(announcement)}
              />
            ))}
            <ShowMoreButton list={announcementList} />
          </ScrollContent>
        )}
      </QueryState>
      {editedAnnouncement && (
        <EditAnnouncementSheet announcement={editedAnnouncement} onClose={() => setEditedAnnouncement(undefined)} />
      )}
    </>
  );
}
