import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  isRejectedWithValue,
} from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useDispatch, useSelector } from 'react-redux';
import type { ApiDependencies } from '@/common/api/baseApi';
import { createHttpClient } from '@/common/api/httpClient';
import { memberApi } from '@/common/api/memberApi.generated';
import { isFinalRefusal } from '@/common/api/requestError';
import { i18n } from '../i18n';
import { cartSlice } from './cartSlice';
import { checkoutSlice } from './checkoutSlice';
import { reloadStoredState } from './reloadStoredState';
import { reservationDraftSlice } from './reservationDraftSlice';
import { endSession, sessionSlice, startSession } from './sessionSlice';
import { getStorageKey, readStoredValue, storeSlug, writeStoredValue } from './storage';

const rootReducer = combineSlices(sessionSlice, cartSlice, checkoutSlice, reservationDraftSlice, memberApi);

type RootState = ReturnType<typeof rootReducer>;

const listenerMiddleware = createListenerMiddleware<RootState>();

listenerMiddleware.startListening({
  actionCreator: startSession,
  effect: (action) => writeStoredValue('token', action.payload),
});

listenerMiddleware.startListening({
  actionCreator: endSession,
  effect: (_action, { dispatch }) => {
    writeStoredValue('token', null);
    dispatch(memberApi.util.resetApiState());
  },
});

for (const sliceName of [cartSlice.name, checkoutSlice.name]) {
  listenerMiddleware.startListening({
    predicate: (action, state, previousState) =>
      !reloadStoredState.match(action) && state[sliceName] !== previousState[sliceName],
    effect: (_action, { getState }) => writeStoredValue(sliceName, getState()[sliceName]),
  });
}

// A refused cart means that the page's menu or opening state is stale. Checkout derives its flags from both.
listenerMiddleware.startListening({
  matcher: isAnyOf(memberApi.endpoints.createOrder.matchRejected, memberApi.endpoints.quoteGuestOrder.matchRejected),
  effect: (action) => {
    if (isRejectedWithValue(action) && isFinalRefusal(action.payload)) {
      fetchStorefrontAndMenu();
    }
  },
});

const extraArgument: ApiDependencies = {
  sendRequest: createHttpClient({
    serverUrl: '',
    getToken: () => reduxStore.getState().session.token,
    getLanguage: () => i18n.language,
    onUnauthorized: () => reduxStore.dispatch(endSession()),
  }),
};

export const reduxStore = configureStore({
  reducer: rootReducer,
  middleware: (getDefaultMiddleware) =>
    getDefaultMiddleware({ thunk: { extraArgument } })
      .prepend(listenerMiddleware.middleware)
      .concat(memberApi.middleware),
});

setupListeners(reduxStore.dispatch);

addEventListener('storage', ({ key }) => {
  if (key === getStorageKey('token')) {
    const token = readStoredValue<string>('token');
    reduxStore.dispatch(token === null ? endSession() : startSession(token));
  } else if (key?.startsWith(getStorageKey(''))) {
    reduxStore.dispatch(reloadStoredState());
  }
});

export function fetchStorefrontAndMenu(): void {
  reduxStore.dispatch(memberApi.util.prefetch('getStorefront', { storeSlug }, { force: true }));
  reduxStore.dispatch(memberApi.util.prefetch('getMenu', { storeSlug }, { force: true }));
}

export const useAppDispatch = useDispatch.withTypes<typeof reduxStore.dispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
