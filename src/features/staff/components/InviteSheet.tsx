import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateInviteMutation, type InviteCode, type Role } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Sheet } from '@/src/components/layout/Sheet';
import { useSubmit } from '@/src/hooks/useSubmit';
import { InviteCodeSheet } from './InviteCodeSheet';
import { RoleChips } from './RoleChips';

interface InviteSheetProps {
  roles: Role[];
  initialRoleId: string | undefined;
  onCreateRole(): void;
  onClose(): void;
}

export function InviteSheet({ roles, initialRoleId, onCreateRole, onClose }: InviteSheetProps): ReactNode {
  const { t } = useTranslation();
  const [createInvite] = useCreateInviteMutation();
  const [selectedRoleId, setSelectedRoleId] = useState(initialRoleId ?? roles.find((role) => !role.isOwner)?.id);
  const [invite, setInvite] = useState<InviteCode | null>(null);
  const creation = useSubmit(async (_idempotencyHeader, roleId: string) =>
    setInvite(await createInvite({ body: { roleId } }).unwrap()),
  );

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
            disabled={!selectedRoleId}
            isLoading={creation.isSubmitting}
            onPress={() => selectedRoleId && creation.submit(selectedRoleId)}
          />
        </>
      }
    >
      <AppText color="textSecondary">{t('staff.invite.message')}</AppText>
      <RoleChips roles={roles} roleId={selectedRoleId} onChange={setSelectedRoleId} />
    </Sheet>
  );
}
