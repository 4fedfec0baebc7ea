import { mdiCellphoneKey } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { EnterMemberPinSheet } from './EnterMemberPinSheet';
import { MemberCodeSheet } from './MemberCodeSheet';
import styles from './UnverifiedDeviceCard.module.css';

export function UnverifiedDeviceCard({ hasMemberPin }: { hasMemberPin: boolean }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'memberPin' | 'code'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <Card>
      <h2 className={styles.title}>
        <IconTile path={mdiCellphoneKey} tone="info" />
        {t('account.unverified.title')}
      </h2>
      <p className={styles.message}>
        {t(hasMemberPin ? 'account.unverified.messageWithPin' : 'account.unverified.messageWithoutPin')}
      </p>
      {hasMemberPin ? (
        <>
          <Button variant="tinted" label={t('account.unverified.enterPin')} onClick={() => setOpenSheet('memberPin')} />
          <Button variant="text" label={t('account.unverified.forgotPin')} onClick={() => setOpenSheet('code')} />
        </>
      ) : (
        <Button variant="tinted" label={t('account.code.show')} onClick={() => setOpenSheet('code')} />
      )}
      {openSheet === 'memberPin' && <EnterMemberPinSheet onClose={closeSheet} />}
      {openSheet === 'code' && <MemberCodeSheet onClose={closeSheet} />}
    </Card>
  );
}
