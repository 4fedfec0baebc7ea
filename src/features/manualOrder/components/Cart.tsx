import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MenuItem } from '@/common/api/staffApi.generated';
import { countUnits } from '@/common/cart';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { useConfirmDiscard } from '@/src/components/feedback/ConfirmProvider';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { TextField } from '@/src/components/form/TextField';
import { ActionBar } from '@/src/components/layout/ActionBar';
import { Column } from '@/src/components/layout/Column';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { OrderTotals } from '@/src/components/orders/OrderTotals';
import { useDismissKey } from '@/src/hooks/useDismissKey';
import { createStyles } from '@/src/theme';
import type { ManualOrder } from '../hooks/useManualOrder';
import { hasUserInput, type DraftLine } from '../utils/orderDraft';
import { CartFooter } from './CartFooter';
import { CartLines } from './CartLines';
import { MemberCard } from './MemberCard';
import { ModeCard } from './ModeCard';

export const CART_PANEL_WIDTH = 400;

interface CartProps {
  manualOrder: ManualOrder;
  items: MenuItem[];
  onEditLine(item: MenuItem, line: DraftLine): void;
  onFindMember(): void;
  /** Leads from an empty cart to the items. Not needed beside the item grid. */
  onAddItems?(): void;
}

function CartContent({ manualOrder, items, onEditLine, onFindMember, onAddItems }: CartProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmDiscard = useConfirmDiscard();
  const { draft, quote, updateDraft, clearDraft, pendingAttempt } = manualOrder;

  async function confirmClear(): Promise<void> {
    if (await confirmDiscard()) {
      clearDraft();
    }
  }

  return (
    <ScrollContent>
      <Column gap="md" style={pendingAttempt && styles.readOnly}>
        <ModeCard manualOrder={manualOrder} />
        {draft.lines.length > 0 ? (
          <CartLines manualOrder={manualOrder} items={items} onEditLine={onEditLine} />
        ) : (
          <EmptyState
            icon="basket-outline"
            title={t('manualOrder.emptyCartTitle')}
            message={t('manualOrder.emptyCartMessage')}
            action={onAddItems && { label: t('manualOrder.addItems'), variant: 'tinted', onPress: onAddItems }}
          />
        )}
        <MemberCard manualOrder={manualOrder} items={items} onFindMember={onFindMember} />
        {quote && (quote.discount > 0 || quote.deliveryFee > 0) && (
          <Card>
            <OrderTotals totals={quote} couponTitle={draft.coupon?.title ?? null} />
          </Card>
        )}
        <Card>
          <TextField
            label={t('manualOrder.note')}
            maxLength={200}
            value={draft.note}
            onChangeText={(note) => updateDraft({ note })}
          />
        </Card>
        {hasUserInput(draft) && !pendingAttempt && (
          <Button
            variant="text"
            tone="error"
            icon="trash-can-outline"
            label={t('manualOrder.clear')}
            onPress={confirmClear}
          />
        )}
      </Column>
    </ScrollContent>
  );
}

/** The cart as the second step on a phone. */
export function CartScreen({ onBack, ...cartProps }: CartProps & { onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const { manualOrder } = cartProps;
  useDismissKey(onBack);
  return (
    <Screen
      title={t('manualOrder.review')}
      subtitle={t('menu.itemCount', { count: countUnits(manualOrder.draft.lines) })}
      footer={<CartFooter manualOrder={manualOrder} />}
      onBack={onBack}
    >
      <CartContent {...cartProps} onAddItems={onBack} />
    </Screen>
  );
}

/** The cart beside the item grid in the wide layout. */
export function CartPanel(cartProps: CartProps): ReactNode {
  return (
    <View style={useStyles().panel}>
      <CartContent {...cartProps} />
      <ActionBar>
        <CartFooter manualOrder={cartProps.manualOrder} />
      </ActionBar>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { width: CART_PANEL_WIDTH, borderLeftWidth: 1, borderColor: colors.divider },
  readOnly: { pointerEvents: 'none' },
}));
