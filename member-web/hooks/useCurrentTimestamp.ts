import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 15_000;

export function useCurrentTimestamp(): number {
  const [timestamp, setTimestamp] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setTimestamp(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return timestamp;
}
