import { router } from 'expo-router';
import type { FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/Button';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import type { Form } from '@/src/hooks/useForm';

interface SettingsFormScreenProps {
  title: string;
  form: Pick<Form<FormikValues>, 'dirty' | 'isSubmitting' | 'submitForm'>;
  children: ReactNode;
}

export function SettingsFormScreen({ title, form, children }: SettingsFormScreenProps): ReactNode {
  const { t } = useTranslation();
  useDiscardGuard(form.dirty && !form.isSubmitting);
  return (
    <Screen
      title={title}
      subtitle={t('store.settings.title')}
      footer={<Button grow={1} label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />}
      onBack={() => router.dismissTo('/settings')}
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
