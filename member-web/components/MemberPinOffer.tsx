import { mdiShieldLockOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetMemberAccountQuery } from '@/common/api/memberApi.generated';
import { useIsSignedIn } from '../hooks/useIsSignedIn';
import { readStoredValue, writeStoredValue } from '../state/storage';
import { SuccessBanner } from './Banner';
import { Button } from './Button';
import { ListCard, ListRow } from './Card';
import { IconTile } from './Icon';
import styles from './MemberPinOffer.module.css';
import { SetMemberPinSheet } from './SetMemberPinSheet';

/** Offers a memberPin on a verified device, until the member sets one or declines. */
export function MemberPinOffer(): ReactNode {
  const { t } = useTranslation();
  const { data: account } = useGetMemberAccountQuery(undefined, { skip: !useIsSignedIn() });
  const [isDeclined, setIsDeclined] = useState(() => readStoredValue<boolean>('isMemberPinDeclined'));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isSaved, setIsSaved] = useState(false);

  function declineOffer(): void {
    writeStoredValue('isMemberPinDeclined', true);
    setIsDeclined(true);
  }

  if (isSaved) {
    return <SuccessBanner>{t('account.memberPin.saved')}</SuccessBanner>;
  }
  if (isDeclined || !account?.isVerified || account.hasMemberPin) {
    return null;
  }
  return (
    <>
      <ListCard>
        <div>
          <ListRow
            leading={<IconTile path={mdiShieldLockOutline} />}
            title={t('account.memberPin.offerTitle')}
            subtitle={t('account.memberPin.offerMessage')}
          />
          <div className={styles.buttons}>
            <Button variant="neutral" label={t('account.memberPin.notNow')} onClick={declineOffer} />
            <Button variant="tinted" label={t('account.memberPin.set')} onClick={() => setIsSheetOpen(true)} />
          </div>
        </div>
      </ListCard>
      {isSheetOpen && <SetMemberPinSheet onSaved={() => setIsSaved(true)} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
