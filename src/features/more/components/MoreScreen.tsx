import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { IconTile } from '@/src/components/IconTile';
import { CardGrid, useColumnCount } from '@/src/components/layout/CardGrid';
import { Row } from '@/src/components/layout/Row';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { useIsWide } from '@/src/hooks/useIsWide';
import { useMembership } from '@/src/hooks/useMembership';
import { useSignOut } from '@/src/hooks/useSignOut';
import { getRoleName } from '@/src/i18n/getRoleName';
import { spacing } from '@/src/theme';
import { useDestinations } from '../hooks/useDestinations';

const MIN_COLUMN_WIDTH = 140;

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { store, staff, role } = useMembership();
  const destinations = useDestinations();
  const signOut = useSignOut();
  const columnCount = Math.min(useColumnCount(MIN_COLUMN_WIDTH), useIsWide() ? 4 : 2);
  return (
    <Screen
      isRoot
      headerIcon="storefront-outline"
      title={store.name}
      subtitle={`${staff.displayName} · ${getRoleName(t, role)}`}
    >
      <ScrollContent maxWidth="100%">
        <CardGrid columnCount={columnCount}>
          {destinations.map(({ name, href, icon, tone, summary }) => (
            <Card key={name} stripeTone={tone} style={styles.tile} onPress={() => router.push(href)}>
              <IconTile icon={icon} tone={tone} />
              <View>
                <AppText variant="bodyStrong">{t(`more.destinations.${name}.title`)}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {summary ?? t(`more.destinations.${name}.description`)}
                </AppText>
              </View>
            </Card>
          ))}
        </CardGrid>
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
  tile: { flexGrow: 1, gap: spacing.sm, paddingVertical: 14, paddingRight: spacing.sm },
});
