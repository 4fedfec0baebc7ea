import NetInfo from '@react-native-community/netinfo';
import type { SendRequest } from '@/common/api/httpClient';

const PROBE_TIMEOUT_MS = 3000;
const OFFLINE_PROBE_INTERVAL_MS = 2000;
const ONLINE_PROBE_INTERVAL_MS = 15_000;

/** Whether the server is reachable. Requests and NetInfo's probe both report to it. */
export interface Connectivity {
  isOffline(): boolean;
  setOffline(isOffline: boolean): void;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (isOffline: boolean) => void): () => void;
  /** Wraps `sendRequest` so that each outcome updates the state. */
  monitorRequests(sendRequest: SendRequest): SendRequest;
}

export function createConnectivity(): Connectivity {
  const listeners = new Set<(isOffline: boolean) => void>();
  let isOffline = false;
  let transitionCount = 0;

  function setOffline(newValue: boolean): void {
    if (newValue !== isOffline) {
      isOffline = newValue;
      transitionCount += 1;
      [...listeners].forEach((listener) => listener(newValue));
    }
  }

  return {
    isOffline: () => isOffline,
    setOffline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    monitorRequests: (sendRequest) => async (request) => {
      const initialTransitionCount = transitionCount;
      const result = await sendRequest(request);
      // A request that started before the latest transition describes the network as it was then.
      if (transitionCount === initialTransitionCount) {
        setOffline(result.error?.code === 'UNREACHABLE');
      }
      return result;
    },
  };
}

/** Probes the server's /health, and no other host, on a timer and when the network changes. Returns a function that stops. */
export function startHealthProbe(serverUrl: string, connectivity: Connectivity): () => void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
    reachabilityLongTimeout: ONLINE_PROBE_INTERVAL_MS,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') {
      connectivity.setOffline(!isInternetReachable);
    }
  });
}
