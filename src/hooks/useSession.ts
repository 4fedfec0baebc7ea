import { staffApi, type Session } from '@/common/api/staffApi.generated';
import { useAppSelector } from '../state/reduxStore';

const selectSessionQuery = staffApi.endpoints.getSession.select();

/** Undefined while signed out. */
export function useSession(): Session | undefined {
  return useAppSelector((state) => (state.auth.token === null ? undefined : selectSessionQuery(state).data));
}
