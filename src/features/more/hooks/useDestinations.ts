import { useIsFocused } from '@react-navigation/native';
import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  useGetMenuQuery,
  useListDayClosingsQuery,
  useListDiningTablesQuery,
  useListLedgerEntriesQuery,
  useListOrdersQuery,
  useListPendingReservationsQuery,
  useListStaffQuery,
  type Permission,
} from '@/common/api/staffApi.generated';
import type { IconName } from '@/src/components/Icon';
import { listPreparingOrders } from '@/src/components/orders/listPreparingOrders';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import type { Tone } from '@/src/theme';

interface Destination {
  name:
    | 'menu'
    | 'reservations'
    | 'accounts'
    | 'storeQr'
    | 'kitchen'
    | 'tableBills'
    | 'closeDay'
    | 'staff'
    | 'auditLog'
    | 'settings';
  href: Href;
  icon: IconName;
  tone: Tone;
  permission?: Permission;
  /** A live figure that replaces the fixed description once it has loaded. */
  summary?: string;
}

const DESTINATIONS: Destination[] = [
  { name: 'menu', href: '/menu', icon: 'silverware-fork-knife', tone: 'success', permission: 'menu.edit' },
  {
    name: 'reservations',
    href: '/reservations',
    icon: 'calendar-check-outline',
    tone: 'primary',
    permission: 'orders.manage',
  },
  { name: 'accounts', href: '/accounts', icon: 'notebook-outline', tone: 'warning', permission: 'accounts.edit' },
  { name: 'storeQr', href: '/store-qr', icon: 'qrcode', tone: 'ready' },
  { name: 'kitchen', href: '/kitchen', icon: 'chef-hat', tone: 'error', permission: 'orders.manage' },
  { name: 'tableBills', href: '/table-bills', icon: 'table-chair', tone: 'primary', permission: 'orders.manage' },
  { name: 'closeDay', href: '/close-day', icon: 'cash-register', tone: 'success', permission: 'accounts.edit' },
  { name: 'staff', href: '/team', icon: 'shield-account-outline', tone: 'delivery', permission: 'staff.manage' },
  { name: 'auditLog', href: '/audit-log', icon: 'history', tone: 'ready', permission: 'staff.manage' },
  { name: 'settings', href: '/settings', icon: 'cog-outline', tone: 'neutral' },
];

function useSummaries(): Partial<Record<Destination['name'], string>> {
  const { t } = useTranslation();
  const { role, store } = useMembership();
  const { formatShortMoney, formatRelativeDate } = useFormatters();
  const isFocused = useIsFocused();
  const getOptions = (permission: Permission): { skip: boolean } => ({
    skip: !isFocused || !role.permissions.includes(permission),
  });

  const { data: menu } = useGetMenuQuery({ storeSlug: store.slug }, getOptions('menu.edit'));
  const { data: reservations } = useListPendingReservationsQuery(undefined, getOptions('orders.manage'));
  const { data: board } = useListOrdersQuery(undefined, getOptions('orders.manage'));
  const { data: ledger } = useListLedgerEntriesQuery({}, getOptions('accounts.edit'));
  const { data: dayClosings } = useListDayClosingsQuery({}, getOptions('accounts.edit'));
  const { data: staff } = useListStaffQuery(undefined, getOptions('staff.manage'));
  const { data: diningTables } = useListDiningTablesQuery();

  const soldOutCount = menu?.items.filter((item) => item.soldOut).length;
  const preparingCount = board && listPreparingOrders(board).length;
  const lastClosing = dayClosings?.entries[0];
  return {
    menu:
      menu &&
      [
        t('menu.itemCount', { count: menu.items.length }),
        ...(soldOutCount ? [t('more.soldOutCount', { count: soldOutCount })] : []),
      ].join(' · '),
    reservations: reservations?.length ? t('more.pendingCount', { count: reservations.length }) : undefined,
    accounts: ledger && t('more.incomeToday', { amount: formatShortMoney(ledger.totals.income) }),
    storeQr: diningTables?.length ? t('more.diningTableCount', { count: diningTables.length }) : undefined,
    kitchen: preparingCount ? t('more.preparingCount', { count: preparingCount }) : undefined,
    closeDay: lastClosing && t('more.lastClosed', { date: formatRelativeDate(lastClosing.businessDate) }),
    staff: staff && t('staff.staffCount', { count: staff.filter(({ active }) => active).length }),
    settings: role.permissions.includes('staff.manage') ? t('more.storeSettings') : undefined,
  };
}

/** The screens outside the tabs that the role may open. */
export function useDestinations(): Destination[] {
  const { permissions } = useMembership().role;
  const summaries = useSummaries();
  return DESTINATIONS.filter(({ permission }) => !permission || permissions.includes(permission)).map(
    (destination) => ({ ...destination, summary: summaries[destination.name] }),
  );
}
