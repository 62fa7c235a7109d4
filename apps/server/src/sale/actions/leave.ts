import { Refusal } from '@crop-pool/core';
import type { Handler } from '../../foundation/handlers/handler';
import { enqueue } from '../../foundation/jobs/enqueue';
import { deleteEntry } from '../../subjects/entries/entries';
import { deleteMember, findMember } from '../../subjects/membership/members';
import { setAwaitedStage } from '../../subjects/resending/wait';
import { limitDepartures } from './limit-departures';

export const leave: Handler<'leave'> = {
  async run({ pool, me: { seat, entry } }) {
    if (entry) {
      if (entry.status !== 'withdrawn' || pool.row.stage !== 'seal') throw new Refusal('already_sealed');
      await deleteEntry(pool, seat);
      await enqueue(pool.tx, 'remove_photo', { poolId: pool.id, entryId: entry.id });
    }
    limitDepartures(pool, (await findMember(pool, { seat }))?.joined_at_ms ?? 0);
    await deleteMember(pool, seat);
    await setAwaitedStage(pool, seat, null);
    return {};
  },
};
