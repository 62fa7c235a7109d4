import { openProposals, pendingActions } from '@crop-pool/client';
import { isOpenStage, LIMITS } from '@crop-pool/core';
import { randomChoices, recordWeight, reportOrBlock, type Move, type Situation } from './next-step';

export function askForTime({ farmer, pool, poolId, outbox }: Situation, wanted: boolean): ReturnType<Move> {
  const { view } = pool;
  const hasAsked = openProposals(pool, outbox, farmer.serverNowMs()).some(({ mine }) => mine);
  const isAsking = pendingActions(outbox, poolId, 'extend').length > 0;
  if (!view?.buyerUrl || !isOpenStage(view.stage) || isAsking || hasAsked === wanted) return;
  return farmer.queue('extend', { poolId, stage: view.stage, extensionCount: view.extensionCount, wanted });
}

/** No screen offers these, but an altered app could send them. */
const FORBIDDEN: Move[] = [
  ({ farmer, poolId, pool: { view } }) =>
    view && farmer.queue('confirm', { poolId, seat: view.mySeat, deliveredKg: 900, typed: true }),
  ({ farmer, poolId }) =>
    farmer.queue('confirm', { poolId, seat: 1, deliveredKg: LIMITS.qtyKg, typed: false }),
  ({ farmer, poolId, pool: { view } }) =>
    view?.myEntry && farmer.queue('grade', { poolId, sackId: view.myEntry.sackId, scores: [5, 5, 5] }),
  ({ farmer, poolId, pool: { view } }) => {
    const sack = view?.mySacks.find(({ graded }) => graded);
    return sack && farmer.queue('grade', { poolId, sackId: sack.sackId, scores: [1, 1, 1] });
  },
  ({ farmer, poolId, random }) => farmer.queue('vote', { poolId, bidId: random.int(1, 4) }),
  ({ farmer, poolId, pool: { view } }) => view?.myEntry && farmer.queue('leave', { poolId }),
];

const forbidden: Move = (situation) =>
  (situation.random.pick(FORBIDDEN)(situation) || null)?.then(() =>
    situation.world.log.count('tried a forbidden move', situation.phone.name),
  );

/** What a farmer may do at any time, whatever the app asks of them. */
export const UNPROMPTED_MOVES: Move[] = [
  forbidden,
  (situation) => askForTime(situation, situation.random.chance(0.5)),
  ({ farmer, pool, poolId }) => pool.opening?.status === 'stored' && farmer.reveal(poolId),
  ({ farmer, pool, poolId }) => !!pool.view?.myVoteBidId && farmer.queue('vote', { poolId, bidId: null }),
  ({ farmer, pool, poolId }) => pool.view?.myShare && farmer.queue('allocate', { poolId }),

  function correctWeight(situation) {
    const { myShare, myEntry } = situation.pool.view ?? {};
    if (!myShare?.provisional) return;
    return recordWeight(situation, randomChoices(situation).deliveredKg(myEntry?.qtyKg ?? 0));
  },

  function confirmAheadOfRecord({ farmer, random, pool: { view }, poolId }) {
    if (!view?.myShare?.provisional) return;
    const { seat, revealedKg } = random.pick(view.members.filter((member) => member.seat !== view.mySeat));
    return farmer.queue('confirm', { poolId, seat, deliveredKg: revealedKg ?? 0, typed: true });
  },

  function reportOrBlockAfterGrading(situation) {
    const given = situation.world.checker.stored?.assignments.filter(
      ({ grader, status }) => grader === situation.pool.view?.mySeat && status === 'graded',
    );
    return (
      !!given?.length &&
      reportOrBlock(situation, situation.random.pick(given.map(({ sackId }) => sackId).sort()))
    );
  },

  async function unblock({ farmer }) {
    const [block] = await farmer.blocks();
    if (block) await farmer.queue('unblock', { blockId: block.id });
  },
];
