import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  useCreateRoleMutation,
  useDeleteRoleMutation,
  useUpdateRoleMutation,
  type Role,
} from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Chips } from '@/src/components/Chips';
import { useConfirm } from '@/src/components/feedback/ConfirmProvider';
import { showToast } from '@/src/components/feedback/toast';
import { TextField } from '@/src/components/form/TextField';
import { createRequiredTextSchema } from '@/src/components/form/validation';
import { Column } from '@/src/components/layout/Column';
import { Sheet } from '@/src/components/layout/Sheet';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { useSubmit } from '@/src/hooks/useSubmit';
import { useRolePresets } from '../hooks/useRolePresets';
import { PermissionSwitches } from './PermissionSwitches';

export function RoleSheet({
  role,
  onSaved,
  onClose,
}: {
  role: Role | undefined;
  onSaved(role: Role): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const presets = useRolePresets();
  const [createRole] = useCreateRoleMutation();
  const [updateRole] = useUpdateRoleMutation();
  const [deleteRole] = useDeleteRoleMutation();

  const form = useForm({
    initialValues: { name: role?.name ?? '', permissions: role?.permissions ?? [] },
    validationSchema: object({ name: createRequiredTextSchema() }),
    errorFields: { ROLE_NAME_TAKEN: 'name' },
    onSubmit: async (body, idempotencyHeader) => {
      onSaved(
        await (role ? updateRole({ roleId: role.id, body }) : createRole({ ...idempotencyHeader, body })).unwrap(),
      );
      showToast(t('common.saved'));
    },
  });
  const deletion = useSubmit(async (_idempotencyHeader, roleId: string) => {
    await deleteRole({ roleId }).unwrap();
    onClose();
  });

  async function confirmDeletion({ id, name }: Role): Promise<void> {
    if (
      await confirm({
        title: t('staff.role.deleteTitle', { name }),
        message: t('staff.role.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      })
    ) {
      await deletion.submit(id);
    }
  }

  function applyPreset(presetId: string): void {
    const preset = presets.find(({ id }) => id === presetId);
    if (preset) {
      void form.setValues({ name: preset.name, permissions: preset.permissions });
    }
  }

  return (
    <Sheet
      title={role?.name ?? t('staff.role.new')}
      hasUnsavedChanges={form.dirty}
      onClose={onClose}
      footer={
        <>
          {role && (
            <Button
              grow={1}
              variant="tinted"
              tone="error"
              label={t('common.delete')}
              isLoading={deletion.isSubmitting}
              onPress={() => confirmDeletion(role)}
            />
          )}
          <Button grow={3} label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      {!role && (
        <Column gap="xs">
          <AppText variant="label">{t('staff.role.startFrom')}</AppText>
          <Chips
            options={presets.map(({ id, name }) => ({ value: id, label: name }))}
            value={presets.find(({ name }) => name === form.values.name)?.id}
            onChange={applyPreset}
          />
        </Column>
      )}
      <TextField label={t('staff.role.name')} maxLength={80} {...bindTextField(form, 'name')} />
      <PermissionSwitches
        permissions={form.values.permissions}
        onChange={(permissions) => form.setFieldValue('permissions', permissions)}
      />
    </Sheet>
  );
}
