import type { Handler } from '../../foundation/handlers/handler';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { excuse, findAssignment } from '../../subjects/grading/assignments';
import { findMember, joinedPools } from '../../subjects/membership/members';
import { addBlock } from '../../subjects/safety/blocks';

async function excuseBlockedSack(
  pool: LockedPool,
  accountId: number,
  blockedFarmerId: string,
): Promise<void> {
  const grader = await findMember(pool, { account_id: accountId });
  const owner = await findMember(pool, { farmer_id: blockedFarmerId });
  if (!grader || !owner) return;
  const excused = await excuse(pool, { grader_seat: grader.seat, sack_seat: owner.seat, status: 'open' });
  if (excused.length > 0) pool.announceTo(accountId);
}

export const block: Handler<'block'> = {
  seenByActorAlone: true,

  // Pools at reveal are locked too, or one could assign graders without seeing this block.
  async otherPoolIds({ tx, caller }) {
    const pools = await joinedPools(tx, caller.accountId);
    return pools.filter(({ stage }) => stage === 'reveal' || stage === 'grading').map(({ id }) => id);
  },

  async run({ pool, lockedPools, caller, me, input }) {
    const { sack_seat } = await findAssignment(pool, me.seat, input.sackId);
    const farmerId = (await findMember(pool, { seat: sack_seat }))?.farmer_id;
    // The owner has deleted their data, so there is nobody to block.
    if (!farmerId) return {};
    await addBlock(pool, {
      account_id: caller.accountId,
      blocked_farmer_id: farmerId,
      sack_id: input.sackId,
    });
    for (const each of lockedPools) {
      if (each.row.stage === 'grading') await excuseBlockedSack(each, caller.accountId, farmerId);
    }
    return {};
  },
};
