import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { TWO_COLUMN_MAX_WIDTH, TwoColumns } from '@/src/components/layout/TwoColumns';
import { ListCard } from '@/src/components/ListCard';
import { SoundTestRow } from '@/src/components/SoundTestRow';
import { useHasPermission, useMembership } from '@/src/hooks/useMembership';
import { LanguageRow } from './LanguageRow';
import { OrdersSection, VoiceCallSection } from './OrderingSections';
import { StoreSection } from './StoreSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const canManage = useHasPermission('staff.manage');
  const deviceSection = (
    <>
      <SectionTitle title={t('store.settings.deviceSection')} />
      <ListCard>
        <LanguageRow />
        <SoundTestRow />
      </ListCard>
    </>
  );

  return (
    <Screen title={t('store.settings.title')} subtitle={store.name}>
      {canManage ? (
        <ScrollContent maxWidth={TWO_COLUMN_MAX_WIDTH}>
          <TwoColumns
            first={
              <>
                <StoreSection />
                <OrdersSection />
              </>
            }
            second={
              <>
                <VoiceCallSection />
                {deviceSection}
              </>
            }
          />
        </ScrollContent>
      ) : (
        <ScrollContent>{deviceSection}</ScrollContent>
      )}
    </Screen>
  );
}
