import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EditableItem } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { AppSwitch } from '@/src/components/form/SwitchRow';
import { ItemPhoto } from '@/src/components/ItemPhoto';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { Pill } from '@/src/components/Pill';
import { Touchable } from '@/src/components/Touchable';
import { useFormatters } from '@/src/hooks/useFormatters';
import { createStyles, radius, spacing } from '@/src/theme';

interface ItemRowProps {
  item: EditableItem;
  /** The last row of a category rounds the bottom of its card. */
  isLast: boolean;
  onSoldOutChange(item: EditableItem, soldOut: boolean): void;
}

export function ItemRow({ item, isLast, onSoldOutChange }: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  return (
    <View style={[styles.background, isLast && styles.lastBackground]}>
      <Row gap="md" style={styles.row}>
        <Touchable style={styles.summary} onPress={() => router.push(`/menu/items/${item.id}`)}>
          <ItemPhoto photo={item.photo} size={52} isDimmed={item.soldOut} />
          <Column grow>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {item.name}
            </AppText>
            <Row wrap>
              <AppText variant="amount" color={item.soldOut ? 'textMuted' : 'primary'}>
                {formatMoney(item.price)}
              </AppText>
              {item.soldOut && <Pill label={t('menu.soldOut')} />}
            </Row>
          </Column>
        </Touchable>
        <View>
          <AppSwitch
            label={t('menu.soldOutSwitch', { name: item.name })}
            value={item.soldOut}
            onChange={(soldOut) => onSoldOutChange(item, soldOut)}
          />
        </View>
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  lastBackground: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  row: { borderTopWidth: 1, borderColor: colors.divider },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
}));
