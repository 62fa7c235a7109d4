import { standingOf, type Outbox, type PoolState, type Standing } from '@crop-pool/client';
import type { PoolView } from '@crop-pool/core';
import { createContext, use, useMemo } from 'react';
import { useFarmerState } from '../../hooks';
import { usePoolNow } from './use-pool-now';

export interface PoolProps {
  pool: PoolState;
  /** This pool's actions alone. */
  outbox: Outbox;
  standing: Standing;
  /** By the server's clock. */
  nowMs: number;
}

/** Available once the phone has read the pool from the server. */
export interface PoolViewProps extends PoolProps {
  view: PoolView;
}

/** Available once grading has ended, to a farmer whose crop is in the sale. */
export interface LotProps extends PoolViewProps {
  lot: NonNullable<PoolView['lot']>;
}

/** Follows the outbox and the clock. Inside a `poolRoute`, take `usePool` instead. */
export function usePoolProps(pool: PoolState): PoolProps {
  const outbox = useFarmerState((state) => state.outbox.filter(({ poolId }) => poolId === pool.id));
  const nowMs = usePoolNow(pool);
  return useMemo(
    () => ({ pool, outbox, nowMs, standing: standingOf(pool, outbox, nowMs) }),
    [pool, outbox, nowMs],
  );
}

export const PoolContext = createContext<PoolProps | null>(null);

/** The pool whose page is on screen. */
export function usePool(): PoolProps {
  const props = use(PoolContext);
  if (!props) throw new Error('A part of a pool was rendered outside poolRoute');
  return props;
}
