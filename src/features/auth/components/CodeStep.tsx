import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';
import { useSendSignInCodeMutation, useSignInMutation } from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { showToast } from '@/src/components/feedback/toast';
import { TextField } from '@/src/components/form/TextField';
import { Row } from '@/src/components/layout/Row';
import { useDismissKey } from '@/src/hooks/useDismissKey';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { useSubmit } from '@/src/hooks/useSubmit';
import { startSession } from '@/src/state/authSlice';
import { useAppDispatch } from '@/src/state/reduxStore';
import { BrandPage } from './BrandPage';

const CODE_LENGTH = 6;

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [signIn] = useSignInMutation();
  const [sendSignInCode] = useSendSignInCodeMutation();
  useDismissKey(onChangeEmail);
  const form = useForm({
    initialValues: { code: '' },
    validationSchema: object({
      code: string().length(CODE_LENGTH, t('auth.codeIncomplete')).required(t('auth.codeIncomplete')),
    }),
    errorFields: { SIGN_IN_CODE_INVALID: 'code', SIGN_IN_CODE_EXPIRED: 'code' },
    onSubmit: async ({ code }) => {
      const { token } = await signIn({ body: { email, code } }).unwrap();
      await dispatch(startSession(token));
    },
  });
  const resend = useSubmit(async () => {
    await sendSignInCode({ body: { email } }).unwrap();
    form.resetForm();
    showToast(t('auth.codeResent'));
  });
  return (
    <BrandPage title={t('auth.codeTitle')} message={t('auth.codeMessage', { email })}>
      <TextField
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
        onSubmitEditing={form.submitForm}
        {...bindTextField(form, 'code')}
        onChangeText={(text) => form.setFieldValue('code', text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      />
      <Button label={t('auth.signIn')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      <Row wrap gap="xs">
        <Button grow={1} variant="text" label={t('auth.changeEmail')} onPress={onChangeEmail} />
        <Button
          grow={1}
          variant="text"
          label={t('auth.resendCode')}
          isLoading={resend.isSubmitting}
          onPress={resend.submit}
        />
      </Row>
    </BrandPage>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 24, fontWeight: '700', letterSpacing: 8, textAlign: 'center' } });
