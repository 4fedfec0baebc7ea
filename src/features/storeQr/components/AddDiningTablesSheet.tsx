import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  useCreateDiningTableMutation,
  useCreateDiningTableRangeMutation,
  type DiningTable,
} from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { showToast } from '@/src/components/feedback/toast';
import { ChoiceTiles } from '@/src/components/form/ChoiceTiles';
import { FormSheet } from '@/src/components/form/FormSheet';
import { TextField } from '@/src/components/form/TextField';
import { createIntegerSchema, toInteger } from '@/src/components/form/validation';
import { Row } from '@/src/components/layout/Row';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { LABEL_FORM_OPTIONS, LabelField } from './LabelField';

const MAX_DINING_TABLE_NUMBER = 9999;
const SUGGESTED_DINING_TABLE_COUNT = 10;

function suggestRange(diningTables: DiningTable[]): { firstNumber: string; lastNumber: string } {
  const diningTableNumbers = diningTables
    .filter(({ label }) => /^\d{1,3}$/.test(label))
    .map(({ label }) => Number(label));
  const firstNumber = Math.max(0, ...diningTableNumbers) + 1;
  return {
    firstNumber: String(firstNumber),
    lastNumber: String(firstNumber === 1 ? SUGGESTED_DINING_TABLE_COUNT : firstNumber),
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
      firstNumber: createIntegerSchema(1, MAX_DINING_TABLE_NUMBER),
      lastNumber: createIntegerSchema(1, MAX_DINING_TABLE_NUMBER).test(
        'range',
        t('storeQr.tables.rangeInvalid'),
        (text, { parent }) => !text || toInteger(text) >= toInteger(parent.firstNumber ?? ''),
      ),
    }),
    onSubmit: async ({ firstNumber, lastNumber }, idempotencyHeader) => {
      const body = { firstNumber: toInteger(firstNumber), lastNumber: toInteger(lastNumber) };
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
    <FormSheet title={t('storeQr.tables.add')} submitLabel={t('common.add')} form={form} onClose={onClose}>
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
    </FormSheet>
  );
}
