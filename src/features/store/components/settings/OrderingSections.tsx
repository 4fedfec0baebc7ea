import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OrderMode } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Chips } from '@/src/components/Chips';
import { SwitchRow } from '@/src/components/form/SwitchRow';
import { Column } from '@/src/components/layout/Column';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { ListCard } from '@/src/components/ListCard';
import { ListRow } from '@/src/components/ListRow';
import { spacing } from '@/src/theme';
import { useOptimisticStore } from '../../hooks/useOptimisticStore';

const MODES: OrderMode[] = ['pickup', 'delivery', 'dine_in'];
const REPEAT_COUNTS = [1, 2, 3];

export function OrdersSection(): ReactNode {
  const { t } = useTranslation();
  const { store, changeStore } = useOptimisticStore();

  function renderModeRow(mode: OrderMode): ReactNode {
    const label = t(`common.modes.${mode}`);
    if (mode === 'delivery' && store.coordinates === null) {
      return (
        <ListRow
          key={mode}
          title={label}
          subtitle={t('store.settings.deliveryNeedsArea')}
          onPress={() => router.push('/settings/delivery')}
        />
      );
    }
    const otherModes = store.modes.filter((enabledMode) => enabledMode !== mode);
    const isOnlyMode = otherModes.length === 0;
    return (
      <SwitchRow
        key={mode}
        label={label}
        description={t(isOnlyMode ? 'store.settings.lastMode' : `store.settings.modeDescriptions.${mode}`)}
        value={store.modes.includes(mode)}
        disabled={isOnlyMode}
        onChange={(isEnabled) => changeStore({ modes: isEnabled ? [...otherModes, mode] : otherModes })}
      />
    );
  }

  return (
    <>
      <SectionTitle title={t('store.settings.ordersSection')} />
      <ListCard>
        {MODES.map(renderModeRow)}
        <SwitchRow
          label={t('store.settings.autoAccept')}
          description={t('store.settings.autoAcceptDescription')}
          value={store.autoAccept}
          onChange={(autoAccept) => changeStore({ autoAccept })}
        />
      </ListCard>
    </>
  );
}

export function VoiceCallSection(): ReactNode {
  const { t } = useTranslation();
  const { store, changeStore } = useOptimisticStore();
  return (
    <>
      <SectionTitle title={t('store.settings.voiceSection')} />
      <ListCard>
        <SwitchRow
          label={t('store.settings.voice')}
          description={t('store.settings.voiceDescription')}
          value={store.voiceEnabled}
          onChange={(voiceEnabled) => changeStore({ voiceEnabled })}
        />
        {store.voiceEnabled && (
          <Column gap="xs" style={styles.repeatRow}>
            <AppText variant="bodyStrong">{t('store.settings.repeatCount')}</AppText>
            <Chips
              options={REPEAT_COUNTS.map((count) => ({
                value: count,
                label: t('store.settings.repeatOption', { count }),
              }))}
              value={store.voiceRepeatCount}
              onChange={(voiceRepeatCount) => changeStore({ voiceRepeatCount })}
            />
          </Column>
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ repeatRow: { paddingTop: spacing.md, paddingBottom: spacing.sm } });
