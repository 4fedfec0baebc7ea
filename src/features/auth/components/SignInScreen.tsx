import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetSessionQuery } from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { useSignOut } from '@/src/hooks/useSignOut';
import { getErrorMessage } from '@/src/i18n/getErrorMessage';
import { useAppSelector } from '@/src/state/reduxStore';
import { BrandPage } from './BrandPage';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const hasToken = useAppSelector((state) => state.auth.token !== null);
  const sessionQuery = useGetSessionQuery(undefined, { skip: !hasToken });
  const signOut = useSignOut();

  if (hasToken && sessionQuery.error) {
    return (
      <BrandPage title={t('auth.sessionFailed')} message={getErrorMessage(sessionQuery.error)}>
        <Button label={t('common.tryAgain')} isLoading={sessionQuery.isFetching} onPress={sessionQuery.refetch} />
        <Button variant="text" label={t('common.signOut')} onPress={signOut} />
      </BrandPage>
    );
  }
  if (isCodeSent) {
    return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  }
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(recipient) => {
        setEmail(recipient);
        setIsCodeSent(true);
      }}
    />
  );
}
