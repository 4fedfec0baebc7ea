import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useUpdateStaffMutation, type Role, type Staff, type UpdateStaffApiArg } from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { showToast } from '@/src/components/feedback/toast';
import { getChangedFields } from '@/src/components/form/getChangedFields';
import { TextField } from '@/src/components/form/TextField';
import { createRequiredTextSchema } from '@/src/components/form/validation';
import { Sheet } from '@/src/components/layout/Sheet';
import { useConfirmedSubmit } from '@/src/hooks/useConfirmedSubmit';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { useSubmit } from '@/src/hooks/useSubmit';
import { RoleChips } from './RoleChips';

export function StaffSheet({ staff, roles, onClose }: { staff: Staff; roles: Role[]; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [updateStaff] = useUpdateStaffMutation();

  async function saveStaff(body: UpdateStaffApiArg['body']): Promise<void> {
    await updateStaff({ staffId: staff.id, body }).unwrap();
    showToast(t('common.saved'));
    onClose();
  }

  const initialValues = { displayName: staff.displayName, roleId: staff.role.id };
  const form = useForm({
    initialValues,
    validationSchema: object({ displayName: createRequiredTextSchema() }),
    onSubmit: (values) => saveStaff(getChangedFields(initialValues, values)),
  });
  const deactivation = useConfirmedSubmit(
    {
      title: t('staff.deactivateTitle', { name: staff.displayName }),
      message: t('staff.deactivateMessage'),
      confirmLabel: t('staff.deactivate'),
      isDestructive: true,
    },
    () => saveStaff({ ...getChangedFields(initialValues, form.values), active: false }),
  );
  const reactivation = useSubmit(() => saveStaff({ ...getChangedFields(initialValues, form.values), active: true }));
  const activationChange = staff.active ? deactivation : reactivation;

  return (
    <Sheet
      title={staff.displayName}
      hasUnsavedChanges={form.dirty}
      onClose={onClose}
      footer={
        <>
          <Button
            grow={1}
            variant="tinted"
            tone={staff.active ? 'error' : 'success'}
            label={t(staff.active ? 'staff.deactivate' : 'staff.reactivate')}
            isLoading={activationChange.isSubmitting}
            onPress={activationChange.submit}
          />
          <Button grow={3} label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <TextField
        label={t('staff.name')}
        hint={staff.email}
        autoCapitalize="words"
        maxLength={80}
        {...bindTextField(form, 'displayName')}
      />
      <RoleChips
        roles={roles}
        roleId={form.values.roleId}
        onChange={(roleId) => form.setFieldValue('roleId', roleId)}
      />
    </Sheet>
  );
}
