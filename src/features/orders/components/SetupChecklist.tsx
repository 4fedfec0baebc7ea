import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetSetupProgressQuery } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { Divider } from '@/src/components/layout/Divider';
import { Row } from '@/src/components/layout/Row';
import { ListRow } from '@/src/components/ListRow';
import { ProgressBar } from '@/src/components/ProgressBar';
import { useHasPermission } from '@/src/hooks/useMembership';
import { spacing } from '@/src/theme';

export function SetupChecklist(): ReactNode {
  const { t } = useTranslation();
  const canEditMenu = useHasPermission('menu.edit');
  const progress = useGetSetupProgressQuery(undefined, { skip: !canEditMenu }).currentData;
  if (!progress || (progress.hasItems && progress.hasSharedQr)) {
    return null;
  }
  const steps: { title: string; isDone: boolean; href: Href }[] = [
    { title: t('orders.checklist.createStore'), isDone: true, href: '/settings' },
    { title: t('orders.checklist.addItem'), isDone: progress.hasItems, href: '/menu' },
    { title: t('orders.checklist.shareQr'), isDone: progress.hasSharedQr, href: '/store-qr' },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;
  return (
    <Card style={styles.card}>
      <Row>
        <AppText grow role="heading" variant="bodyStrong">
          {t('orders.checklist.title')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('orders.checklist.progress', { done: doneCount, total: steps.length })}
        </AppText>
      </Row>
      <ProgressBar label={t('orders.checklist.title')} tone="success" fraction={doneCount / steps.length} />
      <View>
        {steps.map(({ title, isDone, href }, index) => (
          <View key={title}>
            {index > 0 && <Divider />}
            <ListRow
              title={title}
              leading={
                <Icon name={isDone ? 'check-circle' : 'circle-outline'} color={isDone ? 'success' : 'textMuted'} />
              }
              onPress={isDone ? undefined : () => router.push(href)}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingBottom: spacing.xs } });
