import type { Member } from '../model/facts';
import type { PoolModel } from '../model/pool-model';
import { back, hasTakenBack, isOpen, takeBack } from '../model/proposals';
import { dropFigure, isAgreed, matchWeight, witnessSeats } from '../model/weights';
import { during, sells, type CommandContext, type Rules, type Sender } from './rule';

const takesLateWeights = ({ model }: Sender): boolean =>
  model.facts.stage === 'delivery' || (model.hasFixedWeights() && model.nowMs < model.decisionsCloseAtMs);

function mayConfirm({ model, me, input }: CommandContext<'confirm' | 'lateConfirm'>): boolean {
  const promisedKg = input.seat !== me.seat && model.memberAt(input.seat)?.revealedKg;
  return sells({ model, me }) && !!promisedKg && (input.typed || 100 * input.deliveredKg <= 110 * promisedKg);
}

/** In an ended pool, a figure that does not count yet makes a proposal of the owner's record. */
function afterFigure(model: PoolModel, sender: Member, owner: Member, givenKg: number): void {
  if (owner.recordedKg === null) return;
  const proposal = { kind: 'correction', seat: owner.seat, deliveredKg: owner.recordedKg } as const;
  if (givenKg !== owner.recordedKg) takeBack(model, sender.seat, proposal);
  if (givenKg === owner.confirmedKg || !isOpen(model, proposal)) return;
  for (const seat of [owner.seat, ...witnessSeats(owner)]) {
    if (seat === sender.seat || !hasTakenBack(model, seat, proposal)) back(model, seat, proposal);
  }
}

function record({ model, me, input }: CommandContext<'delivery' | 'lateWeight'>): void {
  me.recordedKg = input.deliveredKg;
  matchWeight(model, me);
  afterFigure(model, me, me, input.deliveredKg);
}

function confirm({ model, me, input }: CommandContext<'confirm' | 'lateConfirm'>): void {
  const owner = model.memberAt(input.seat) as Member;
  if (isAgreed(owner) && input.deliveredKg === owner.confirmedKg) {
    if (owner.confirmerSeat !== me.seat) owner.confirmerSeat = null;
    return dropFigure(owner, me.seat);
  }
  owner.seenKg[me.seat] = input.deliveredKg;
  if (!isAgreed(owner)) matchWeight(model, owner);
  afterFigure(model, me, owner, input.deliveredKg);
}

export const DELIVERY: Rules<
  'delivery' | 'confirm' | 'lateWeight' | 'lateConfirm' | 'allocate' | 'markReceived'
> = {
  delivery: {
    isInTime: ({ model: { facts, nowMs } }) =>
      facts.stage === 'delivery' && nowMs < facts.deadlinesMs.delivery,
    isAllowed: sells,
    apply: record,
  },
  confirm: { isInTime: during('delivery'), isAllowed: mayConfirm, apply: confirm },
  lateWeight: { isInTime: takesLateWeights, isAllowed: sells, apply: record },
  lateConfirm: { isInTime: takesLateWeights, isAllowed: mayConfirm, apply: confirm },
  allocate: { isInTime: during('delivery', 'settled'), isAllowed: sells },
  markReceived: {
    isInTime: during('delivery', 'settled'),
    isAllowed: sells,
    apply: ({ me, input }) => (me.receivedMinor = input.receivedMinor?.toString() ?? null),
  },
};
