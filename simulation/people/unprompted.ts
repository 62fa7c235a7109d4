import { LIMITS, type PoolView } from '@crop-pool/core';
import { passOnOffer } from './bid-moves';
import { reportOrBlock } from './next-step';
import { proposeAlone, takeBackingBack } from './proposal-moves';
import type { Move } from './situation';
import { confirmAheadOfRecord, correctWeight, markReceived } from './weight-moves';

/** No screen offers these, but an altered app could send them. */
const FORBIDDEN: Move[] = [
  ({ farmer, poolId, pool: { view } }) =>
    view && farmer.queue('confirm', { poolId, seat: view.mySeat, deliveredKg: 900, typed: true }),
  ({ farmer, poolId, pool: { view } }) =>
    view && farmer.queue('confirm', { poolId, seat: 1, deliveredKg: LIMITS.qtyKg, typed: false }),
  ({ farmer, poolId, pool: { view } }) =>
    view?.myEntry && farmer.queue('grade', { poolId, sackId: view.myEntry.sackId, scores: [5, 5, 5] }),
  ({ farmer, poolId, pool: { view } }) => {
    const sack = view?.mySacks.find(({ graded }) => graded);
    return sack && farmer.queue('grade', { poolId, sackId: sack.sackId, scores: [1, 1, 1] });
  },
  ({ farmer, poolId, random }) => farmer.queue('vote', { poolId, bidId: random.int(1, 4) }),
  ({ farmer, poolId, pool: { view } }) => view?.myEntry && farmer.queue('leave', { poolId }),
  ({ farmer, poolId, pool: { view } }) =>
    view?.sale && view.myEntry && farmer.queue('withdrawEntry', { poolId, entryId: view.myEntry.id }),
];

const forbidden: Move = (situation) =>
  (situation.random.pick(FORBIDDEN)(situation) || null)?.then(() =>
    situation.world.log.count('tried a forbidden move', situation.phone.name),
  );

const reveal: Move = ({ farmer, pool, poolId }) => pool.opening?.status === 'stored' && farmer.reveal(poolId);

const toggleAutoReveal: Move = ({ farmer, person, pool: { opening }, poolId }) =>
  opening?.status === 'stored' &&
  person.role !== 'absent' &&
  farmer.queue('setAutoReveal', { poolId, autoReveal: !opening.autoReveal });

const reportOrBlockLater: Move = (situation) => {
  const sackIds = situation.pool.view?.assignedSackIds ?? [];
  return sackIds.length > 0 && reportOrBlock(situation, situation.random.pick(sackIds.toSorted()));
};

const unblock: Move = async ({ farmer }) => {
  const [block] = await farmer.blocks();
  if (block) await farmer.queue('unblock', { blockId: block.id });
};

const takeVoteBack: Move = ({ farmer, pool, poolId }) =>
  !!pool.view?.myVoteBidId && farmer.queue('vote', { poolId, bidId: null });

const allocate: Move = ({ farmer, pool, poolId }) =>
  pool.view?.myShare && farmer.queue('allocate', { poolId });

const IN_ANY_STAGE = [forbidden, proposeAlone, takeBackingBack];
const BY_STAGE: Partial<Record<PoolView['stage'], Move[]>> = {
  seal: [reveal, toggleAutoReveal, toggleAutoReveal],
  reveal: [reveal],
  grading: [reportOrBlockLater, unblock],
  bidding: [takeVoteBack, passOnOffer, passOnOffer, reportOrBlockLater, unblock],
  delivery: [correctWeight, correctWeight, confirmAheadOfRecord, allocate, markReceived],
  settled: [correctWeight, confirmAheadOfRecord, markReceived, reportOrBlockLater],
  cancelled: [correctWeight, confirmAheadOfRecord],
};

/** Something that a farmer may do whatever the app asks of them. */
export const unpromptedMove: Move = (situation) => {
  const moves = [...IN_ANY_STAGE, ...(BY_STAGE[situation.pool.view?.stage ?? 'seal'] ?? [])];
  return situation.random.pick(moves)(situation);
};
