import { setupListeners } from '@reduxjs/toolkit/query/react';
import { AppState } from 'react-native';
import { POLLING_INTERVAL_MS } from '@/common/api/httpClient';
import { startHealthProbe } from '../services/offline/connectivity';
import type { ActionPayload } from '../services/offline/pendingAction';
import type { AppThunk } from './reduxStore';

/** Refetches and resumes the queue on reconnection and on return to the foreground. Returns a function that stops. */
export function startSyncListeners(serverUrl: string): AppThunk<() => void> {
  return (dispatch, _getState, { connectivity, actionQueue }) =>
    setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const unsubscribeFromConnectivity = connectivity.subscribe((isOffline) => {
        dispatch(isOffline ? onOffline() : onOnline());
        if (!isOffline) {
          actionQueue.retryNow();
        }
      });
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        dispatch(appState === 'active' ? onFocus() : onFocusLost());
        void actionQueue.reload();
      });
      // Finds the actions of another browser tab, which may have been closed before it could send them.
      const reloadInterval = setInterval(actionQueue.reload, POLLING_INTERVAL_MS);
      const stopHealthProbe = startHealthProbe(serverUrl, connectivity);
      return () => {
        unsubscribeFromConnectivity();
        appStateSubscription.remove();
        clearInterval(reloadInterval);
        stopHealthProbe();
      };
    });
}

/** Resolves once the action is stored. */
export function enqueueAction(payload: ActionPayload): AppThunk {
  return (_dispatch, _getState, { actionQueue }) => actionQueue.enqueue(payload);
}

export function dismissAction(actionId: string): AppThunk {
  return (_dispatch, _getState, { actionQueue }) => actionQueue.dismiss(actionId);
}

export function retryActions(): AppThunk<void> {
  return (_dispatch, _getState, { actionQueue }) => actionQueue.retryNow();
}
