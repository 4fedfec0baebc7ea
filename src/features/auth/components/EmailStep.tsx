import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useSendSignInCodeMutation } from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { TextField } from '@/src/components/form/TextField';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { BrandPage } from './BrandPage';

export function EmailStep({
  initialEmail,
  onCodeSent,
}: {
  initialEmail: string;
  onCodeSent(email: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const [sendSignInCode] = useSendSignInCodeMutation();
  const form = useForm({
    initialValues: { email: initialEmail },
    validationSchema: object({ email: string().trim().email(t('auth.emailInvalid')).required(t('auth.emailInvalid')) }),
    errorFields: { VALIDATION_FAILED: 'email', EMAIL_UNAVAILABLE: 'email', RATE_LIMITED: 'email' },
    onSubmit: async ({ email }) => {
      await sendSignInCode({ body: { email } }).unwrap();
      onCodeSent(email.trim());
    },
  });
  return (
    <BrandPage title={t('auth.signIn')} message={t('auth.emailMessage')}>
      <TextField
        label={t('auth.email')}
        icon="email-outline"
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
        {...bindTextField(form, 'email')}
      />
      <Button label={t('auth.sendCode')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </BrandPage>
  );
}
