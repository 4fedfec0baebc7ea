import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateAnnouncementMutation } from '@/common/api/staffApi.generated';
import { showToast } from '@/src/components/feedback/toast';
import { FormSheet } from '@/src/components/form/FormSheet';
import { SwitchRow } from '@/src/components/form/SwitchRow';
import { Column } from '@/src/components/layout/Column';
import { Divider } from '@/src/components/layout/Divider';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { getDeliverySummary } from '../utils/getDeliverySummary';
import { announcementSchema, AnnouncementTextField } from './AnnouncementTextField';

export function NewAnnouncementSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [createAnnouncement] = useCreateAnnouncementMutation();
  const form = useForm({
    initialValues: { text: '', send: true, pinned: false },
    validationSchema: announcementSchema,
    onSubmit: async (body, idempotencyHeader) => {
      const announcement = await createAnnouncement({ ...idempotencyHeader, body }).unwrap();
      showToast(announcement.sentAt ? getDeliverySummary(t, announcement) : t('common.saved'));
      onClose();
    },
  });
  const { send, pinned } = form.values;
  const saveLabel = t(pinned ? 'marketing.announcements.pin' : 'marketing.announcements.saveDraft');
  return (
    <FormSheet
      title={t('marketing.announcements.new')}
      submitLabel={send ? t('marketing.announcements.send') : saveLabel}
      form={form}
      onClose={onClose}
    >
      <AnnouncementTextField {...bindTextField(form, 'text')} />
      <Column>
        <SwitchRow
          label={t('marketing.announcements.sendSwitch')}
          description={t('marketing.announcements.sendHint')}
          value={send}
          onChange={(value) => form.setFieldValue('send', value)}
        />
        <Divider />
        <SwitchRow
          label={t('marketing.announcements.pinSwitch')}
          description={t('marketing.announcements.pinHint')}
          value={pinned}
          onChange={(value) => form.setFieldValue('pinned', value)}
        />
      </Column>
    </FormSheet>
  );
}
