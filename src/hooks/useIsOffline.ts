import { useAppSelector } from '../state/reduxStore';

/** Whether the server is unreachable, whatever the state of the device's network. */
export function useIsOffline(): boolean {
  return useAppSelector((state) => state.sync.isOffline);
}
