import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Card } from '@/src/components/Card';
import { TextField } from '@/src/components/form/TextField';
import { createIntegerSchema, toInteger } from '@/src/components/form/validation';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { useMembership } from '@/src/hooks/useMembership';
import { useSaveAndClose } from '../../hooks/useSaveAndClose';
import { SettingsFormScreen } from './SettingsFormScreen';

const capacitySchema = object({
  preparationMinutes: createIntegerSchema(1, 240),
  seatCapacity: createIntegerSchema(1, 9999, { isOptional: true }),
});

export function CapacitySettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const saveAndClose = useSaveAndClose();
  const form = useForm({
    initialValues: {
      preparationMinutes: String(store.preparationMinutes),
      seatCapacity: String(store.seatCapacity ?? ''),
    },
    validationSchema: capacitySchema,
    onSubmit: ({ preparationMinutes, seatCapacity }) =>
      saveAndClose({
        preparationMinutes: toInteger(preparationMinutes),
        seatCapacity: seatCapacity.trim() === '' ? null : toInteger(seatCapacity),
      }),
  });
  return (
    <SettingsFormScreen title={t('store.settings.capacity')} form={form}>
      <Card>
        <TextField
          label={t('store.settings.preparation')}
          hint={t('store.settings.preparationHint')}
          inputMode="numeric"
          maxLength={3}
          unit={t('store.settings.preparationUnit')}
          {...bindTextField(form, 'preparationMinutes')}
        />
      </Card>
      <Card>
        <TextField
          label={t('store.settings.seats')}
          hint={t('store.settings.seatsHint')}
          placeholder={t('store.settings.noSeatLimit')}
          inputMode="numeric"
          maxLength={4}
          {...bindTextField(form, 'seatCapacity')}
        />
      </Card>
    </SettingsFormScreen>
  );
}
