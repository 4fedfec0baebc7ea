import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { memberApi } from '@/common/api/memberApi.generated';
import { endSession } from './sessionSlice';

interface ReservationDraft {
  partySize: number;
  note: string;
}

const emptyDraft: ReservationDraft = { partySize: 2, note: '' };

/** Keeps the Book form's input while another page is open. */
export const reservationDraftSlice = createSlice({
  name: 'reservationDraft',
  initialState: emptyDraft,
  reducers: {
    updateReservationDraft: (state, action: PayloadAction<Partial<ReservationDraft>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(endSession, memberApi.endpoints.createReservation.matchFulfilled), () => emptyDraft),
});

export const { updateReservationDraft } = reservationDraftSlice.actions;
