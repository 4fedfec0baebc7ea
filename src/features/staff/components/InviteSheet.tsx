import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCreateInviteMutation,
  useCreateRoleMutation,
  type InviteCode,
  type Role,
} from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Sheet } from '@/src/components/layout/Sheet';
import { useSubmit } from '@/src/hooks/useSubmit';
import { useRolePresets, type RoleOption } from '../hooks/useRolePresets';
import { InviteCodeSheet } from './InviteCodeSheet';
import { RoleChips } from './RoleChips';

interface InviteSheetProps {
  /** Undefined until the roles have loaded. */
  storeRoles: Role[] | undefined;
  initialRoleId: string | undefined;
  onCreateRole(): void;
  onClose(): void;
}

export function InviteSheet({ storeRoles, initialRoleId, onCreateRole, onClose }: InviteSheetProps): ReactNode {
  const { t } = useTranslation();
  const [createInvite] = useCreateInviteMutation();
  const [createRole] = useCreateRoleMutation();
  const presets = useRolePresets();
  const [selectedRoleId, setSelectedRoleId] = useState(initialRoleId);
  const [invite, setInvite] = useState<InviteCode | null>(null);

  // A new store has only the Owner role. A preset that the store lacks is created with its first invite.
  const unusedPresets = presets.filter((preset) =>
    storeRoles?.every(({ name }) => name.toLowerCase() !== preset.name.toLowerCase()),
  );
  const roles = [...(storeRoles?.filter((role) => role.isManageable) ?? []), ...unusedPresets];
  const selectedRole = roles.find(({ id, isOwner }) => (selectedRoleId ? id === selectedRoleId : !isOwner));

  const creation = useSubmit(async (idempotencyHeader, { id, name, permissions }: RoleOption) => {
    const isPreset = unusedPresets.some((preset) => preset.id === id);
    const roleId = isPreset
      ? (await createRole({ ...idempotencyHeader, body: { name, permissions } }).unwrap()).id
      : id;
    setSelectedRoleId(roleId);
    setInvite(await createInvite({ body: { roleId } }).unwrap());
  });

  if (invite) {
    return <InviteCodeSheet invite={invite} onClose={onClose} />;
  }
  return (
    <Sheet
      title={t('staff.invite.title')}
      onClose={onClose}
      footer={
        <>
          <Button grow={1} variant="tinted" icon="plus" label={t('staff.role.new')} onPress={onCreateRole} />
          <Button
            grow={2}
            label={t('staff.invite.create')}
            disabled={!selectedRole}
            isLoading={creation.isSubmitting}
            onPress={() => selectedRole && creation.submit(selectedRole)}
          />
        </>
      }
    >
      <AppText color="textSecondary">{t('staff.invite.message')}</AppText>
      <RoleChips roles={roles} roleId={selectedRole?.id} onChange={setSelectedRoleId} />
    </Sheet>
  );
}
