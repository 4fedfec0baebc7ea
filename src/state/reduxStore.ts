import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { staffApi } from '@/common/api/staffApi.generated';
import type { Adapters } from '../adapters/adapters';
import { authSlice, discardStoreData, selectMembershipId } from './authSlice';
import { createThunkDependencies, type ThunkDependencies } from './createThunkDependencies';
import { ownChangesSlice } from './ownChangesSlice';
import { syncSlice } from './syncSlice';

const rootReducer = combineSlices(authSlice, syncSlice, ownChangesSlice, staffApi);

export type RootState = ReturnType<typeof rootReducer>;
type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;
export type ReduxStore = Store<RootState> & { dispatch: AppDispatch };

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function createReduxStore(adapters: Adapters): ReduxStore {
  const extraArgument = createThunkDependencies(adapters, () => reduxStore);
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch>();
  listenerMiddleware.startListening({
    predicate: (_action, state, previousState) =>
      state.auth.token !== null && selectMembershipId(state) !== selectMembershipId(previousState),
    effect: async (_action, { dispatch, getOriginalState }) => {
      if (selectMembershipId(getOriginalState()) !== null) {
        await dispatch(discardStoreData());
      }
      await extraArgument.actionQueue.reload();
    },
  });
  const reduxStore: ReduxStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // The development checks walk the whole API cache after every action, which is too slow with a large menu.
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false })
        .prepend(listenerMiddleware.middleware)
        .concat(staffApi.middleware),
  });
  return reduxStore;
}
