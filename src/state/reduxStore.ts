import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { ApiDependencies } from '@/common/api/baseApi';
import { createHttpClient } from '@/common/api/httpClient';
import { staffApi } from '@/common/api/staffApi.generated';
import type { Adapters, TokenStorage } from '../adapters/adapters';
import { i18n } from '../i18n';
import { authSlice, endSession } from './authSlice';

const rootReducer = combineReducers({ auth: authSlice.reducer, [staffApi.reducerPath]: staffApi.reducer });

interface ThunkDependencies extends ApiDependencies {
  tokenStorage: TokenStorage;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;
export type ReduxStore = Store<RootState> & { dispatch: AppDispatch };

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function createReduxStore({ serverUrl, tokenStorage }: Adapters): ReduxStore {
  const sendRequest = createHttpClient({
    serverUrl,
    getToken: () => reduxStore.getState().auth.token,
    getLanguage: () => i18n.language,
    onUnauthorized: () => void reduxStore.dispatch(endSession()),
  });
  const extraArgument: ThunkDependencies = { sendRequest, tokenStorage };
  const reduxStore: ReduxStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // The development checks walk the whole API cache after every action, which is too slow with a large menu.
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }).concat(
        staffApi.middleware,
      ),
  });
  return reduxStore;
}
