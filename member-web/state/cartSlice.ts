import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { memberApi, type CreateOrderApiArg } from '@/common/api/memberApi.generated';
import { hasErrorCode, isFinalRefusal } from '@/common/api/requestError';
import { mergeLines, setLineQuantity, type CartLine } from '@/common/cart';
import { reloadStoredState } from './reloadStoredState';
import { endSession } from './sessionSlice';
import { readStoredValue } from './storage';

export type OrderBody = CreateOrderApiArg['body'];

export interface NamedCartLine extends CartLine {
  /** Identifies the line to the member after its item has left the menu. */
  name: string;
  /** The price that the member saw when adding the line. Checkout flags a difference. */
  unitPrice: number;
}

interface CartState {
  lines: NamedCartLine[];
  couponId: string | null;
  /** Kept from the first submit until an order exists, so even a delayed request cannot create a second order. */
  idempotencyKey: string | null;
  /** The body of a submit whose outcome is unknown. The cart cannot change while it is set. */
  unansweredOrder: OrderBody | null;
  /** The order that this cart became, until its status page has opened. */
  placedOrderId: string | null;
}

const emptyCart: CartState = {
  lines: [],
  couponId: null,
  idempotencyKey: null,
  unansweredOrder: null,
  placedOrderId: null,
};

function readStoredCart(): CartState {
  return { ...emptyCart, ...readStoredValue<CartState>('cart') };
}

const { createOrder, getOrderSubmission } = memberApi.endpoints;

export const cartSlice = createSlice({
  name: 'cart',
  initialState: readStoredCart,
  reducers: {
    addCartLines(state, action: PayloadAction<NamedCartLine[]>) {
      if (!state.unansweredOrder) {
        state.lines = mergeLines([...state.lines, ...action.payload]);
        state.placedOrderId = null;
      }
    },
    setCartLineQuantity(state, { payload }: PayloadAction<{ lineIndex: number; quantity: number }>) {
      if (!state.unansweredOrder) {
        state.lines = setLineQuantity(state.lines, payload.lineIndex, payload.quantity);
      }
    },
    replaceCartLine(state, { payload }: PayloadAction<{ lineIndex: number; line: NamedCartLine }>) {
      if (!state.unansweredOrder) {
        state.lines[payload.lineIndex] = payload.line;
        state.lines = mergeLines(state.lines);
      }
    },
    selectCoupon(state, action: PayloadAction<string | null>) {
      if (!state.unansweredOrder) {
        state.couponId = action.payload;
      }
    },
    startSubmit(state, { payload }: PayloadAction<CreateOrderApiArg>) {
      state.idempotencyKey = payload['Idempotency-Key'];
      state.unansweredOrder = payload.body;
    },
    clearPlacedOrderId(state) {
      state.placedOrderId = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(reloadStoredState, readStoredCart)
      .addCase(endSession, (state) => ({ ...emptyCart, lines: state.lines }))
      .addMatcher(createOrder.matchFulfilled, (_state, { payload }) => ({ ...emptyCart, placedOrderId: payload.id }))
      .addMatcher(createOrder.matchRejected, (state, { payload }) => {
        // A reused key means that an earlier submit created an order, which getOrderSubmission then finds.
        if (isFinalRefusal(payload) && !hasErrorCode(payload, 'IDEMPOTENCY_KEY_REUSED')) {
          state.unansweredOrder = null;
        }
      })
      .addMatcher(getOrderSubmission.matchFulfilled, (state, { payload: { orderId } }) =>
        orderId !== null && state.unansweredOrder
          ? { ...emptyCart, placedOrderId: orderId }
          : { ...state, unansweredOrder: null },
      ),
});

export const { addCartLines, setCartLineQuantity, replaceCartLine, selectCoupon, startSubmit, clearPlacedOrderId } =
  cartSlice.actions;
