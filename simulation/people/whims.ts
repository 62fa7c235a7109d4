import { moreTime } from '@crop-pool/client';
import { isOpenStage, LIMITS } from '@crop-pool/core';
import { record, shun, type Move, type Scene } from './steps';

export function askForTime({ app, pool, poolId, outbox }: Scene, wanted: boolean): ReturnType<Move> {
  const { view } = pool;
  if (!view || !isOpenStage(view.stage) || moreTime(pool, outbox)?.iAsked !== !wanted) return;
  return app.queue('extend', { poolId, stage: view.stage, extensionCount: view.extensionCount, wanted });
}

/** No screen offers these, but an altered app could send them. */
const FORBIDDEN: Move[] = [
  ({ app, poolId, pool: { view } }) =>
    view && app.queue('confirm', { poolId, seat: view.mySeat, deliveredKg: 900, typed: true }),
  ({ app, poolId }) => app.queue('confirm', { poolId, seat: 1, deliveredKg: LIMITS.qtyKg, typed: false }),
  ({ app, poolId, pool: { view } }) =>
    view?.myEntry && app.queue('grade', { poolId, sackId: view.myEntry.sackId, scores: [5, 5, 5] }),
  ({ app, poolId, pool: { view } }) => {
    const sack = view?.mySacks.find(({ graded }) => graded);
    return sack && app.queue('grade', { poolId, sackId: sack.sackId, scores: [1, 1, 1] });
  },
  ({ app, poolId, dice }) => app.queue('vote', { poolId, bidId: dice.int(1, 4) }),
  ({ app, poolId, pool: { view } }) => view?.myEntry && app.queue('leave', { poolId }),
];

const forbidden: Move = (scene) =>
  (scene.dice.pick(FORBIDDEN)(scene) || null)?.then(() =>
    scene.world.journal.count('tried a forbidden move', scene.phone.name),
  );

/** What a farmer may do at any time, whatever the app asks of them. */
export const WHIMS: Move[] = [
  forbidden,
  (scene) => askForTime(scene, scene.dice.chance(0.5)),
  ({ app, pool, poolId }) => pool.opening?.status === 'stored' && app.reveal(poolId),
  ({ app, pool, poolId }) => !!pool.view?.myVoteBidId && app.queue('vote', { poolId, bidId: null }),
  ({ app, pool, poolId }) => pool.view?.myShare && app.queue('allocate', { poolId }),
  (scene) => scene.pool.view?.myShare?.provisional && record(scene),

  function confirmAheadOfRecord({ app, dice, pool: { view }, poolId }) {
    if (!view?.myShare?.provisional) return;
    const { seat, revealedKg } = dice.pick(view.members.filter((member) => member.seat !== view.mySeat));
    return app.queue('confirm', { poolId, seat, deliveredKg: revealedKg ?? 0, typed: true });
  },

  function shunAfterGrading(scene) {
    const given = scene.world.referee.books?.assignments.filter(
      ({ grader, status }) => grader === scene.pool.view?.mySeat && status === 'graded',
    );
    return !!given?.length && shun(scene, scene.dice.pick(given.map(({ sackId }) => sackId).sort()));
  },

  async function unblock({ app }) {
    const [block] = await app.blocks();
    if (block) await app.queue('unblock', { blockId: block.id });
  },
];
