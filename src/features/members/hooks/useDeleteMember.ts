import { useTranslation } from 'react-i18next';
import { useDeleteMemberMutation, type MemberDetail } from '@/common/api/staffApi.generated';
import { useConfirm } from '@/src/components/feedback/ConfirmProvider';
import { showToast } from '@/src/components/feedback/toast';
import { useSubmit } from '@/src/hooks/useSubmit';

/** Returns a function that deletes a member after a confirmation. */
export function useDeleteMember(onDeleted: () => void): (member: MemberDetail) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [deleteMember] = useDeleteMemberMutation();
  const deletion = useSubmit((_idempotencyHeader, memberId: string) => deleteMember({ memberId }).unwrap());

  return async (member) => {
    if (member.balance > 0) {
      showToast(t('errors.MEMBER_HAS_BALANCE'), 'warning');
      return;
    }
    const isConfirmed = await confirm({
      title: t('members.deletion.title', { name: member.name }),
      message: t('members.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deletion.submit(member.id))) {
      showToast(t('members.deletion.done'));
      onDeleted();
    }
  };
}
