import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addLine, setLineQuantity, type CartLine } from '@/common/cart';
import { readStoredValue } from './storage';

/** `name` identifies the line to the member after its item has left the menu. */
export type NamedCartLine = CartLine & { name: string };

export interface CartState {
  lines: NamedCartLine[];
  couponId: string | null;
}

const emptyCart: CartState = { lines: [], couponId: null };

export const cartSlice = createSlice({
  name: 'cart',
  initialState: (): CartState => ({ ...emptyCart, ...readStoredValue<CartState>('cart') }),
  reducers: {
    addCartLines(state, action: PayloadAction<NamedCartLine[]>) {
      state.lines = action.payload.reduce((lines, line) => addLine(lines, line), state.lines);
    },
    setCartLineQuantity(state, { payload }: PayloadAction<{ lineIndex: number; quantity: number }>) {
      state.lines = setLineQuantity(state.lines, payload.lineIndex, payload.quantity);
    },
    selectCoupon(state, action: PayloadAction<string | null>) {
      state.couponId = action.payload;
    },
  },
});

export const { addCartLines, setCartLineQuantity, selectCoupon } = cartSlice.actions;
