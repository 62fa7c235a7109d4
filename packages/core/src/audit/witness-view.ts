import { proposalKey } from '../decisions/proposal';
import { agreedPayoutOf } from '../payout/sheet';
import { countedKg } from '../pool/delivery';
import { isBefore } from '../pool/stages';
import { isTakingPart } from '../pool/taking-part';
import type { PoolView } from '../wire/pool-view';
import { unitsOf, witnessTerms, type Witness } from './witness';

const PROPOSALS_KEPT = 60;
const PROPOSALS_KEPT_OF_A_VIEW = 20;

function withNew<Value>(held: Record<string, Value>, seen: [number, Value | null][]): Record<string, Value> {
  const fresh = seen.filter((pair): pair is [number, Value] => pair[1] !== null && !(pair[0] in held));
  return { ...held, ...Object.fromEntries(fresh) };
}

export function payoutKeyOf(view: PoolView): string | null {
  const agreed = agreedPayoutOf(view);
  return agreed && proposalKey({ kind: 'payout', ...agreed });
}

/** The keys of the proposals that can change a farmer's money. */
export function moneyProposalKeys(
  rows: readonly Pick<PoolView['proposals'][number], 'proposal'>[],
): string[] {
  return rows.flatMap(({ proposal }) =>
    proposal.kind === 'more_time' || proposal.kind === 'unknown' ? [] : proposalKey(proposal),
  );
}

/** Whether the entry can have been sealed again since this phone saw its commitment. */
export function isResealed(held: Witness, { seat, sealCount }: { seat: number; sealCount: number }): boolean {
  return !held.sealsFixed && sealCount > (held.sealCountBySeat[seat] ?? 1);
}

function sealFacts(held: Witness, { stage, members, myEntry }: PoolView): Partial<Witness> {
  const commitmentBySeat = { ...held.commitmentBySeat };
  const sealCountBySeat = { ...held.sealCountBySeat };
  for (const { seat, commitment, sealCount = 1 } of members) {
    if (!commitment || (seat in commitmentBySeat && !isResealed(held, { seat, sealCount }))) continue;
    commitmentBySeat[seat] = commitment;
    if (sealCount > 1) sealCountBySeat[seat] = sealCount;
  }
  if (stage === 'seal') return { commitmentBySeat, sealCountBySeat };

  const seats = new Set(members.flatMap((row) => (isTakingPart(stage, row.entryStatus) ? row.seat : [])));
  return {
    commitmentBySeat,
    sealCountBySeat,
    sealsFixed: held.sealsFixed || stage === 'reveal',
    myCommitment: held.myCommitment ?? myEntry?.commitment ?? null,
    entrySeats: held.entrySeats?.filter((seat) => seats.has(seat)) ?? [...seats],
  };
}

function lotFacts(held: Witness, { members, lot, decisions }: PoolView): Partial<Witness> {
  const isCorrected = decisions.some(({ proposal }) => proposal.kind === 'correction');
  // After acceptance an entry leaves by removal, or by deletion from a cancelled pool that a correction then settles.
  const gone = members
    .filter(({ entryStatus }) => entryStatus === 'withdrawn')
    .filter(({ alias, removed }) => !held.acceptedBidId || removed || (alias === null && isCorrected));
  const goneSeats = new Set(gone.map(({ seat }) => String(seat)));
  const seenKg = withNew(
    held.revealedKgBySeat,
    members.map((row) => [row.seat, row.revealedKg]),
  );
  const isNewLot = lot && lot.rows.length < (held.weightsPerKg?.length ?? Infinity);
  return {
    revealedKgBySeat: Object.fromEntries(Object.entries(seenKg).filter(([seat]) => !goneSeats.has(seat))),
    weightsPerKg: isNewLot ? lot.rows.map((row) => row.weightPerKg) : held.weightsPerKg,
    myMedianHalves: held.myMedianHalves ?? lot?.myMarks.medianHalves ?? null,
  };
}

function myWeight({ myWeight: held }: Witness, { myShare }: PoolView): Witness['myWeight'] {
  if (!myShare || held?.final || (held && myShare.provisional && myShare.version <= held.shareVersion))
    return held;
  return { shareVersion: myShare.version, countedKg: myShare.deliveredKg, final: !myShare.provisional };
}

function finalKgBySeat({ stage, members }: PoolView): Witness['finalKgBySeat'] {
  if (stage !== 'settled') return null;
  const sellers = members.filter(({ entryStatus }) => entryStatus === 'revealed');
  return Object.fromEntries(sellers.map((seller) => [seller.seat, countedKg(seller, true)]));
}

function saleFacts(held: Witness, view: PoolView): Partial<Witness> {
  const { bids, sale, payoutCount } = view;
  const open = moneyProposalKeys(view.proposals).slice(0, PROPOSALS_KEPT_OF_A_VIEW);
  return {
    amountMinorByBid: withNew(
      held.amountMinorByBid,
      bids.map((bid) => [bid.id, bid.amountMinor]),
    ),
    proposalsSeen: [...new Set([...held.proposalsSeen, ...open])].slice(-PROPOSALS_KEPT),
    acceptedBidId: held.acceptedBidId ?? sale?.bidId ?? null,
    buyerLabel: held.buyerLabel ?? bids.find(({ id }) => id === sale?.bidId)?.label ?? null,
    myWeight: myWeight(held, view),
    finalKgBySeat: held.finalKgBySeat ?? finalKgBySeat(view),
    ...(payoutCount > held.payoutCount && { payoutCount, payoutKey: payoutKeyOf(view) }),
  };
}

/** Forgets an earlier round's sale. */
function inRound(held: Witness, round: number): Witness {
  if (round <= held.round) return held;
  return {
    ...held,
    stagesSeen: held.stagesSeen.filter((stage) => isBefore(stage, 'bidding')),
    round,
    acceptedBidId: null,
    buyerLabel: null,
    myWeight: null,
    finalKgBySeat: null,
    payoutKey: null,
  };
}

function isSameFact(a: unknown, b: unknown): boolean {
  if (a === b || typeof a !== 'object' || typeof b !== 'object' || !a || !b) return a === b;
  const entries = Object.entries(a);
  return (
    entries.length === Object.keys(b).length &&
    entries.every(([key, value]) => value === (b as Record<string, unknown>)[key])
  );
}

/** Adds what is new in a view. With nothing new it returns `previous` itself, so that nothing need be saved. */
export function witnessView(previous: Witness | undefined, view: PoolView): Witness {
  const held = inRound(previous ?? witnessTerms(view), view.round);
  const aliases = view.members.map(({ seat, alias }) => [
    seat,
    alias !== null && seat in held.aliasBySeat ? held.aliasBySeat[seat] : alias,
  ]);
  const next: Witness = {
    ...held,
    stagesSeen: [...new Set([...held.stagesSeen, view.stage])],
    units: held.units ?? unitsOf(view),
    bagKg: held.bagKg ?? view.bagKg,
    aliasBySeat: Object.fromEntries(aliases) as Witness['aliasBySeat'],
    ...sealFacts(held, view),
    ...lotFacts(held, view),
    ...saleFacts(held, view),
  };
  return (Object.keys(next) as (keyof Witness)[]).every((key) => isSameFact(next[key], held[key]))
    ? held
    : next;
}

/** Fills in what release 0.1.0 did not note, from the view that it saved. It could not tell when an entry was resealed. */
export function upgradeWitness(stored: Witness, savedView: PoolView): Witness {
  return stored.units ? stored : { ...witnessView(stored, savedView), sealsFixed: false };
}
