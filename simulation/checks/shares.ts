import { naiveAllocate } from '../../packages/core/src/testing/naive-allocation';
import type { StoredPool } from './stored-pool';
import { Breach, requireSame } from './breach';
import type { PoolModel } from './model';

/** The shares that follow from the model's weights and grades, by the naive second implementation. */
function naiveShares(model: PoolModel, { assignments }: StoredPool, bidMinor: bigint): StoredPool['shares'] {
  const { stage, members, grades } = model.facts;
  // The grades of a farmer who has since withdrawn still count towards other sacks' consensus.
  const idAt = (seat: number): string =>
    members.find((member) => member.seat === seat)?.farmerId ?? `seat ${seat}`;
  const naive = naiveAllocate({
    ...model.terms,
    bidMinor,
    farmers: model.sellers().map(({ seat, revealedKg, confirmedKg }) => ({
      id: idAt(seat),
      revealedKg: revealedKg ?? 0,
      deliveredKg: confirmedKg ?? (stage === 'settled' ? 0 : (revealedKg ?? 0)),
    })),
    grades: assignments
      .filter(({ status }) => status !== 'excused')
      .map(({ grader, sack }) => ({
        grader: idAt(grader),
        sack: idAt(sack),
        scores: grades.get(`${grader}>${sack}`) ?? null,
      })),
  });
  if ('refused' in naive) throw new Breach('money', `the pool is at ${stage} with ${naive.refused}`);
  return naive.shares.map(({ id, core, premium, transport, total }) => ({
    id,
    core: String(core),
    premium: String(premium),
    transport: String(transport),
    total: String(total),
  }));
}

/** Returns a check of one pool's stored shares. It calls `onWorkedOut` for each new set of weights. */
export function shareChecker(onWorkedOut: () => void): (model: PoolModel, stored: StoredPool) => void {
  let known: { weights: string; shares: StoredPool['shares'] } | undefined;
  return (model, stored) => {
    const { stage, bids } = stored.facts;
    const [accepted, second] = bids.filter(({ status }) => status === 'accepted');
    if (second) throw new Breach('money', `bids ${accepted?.id} and ${second.id} are both accepted`);
    if (!accepted || stage === 'cancelled')
      return requireSame('money', stored.shares, [], `with no sale, shares`);

    const bidMinor = BigInt(accepted.amountMinor);
    const sumMinor = stored.shares.reduce((sum, { total }) => sum + BigInt(total), 0n);
    if (sumMinor !== bidMinor)
      throw new Breach('money', `the shares sum to ${sumMinor}, and the bid is ${bidMinor}`);

    const weights = [stage, ...model.sellers().map(({ confirmedKg }) => confirmedKg)].join();
    if (weights !== known?.weights) {
      known = { weights, shares: naiveShares(model, stored, bidMinor) };
      onWorkedOut();
    }
    requireSame('money', stored.shares, known.shares, 'in the database, shares');
  };
}
