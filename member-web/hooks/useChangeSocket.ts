import { useEffect } from 'react';
import { useParams } from 'react-router';
import { connectChangeSocket, type SocketCredentials } from '@/common/api/changeSocket';
import { addTagTypes, memberApi } from '@/common/api/memberApi.generated';
import { useAppDispatch, useAppSelector } from '../state/reduxStore';
import { storeSlug } from '../state/storage';

function getCredentials(displayToken: string | undefined, memberToken: string | null): SocketCredentials | null {
  if (displayToken !== undefined) {
    return { type: 'display', token: displayToken, storeSlug };
  }
  return memberToken === null ? null : { type: 'member', token: memberToken };
}

/** Refetches as soon as the server announces a change, for a signed-in member or the number display. */
export function useChangeSocket(): void {
  const dispatch = useAppDispatch();
  const { displayToken } = useParams();
  const memberToken = useAppSelector((state) => state.session.token);

  useEffect(() => {
    const credentials = getCredentials(displayToken, memberToken);
    if (!credentials) {
      return;
    }
    return connectChangeSocket({
      serverUrl: location.origin,
      credentials,
      tags: addTagTypes,
      onChange: (tags) => dispatch(memberApi.util.invalidateTags(tags)),
    });
  }, [dispatch, displayToken, memberToken]);
}
