import type { ApiDependencies } from '@/common/api/baseApi';
import { createHttpClient } from '@/common/api/httpClient';
import type { Adapters } from '../adapters/adapters';
import { showErrorToast, showToast } from '../components/feedback/toast';
import { i18n } from '../i18n';
import { getRefusalMessage } from '../i18n/getRefusalMessage';
import { createActionQueue, type ActionQueue } from '../services/offline/actionQueue';
import { createCachingClient } from '../services/offline/cachedRequests';
import { createConnectivity, type Connectivity } from '../services/offline/connectivity';
import { createResponseCache, type ResponseCache } from '../services/offline/responseCache';
import { reuseUnansweredKeys } from '../services/offline/unansweredRequests';
import { endSession, refreshSession, selectMembershipId } from './authSlice';
import type { ReduxStore } from './reduxStore';
import { sendPendingAction } from './sendPendingAction';
import { setLastOnlineTime, setOffline, setPendingActions, setQueueDelayed } from './syncSlice';

export interface ThunkDependencies extends ApiDependencies, Pick<Adapters, 'tokenStorage' | 'deleteTemporaryFiles'> {
  connectivity: Connectivity;
  responseCache: ResponseCache;
  actionQueue: ActionQueue;
}

/** Connects the HTTP client and the offline services to the Redux store, which is created after them. */
export function createThunkDependencies(
  { serverUrl, tokenStorage, deleteTemporaryFiles }: Adapters,
  getReduxStore: () => ReduxStore,
): ThunkDependencies {
  const getToken = (): string | null => getReduxStore().getState().auth.token;
  const responseCache = createResponseCache();
  const connectivity = createConnectivity();
  connectivity.subscribe((isOffline) => {
    getReduxStore().dispatch(setLastOnlineTime(responseCache.getWriteTime()));
    getReduxStore().dispatch(setOffline(isOffline));
  });

  const sendHttpRequest = createHttpClient({
    serverUrl,
    getToken,
    getLanguage: () => i18n.language,
    onUnauthorized: () => void getReduxStore().dispatch(endSession()),
    onForbidden(error) {
      showErrorToast(error);
      void getReduxStore().dispatch(refreshSession());
    },
  });

  const sendRequest = createCachingClient({
    sendRequest: connectivity.monitorRequests(reuseUnansweredKeys(sendHttpRequest)),
    responseCache,
    connectivity,
    getToken,
    hasLoadedData: (queryCacheKey) => getReduxStore().getState().api.queries[queryCacheKey]?.data !== undefined,
  });

  const actionQueue = createActionQueue({
    getQueueId: () => selectMembershipId(getReduxStore().getState()),
    sendAction: (action) => getReduxStore().dispatch(sendPendingAction(action)),
    freeStorage: responseCache.clear,
    onActionsChange: (actions) => getReduxStore().dispatch(setPendingActions(actions)),
    onDelayedChange: (isDelayed) => getReduxStore().dispatch(setQueueDelayed(isDelayed)),
    onRefusal: (refusedActions) => showToast(getRefusalMessage(refusedActions), 'warning'),
  });

  return { sendRequest, tokenStorage, deleteTemporaryFiles, connectivity, responseCache, actionQueue };
}
