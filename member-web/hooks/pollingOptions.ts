import { POLLING_INTERVAL_MS } from '@/common/api/httpClient';

export const POLLING_OPTIONS = { pollingInterval: POLLING_INTERVAL_MS, skipPollingIfUnfocused: true };
