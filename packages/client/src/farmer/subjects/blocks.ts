import type { QueryResult } from '@crop-pool/core';
import { query } from '../../foundation/net/answers';
import type { FarmerParts } from './parts';

/** Leaves out the blocks for which an `unblock` is queued. */
export async function readBlocks({ channel, outbox }: FarmerParts): Promise<QueryResult<'blocks'>['blocks']> {
  const undone = outbox.actions.flatMap(({ kind, status, input }) =>
    kind === 'unblock' && status !== 'refused' ? input.blockId : [],
  );
  const { result } = await query(channel, 'blocks', {});
  return result.blocks.filter(({ id }) => !undone.includes(id));
}
