import { naiveAllocate } from '../../packages/core/src/testing/naive-allocation';
import type { Member } from './facts';
import type { PoolModel } from './pool-model';

export interface Share {
  seat: number;
  deliveredKg: number;
  core: bigint;
  premium: bigint;
  transport: bigint;
  total: bigint;
}

/** By ascending farmerId. Null while no kg counts. */
function split(model: PoolModel, bidMinor: bigint, transportMinor: bigint): Share[] | null {
  const { stage, members } = model.facts;
  // The grades of a farmer who has since deleted their data still count towards other sacks' consensus.
  const idAt = (seat: number): string => model.memberAt(seat)?.farmerId ?? `seat ${seat}`;
  const farmers = model.sellers().map(({ seat, revealedKg, confirmedKg }) => ({
    seat,
    id: idAt(seat),
    revealedKg: revealedKg ?? 0,
    deliveredKg: confirmedKg ?? (stage === 'settled' ? 0 : (revealedKg ?? 0)),
  }));
  const grades = members.flatMap(({ seat, assignments }: Member) =>
    Object.entries(assignments).flatMap(([owner, given]) =>
      given === 'excused'
        ? []
        : { grader: idAt(seat), sack: idAt(Number(owner)), scores: given === 'open' ? null : given },
    ),
  );
  const naive = naiveAllocate({ ...model.terms, bidMinor, transportMinor, farmers, grades });
  if ('refused' in naive) return null;
  return naive.shares.map(({ id, ...amounts }) => {
    const { seat, deliveredKg } = farmers.find((farmer) => farmer.id === id) as (typeof farmers)[number];
    return { seat, deliveredKg, ...amounts };
  });
}

/** Empty without a sale, and null while no kg counts. */
export function sharesOfBid(model: PoolModel): Share[] | null {
  const bid = model.isSold() && model.acceptedBid();
  return bid ? split(model, BigInt(bid.amountMinor), model.terms.transportMinor) : [];
}

/** What each farmer is to be handed, by ascending farmerId: by the agreed payout, or else by the bid. */
export function amountsToPay(model: PoolModel): { seat: number; toPayMinor: bigint }[] {
  const agreed = model.isSold() && model.agreed('payout', model.facts.round).at(-1);
  if (!agreed)
    return (sharesOfBid(model) ?? []).map(({ seat, core, premium }) => ({
      seat,
      toPayMinor: core + premium,
    }));

  const { receivedMinor, transportMinor, cashUnitMinor } = agreed;
  const afterPremiumMinor = receivedMinor - (receivedMinor * BigInt(model.terms.premiumRateBp)) / 10_000n;
  const coveredMinor = transportMinor < afterPremiumMinor ? transportMinor : afterPremiumMinor;
  const rows = (split(model, receivedMinor, coveredMinor) ?? []).map(({ seat, core, premium }) => {
    const restMinor = (core + premium) % cashUnitMinor;
    return { seat, toPayMinor: core + premium - restMinor, restMinor };
  });
  while (rows.reduce((sum, { restMinor }) => sum + restMinor, 0n) >= cashUnitMinor) {
    const next = rows.reduce((most, row) => (row.restMinor > most.restMinor ? row : most));
    next.toPayMinor += cashUnitMinor;
    next.restMinor -= cashUnitMinor;
  }
  return rows.map(({ seat, toPayMinor }) => ({ seat, toPayMinor }));
}
