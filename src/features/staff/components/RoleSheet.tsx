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
import { showToast } from '@/src/components/feedback/toast';
import { TextField } from '@/src/components/form/TextField';
import { createRequiredTextSchema } from '@/src/components/form/validation';
import { Column } from '@/src/components/layout/Column';
import { Sheet } from '@/src/components/layout/Sheet';
import { useConfirmedSubmit } from '@/src/hooks/useConfirmedSubmit';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { useRolePresets } from '../hooks/useRolePresets';
import { PermissionSwitches } from './PermissionSwitches';

function DeleteRoleButton({ role, onDeleted }: { role: Role; onDeleted(): void }): ReactNode {
  const { t } = useTranslation();
  const [deleteRole] = useDeleteRoleMutation();
  const { submit, isSubmitting } = useConfirmedSubmit(
    {
      title: t('staff.role.deleteTitle', { name: role.name }),
      message: t('staff.role.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    async () => {
      await deleteRole({ roleId: role.id }).unwrap();
      showToast(t('staff.role.deleted'));
      onDeleted();
    },
  );
  return (
    <Button
      grow={1}
      variant="tinted"
      tone="error"
      label={t('common.delete')}
      isLoading={isSubmitting}
      onPress={submit}
    />
  );
}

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
  const presets = useRolePresets();
  const [createRole] = useCreateRoleMutation();
  const [updateRole] = useUpdateRoleMutation();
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
          {role && <DeleteRoleButton role={role} onDeleted={onClose} />}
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
