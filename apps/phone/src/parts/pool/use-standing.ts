import { standingOf, type PoolState, type Standing } from '@crop-pool/client';
import { useMemo } from 'react';
import { useFarmerState } from '../../hooks';
import { usePoolNow } from './use-pool-now';

export function useStanding(pool: PoolState): Standing {
  const outbox = useFarmerState((state) => state.outbox.filter(({ poolId }) => poolId === pool.id));
  const nowMs = usePoolNow(pool);
  return useMemo(() => standingOf(pool, outbox, nowMs), [pool, outbox, nowMs]);
}
