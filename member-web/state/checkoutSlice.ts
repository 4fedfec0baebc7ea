import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { memberApi, type Coordinates, type OrderMode } from '@/common/api/memberApi.generated';
import { reloadStoredState } from './reloadStoredState';
import { endSession } from './sessionSlice';
import { readStoredValue } from './storage';

const DINING_TABLE_TTL_MS = 4 * 60 * 60 * 1000;

export interface CheckoutState {
  /** Null until the member chooses a mode or scans a table's QR code. */
  mode: OrderMode | null;
  /** Null orders for now. */
  scheduledFor: string | null;
  note: string;
  deliveryAddress: string;
  deliveryInstructions: string;
  deliveryPhone: string;
  deliveryCoordinates: Coordinates | null;
  diningTableScan: { token: string; timestamp: number } | null;
}

const emptyCheckout: CheckoutState = {
  mode: null,
  scheduledFor: null,
  note: '',
  deliveryAddress: '',
  deliveryInstructions: '',
  deliveryPhone: '',
  deliveryCoordinates: null,
  diningTableScan: null,
};

function readStoredCheckout(): CheckoutState {
  return { ...emptyCheckout, ...readStoredValue<CheckoutState>('checkout') };
}

const { createOrder, getOrderSubmission, getStorefront } = memberApi.endpoints;

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState: readStoredCheckout,
  reducers: {
    updateCheckout: (state, action: PayloadAction<Partial<CheckoutState>>) => ({ ...state, ...action.payload }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(reloadStoredState, readStoredCheckout)
      .addCase(endSession, ({ mode, diningTableScan }) => ({ ...emptyCheckout, mode, diningTableScan }))
      // The storefront loads before any page renders and is then polled, so this also covers a tab left open.
      .addMatcher(getStorefront.matchFulfilled, (state, { meta }) => {
        if (state.diningTableScan && meta.fulfilledTimeStamp - state.diningTableScan.timestamp > DINING_TABLE_TTL_MS) {
          state.diningTableScan = null;
          state.mode = state.mode === 'dine_in' ? null : state.mode;
        }
      })
      // The delivery details and the table stay for the next order.
      .addMatcher(isAnyOf(createOrder.matchFulfilled, getOrderSubmission.matchFulfilled), (state, { payload }) => {
        const isOrderPlaced = 'id' in payload || payload.orderId !== null;
        return isOrderPlaced ? { ...state, scheduledFor: null, note: '' } : state;
      }),
});

export const { updateCheckout } = checkoutSlice.actions;
