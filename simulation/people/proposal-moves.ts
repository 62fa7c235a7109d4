import { backingInput, mayPropose, openProposals, pendingActions } from '@crop-pool/client';
import { isOpenStage, proposalKey, type PoolView, type Proposal } from '@crop-pool/core';
import { drawPayout, wantedProposals } from './group';
import type { Move, Situation } from './situation';

function backedByMe({ pool, outbox, farmer }: Situation): Proposal[] {
  return openProposals(pool, outbox, farmer.serverNowMs()).flatMap(({ proposal, mine }) =>
    mine ? proposal : [],
  );
}

/** Some ask for one more day with `extend`, as release 0.1.0 does. */
function back(
  { farmer, poolId, person }: Situation,
  view: PoolView,
  proposal: Proposal,
  wanted = true,
): Promise<unknown> {
  const { stage, extensionCount } = view;
  const isOneDay = proposal.kind === 'more_time' && proposal.days === 1;
  if (isOneDay && isOpenStage(stage) && person.thinks('uses extend', 0.5))
    return farmer.queue('extend', { poolId, stage, extensionCount, wanted });
  return farmer.queue('back', backingInput(view, proposal, wanted));
}

export const backWhatGroupWants: Move = (situation) => {
  const { world, person, farmer, pool, outbox } = situation;
  const wanted = wantedProposals(world, person);
  if (!wanted.length || !pool.view || pendingActions(outbox, pool.id, 'extend').length) return;
  const backedKeys = backedByMe(situation).map(proposalKey);
  const proposal = wanted.find(
    (each) => !backedKeys.includes(proposalKey(each)) && mayPropose(pool, each, farmer.serverNowMs()),
  );
  return proposal && back(situation, pool.view, proposal);
};

/** One time in four it is sent though the app would not offer it. */
export const proposeAlone: Move = (situation) => {
  const { farmer, pool, random } = situation;
  const { view } = pool;
  if (!view) return;
  const { seat, recordedKg } = random.pick(view.members);
  const proposal = random.pick<Proposal>([
    { kind: 'more_time', days: random.pick([1, random.int(1, 14)]) },
    { kind: 'remove', seat },
    { kind: 'new_round' },
    drawPayout(random, view.myShare?.bidMinor ?? 1000n, view.transportMinor),
    ...(view.sale ? [{ kind: 'correction', seat, deliveredKg: recordedKg ?? 100 } as const] : []),
  ]);
  return (
    (mayPropose(pool, proposal, farmer.serverNowMs()) || random.chance(0.25)) &&
    back(situation, view, proposal)
  );
};

export const takeBackingBack: Move = (situation) => {
  const { pool, random } = situation;
  const backed = backedByMe(situation);
  return backed.length > 0 && pool.view && back(situation, pool.view, random.pick(backed), false);
};
