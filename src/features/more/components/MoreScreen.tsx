import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { IconTile } from '@/src/components/IconTile';
import { Row } from '@/src/components/layout/Row';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { useIsWide } from '@/src/hooks/useIsWide';
import { useMembership } from '@/src/hooks/useMembership';
import { useSignOut } from '@/src/hooks/useSignOut';
import { getRoleName } from '@/src/i18n/getRoleName';
import { spacing } from '@/src/theme';
import { useDestinations } from '../hooks/useDestinations';

const TWO_COLUMN_MIN_WIDTH = 280;

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { store, staff, role } = useMembership();
  const destinations = useDestinations();
  const signOut = useSignOut();
  const { width, fontScale } = useWindowDimensions();
  const phoneCellWidth = width >= TWO_COLUMN_MIN_WIDTH * fontScale ? '50%' : '100%';
  const cellWidth = useIsWide() ? '25%' : phoneCellWidth;
  return (
    <Screen
      isRoot
      headerIcon="storefront-outline"
      title={store.name}
      subtitle={`${staff.displayName} · ${getRoleName(t, role)}`}
    >
      <ScrollContent maxWidth="100%">
        <View style={styles.grid}>
          {destinations.map(({ name, href, icon, tone, summary }) => (
            <View key={name} style={[styles.cell, { width: cellWidth }]}>
              <Card stripeTone={tone} style={styles.tile} onPress={() => router.push(href)}>
                <IconTile icon={icon} tone={tone} />
                <View>
                  <AppText variant="bodyStrong">{t(`more.destinations.${name}.title`)}</AppText>
                  <AppText variant="caption" color="textSecondary">
                    {summary ?? t(`more.destinations.${name}.description`)}
                  </AppText>
                </View>
              </Card>
            </View>
          ))}
        </View>
        <Card onPress={signOut}>
          <Row>
            <Icon name="logout" color="error" />
            <AppText variant="bodyStrong" color="error">
              {t('common.signOut')}
            </AppText>
          </Row>
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
  tile: { flexGrow: 1, gap: spacing.sm, paddingVertical: 14, paddingRight: spacing.sm },
});
