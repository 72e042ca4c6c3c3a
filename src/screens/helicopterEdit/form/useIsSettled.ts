import { useEffect, useState } from 'react';

const SETTLE_DELAY_MS = 700;

/** Returns false from a change of value until it has stayed the same for SETTLE_DELAY_MS. */
export function useIsSettled(value: string | null): boolean {
  const [settledValue, setSettledValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return value === settledValue;
}
