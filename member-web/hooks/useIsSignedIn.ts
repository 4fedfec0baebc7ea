import { useAppSelector } from '../state/reduxStore';

export function useIsSignedIn(): boolean {
  return useAppSelector((state) => state.session.token !== null);
}
