import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useCreateAnnouncementMutation } from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { showToast } from '@/src/components/feedback/toast';
import { SwitchRow } from '@/src/components/form/SwitchRow';
import { TextField } from '@/src/components/form/TextField';
import { createRequiredTextSchema } from '@/src/components/form/validation';
import { Column } from '@/src/components/layout/Column';
import { Divider } from '@/src/components/layout/Divider';
import { Sheet } from '@/src/components/layout/Sheet';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { getDeliverySummary } from '../utils/getDeliverySummary';

const MAX_TEXT_LENGTH = 300;

export function AnnouncementSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [createAnnouncement] = useCreateAnnouncementMutation();
  const form = useForm({
    initialValues: { text: '', send: true, pinned: false },
    validationSchema: object({ text: createRequiredTextSchema() }),
    onSubmit: async (body, idempotencyHeader) => {
      const announcement = await createAnnouncement({ ...idempotencyHeader, body }).unwrap();
      showToast(announcement.sentAt ? getDeliverySummary(t, announcement) : t('common.saved'));
      onClose();
    },
  });
  const { text, send, pinned } = form.values;
  const saveLabel = t(pinned ? 'marketing.announcements.pin' : 'marketing.announcements.saveDraft');
  return (
    <Sheet
      title={t('marketing.announcements.new')}
      hasUnsavedChanges={text !== ''}
      onClose={onClose}
      footer={
        <Button
          grow={1}
          label={send ? t('marketing.announcements.send') : saveLabel}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <TextField
        multiline
        label={t('marketing.announcements.text')}
        placeholder={t('marketing.announcements.placeholder')}
        hint={t('marketing.announcements.length', { length: text.length, maxLength: MAX_TEXT_LENGTH })}
        maxLength={MAX_TEXT_LENGTH}
        {...bindTextField(form, 'text')}
      />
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
    </Sheet>
  );
}
