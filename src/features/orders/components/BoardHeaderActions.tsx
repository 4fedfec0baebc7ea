import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Availability } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Icon, type IconName } from '@/src/components/Icon';
import { IconButton } from '@/src/components/IconButton';
import { Touchable } from '@/src/components/Touchable';
import { useMembership } from '@/src/hooks/useMembership';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing, type ColorName } from '@/src/theme';
import { AvailabilitySheet } from './AvailabilitySheet';
import { SoldOutSheet } from './SoldOutSheet';

/** In a narrower window the button would clip the title; AvailabilitySheet also opens SoldOutSheet. */
const SOLD_OUT_BUTTON_MIN_WIDTH = 360;

const INDICATOR_COLORS: Record<Availability['state'], ColorName> = {
  open: 'openIndicator',
  paused: 'warning',
  closed: 'onHeader',
};

const INDICATOR_ICONS: Record<Availability['state'], IconName> = {
  open: 'circle',
  paused: 'pause-circle',
  closed: 'circle-outline',
};

export function BoardHeaderActions(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { state } = useMembership().store.availability;
  const [openSheet, setOpenSheet] = useState<'availability' | 'soldOut' | null>(null);
  const stateLabel = t(`orders.availability.states.${state}`);
  const textColor = state === 'paused' ? 'warning' : 'onHeader';
  return (
    <>
      <Touchable
        aria-label={`${t('orders.availability.title')}: ${stateLabel}`}
        style={[styles.control, state === 'paused' && styles.pausedControl]}
        onPress={() => setOpenSheet('availability')}
      >
        <Icon name={INDICATOR_ICONS[state]} size={12} color={INDICATOR_COLORS[state]} />
        <AppText variant="label" color={textColor} maxFontSizeMultiplier={1.2}>
          {stateLabel}
        </AppText>
        <Icon name="chevron-down" size={18} color={textColor} />
      </Touchable>
      {width >= SOLD_OUT_BUTTON_MIN_WIDTH && (
        <IconButton
          isOnHeader
          icon="food-off-outline"
          label={t('orders.soldOut.title')}
          onPress={() => setOpenSheet('soldOut')}
        />
      )}
      <IconButton
        isOnHeader
        icon="magnify"
        label={t('orders.search.title')}
        onPress={() => router.push('/order-search')}
      />
      {openSheet === 'availability' && (
        <AvailabilitySheet onOpenSoldOut={() => setOpenSheet('soldOut')} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'soldOut' && <SoldOutSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  control: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
  pausedControl: { backgroundColor: tones.warning.tint },
}));
