import { mdiChevronRight } from '@mdi/js';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { memberApi, useUpdateMemberAccountMutation, type MemberAccount } from '@/common/api/memberApi.generated';
import { formatBirthday } from '@/common/birthdays';
import { getLanguage } from '@/common/languages';
import { ErrorBanner, SuccessBanner } from '../../components/Banner';
import { ListCard, ListRow, SectionTitle } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { SetMemberPinSheet } from '../../components/SetMemberPinSheet';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppDispatch } from '../../state/reduxStore';
import styles from './AccountSettings.module.css';
import { ProfileSheet } from './ProfileSheet';

/** Stores the page's language as the member's, so that push notifications use it too. */
function useLanguageSync({ isVerified, language: storedLanguage }: MemberAccount): void {
  const { i18n } = useTranslation();
  const [updateAccount, { originalArgs }] = useUpdateMemberAccountMutation();
  const language = getLanguage(i18n.language);
  // A language is sent once, or two open devices with different languages would overwrite each other in an infinite loop.
  const isUpdateRequired = isVerified && language !== storedLanguage && language !== originalArgs?.body.language;
  useEffect(() => {
    if (isUpdateRequired) {
      void updateAccount({ body: { language } });
    }
  }, [isUpdateRequired, language, updateAccount]);
}

export function AccountSettings({ account }: { account: MemberAccount }): ReactNode {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const [updateAccount] = useUpdateMemberAccountMutation();
  const [openSheet, setOpenSheet] = useState<'profile' | 'memberPin'>();
  const [isMemberPinSaved, setIsMemberPinSaved] = useState(false);
  const [submittedNotificationsEnabled, setSubmittedNotificationsEnabled] = useState(false);
  const notificationsUpdate = useSubmit(async (_idempotencyHeader, notificationsEnabled: boolean) => {
    setSubmittedNotificationsEnabled(notificationsEnabled);
    const updatedAccount = await updateAccount({ body: { notificationsEnabled } }).unwrap();
    dispatch(memberApi.util.updateQueryData('getMemberAccount', undefined, () => updatedAccount));
  });
  useLanguageSync(account);
  const closeSheet = (): void => setOpenSheet(undefined);
  const chevron = <Icon path={mdiChevronRight} />;

  return (
    <>
      <SectionTitle>{t('account.settings')}</SectionTitle>
      <ErrorBanner error={notificationsUpdate.error} />
      <ListCard>
        <label className={styles.switchRow}>
          <ListRow
            title={t('account.notifications')}
            subtitle={t('account.notificationsHint')}
            trailing={
              <input
                type="checkbox"
                role="switch"
                className={styles.switch}
                checked={
                  notificationsUpdate.isSubmitting ? submittedNotificationsEnabled : account.notificationsEnabled
                }
                onChange={(event) => notificationsUpdate.submit(event.target.checked)}
              />
            }
          />
        </label>
        {account.isVerified && (
          <>
            <ListRow
              title={t('account.profile.title')}
              subtitle={
                account.birthday === null
                  ? t('account.profile.addBirthday')
                  : formatBirthday(account.birthday, i18n.language)
              }
              trailing={chevron}
              onClick={() => setOpenSheet('profile')}
            />
            <ListRow
              title={t(account.hasMemberPin ? 'account.memberPin.change' : 'account.memberPin.set')}
              subtitle={t('account.memberPin.purpose')}
              trailing={chevron}
              onClick={() => setOpenSheet('memberPin')}
            />
          </>
        )}
        <ListRow title={t('common.language')} trailing={<LanguageSwitch />} />
      </ListCard>
      {isMemberPinSaved && <SuccessBanner>{t('account.memberPin.saved')}</SuccessBanner>}
      {openSheet === 'profile' && <ProfileSheet account={account} onClose={closeSheet} />}
      {openSheet === 'memberPin' && (
        <SetMemberPinSheet onSaved={() => setIsMemberPinSaved(true)} onClose={closeSheet} />
      )}
    </>
  );
}
