import { useEffect } from 'react';
import { connectChangeSocket } from '@/common/api/changeSocket';
import { addTagTypes, staffApi } from '@/common/api/staffApi.generated';
import { useAdapters } from '@/src/adapters/adapters';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useAppDispatch, useAppSelector } from '@/src/state/reduxStore';

/** Refetches as soon as the server announces a change. It reconnects at once when an outage ends. */
export function useChangeSocket(): void {
  const dispatch = useAppDispatch();
  const { serverUrl } = useAdapters();
  const isOffline = useIsOffline();
  const token = useAppSelector((state) => state.auth.token);

  useEffect(() => {
    if (token === null || isOffline) {
      return;
    }
    return connectChangeSocket({
      serverUrl,
      credentials: { type: 'staff', token },
      tags: addTagTypes,
      onChange: (tags) => dispatch(staffApi.util.invalidateTags(tags)),
    });
  }, [dispatch, serverUrl, token, isOffline]);
}
