import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { staffApi } from '@/common/api/staffApi.generated';
import { restoreLanguage } from '../i18n';
import type { AppThunk } from './reduxStore';

interface AuthState {
  token: string | null;
  /** False until the stored token has been read and its session requested. */
  isRestored: boolean;
}

const initialState: AuthState = { token: null, isRestored: false };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    setToken(state, action: PayloadAction<string | null>) {
      state.token = action.payload;
    },
    markRestored(state) {
      state.isRestored = true;
    },
  },
});

const { setToken, markRestored } = authSlice.actions;

function loadSession(token: string): AppThunk {
  return async (dispatch) => {
    dispatch(setToken(token));
    await dispatch(staffApi.endpoints.getSession.initiate(undefined, { subscribe: false }));
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { tokenStorage }) => {
    try {
      await restoreLanguage();
      const token = await tokenStorage.readToken();
      if (token !== null) {
        await dispatch(loadSession(token));
      }
    } finally {
      dispatch(markRestored());
    }
  };
}

export function startSession(token: string): AppThunk {
  return async (dispatch, _getState, { tokenStorage }) => {
    await tokenStorage.writeToken(token);
    await dispatch(loadSession(token));
  };
}

/** Removes the session from this device. */
export function endSession(): AppThunk {
  return async (dispatch, _getState, { tokenStorage }) => {
    dispatch(setToken(null));
    await tokenStorage.deleteToken();
    dispatch(staffApi.util.resetApiState());
  };
}

/** Revokes the token without waiting for the response, so signing out also works offline. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, { sendRequest }) => {
    void sendRequest({ url: '/session', method: 'DELETE' });
    await dispatch(endSession());
  };
}
