import { SECOND_MS } from '@crop-pool/core';
import { useEffect, useState } from 'react';

/** The latest answer, asked for each second. Null before the first, and while asking fails. */
export function usePolled<Value>(ask: () => Promise<Value>): Value | null {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    const refresh = (): Promise<void> => ask().then(setValue, () => setValue(null));
    const timer = setInterval(refresh, SECOND_MS);
    void refresh();
    return () => clearInterval(timer);
  }, [ask]);
  return value;
}
