import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRenameDiningTableMutation, type DiningTable } from '@/common/api/staffApi.generated';
import { showToast } from '@/src/components/feedback/toast';
import { FormSheet } from '@/src/components/form/FormSheet';
import { useForm } from '@/src/hooks/useForm';
import { getDiningTableName } from '@/src/i18n/getDiningTableName';
import { LABEL_FORM_OPTIONS, LabelField } from './LabelField';

interface RenameDiningTableSheetProps {
  diningTable: DiningTable;
  onClose(): void;
}

export function RenameDiningTableSheet({ diningTable, onClose }: RenameDiningTableSheetProps): ReactNode {
  const { t } = useTranslation();
  const [renameDiningTable] = useRenameDiningTableMutation();
  const form = useForm({
    ...LABEL_FORM_OPTIONS,
    initialValues: { label: diningTable.label },
    onSubmit: async (body) => {
      await renameDiningTable({ diningTableId: diningTable.id, body }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('storeQr.tables.renameTitle', { name: getDiningTableName(t, diningTable.label) })}
      form={form}
      onClose={onClose}
    >
      <LabelField form={form} hint={t('storeQr.tables.renameHint')} />
    </FormSheet>
  );
}
