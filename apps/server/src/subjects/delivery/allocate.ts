import type { Handler } from '../../foundation/handlers/handler';
import { readShare } from './share-view';

/** It only reads: the allocation is stored in the same transaction as each change of a weight, so it is current. */
export const allocate: Handler<'allocate'> = {
  seenByActorAlone: true,
  run: async ({ pool, me }) => ({ share: await readShare(pool, me.seat) }),
};
