import { useEffect, useRef } from 'react';

/** Calls `onChange` when loaded data is replaced. The first load is not a change. */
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
