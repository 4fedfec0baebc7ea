import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegisterMemberMutation } from '@/common/api/memberApi.generated';
import { hasErrorCode } from '@/common/api/requestError';
import { useStorefront } from '../hooks/useStorefront';
import { useSubmit } from '../hooks/useSubmit';
import { useAppDispatch } from '../state/reduxStore';
import { startSession } from '../state/sessionSlice';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { ChoiceInput } from './ChoiceInput';
import styles from './RegistrationForm.module.css';
import { FieldError, TextField } from './TextField';

export interface RegistrationFormProps {
  submitLabel?: string;
  onRegistered?(): void;
}

export function RegistrationForm({ submitLabel, onRegistered }: RegistrationFormProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const storefront = useStorefront();
  const [registerMember, { originalArgs }] = useRegisterMemberMutation();
  const [phone, setPhone] = useState('');
  const [name, setName] = useState('');
  const [hasConsent, setHasConsent] = useState(false);
  const [isValidationShown, setIsValidationShown] = useState(false);

  const registration = useSubmit(async () => {
    const { token } = await registerMember({
      storeSlug: storefront.slug,
      body: { phone, name, consent: true },
    }).unwrap();
    dispatch(startSession(token));
    onRegistered?.();
  });
  const isPhoneRefused = hasErrorCode(registration.error, 'PHONE_INVALID');
  const isPhoneInvalid = (isPhoneRefused && phone === originalArgs?.body.phone) || (isValidationShown && !phone.trim());
  const isConsentMissing = isValidationShown && !hasConsent;

  return (
    <form
      noValidate
      className={styles.form}
      onSubmit={(event) => {
        event.preventDefault();
        setIsValidationShown(true);
        if (phone.trim() && name.trim() && hasConsent) {
          void registration.submit();
        }
      }}
    >
      <p className={styles.message}>{t('common.registration.message')}</p>
      <TextField
        label={t('common.registration.phone')}
        type="tel"
        autoComplete="tel"
        maxLength={40}
        value={phone}
        errorMessage={isPhoneInvalid ? t('errors.PHONE_INVALID') : undefined}
        onChangeText={setPhone}
      />
      <TextField
        label={t('common.registration.name')}
        autoComplete="name"
        maxLength={80}
        value={name}
        errorMessage={isValidationShown && !name.trim() ? t('common.registration.nameRequired') : undefined}
        onChangeText={setName}
      />
      <label className={styles.consent}>
        <ChoiceInput
          type="checkbox"
          aria-invalid={isConsentMissing}
          checked={hasConsent}
          onChange={(event) => setHasConsent(event.target.checked)}
        />
        {t('common.registration.consent', { storeName: storefront.name })}
      </label>
      <FieldError message={isConsentMissing ? t('common.registration.consentRequired') : undefined} />
      {!isPhoneRefused && <ErrorBanner error={registration.error} />}
      <Button
        type="submit"
        label={submitLabel ?? t('common.registration.submit')}
        isLoading={registration.isSubmitting}
      />
    </form>
  );
}
