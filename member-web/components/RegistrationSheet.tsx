import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStorefront } from '../hooks/useStorefront';
import { RegistrationForm, type RegistrationFormProps } from './RegistrationForm';
import { Sheet } from './Sheet';

export function RegistrationSheet({ onClose, ...formProps }: RegistrationFormProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('common.registration.title', { storeName: useStorefront().name })} onClose={onClose}>
      <RegistrationForm {...formProps} />
    </Sheet>
  );
}
