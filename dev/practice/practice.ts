import { Refusal } from '@crop-pool/core';
import type { Controls } from '../controls';
import { bestBid } from './moves';
import type { PracticeSettings } from './neighbour';
import { keepPace } from './pace';
import { addNeighbours, keepOpen, POOL_TO_BID_FOR, POOL_TO_JOIN } from './pools';
import { Village } from './village';

export interface Practice extends Omit<Controls, 'jumpClock'> {
  stop(): Promise<void>;
}

/** Company for a person alone. It reaches the server only as any phone or buyer does. */
export async function startPractice(settings: PracticeSettings): Promise<Practice> {
  const village = new Village(settings);
  await village.wake();
  const stopPace = keepPace(village, settings.serverUrl);
  const nowMs = (await village.neighbour(1)).farmer.serverNowMs();
  const poolToJoin = keepOpen(village, POOL_TO_JOIN, nowMs);
  const poolToBidFor = keepOpen(village, POOL_TO_BID_FOR, nowMs);

  return {
    async status() {
      const [toJoin, toBidFor] = await Promise.all([poolToJoin(), poolToBidFor()]);
      return { code: toJoin.view.code, buyerUrl: toBidFor.view.buyerUrl ?? '' };
    },
    addNeighbours: async ({ code }) => ({ addedCount: await addNeighbours(village, code) }),
    async acceptBestBid() {
      // The bid may have been placed a moment ago.
      await (await village.neighbour(1)).farmer.sync();
      const { view, hands, votable } = await poolToBidFor();
      const bid = bestBid(votable);
      if (!bid)
        throw new Refusal('unknown_bid', 'First place a bid that covers the premium and the transport.');
      await Promise.all(
        hands.map((hand) => hand.make({ kind: 'vote', input: { poolId: view.id, bidId: bid.id } }, view)),
      );
      const after = await village.until(view.id, (table) => !table.votable.some(({ id }) => id === bid.id));
      if (!after.view.sale) throw new Refusal('bid_closed');
      return { label: bid.label };
    },
    async stop() {
      await stopPace();
      await village.stop();
    },
  };
}
