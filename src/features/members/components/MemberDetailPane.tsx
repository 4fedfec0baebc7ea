import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetMemberQuery, type MemberDetail } from '@/common/api/staffApi.generated';
import { QueryState } from '@/src/components/feedback/QueryState';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { useActionMenu } from '@/src/hooks/useActionMenu';
import { usePolling } from '@/src/hooks/usePolling';
import { useDeleteMember } from '../hooks/useDeleteMember';
import { BalanceAdjustmentSheet, PointAdjustmentSheet } from './AdjustmentSheets';
import { MemberAmountCards } from './MemberAmountCards';
import { MemberFormSheet } from './MemberFormSheet';
import { MemberHistory } from './MemberHistory';
import { MemberProfileCard } from './MemberProfileCard';
import { PayoutSheet } from './PayoutSheet';
import { TopUpSheet } from './TopUpSheet';
import { VerifyDeviceSheet } from './VerifyDeviceSheet';

const SHEETS = {
  edit: MemberFormSheet,
  topUp: TopUpSheet,
  payout: PayoutSheet,
  pointAdjustment: PointAdjustmentSheet,
  balanceAdjustment: BalanceAdjustmentSheet,
  verifyDevice: VerifyDeviceSheet,
};

/** A member's detail, which fills a screen on a phone and sits beside the list in the wide layout. */
export function MemberDetailPane({ memberId, onDeleted }: { memberId: string; onDeleted(): void }): ReactNode {
  const { t } = useTranslation();
  const memberQuery = useGetMemberQuery({ memberId }, usePolling());
  const showActionMenu = useActionMenu();
  const deleteMember = useDeleteMember(onDeleted);
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheetName && SHEETS[sheetName];

  function showActions(member: MemberDetail): void {
    showActionMenu(
      [
        { label: t('members.edit'), onPress: () => setSheetName('edit') },
        { label: t('members.verify.title'), onPress: () => setSheetName('verifyDevice') },
        { label: t('members.adjust.balance'), onPress: () => setSheetName('balanceAdjustment') },
        member.balance > member.bonusBalance && {
          label: t('members.payout.title'),
          onPress: () => setSheetName('payout'),
        },
        { label: t('members.deletion.action'), isDestructive: true, onPress: () => deleteMember(member) },
      ],
      member.name,
    );
  }

  return (
    <QueryState query={memberQuery} skeleton="cards">
      {(member) => (
        <>
          <ScrollContent onRefresh={memberQuery.refetch}>
            <MemberProfileCard member={member} onShowActions={() => showActions(member)} />
            <MemberAmountCards
              member={member}
              onTopUp={() => setSheetName('topUp')}
              onAdjustPoints={() => setSheetName('pointAdjustment')}
            />
            <MemberHistory member={member} />
          </ScrollContent>
          {OpenSheet && <OpenSheet member={member} onClose={() => setSheetName(undefined)} />}
        </>
      )}
    </QueryState>
  );
}
