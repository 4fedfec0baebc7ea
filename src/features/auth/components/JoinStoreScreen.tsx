import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useRedeemInviteMutation } from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { CodeField } from '@/src/components/form/CodeField';
import { TextField } from '@/src/components/form/TextField';
import { createRequiredTextSchema } from '@/src/components/form/validation';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { BrandPage } from './BrandPage';

export function JoinStoreScreen(): ReactNode {
  const { t } = useTranslation();
  const [redeemInvite] = useRedeemInviteMutation();
  const form = useForm({
    initialValues: { code: '', displayName: '' },
    validationSchema: object({ code: createRequiredTextSchema(), displayName: createRequiredTextSchema() }),
    errorFields: { INVITE_INVALID: 'code', RATE_LIMITED: 'code' },
    onSubmit: (body, idempotencyHeader) => redeemInvite({ ...idempotencyHeader, body }).unwrap(),
  });
  return (
    <BrandPage title={t('auth.joinStore')} message={t('staff.join.message')}>
      <CodeField
        label={t('staff.invite.code')}
        maxLength={12}
        onScan={(code) => form.setFieldValue('code', code)}
        {...bindTextField(form, 'code')}
      />
      <TextField
        label={t('staff.join.yourName')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={80}
        onSubmitEditing={form.submitForm}
        {...bindTextField(form, 'displayName')}
      />
      <Button label={t('staff.join.submit')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      <Button variant="text" tone="neutral" label={t('common.back')} onPress={() => router.dismissTo('/welcome')} />
    </BrandPage>
  );
}
