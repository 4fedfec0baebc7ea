import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Permission } from '@/common/api/staffApi.generated';
import type { IconName } from '@/src/components/Icon';
import { useMembership } from '@/src/hooks/useMembership';

interface Tab {
  routeName: string;
  href: Href;
  label: string;
  icon: IconName;
  permission?: Permission;
}

export function useAllowedTabs(): Tab[] {
  const { t } = useTranslation();
  const { permissions } = useMembership().role;
  const tabs: Tab[] = [
    {
      routeName: 'index',
      href: '/',
      label: t('common.tabs.orders'),
      icon: 'receipt-text-outline',
      permission: 'orders.manage',
    },
    {
      routeName: 'members',
      href: '/members',
      label: t('common.tabs.members'),
      icon: 'account-group-outline',
      permission: 'members.view',
    },
    {
      routeName: 'marketing',
      href: '/marketing',
      label: t('common.tabs.marketing'),
      icon: 'bullhorn-outline',
      permission: 'marketing.send',
    },
    {
      routeName: 'reports',
      href: '/reports',
      label: t('common.tabs.reports'),
      icon: 'chart-box-outline',
      permission: 'reports.view',
    },
    { routeName: 'more', href: '/more', label: t('common.tabs.more'), icon: 'view-grid-outline' },
  ];
  return tabs.filter((tab) => !tab.permission || permissions.includes(tab.permission));
}
