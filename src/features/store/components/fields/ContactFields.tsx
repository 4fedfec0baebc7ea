import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/src/components/form/TextField';
import { bindTextField, type Form } from '@/src/hooks/useForm';
import type { DetailsValues } from '../../utils/detailsForm';

export function ContactFields<Values extends DetailsValues>({ form }: { form: Form<Values> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('store.details.name')}
        autoCapitalize="words"
        autoComplete="organization"
        maxLength={80}
        {...bindTextField(form, 'name')}
      />
      <TextField
        label={t('store.details.address')}
        autoCapitalize="words"
        autoComplete="street-address"
        maxLength={200}
        {...bindTextField(form, 'address')}
      />
      <TextField
        label={t('store.details.phone')}
        inputMode="tel"
        autoComplete="tel"
        maxLength={40}
        {...bindTextField(form, 'phone')}
      />
    </>
  );
}
