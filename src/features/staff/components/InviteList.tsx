import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListInvitesQuery, useRevokeInviteMutation, type Invite } from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { useConfirm } from '@/src/components/feedback/ConfirmProvider';
import { QueryState } from '@/src/components/feedback/QueryState';
import { IconTile } from '@/src/components/IconTile';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { ListCard } from '@/src/components/ListCard';
import { ListRow } from '@/src/components/ListRow';
import { useFormatters } from '@/src/hooks/useFormatters';
import { usePolling } from '@/src/hooks/usePolling';
import { useSubmit } from '@/src/hooks/useSubmit';
import { getRoleName } from '@/src/i18n/getRoleName';

function InviteRow({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const confirm = useConfirm();
  const [revokeInvite] = useRevokeInviteMutation();
  const revocation = useSubmit(() => revokeInvite({ inviteId: invite.id }).unwrap());
  const roleName = getRoleName(t, invite.role);

  async function confirmRevocation(): Promise<void> {
    if (
      await confirm({
        title: t('staff.invite.revokeTitle', { roleName }),
        message: t('staff.invite.revokeMessage', { name: invite.createdByName }),
        confirmLabel: t('staff.invite.revoke'),
        isDestructive: true,
      })
    ) {
      await revocation.submit();
    }
  }

  return (
    <ListRow
      leading={<IconTile isRound icon="email-fast-outline" tone="warning" />}
      title={roleName}
      subtitle={t('staff.invite.validUntil', { time: formatDateTime(invite.expiresAt) })}
      trailing={
        invite.role.isManageable && (
          <Button
            variant="text"
            tone="error"
            label={t('staff.invite.revoke')}
            isLoading={revocation.isSubmitting}
            onPress={confirmRevocation}
          />
        )
      }
    />
  );
}

export function InviteList(): ReactNode {
  const { t } = useTranslation();
  const invitesQuery = useListInvitesQuery(undefined, usePolling());
  if (invitesQuery.isLoading || invitesQuery.data?.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('staff.invite.listTitle')} count={invitesQuery.data?.length} tone="warning" />
      <QueryState query={invitesQuery}>
        {(invites) => (
          <ListCard>
            {invites.map((invite) => (
              <InviteRow key={invite.id} invite={invite} />
            ))}
          </ListCard>
        )}
      </QueryState>
    </>
  );
}
