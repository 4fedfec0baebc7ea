import { mdiDeleteOutline, mdiLogout } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeleteMemberAccountMutation,
  useSignOutMemberMutation,
  type MemberAccount,
} from '@/common/api/memberApi.generated';
import { ListCard, ListRow } from '../../components/Card';
import { FormSheet } from '../../components/FormSheet';
import { Icon } from '../../components/Icon';
import { useStorefront } from '../../hooks/useStorefront';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppDispatch } from '../../state/reduxStore';
import { endSession } from '../../state/sessionSlice';
import styles from './SessionActions.module.css';

function SignOutSheet({ account, onClose }: { account: MemberAccount; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [signOutMember] = useSignOutMemberMutation();
  const signOut = useSubmit(async () => {
    // The result is ignored: the device drops its token even when the server is unreachable.
    await signOutMember();
    dispatch(endSession());
  });
  return (
    <FormSheet
      title={t('account.signOut.title')}
      message={t(
        account.isVerified && !account.hasMemberPin ? 'account.signOut.messageWithoutPin' : 'account.signOut.message',
      )}
      submitLabel={t('account.signOut.action')}
      isSubmitting={signOut.isSubmitting}
      onSubmit={signOut.submit}
      onClose={onClose}
    />
  );
}

function DeleteAccountSheet({ onDeleted, onClose }: { onDeleted(): void; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const storefront = useStorefront();
  const [deleteAccount] = useDeleteMemberAccountMutation();
  const deletion = useSubmit(async () => {
    await deleteAccount().unwrap();
    onDeleted();
    dispatch(endSession());
  });
  return (
    <FormSheet
      isDestructive
      title={t('account.deletion.title')}
      message={t('account.deletion.message', { storeName: storefront.name })}
      submitLabel={t('account.deletion.action')}
      isSubmitting={deletion.isSubmitting}
      error={deletion.error}
      onSubmit={deletion.submit}
      onClose={onClose}
    />
  );
}

export function SessionActions({ account, onDeleted }: { account: MemberAccount; onDeleted(): void }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <ListCard>
        <ListRow
          leading={<Icon path={mdiLogout} />}
          title={t('account.signOut.action')}
          onClick={() => setOpenSheet('signOut')}
        />
        {account.isVerified && (
          <div className={styles.destructive}>
            <ListRow
              leading={<Icon path={mdiDeleteOutline} />}
              title={t('account.deletion.action')}
              onClick={() => setOpenSheet('deletion')}
            />
          </div>
        )}
      </ListCard>
      {openSheet === 'signOut' && <SignOutSheet account={account} onClose={closeSheet} />}
      {openSheet === 'deletion' && <DeleteAccountSheet onDeleted={onDeleted} onClose={closeSheet} />}
    </>
  );
}
