import { sharesOfBid } from '../model/money';
import type { PoolModel } from '../model/pool-model';
import { requireSame } from './breach';
import type { StoredPool } from './stored-pool';

/** Returns a check of one pool's stored shares. It calls `onWorkedOut` for each new set of weights. */
export function shareChecker(onWorkedOut: () => void): (model: PoolModel, stored: StoredPool) => void {
  let known: { weights: string; shares: string[] | undefined } | undefined;
  return (model, stored) => {
    const { round, stage } = model.facts;
    const weights = [round, stage, ...model.sellers().map(({ confirmedKg }) => confirmedKg)].join();
    if (weights !== known?.weights) {
      const shares = sharesOfBid(model)?.map(
        ({ seat, deliveredKg, core, premium, transport, total }) =>
          `${seat}: ${deliveredKg} ${core} ${premium} ${transport} ${total}`,
      );
      known = { weights, shares };
      if (shares?.length) onWorkedOut();
    }
    // While every weight stands at 0 kg and a correction waits, there is nothing to split by.
    if (known.shares) requireSame('money', stored.shares, known.shares, 'in the database, shares');
  };
}
