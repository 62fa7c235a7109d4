import * as z from 'zod';
import { STAGES } from '../pool/stages';
import { fields } from '../wire/basics/fields';
import { openEnum } from '../wire/basics/open-enum';
import type { PoolView } from '../wire/pool-view';
import { marksView } from '../wire/subjects/grading';
import type { PoolTerms } from '../wire/subjects/terms';

/** Store it with `witness.encode`, and read it back with `witness.parse`. */
export const witness = z.object({
  format: z.literal(1),
  /** Tells a fact that was seen at the time from one first seen afterwards. */
  stagesSeen: z.array(openEnum(STAGES)),
  premiumRateBp: fields.premiumRateBp,
  transportMinor: fields.amountMinor,
  myCommitment: fields.hash.nullable(),
  commitmentBySeat: z.record(z.string(), fields.hash),
  /** Once sealing has ended, entries can drop out but none can come in. */
  entrySeats: z.array(fields.serial).nullable(),
  revealedKgBySeat: z.record(z.string(), fields.qtyKg),
  amountMinorByBid: z.record(z.string(), fields.amountMinor),
  /** In tie order. They change only when a farmer withdraws, which nobody can after acceptance. */
  weightsPerKg: z.array(fields.weight).nullable(),
  myMedianHalves: marksView.shape.medianHalves.nullable(),
  acceptedBidId: fields.serial.nullable(),
  /** A weight can be corrected, but only with a new version of the shares. */
  myWeight: z
    .object({ shareVersion: fields.count, countedKg: fields.deliveredKg, final: z.boolean() })
    .nullable(),
});

/** What one phone saw of a pool, each fact as it stood at first sight. */
export type Witness = z.output<typeof witness>;

/** Starts from the terms that the farmer typed at creation or read before joining. */
export function witnessTerms({
  premiumRateBp,
  transportMinor,
}: Pick<PoolTerms, 'premiumRateBp' | 'transportMinor'>): Witness {
  return {
    format: 1,
    stagesSeen: [],
    premiumRateBp,
    transportMinor,
    myCommitment: null,
    commitmentBySeat: {},
    entrySeats: null,
    revealedKgBySeat: {},
    amountMinorByBid: {},
    weightsPerKg: null,
    myMedianHalves: null,
    acceptedBidId: null,
    myWeight: null,
  };
}

function withNew<Value>(held: Record<string, Value>, seen: [number, Value | null][]): Record<string, Value> {
  const fresh = seen.filter((pair): pair is [number, Value] => pair[1] !== null && !(pair[0] in held));
  return fresh.length > 0 ? { ...held, ...Object.fromEntries(fresh) } : held;
}

function entrySeats({ entrySeats: held }: Witness, { stage, members }: PoolView): Witness['entrySeats'] {
  if (stage === 'seal') return held;
  const inRunning = members.filter(
    ({ entryStatus }) => entryStatus === 'sealed' || entryStatus === 'revealed',
  );
  const seats = new Set(inRunning.map(({ seat }) => seat));
  const left = held?.filter((seat) => seats.has(seat)) ?? [...seats];
  return left.length === held?.length ? held : left;
}

function weightsPerKg(
  { weightsPerKg: held, acceptedBidId }: Witness,
  { lot }: PoolView,
): Witness['weightsPerKg'] {
  const isNewLot = lot && (!held || (!acceptedBidId && lot.rows.length < held.length));
  return isNewLot ? lot.rows.map((row) => row.weightPerKg) : held;
}

function revealedKgBySeat(held: Witness, { members }: PoolView): Witness['revealedKgBySeat'] {
  if (held.acceptedBidId) return held.revealedKgBySeat;
  const gone = new Set(members.filter((row) => row.entryStatus === 'withdrawn').map((row) => row.seat));
  const seen = withNew(
    held.revealedKgBySeat,
    members.map(({ seat, revealedKg }) => [seat, gone.has(seat) ? null : revealedKg]),
  );
  if (![...gone].some((seat) => seat in seen)) return seen;
  return Object.fromEntries(Object.entries(seen).filter(([seat]) => !gone.has(Number(seat))));
}

function myWeight({ myWeight: held }: Witness, { myShare }: PoolView): Witness['myWeight'] {
  if (!myShare || (held && (held.final || myShare.version <= held.shareVersion))) return held;
  return { shareVersion: myShare.version, countedKg: myShare.deliveredKg, final: !myShare.provisional };
}

/** Adds what is new in a view. With nothing new it returns `previous` itself, so that nothing need be saved. */
export function witnessView(previous: Witness | undefined, view: PoolView): Witness {
  const held = previous ?? witnessTerms(view);
  const { stage, members, bids, sale, lot } = view;
  const next: Witness = {
    ...held,
    stagesSeen: held.stagesSeen.includes(stage) ? held.stagesSeen : [...held.stagesSeen, stage],
    myCommitment: held.myCommitment ?? view.myEntry?.commitment ?? null,
    commitmentBySeat: withNew(
      held.commitmentBySeat,
      members.map((row) => [row.seat, row.commitment]),
    ),
    entrySeats: entrySeats(held, view),
    revealedKgBySeat: revealedKgBySeat(held, view),
    amountMinorByBid: withNew(
      held.amountMinorByBid,
      bids.map((bid) => [bid.id, bid.amountMinor]),
    ),
    weightsPerKg: weightsPerKg(held, view),
    myMedianHalves: held.myMedianHalves ?? lot?.myMarks.medianHalves ?? null,
    acceptedBidId: held.acceptedBidId ?? sale?.bidId ?? null,
    myWeight: myWeight(held, view),
  };
  return (Object.keys(next) as (keyof Witness)[]).every((key) => next[key] === held[key]) ? held : next;
}
