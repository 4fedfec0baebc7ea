import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useDispatch, useSelector } from 'react-redux';
import type { ApiDependencies } from '@/common/api/baseApi';
import { createHttpClient } from '@/common/api/httpClient';
import { memberApi } from '@/common/api/memberApi.generated';
import { i18n } from '../i18n';
import { cartSlice } from './cartSlice';
import { endSession, sessionSlice, startSession } from './sessionSlice';
import { writeStoredValue } from './storage';

const rootReducer = combineSlices(sessionSlice, cartSlice, memberApi);

export type RootState = ReturnType<typeof rootReducer>;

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

listenerMiddleware.startListening({
  predicate: (_action, state, previousState) => state.cart !== previousState.cart,
  effect: (_action, { getState }) => writeStoredValue('cart', getState().cart),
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

export const useAppDispatch = useDispatch.withTypes<typeof reduxStore.dispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
