import { selectionAsync } from 'expo-haptics';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetMenuQuery, type MenuItem, type OrderDetail } from '@/common/api/staffApi.generated';
import { addLine, mergeLines } from '@/common/cart';
import { formatOrderNumber } from '@/common/formatters';
import { showToast } from '@/src/components/feedback/toast';
import { navigateBack } from '@/src/components/layout/Header';
import { MemberLookupSheet } from '@/src/components/members/MemberLookupSheet';
import { useIsWide } from '@/src/hooks/useIsWide';
import { useMembership } from '@/src/hooks/useMembership';
import { usePolling } from '@/src/hooks/usePolling';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useManualOrder } from '../hooks/useManualOrder';
import { createDraftLine, type DraftLine } from '../utils/orderDraft';
import { CartPanel, CartScreen } from './Cart';
import { ItemPickerScreen } from './ItemPickerScreen';
import { LineSheet } from './LineSheet';

type OpenSheet =
  { type: 'line'; item: MenuItem; line: DraftLine } | { type: 'member' } | { type: 'payment'; order: OrderDetail };

interface ManualOrderScreenProps {
  PaymentSheet: ComponentType<{ order: OrderDetail; onPayLater(): void; onClose(): void }>;
}

export function ManualOrderScreen({ PaymentSheet }: ManualOrderScreenProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const menuQuery = useGetMenuQuery({ storeSlug: useMembership().store.slug }, usePolling());
  const [step, setStep] = useState<'items' | 'cart' | 'done'>('items');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  /** A phone returns to the board. The wide layout stays open for the next sale. */
  function finishSale(): void {
    closeSheet();
    setStep(isWide ? 'items' : 'done');
  }

  function finishWithoutPayment(order: OrderDetail): void {
    showToast(t('manualOrder.placed', { number: formatOrderNumber(order.number) }));
    finishSale();
  }

  const manualOrder = useManualOrder((order, paymentTiming) => {
    if (paymentTiming === 'now' && !order.paid) {
      setStep('items');
      setSheet({ type: 'payment', order });
    } else {
      finishWithoutPayment(order);
    }
  });
  const { draft, updateDraft } = manualOrder;
  useLeaveGuard(manualOrder);

  // Navigation waits for the render that empties the cart, because that render releases the leave guard.
  useEffect(() => {
    if (step === 'done') {
      navigateBack();
    }
  }, [step]);

  function openLineSheet(item: MenuItem, line: DraftLine): void {
    setSheet({ type: 'line', item, line });
  }

  function addItem(item: MenuItem): void {
    void selectionAsync();
    if (item.optionGroups.length > 0) {
      openLineSheet(item, createDraftLine(item));
    } else {
      updateDraft({ lines: addLine(draft.lines, createDraftLine(item)) });
    }
  }

  function saveLine(initialLine: DraftLine, savedLine: DraftLine): void {
    const lines = draft.lines.includes(initialLine)
      ? draft.lines.map((line) => (line === initialLine ? savedLine : line))
      : [...draft.lines, savedLine];
    updateDraft({ lines: mergeLines(lines) });
    closeSheet();
  }

  const findMember = (): void => setSheet({ type: 'member' });
  const cartProps = {
    manualOrder,
    items: menuQuery.data?.items ?? [],
    onEditLine: openLineSheet,
    onFindMember: findMember,
  };

  return (
    <>
      {step === 'cart' && !isWide ? (
        <CartScreen {...cartProps} onBack={() => setStep('items')} />
      ) : (
        <ItemPickerScreen
          menuQuery={menuQuery}
          manualOrder={manualOrder}
          sidePanel={isWide && <CartPanel {...cartProps} />}
          onAddItem={addItem}
          onFindMember={findMember}
          onReview={() => setStep('cart')}
        />
      )}
      {sheet?.type === 'line' && (
        <LineSheet
          item={sheet.item}
          initialLine={sheet.line}
          isInCart={draft.lines.includes(sheet.line)}
          onSave={(line) => saveLine(sheet.line, line)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'member' && (
        <MemberLookupSheet onSelect={(member) => updateDraft({ member, coupon: undefined })} onClose={closeSheet} />
      )}
      {sheet?.type === 'payment' && (
        <PaymentSheet order={sheet.order} onPayLater={() => finishWithoutPayment(sheet.order)} onClose={finishSale} />
      )}
    </>
  );
}
