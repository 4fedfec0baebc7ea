import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { readStoredValue } from './storage';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: () => ({ token: readStoredValue<string>('token') }),
  reducers: {
    startSession: (_state, action: PayloadAction<string>) => ({ token: action.payload }),
    endSession: () => ({ token: null }),
  },
});

export const { startSession, endSession } = sessionSlice.actions;
