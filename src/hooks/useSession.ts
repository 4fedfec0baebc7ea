import type { Session } from '@/common/api/staffApi.generated';
import { selectSession } from '../state/authSlice';
import { useAppSelector } from '../state/reduxStore';

/** Undefined while signed out. */
export function useSession(): Session | undefined {
  return useAppSelector(selectSession);
}
