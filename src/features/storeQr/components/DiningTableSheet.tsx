import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeleteDiningTableMutation,
  useReplaceDiningTableTokenMutation,
  type DiningTable,
} from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { showToast } from '@/src/components/feedback/toast';
import { Sheet } from '@/src/components/layout/Sheet';
import { useActionMenu } from '@/src/hooks/useActionMenu';
import { useConfirmedSubmit } from '@/src/hooks/useConfirmedSubmit';
import { useHasPermission, useMembership } from '@/src/hooks/useMembership';
import { toDiningTableCard } from '../utils/toDiningTableCard';
import { RenameDiningTableSheet } from './RenameDiningTableSheet';
import { ShareableQr } from './ShareableQr';

export function DiningTableSheet({ diningTable, onClose }: { diningTable: DiningTable; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const canManage = useHasPermission('staff.manage');
  const showActionMenu = useActionMenu();
  const [isRenaming, setIsRenaming] = useState(false);
  const [replaceToken] = useReplaceDiningTableTokenMutation();
  const [deleteDiningTable] = useDeleteDiningTableMutation();
  const card = toDiningTableCard(t, store.name, diningTable);
  const name = card.title;

  const replacement = useConfirmedSubmit(
    {
      title: t('storeQr.tables.replaceTitle', { name }),
      message: t('storeQr.tables.replaceMessage'),
      confirmLabel: t('storeQr.tables.replace'),
      isDestructive: true,
    },
    async () => {
      await replaceToken({ diningTableId: diningTable.id }).unwrap();
      showToast(t('storeQr.tables.replaced'));
    },
  );
  const deletion = useConfirmedSubmit(
    {
      title: t('storeQr.tables.removeTitle', { name }),
      message: t('storeQr.tables.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    async () => {
      await deleteDiningTable({ diningTableId: diningTable.id }).unwrap();
      showToast(t('storeQr.tables.removed', { name }));
      onClose();
    },
  );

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
          isLoading={replacement.isSubmitting || deletion.isSubmitting}
          onPress={showEditMenu}
        />
      )}
    </Sheet>
  );
}
