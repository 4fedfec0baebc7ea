import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsWide } from '@/src/hooks/useIsWide';
import { TabBar } from './TabBar';

export function TabNavigator(): ReactNode {
  const isWide = useIsWide();
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} isRail={isWide} />}
    />
  );
}
