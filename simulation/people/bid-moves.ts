import { votableBids } from '@crop-pool/client';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import { drawOfferMinor } from './buyer';
import type { Move, Situation } from './situation';

/** With no signal, votes for any bid, and then for this one or for none. */
export async function changeVoteOffline(situation: Situation, bidId: number | null): Promise<void> {
  const { world, phone, random, app, farmer, pool, poolId } = situation;
  world.timeline.after(random.int(10 * SECOND_MS, MINUTE_MS), phone.loseSignal());
  await farmer.queue('vote', { poolId, bidId: random.pick(votableBids(pool, farmer.serverNowMs())).id });
  await world.timeline.sleep(random.int(SECOND_MS, 8 * SECOND_MS));
  if (phone.app === app) await farmer.queue('vote', { poolId, bidId: random.pick([bidId, null]) });
}

/** Enters what a buyer has offered by phone, or changes or withdraws the offer that the farmer entered before. */
export const passOnOffer: Move = ({ world, random, farmer, pool: { view }, poolId }) => {
  if (!view?.lot) return;
  const lotKg = view.lot.totalKg;
  const offer = {
    amountMinor: drawOfferMinor(world.plan, random, lotKg),
    label: 'Trader in town',
    validUntilMs: world.timeline.nowMs + random.pick([SECOND_MS, HOUR_MS, 10 * DAY_MS, 10 * DAY_MS]),
    lotKg,
  };
  const phonedId = view.bids.findLast((bid) => bid.phonedId)?.phonedId;
  if (!phonedId) return farmer.passOnBid({ poolId, offer });
  return farmer.queue('phonedBid', { poolId, phonedId, offer: random.pick([offer, null]) });
};
