import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  useCreateDiningTableMutation,
  useCreateDiningTableRangeMutation,
  type DiningTable,
} from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { showToast } from '@/src/components/feedback/toast';
import { ChoiceTiles } from '@/src/components/form/ChoiceTiles';
import { createIntegerSchema } from '@/src/components/form/integerValidation';
import { TextField } from '@/src/components/form/TextField';
import { Row } from '@/src/components/layout/Row';
import { Sheet } from '@/src/components/layout/Sheet';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { LABEL_FORM_OPTIONS, LabelField } from './LabelField';

const MAX_TABLE_NUMBER = 9999;
const SUGGESTED_TABLE_COUNT = 10;

function suggestRange(diningTables: DiningTable[]): { firstNumber: string; lastNumber: string } {
  const tableNumbers = diningTables.filter(({ label }) => /^\d{1,3}$/.test(label)).map(({ label }) => Number(label));
  const firstNumber = Math.max(0, ...tableNumbers) + 1;
  return {
    firstNumber: String(firstNumber),
    lastNumber: String(firstNumber === 1 ? SUGGESTED_TABLE_COUNT : firstNumber),
  };
}

interface AddDiningTablesSheetProps {
  diningTables: DiningTable[];
  onClose(): void;
}

export function AddDiningTablesSheet({ diningTables, onClose }: AddDiningTablesSheetProps): ReactNode {
  const { t } = useTranslation();
  const [labelKind, setLabelKind] = useState<'numbered' | 'named'>('numbered');
  const [createDiningTable] = useCreateDiningTableMutation();
  const [createDiningTableRange] = useCreateDiningTableRangeMutation();

  function handleAdded(): void {
    showToast(t('storeQr.tables.added'));
    onClose();
  }

  const rangeForm = useForm({
    initialValues: suggestRange(diningTables),
    validationSchema: object({
      firstNumber: createIntegerSchema(1, MAX_TABLE_NUMBER),
      lastNumber: createIntegerSchema(1, MAX_TABLE_NUMBER).test(
        'range',
        t('storeQr.tables.rangeInvalid'),
        (text, { parent }) => !text || !(Number(text) < Number(parent.firstNumber)),
      ),
    }),
    onSubmit: async ({ firstNumber, lastNumber }, idempotencyHeader) => {
      const body = { firstNumber: Number(firstNumber), lastNumber: Number(lastNumber) };
      await createDiningTableRange({ ...idempotencyHeader, body }).unwrap();
      handleAdded();
    },
  });
  const labelForm = useForm({
    ...LABEL_FORM_OPTIONS,
    initialValues: { label: '' },
    onSubmit: async (body, idempotencyHeader) => {
      await createDiningTable({ ...idempotencyHeader, body }).unwrap();
      handleAdded();
    },
  });
  const form = labelKind === 'numbered' ? rangeForm : labelForm;

  return (
    <Sheet
      title={t('storeQr.tables.add')}
      hasUnsavedChanges={form.dirty}
      onClose={onClose}
      footer={<Button grow={1} label={t('common.add')} isLoading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <ChoiceTiles
        options={[
          { value: 'numbered', icon: 'numeric', label: t('storeQr.tables.numbered') },
          { value: 'named', icon: 'tag-outline', label: t('storeQr.tables.named') },
        ]}
        value={labelKind}
        onChange={setLabelKind}
      />
      {labelKind === 'numbered' ? (
        <>
          <Row gap="md" align="flex-start">
            <TextField
              grow
              selectTextOnFocus
              label={t('storeQr.tables.firstNumber')}
              inputMode="numeric"
              maxLength={4}
              {...bindTextField(rangeForm, 'firstNumber')}
            />
            <TextField
              grow
              selectTextOnFocus
              label={t('storeQr.tables.lastNumber')}
              inputMode="numeric"
              maxLength={4}
              {...bindTextField(rangeForm, 'lastNumber')}
            />
          </Row>
          <AppText variant="detail" color="textSecondary">
            {t('storeQr.tables.rangeHint')}
          </AppText>
        </>
      ) : (
        <LabelField form={labelForm} />
      )}
    </Sheet>
  );
}
