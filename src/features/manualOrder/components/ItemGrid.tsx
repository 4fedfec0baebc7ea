import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { MenuItem } from '@/common/api/staffApi.generated';
import { countUnits } from '@/common/cart';
import { AppText } from '@/src/components/AppText';
import { NoMatchingItems } from '@/src/components/feedback/NoMatchingItems';
import { ItemPhoto } from '@/src/components/ItemPhoto';
import { useRefreshControl } from '@/src/components/layout/ScrollContent';
import { Pill } from '@/src/components/Pill';
import { Touchable } from '@/src/components/Touchable';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useIsWide } from '@/src/hooks/useIsWide';
import { createStyles, radius, shadows, spacing } from '@/src/theme';
import type { DraftLine } from '../utils/orderDraft';
import { CART_PANEL_WIDTH } from './Cart';

const MIN_COLUMN_WIDTH = 176;
const CELL_PADDING = 5;

interface ItemTileProps {
  item: MenuItem;
  quantity: number;
  disabled: boolean;
  onPress(item: MenuItem): void;
}

function ItemTile({ item, quantity, disabled, onPress }: ItemTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const priceText = useFormatters().formatMoney(item.price);
  const labelParts = [
    item.name,
    priceText,
    item.soldOut && t('menu.soldOut'),
    quantity > 0 && t('manualOrder.inCart', { quantity }),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={disabled || item.soldOut}
      style={[styles.tile, quantity > 0 && styles.selectedTile]}
      onPress={() => onPress(item)}
    >
      <ItemPhoto photo={item.photo} size={104} isDimmed={item.soldOut} style={styles.photo} />
      <View style={styles.text}>
        <AppText variant="label" color={item.soldOut ? 'textMuted' : 'text'} numberOfLines={2}>
          {item.name}
        </AppText>
        <AppText variant="bodyStrong" color={item.soldOut ? 'textMuted' : 'primary'}>
          {priceText}
        </AppText>
      </View>
      {item.soldOut && (
        <View style={styles.soldOutBadge}>
          <Pill label={t('menu.soldOut')} />
        </View>
      )}
      {quantity > 0 && (
        <View style={styles.quantityBadge}>
          <AppText variant="label" color="onFilled">
            {quantity}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

interface ItemGridProps {
  items: MenuItem[];
  lines: DraftLine[];
  disabled: boolean;
  onAddItem(item: MenuItem): void;
  onRefresh(): unknown;
}

export function ItemGrid({ items, lines, disabled, onAddItem, onRefresh }: ItemGridProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const gridWidth = useWindowDimensions().width - (isWide ? CART_PANEL_WIDTH : 0);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      numColumns={Math.max(2, Math.floor(gridWidth / MIN_COLUMN_WIDTH))}
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListEmptyComponent={<NoMatchingItems />}
      renderItem={({ item }) => (
        <ItemTile
          item={item}
          quantity={countUnits(lines.filter((line) => line.itemId === item.id))}
          disabled={disabled}
          onPress={onAddItem}
        />
      )}
    />
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  content: {
    paddingHorizontal: spacing.lg - CELL_PADDING,
    paddingTop: spacing.md - CELL_PADDING,
    paddingBottom: spacing.xxl,
  },
  tile: {
    flexGrow: 1,
    margin: CELL_PADDING,
    padding: 6,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selectedTile: { borderColor: tones.primary.color },
  photo: { width: '100%' },
  text: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: spacing.xs, paddingTop: 6 },
  soldOutBadge: { position: 'absolute', top: spacing.md, left: spacing.md },
  quantityBadge: {
    position: 'absolute',
    top: 1,
    right: 1,
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: tones.primary.color,
  },
}));
