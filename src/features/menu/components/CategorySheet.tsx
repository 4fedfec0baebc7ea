import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useCreateCategoryMutation, useRenameCategoryMutation, type Category } from '@/common/api/staffApi.generated';
import { FormSheet } from '@/src/components/form/FormSheet';
import { TextField } from '@/src/components/form/TextField';
import { createRequiredTextSchema } from '@/src/components/form/validation';
import { bindTextField, useForm } from '@/src/hooks/useForm';

interface CategorySheetProps {
  /** The category to rename. Without it the sheet creates one. */
  category: Category | undefined;
  onCreated(category: Category): void;
  onClose(): void;
}

export function CategorySheet({ category, onCreated, onClose }: CategorySheetProps): ReactNode {
  const { t } = useTranslation();
  const [createCategory] = useCreateCategoryMutation();
  const [renameCategory] = useRenameCategoryMutation();
  const form = useForm({
    initialValues: { name: category?.name ?? '' },
    validationSchema: object({ name: createRequiredTextSchema() }),
    onSubmit: async (body, idempotencyHeader) => {
      if (category) {
        await renameCategory({ categoryId: category.id, body }).unwrap();
      } else {
        onCreated(await createCategory({ ...idempotencyHeader, body }).unwrap());
      }
      onClose();
    },
  });
  return (
    <FormSheet title={t(category ? 'menu.category.rename' : 'menu.category.add')} form={form} onClose={onClose}>
      <TextField
        label={t('menu.category.name')}
        placeholder={t('menu.category.namePlaceholder')}
        maxLength={80}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        {...bindTextField(form, 'name')}
      />
    </FormSheet>
  );
}
