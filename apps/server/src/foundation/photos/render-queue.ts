import pLimit, { type LimitFunction } from 'p-limit';

const RENDERS_AT_ONCE = 2;

export interface RenderQueue {
  /** Runs one task of a pool at a time, so that pools take turns however many photos one of them asks for. */
  inTurn<Result>(poolId: string, task: () => Promise<Result>): Promise<Result>;
  /** Large photos go one at a time. That bounds memory, and always leaves a place for the usual ones. */
  run<Result>(isLarge: boolean, render: () => Promise<Result>): Promise<Result>;
}

export function createRenderQueue(): RenderQueue {
  const anyPhoto = pLimit(RENDERS_AT_ONCE);
  const largePhoto = pLimit(1);
  const pools = new Map<string, { turn: LimitFunction; taskCount: number }>();
  return {
    inTurn(poolId, task) {
      const pool = pools.get(poolId) ?? { turn: pLimit(1), taskCount: 0 };
      pools.set(poolId, pool);
      pool.taskCount++;
      return pool.turn(task).finally(() => --pool.taskCount === 0 && pools.delete(poolId));
    },
    run: (isLarge, render) => (isLarge ? largePhoto(() => anyPhoto(render)) : anyPhoto(render)),
  };
}
