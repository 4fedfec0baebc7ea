import type {
  Coupon,
  CreateManualOrderApiArg,
  DiningTable,
  MemberSummary,
  MenuItem,
  OrderMode,
  QuoteManualOrderApiArg,
} from '@/common/api/staffApi.generated';
import type { CartLine } from '@/common/cart';

export type ManualOrderBody = CreateManualOrderApiArg['body'];

/** `name` identifies the line after its item has been deleted from the menu. */
export interface DraftLine extends CartLine {
  name: string;
}

export interface OrderDraft {
  lines: DraftLine[];
  mode: OrderMode;
  diningTable?: DiningTable;
  deliveryAddress: string;
  deliveryPhone: string;
  note: string;
  member?: MemberSummary;
  coupon?: Coupon;
}

export const EMPTY_DRAFT: OrderDraft = { lines: [], mode: 'pickup', deliveryAddress: '', deliveryPhone: '', note: '' };

/** Preselects the first available choice of each group that requires exactly one. */
export function createDraftLine(item: MenuItem): DraftLine {
  const choiceIds = item.optionGroups
    .filter((group) => group.minSelections === 1 && group.maxSelections === 1)
    .flatMap((group) => group.choices.find((choice) => !choice.soldOut)?.id ?? []);
  return { itemId: item.id, name: item.name, quantity: 1, choiceIds, note: '' };
}

/** Drops the choices that are now sold out, deleted or beyond their group's maxSelections. */
export function filterValidChoiceIds(item: MenuItem, choiceIds: string[]): string[] {
  return item.optionGroups.flatMap((group) =>
    group.choices
      .filter((choice) => !choice.soldOut && choiceIds.includes(choice.id))
      .slice(0, group.maxSelections)
      .map((choice) => choice.id),
  );
}

export function toQuoteBody({ mode, lines, member, coupon }: OrderDraft): QuoteManualOrderApiArg['body'] {
  return {
    mode,
    lines: lines.map(({ itemId, quantity, choiceIds, note }) => ({ itemId, quantity, choiceIds, note })),
    memberId: member?.id,
    couponId: coupon?.id,
  };
}

export function toOrderBody(draft: OrderDraft, expectedTotal: number): ManualOrderBody {
  const delivery = { address: draft.deliveryAddress, phone: draft.deliveryPhone.trim() || undefined };
  return {
    ...toQuoteBody(draft),
    expectedTotal,
    note: draft.note,
    diningTableId: draft.mode === 'dine_in' ? draft.diningTable?.id : undefined,
    delivery: draft.mode === 'delivery' ? delivery : undefined,
  };
}
