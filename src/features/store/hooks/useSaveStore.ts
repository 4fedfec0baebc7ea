import { staffApi, useUpdateStoreMutation, type UpdateStoreApiArg } from '@/common/api/staffApi.generated';
import { useAppDispatch } from '@/src/state/reduxStore';

export type StoreChanges = UpdateStoreApiArg['body'];

/** Saves changes and writes the result into the cached session, so no screen shows old values during the refetch. */
export function useSaveStore(): (changes: StoreChanges) => Promise<void> {
  const dispatch = useAppDispatch();
  const [updateStore] = useUpdateStoreMutation();
  return async (changes) => {
    const store = await updateStore({ body: changes }).unwrap();
    dispatch(
      staffApi.util.updateQueryData('getSession', undefined, ({ membership }) => {
        if (membership) {
          membership.store = store;
        }
      }),
    );
  };
}
