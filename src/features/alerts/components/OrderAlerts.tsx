import { useAudioPlayer } from 'expo-audio';
import { useEffect, useRef } from 'react';
import bellSound from '@/assets/sounds/bell.wav';
import { POLLING_INTERVAL_MS } from '@/common/api/httpClient';
import { useListOrdersQuery } from '@/common/api/staffApi.generated';

/** Polls the board on every screen, and plays a sound when it holds a new order. */
export function OrderAlerts(): null {
  const player = useAudioPlayer(bellSound);
  const orders = useListOrdersQuery(undefined, { pollingInterval: POLLING_INTERVAL_MS }).data?.orders;
  const knownOrderIds = useRef<Set<string>>(null);

  useEffect(() => {
    if (!orders) {
      return;
    }
    if (orders.some((order) => knownOrderIds.current?.has(order.id) === false)) {
      void player.seekTo(0).then(() => player.play());
    }
    knownOrderIds.current = new Set(orders.map((order) => order.id));
  }, [orders, player]);

  return null;
}
