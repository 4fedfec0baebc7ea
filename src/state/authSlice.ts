import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addTagTypes, staffApi, type Session } from '@/common/api/staffApi.generated';
import { restoreLanguage } from '../i18n';
import type { AppThunk, RootState } from './reduxStore';
import { setLastOnlineTime, setPendingActions } from './syncSlice';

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

const selectSessionQuery = staffApi.endpoints.getSession.select();

export function selectSession(state: RootState): Session | undefined {
  return state.auth.token === null ? undefined : selectSessionQuery(state).data;
}

/** Identifies one staff member in one store, to whom the cache and the queue belong. */
export function selectMembershipId(state: RootState): string | null {
  const membership = selectSession(state)?.membership;
  return membership ? `${membership.store.id}.${membership.staff.id}` : null;
}

export function refreshSession(): AppThunk {
  return async (dispatch) => {
    await dispatch(staffApi.endpoints.getSession.initiate(undefined, { subscribe: false, forceRefetch: true }));
  };
}

function loadSession(token: string): AppThunk {
  return async (dispatch, _getState, { actionQueue }) => {
    dispatch(setToken(token));
    await dispatch(refreshSession());
    await actionQueue.reload();
  };
}

function deleteStoredData(): AppThunk {
  return async (_dispatch, _getState, { responseCache, deleteTemporaryFiles }) => {
    await Promise.all([responseCache.clear(), deleteTemporaryFiles?.()]);
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { tokenStorage, responseCache }) => {
    try {
      const [token] = await Promise.all([tokenStorage.readToken(), restoreLanguage(), responseCache.load()]);
      dispatch(setLastOnlineTime(responseCache.getWriteTime()));
      // Without a token, stored data can only remain from a sign-out that was interrupted.
      await dispatch(token === null ? deleteStoredData() : loadSession(token));
    } finally {
      dispatch(markRestored());
    }
  };
}

export function startSession(token: string): AppThunk {
  return async (dispatch, _getState, { tokenStorage, responseCache }) => {
    await responseCache.clear();
    await tokenStorage.writeToken(token);
    await dispatch(loadSession(token));
  };
}

/** Removes the session and its data from this device. Queued actions stay stored for their owner's next sign-in. */
export function endSession(): AppThunk {
  return async (dispatch, _getState, { tokenStorage }) => {
    dispatch(setToken(null));
    try {
      await Promise.all([tokenStorage.deleteToken(), dispatch(deleteStoredData())]);
    } finally {
      dispatch(staffApi.util.resetApiState());
    }
  };
}

/** Discards the data of a store whose staff the signed-in user has left. */
export function discardStoreData(): AppThunk {
  return async (dispatch) => {
    dispatch(setPendingActions([]));
    await dispatch(deleteStoredData());
    dispatch(staffApi.util.invalidateTags([...addTagTypes]));
    await dispatch(refreshSession());
  };
}

/** Revokes the token without waiting for the response, so signing out also works offline. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, { sendRequest }) => {
    void sendRequest({ url: '/session', method: 'DELETE' });
    await dispatch(endSession());
  };
}
