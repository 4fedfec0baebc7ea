import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar } from '@/src/components/Chips';
import { Screen } from '@/src/components/layout/Screen';
import { useMembership } from '@/src/hooks/useMembership';
import { AnnouncementList } from './AnnouncementList';
import { AutomationList } from './AutomationList';
import { CouponTemplateList } from './CouponTemplateList';
import { CouponTemplateSheet } from './CouponTemplateSheet';
import { NewAnnouncementSheet } from './NewAnnouncementSheet';

const SECTIONS = ['coupons', 'announcements', 'automations'] as const;

export function MarketingScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('coupons');
  const [openSheet, setOpenSheet] = useState<'couponTemplate' | 'announcement'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const createActions = {
    coupons: { label: t('marketing.coupons.new'), onPress: () => setOpenSheet('couponTemplate') },
    announcements: { label: t('marketing.announcements.new'), onPress: () => setOpenSheet('announcement') },
  };
  return (
    <Screen
      isRoot
      title={t('common.tabs.marketing')}
      subtitle={store.name}
      primaryAction={section === 'automations' ? undefined : createActions[section]}
      toolbar={
        <ChipBar
          options={SECTIONS.map((value) => ({ value, label: t(`marketing.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      }
    >
      {section === 'coupons' && <CouponTemplateList createAction={createActions.coupons} />}
      {section === 'announcements' && <AnnouncementList createAction={createActions.announcements} />}
      {section === 'automations' && <AutomationList createTemplateAction={createActions.coupons} />}
      {openSheet === 'couponTemplate' && <CouponTemplateSheet onClose={closeSheet} />}
      {openSheet === 'announcement' && <NewAnnouncementSheet onClose={closeSheet} />}
    </Screen>
  );
}
