import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { ListCard } from '@/src/components/ListCard';
import { SoundTestRow } from '@/src/components/SoundTestRow';
import { useHasPermission, useMembership } from '@/src/hooks/useMembership';
import { LanguageRow } from './LanguageRow';
import { OrderingSections } from './OrderingSections';
import { StoreSection } from './StoreSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const canManage = useHasPermission('staff.manage');
  return (
    <Screen title={t('store.settings.title')} subtitle={store.name}>
      <ScrollContent>
        {canManage && (
          <>
            <StoreSection />
            <OrderingSections />
          </>
        )}
        <SectionTitle title={t('store.settings.deviceSection')} />
        <ListCard>
          <LanguageRow />
          <SoundTestRow />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
