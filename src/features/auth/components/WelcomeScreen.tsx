import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/Button';
import { useSession } from '@/src/hooks/useSession';
import { useSignOut } from '@/src/hooks/useSignOut';
import { BrandPage } from './BrandPage';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const email = useSession()?.email ?? '';
  const signOut = useSignOut();
  return (
    <BrandPage title={t('auth.welcomeTitle')} message={t('auth.welcomeMessage', { email })}>
      <Button icon="storefront-outline" label={t('auth.createStore')} onPress={() => router.push('/create-store')} />
      <Button
        variant="tinted"
        icon="account-plus-outline"
        label={t('auth.joinStore')}
        onPress={() => router.push('/join')}
      />
      <Button variant="text" tone="neutral" label={t('common.signOut')} onPress={signOut} />
    </BrandPage>
  );
}
