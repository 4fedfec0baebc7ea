import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeleteAnnouncementMutation,
  useUpdateAnnouncementTextMutation,
  type Announcement,
} from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { Banner } from '@/src/components/feedback/Banner';
import { showToast } from '@/src/components/feedback/toast';
import { Sheet } from '@/src/components/layout/Sheet';
import { useConfirmedSubmit } from '@/src/hooks/useConfirmedSubmit';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { announcementSchema, AnnouncementTextField } from './AnnouncementTextField';

export function EditAnnouncementSheet({
  announcement,
  onClose,
}: {
  announcement: Announcement;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [updateText] = useUpdateAnnouncementTextMutation();
  const [deleteAnnouncement] = useDeleteAnnouncementMutation();
  const { id: announcementId, text, sentAt, pinned } = announcement;
  const form = useForm({
    initialValues: { text },
    validationSchema: announcementSchema,
    onSubmit: async (body) => {
      await updateText({ announcementId, body }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });
  const consequences = [
    sentAt !== null && t('marketing.announcements.deleteSentMessage'),
    pinned && t('marketing.announcements.deletePinnedMessage'),
    t('marketing.announcements.deleteMessage'),
  ];
  const deletion = useConfirmedSubmit(
    {
      title: t('marketing.announcements.deleteTitle'),
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    async () => {
      await deleteAnnouncement({ announcementId }).unwrap();
      showToast(t('marketing.announcements.deleted'));
      onClose();
    },
  );

  return (
    <Sheet
      title={t('marketing.announcements.edit')}
      hasUnsavedChanges={form.dirty}
      onClose={onClose}
      footer={
        <>
          <Button
            grow={1}
            variant="tinted"
            tone="error"
            label={t('common.delete')}
            isLoading={deletion.isSubmitting}
            onPress={deletion.submit}
          />
          <Button grow={3} label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      {sentAt !== null && (
        <Banner icon="information-outline" tone="primary" message={t('marketing.announcements.editNotice')} />
      )}
      <AnnouncementTextField {...bindTextField(form, 'text')} />
    </Sheet>
  );
}
