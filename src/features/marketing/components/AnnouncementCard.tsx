import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useSendAnnouncementMutation,
  useSetAnnouncementPinnedMutation,
  type Announcement,
} from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { showToast } from '@/src/components/feedback/toast';
import { IconButton } from '@/src/components/IconButton';
import { Divider } from '@/src/components/layout/Divider';
import { Row } from '@/src/components/layout/Row';
import { Pill } from '@/src/components/Pill';
import { useConfirmedSubmit } from '@/src/hooks/useConfirmedSubmit';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useSubmit } from '@/src/hooks/useSubmit';
import { spacing } from '@/src/theme';
import { getDeliverySummary } from '../utils/getDeliverySummary';

export function AnnouncementCard({ announcement, onEdit }: { announcement: Announcement; onEdit(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [setAnnouncementPinned] = useSetAnnouncementPinnedMutation();
  const [sendAnnouncement] = useSendAnnouncementMutation();
  const { id: announcementId, pinned, sentAt } = announcement;
  const pinToggle = useSubmit(() => setAnnouncementPinned({ announcementId, body: { pinned: !pinned } }).unwrap());
  const delivery = useConfirmedSubmit(
    {
      title: t('marketing.announcements.sendTitle'),
      message: t('marketing.announcements.sendHint'),
      confirmLabel: t('marketing.announcements.send'),
    },
    async (idempotencyHeader) => {
      showToast(getDeliverySummary(t, await sendAnnouncement({ ...idempotencyHeader, announcementId }).unwrap()));
    },
  );

  return (
    <Card stripeTone={pinned ? 'warning' : undefined}>
      <Row gap="xs" style={styles.header}>
        <AppText grow variant="caption" color="textSecondary">
          {formatDateTime(sentAt ?? announcement.createdAt)}
        </AppText>
        {pinned && <Pill icon="pin" tone="warning" label={t('marketing.announcements.pinned')} />}
        <IconButton icon="pencil-outline" label={t('marketing.announcements.edit')} onPress={onEdit} />
      </Row>
      <AppText>{announcement.text}</AppText>
      <Divider />
      <Row style={styles.footer}>
        <AppText grow variant="caption" color="textSecondary">
          {sentAt ? getDeliverySummary(t, announcement) : t('marketing.announcements.notSent')}
        </AppText>
        {!sentAt && (
          <Button
            variant="text"
            label={t('marketing.announcements.send')}
            isLoading={delivery.isSubmitting}
            style={styles.button}
            onPress={delivery.submit}
          />
        )}
        <Button
          variant="text"
          label={t(pinned ? 'marketing.announcements.unpin' : 'marketing.announcements.pin')}
          isLoading={pinToggle.isSubmitting}
          style={styles.button}
          onPress={pinToggle.submit}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  footer: { marginVertical: -spacing.md, marginRight: -spacing.md },
  button: { paddingHorizontal: spacing.md },
});
