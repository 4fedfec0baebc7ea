import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { BoardBanners } from '@/src/features/alerts/components/BoardBanners';
import { useAllowedTabs } from '@/src/features/navigation/hooks/useAllowedTabs';
import { OrdersBoardScreen } from '@/src/features/orders/components/OrdersBoardScreen';

export default function OrdersRoute(): ReactNode {
  const [firstTab] = useAllowedTabs();
  return firstTab && firstTab.href !== '/' ? (
    <Redirect href={firstTab.href} />
  ) : (
    <OrdersBoardScreen banners={<BoardBanners />} />
  );
}
