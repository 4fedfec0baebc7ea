import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { staffApi } from '@/common/api/staffApi.generated';
import type { PendingAction } from '../services/offline/pendingAction';

interface SyncState {
  isOffline: boolean;
  /** When the last response arrived before the current outage. */
  lastOnlineTime: number | null;
  isQueueDelayed: boolean;
  isQueueSheetOpen: boolean;
  /** A copy of the stored queue, refused actions included. */
  pendingActions: PendingAction[];
}

const initialState: SyncState = {
  isOffline: false,
  lastOnlineTime: null,
  isQueueDelayed: false,
  isQueueSheetOpen: false,
  pendingActions: [],
};

const selectPendingActions = (state: SyncState): PendingAction[] => state.pendingActions;

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    setOffline(state, action: PayloadAction<boolean>) {
      state.isOffline = action.payload;
    },
    setLastOnlineTime(state, action: PayloadAction<number | null>) {
      state.lastOnlineTime = action.payload;
    },
    setQueueDelayed(state, action: PayloadAction<boolean>) {
      state.isQueueDelayed = action.payload;
    },
    setQueueSheetOpen(state, action: PayloadAction<boolean>) {
      state.isQueueSheetOpen = action.payload;
    },
    setPendingActions(state, action: PayloadAction<PendingAction[]>) {
      state.pendingActions = copyWithStructuralSharing(state.pendingActions, action.payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(staffApi.util.resetApiState, ({ isOffline }) => ({ ...initialState, isOffline })),
  selectors: {
    selectUnsentActions: createSelector(selectPendingActions, (actions) => actions.filter(({ refusal }) => !refusal)),
    selectRefusedActions: createSelector(selectPendingActions, (actions) => actions.filter(({ refusal }) => refusal)),
    /** An action that the server answers promptly is never shown as waiting. */
    selectIsQueueWaiting: (state) => state.isOffline || state.isQueueDelayed,
  },
});

export const { setOffline, setLastOnlineTime, setQueueDelayed, setQueueSheetOpen, setPendingActions } =
  syncSlice.actions;
export const { selectUnsentActions, selectRefusedActions, selectIsQueueWaiting } = syncSlice.selectors;
