import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Order } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Row } from '@/src/components/layout/Row';
import { createStyles, radius, spacing } from '@/src/theme';
import { getItemTotals } from '../utils/kitchenTickets';

export function ItemTotalsBar({ orders }: { orders: Order[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.content}>
        <AppText variant="label" color="textSecondary">
          {t('kitchen.itemTotals')}
        </AppText>
        <Row role="list" aria-label={t('kitchen.itemTotals')}>
          {getItemTotals(orders).map(({ name, quantity }) => (
            <Row key={name} role="listitem" style={styles.total}>
              <AppText variant="amount" color="primary">
                {quantity}×
              </AppText>
              <AppText variant="bodyStrong">{name}</AppText>
            </Row>
          ))}
        </Row>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  content: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  total: { paddingHorizontal: spacing.md, paddingVertical: 7, borderRadius: radius.md, backgroundColor: colors.inset },
}));
