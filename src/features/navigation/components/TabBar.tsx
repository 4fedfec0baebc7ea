import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { PulseOnChange } from '@/src/components/PulseOnChange';
import { Touchable } from '@/src/components/Touchable';
import { usePendingOrderCount } from '@/src/hooks/useOrders';
import { createStyles, radius, spacing } from '@/src/theme';
import { useAllowedTabs } from '../hooks/useAllowedTabs';

function PendingOrderBadge(): ReactNode {
  const styles = useStyles();
  const pendingCount = usePendingOrderCount();
  return (
    pendingCount > 0 && (
      <PulseOnChange value={pendingCount} style={styles.badge}>
        <AppText variant="captionStrong" color="onFilled" allowFontScaling={false}>
          {pendingCount}
        </AppText>
      </PulseOnChange>
    )
  );
}

export function TabBar({ state, navigation, insets, isRail }: BottomTabBarProps & { isRail: boolean }): ReactNode {
  const styles = useStyles();
  const tabs = useAllowedTabs();
  const safeAreaStyle = isRail
    ? { borderTopWidth: insets.top, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom };
  return (
    <View role="tablist" style={[isRail ? styles.rail : styles.bar, safeAreaStyle]}>
      {tabs.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            style={isRail ? styles.railTab : styles.barTab}
            onPress={() => navigation.navigate(routeName)}
          >
            <View>
              <Icon name={icon} size={24} color={color} />
              {routeName === 'index' && <PendingOrderBadge />}
            </View>
            <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  rail: {
    paddingTop: spacing.lg,
    borderRightWidth: 1,
    borderColor: colors.divider,
    // The status bar's text is light, so the header's color continues behind it.
    borderTopColor: colors.header,
    backgroundColor: colors.card,
  },
  barTab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  railTab: { width: 92, height: 70, flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: -5,
    left: 15,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: tones.error.color,
  },
}));
