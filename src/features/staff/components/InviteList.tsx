import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListInvitesQuery, useRevokeInviteMutation, type Invite } from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { QueryState } from '@/src/components/feedback/QueryState';
import { showToast } from '@/src/components/feedback/toast';
import { IconTile } from '@/src/components/IconTile';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { ListCard } from '@/src/components/ListCard';
import { ListRow } from '@/src/components/ListRow';
import { useConfirmedSubmit } from '@/src/hooks/useConfirmedSubmit';
import { useFormatters } from '@/src/hooks/useFormatters';
import { usePolling } from '@/src/hooks/usePolling';
import { getRoleName } from '@/src/i18n/getRoleName';

function InviteRow({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [revokeInvite] = useRevokeInviteMutation();
  const roleName = getRoleName(t, invite.role);
  const revocation = useConfirmedSubmit(
    {
      title: t('staff.invite.revokeTitle', { roleName }),
      message: t('staff.invite.revokeMessage', { name: invite.createdByName }),
      confirmLabel: t('staff.invite.revoke'),
      isDestructive: true,
    },
    async () => {
      await revokeInvite({ inviteId: invite.id }).unwrap();
      showToast(t('staff.invite.revoked'));
    },
  );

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
            onPress={revocation.submit}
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
