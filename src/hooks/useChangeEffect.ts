import { useEffect, useRef } from 'react';

/** Calls `onChange` when `data` is replaced. A change from or to undefined, such as a first load, does not count. */
export function useChangeEffect<Data>(
  data: Data | undefined,
  onChange: (previousData: Data, data: Data) => void,
): void {
  const previousData = useRef(data);
  useEffect(() => {
    if (previousData.current !== undefined && data !== undefined && data !== previousData.current) {
      onChange(previousData.current, data);
    }
    previousData.current = data;
  }, [data, onChange]);
}
