import type { Handler } from '../../foundation/handlers/handler';
import { enqueue } from '../../foundation/jobs/enqueue';
import { deletionMarkName } from '../../foundation/photos/deletion-marks';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { deleteOutcomes } from '../../foundation/requests/outcomes';
import { deleteAccount, lockAccount } from '../../subjects/accounts/accounts';
import { deleteEntry, findEntry } from '../../subjects/entries/entries';
import { anonymiseMember, deleteMember, findMember, joinedPools } from '../../subjects/membership/members';
import { setAwaitedStage } from '../../subjects/resending/wait';
import { eraseReportNotes } from '../../subjects/safety/reports';
import { reviewPhoto } from '../photos/review';
import { takeOutEntry } from '../stages/take-out-entry';
import { limitDepartures } from './limit-departures';

async function eraseMember(pool: LockedPool, seat: number): Promise<void> {
  const { stage } = pool.row;
  const status = (await findEntry(pool, seat))?.status;
  const hasShare = status === 'revealed' && (stage === 'delivery' || stage === 'settled');
  // The farmerId breaks ties between remainders, and is part of the commitment that other phones check.
  await anonymiseMember(pool, seat, { keepFarmerId: hasShare });
  await eraseReportNotes(pool, seat);
  await setAwaitedStage(pool, seat, null);
  await reviewPhoto(pool, seat);

  if (!status || stage === 'seal') {
    await deleteEntry(pool, seat);
    await deleteMember(pool, seat);
  } else if (!hasShare && (status === 'sealed' || status === 'revealed')) {
    await takeOutEntry(pool, seat, 'deleted');
  }
}

export const erase: Handler<'erase'> = {
  async otherPoolIds({ tx, caller }) {
    // Locked first, so that another of the farmer's phones cannot join a pool that is missing from this list.
    await lockAccount(tx, caller.accountId);
    return (await joinedPools(tx, caller.accountId)).map(({ id }) => id);
  },

  async run({ tx, nowMs, lockedPools, caller }) {
    const { accountId } = caller;
    for (const pool of lockedPools) {
      const member = await findMember(pool, { account_id: accountId });
      if (!member) continue;
      limitDepartures(pool, member.joined_at_ms);
      await eraseMember(pool, member.seat);
    }
    await enqueue(tx, 'drop_uploads', { accountId });
    await enqueue(tx, 'mark_deletion', { name: deletionMarkName(caller.farmerId), deletedAtMs: nowMs });
    await deleteOutcomes(tx, caller);
    await deleteAccount(tx, accountId);
    return {};
  },
};
