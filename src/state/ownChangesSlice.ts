import { createSlice } from '@reduxjs/toolkit';
import { staffApi } from '@/common/api/staffApi.generated';

const MAX_ORDER_ID_COUNT = 100;

/** What this device did itself, and therefore does not alert about. */
export interface OwnChanges {
  isCreatingOrder: boolean;
  createdOrderIds: string[];
  endedOrderIds: string[];
}

const initialState: OwnChanges = { isCreatingOrder: false, createdOrderIds: [], endedOrderIds: [] };

const { createManualOrder, updateOrderStatus } = staffApi.endpoints;

export const ownChangesSlice = createSlice({
  name: 'ownChanges',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(createManualOrder.matchPending, (state) => {
        state.isCreatingOrder = true;
      })
      .addMatcher(createManualOrder.matchRejected, (state) => {
        state.isCreatingOrder = false;
      })
      .addMatcher(createManualOrder.matchFulfilled, (state, { payload }) => {
        state.isCreatingOrder = false;
        state.createdOrderIds = [...state.createdOrderIds, payload.id].slice(-MAX_ORDER_ID_COUNT);
      })
      .addMatcher(updateOrderStatus.matchPending, (state, { meta }) => {
        const { orderId, body } = meta.arg.originalArgs;
        if (body.status === 'cancelled' || body.status === 'rejected') {
          state.endedOrderIds = [...state.endedOrderIds, orderId].slice(-MAX_ORDER_ID_COUNT);
        }
      }),
});
