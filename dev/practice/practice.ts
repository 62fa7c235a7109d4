import { votableBids } from '@crop-pool/client';
import { Refusal } from '@crop-pool/core';
import { bestBid } from '../kit';
import type { Controls } from '../shared/controls';
import { actOnChanges } from './act-on-changes';
import { Neighbours, type PracticeSettings } from './neighbours';
import { addNeighbours, keepOpen, POOL_TO_BID_FOR, POOL_TO_JOIN } from './pools';

export interface Practice extends Omit<Controls, 'jumpClock'> {
  stop(): Promise<void>;
}

/** Plays the other farmers and the buyers, so that one person can finish a sale. It uses only the public API. */
export async function startPractice(settings: PracticeSettings): Promise<Practice> {
  const everyone = new Neighbours(settings);
  await everyone.resume();
  const stopActing = actOnChanges(everyone, settings.serverUrl);
  const first = await everyone.phoneOf(1);
  const poolToJoin = keepOpen(everyone, POOL_TO_JOIN, first.farmer.serverNowMs());
  const poolToBidFor = keepOpen(everyone, POOL_TO_BID_FOR, first.farmer.serverNowMs());

  return {
    async status() {
      const [toJoin, toBidFor] = await Promise.all([poolToJoin(), poolToBidFor()]);
      return { code: toJoin.view.code, buyerUrl: toBidFor.view.buyerUrl ?? '' };
    },
    addNeighbours: async ({ code }) => ({ addedCount: await addNeighbours(everyone, code) }),
    async acceptBestBid() {
      // The bid may have been placed a moment ago.
      await first.farmer.sync();
      const { view, neighbours } = await poolToBidFor();
      const pool = first.pool(view.id);
      const bid = pool && bestBid(votableBids(pool, first.farmer.serverNowMs()));
      if (!bid)
        throw new Refusal('unknown_bid', 'First place a bid that covers the premium and the transport.');
      const vote = { poolId: view.id, bidId: bid.id };
      await Promise.all(neighbours.map(({ phone }) => phone.farmer.queue('vote', vote)));
      const after = await everyone.until(view.id, ({ view: { bids } }) =>
        bids.some(({ id, status }) => id === bid.id && status !== 'open'),
      );
      if (!after.view.sale) throw new Refusal('bid_closed');
      return { label: bid.label };
    },
    async stop() {
      await stopActing();
      await everyone.stop();
    },
  };
}
