import type { PoolState } from '@crop-pool/client';
import { MINUTE_MS } from '@crop-pool/core';
import { useEffect, useReducer } from 'react';
import { useFarmer, useServerNow } from '../../hooks';

/** Like `useServerNow`, but it also moves at the very moment when one of the pool's bids runs out. */
export function usePoolNow({ view }: PoolState): number {
  const farmer = useFarmer();
  const steppedMs = useServerNow();
  const [, drawAgain] = useReducer((count: number) => count + 1, 0);
  const exactMs = farmer.serverNowMs();
  const expiriesMs = (view?.bids ?? [])
    .filter(({ status }) => status === 'open')
    .map((bid) => bid.validUntilMs);
  const waitMs = Math.min(...expiriesMs.filter((atMs) => atMs > exactMs)) - exactMs;
  useEffect(() => {
    // A later step of the clock sets the timer for an expiry that is further off.
    if (waitMs > MINUTE_MS) return;
    const timer = setTimeout(drawAgain, waitMs);
    return () => clearTimeout(timer);
  });
  return Math.max(steppedMs, ...expiriesMs.filter((atMs) => atMs <= exactMs));
}
