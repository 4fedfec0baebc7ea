import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { TextField } from '@/src/components/form/TextField';
import { createRequiredTextSchema } from '@/src/components/form/validation';
import type { TextFieldBinding } from '@/src/hooks/useForm';

const MAX_TEXT_LENGTH = 300;

export const announcementSchema = object({ text: createRequiredTextSchema() });

export function AnnouncementTextField(binding: TextFieldBinding): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      label={t('marketing.announcements.text')}
      placeholder={t('marketing.announcements.placeholder')}
      hint={t('marketing.announcements.length', { length: binding.value.length, maxLength: MAX_TEXT_LENGTH })}
      maxLength={MAX_TEXT_LENGTH}
      {...binding}
    />
  );
}
