import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeleteDiningTableMutation,
  useReplaceDiningTableTokenMutation,
  type DiningTable,
} from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { useConfirm } from '@/src/components/feedback/ConfirmProvider';
import { showToast } from '@/src/components/feedback/toast';
import { Sheet } from '@/src/components/layout/Sheet';
import { useActionMenu } from '@/src/hooks/useActionMenu';
import { useHasPermission, useMembership } from '@/src/hooks/useMembership';
import { useSubmit } from '@/src/hooks/useSubmit';
import { toDiningTableCard } from '../utils/toDiningTableCard';
import { RenameDiningTableSheet } from './RenameDiningTableSheet';
import { ShareableQr } from './ShareableQr';

export function DiningTableSheet({ diningTable, onClose }: { diningTable: DiningTable; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const canManage = useHasPermission('staff.manage');
  const confirm = useConfirm();
  const showActionMenu = useActionMenu();
  const [isRenaming, setIsRenaming] = useState(false);
  const [replaceToken, { isLoading: isReplacing }] = useReplaceDiningTableTokenMutation();
  const [deleteDiningTable, { isLoading: isDeleting }] = useDeleteDiningTableMutation();
  const card = toDiningTableCard(t, store.name, diningTable);
  const name = card.title;

  const replacement = useSubmit(async () => {
    const isConfirmed = await confirm({
      title: t('storeQr.tables.replaceTitle', { name }),
      message: t('storeQr.tables.replaceMessage'),
      confirmLabel: t('storeQr.tables.replace'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await replaceToken({ diningTableId: diningTable.id }).unwrap();
      showToast(t('storeQr.tables.replaced'));
    }
  });
  const deletion = useSubmit(async () => {
    const isConfirmed = await confirm({
      title: t('storeQr.tables.removeTitle', { name }),
      message: t('storeQr.tables.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteDiningTable({ diningTableId: diningTable.id }).unwrap();
      showToast(t('storeQr.tables.removed', { name }));
      onClose();
    }
  });

  function showEditMenu(): void {
    showActionMenu(
      [
        { label: t('storeQr.tables.rename'), onPress: () => setIsRenaming(true) },
        { label: t('storeQr.tables.replace'), onPress: replacement.submit },
        { label: t('common.remove'), isDestructive: true, onPress: deletion.submit },
      ],
      name,
    );
  }

  if (isRenaming) {
    return <RenameDiningTableSheet diningTable={diningTable} onClose={() => setIsRenaming(false)} />;
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <ShareableQr
        card={card}
        printLayout="table-cards"
        label={t('storeQr.tables.qrLabel', { name })}
        message={t('storeQr.tables.qrMessage')}
      />
      {canManage && (
        <Button
          variant="text"
          icon="pencil-outline"
          label={t('storeQr.tables.edit')}
          isLoading={isReplacing || isDeleting}
          onPress={showEditMenu}
        />
      )}
    </Sheet>
  );
}
