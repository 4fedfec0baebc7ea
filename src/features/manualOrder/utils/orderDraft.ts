import type {
  Coupon,
  CreateManualOrderApiArg,
  DiningTable,
  MemberSummary,
  MenuItem,
  OrderMode,
  QuoteManualOrderApiArg,
} from '@/common/api/staffApi.generated';
import { isRequiredSingleChoice, toRequestedLine, type CartLine } from '@/common/cart';

type ManualOrderBody = CreateManualOrderApiArg['body'];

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

export function hasUserInput({ lines, deliveryAddress, deliveryPhone, note }: OrderDraft): boolean {
  return lines.length > 0 || [deliveryAddress, deliveryPhone, note].some((text) => text.trim() !== '');
}

/** Preselects the first available choice of each group that requires exactly one. */
export function createDraftLine(item: MenuItem): DraftLine {
  const choiceIds = item.optionGroups
    .filter(isRequiredSingleChoice)
    .flatMap((group) => group.choices.find((choice) => !choice.soldOut)?.id ?? []);
  return { itemId: item.id, name: item.name, quantity: 1, choiceIds, note: '' };
}

export function toQuoteBody({ mode, lines, member, coupon }: OrderDraft): QuoteManualOrderApiArg['body'] {
  return {
    mode,
    lines: lines.map(toRequestedLine),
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
