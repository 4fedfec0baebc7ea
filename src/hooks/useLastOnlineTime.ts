import { useAppSelector } from '../state/reduxStore';

/** While offline, the timestamp of the server's last response. Otherwise null. */
export function useLastOnlineTime(): number | null {
  return useAppSelector(({ sync }) => (sync.isOffline ? sync.lastOnlineTime : null));
}
