import { randomUUID } from 'node:crypto';
import { DAY_MS, isBefore, type PoolTerms, type Stage } from '@crop-pool/core';
import { Actor, newFarmer, type ApiFarmer } from './actors';

export function termsFrom(nowMs: number, terms: Partial<PoolTerms> = {}): PoolTerms {
  const inDays = (days: number) => nowMs + days * DAY_MS;
  return {
    crop: 'Beans',
    currency: 'KES',
    minorDigits: 2,
    premiumRateBp: 1000,
    transportMinor: 1000n,
    expectedFarmers: 2,
    deadlinesMs: {
      seal: inDays(1),
      reveal: inDays(2),
      grading: inDays(3),
      bidding: inDays(5),
      delivery: inDays(8),
    },
    ...terms,
  };
}

export interface SaleOptions {
  /** One farmer for each, named Farmer 1, Farmer 2 and so on, in seats 1, 2 and so on. */
  kgs?: number[];
  /** In place of new ones. */
  farmers?: ApiFarmer[];
  terms?: Partial<PoolTerms>;
  bidMinor?: bigint;
}

/** A pool at the start of a stage, reached through the API by farmers who do everything right. */
export async function saleAt(
  server: { url: string; clock?: { nowMs(): number } },
  stage: Stage,
  options: SaleOptions = {},
) {
  const { kgs = [100, 100, 100], bidMinor = 100_001n } = options;
  const farmers =
    options.farmers ?? (await Promise.all(kgs.map((_kg, at) => newFarmer(server, `Farmer ${at + 1}`))));
  const [first] = farmers as [ApiFarmer];
  const poolId: string = randomUUID();
  const terms = termsFrom(server.clock?.nowMs() ?? Date.now(), {
    expectedFarmers: Math.max(2, kgs.length),
    ...options.terms,
  });
  const { code } = await first.do('create', { poolId, ...terms });
  for (const farmer of farmers.slice(1)) await farmer.do('join', { code });
  const buyerUrl = (await first.view(poolId)).buyerUrl!;
  const buyer = new Actor(server.url, buyerUrl.split('/').at(-1)!);

  const sale = {
    poolId,
    code,
    terms,
    kgs,
    farmers,
    buyer,
    buyerUrl,
    view: () => first.view(poolId),
    sealAll: () => Promise.all(farmers.map((farmer, at) => farmer.seal(poolId, kgs[at]!))),
    revealAll: () => Promise.all(farmers.map((farmer) => farmer.reveal(poolId))),
    gradeAll: () => Promise.all(farmers.map((farmer) => farmer.gradeAll(poolId))),
    /** Also gives the bid's number, which only farmers see. */
    async bid(amountMinor = bidMinor, label = 'Buyer 1') {
      const { receiptToken } = await buyer.do('bid', { amountMinor, label, validHours: 24 * 30 });
      for (const farmer of farmers) {
        const view = await farmer.view(poolId).catch(() => null);
        const placed = view?.bids.findLast((bid) => bid.amountMinor === amountMinor);
        if (placed) return { receiptToken, bidId: placed.id };
      }
      throw new Error('No farmer sees the bid');
    },
    async accept(bidId: number) {
      for (const farmer of farmers) if ((await farmer.do('vote', { poolId, bidId })).accepted) return;
    },
    /** The farmer at this index records a weight, and the next one confirms it. */
    async deliver(at: number, deliveredKg = kgs[at]!) {
      await farmers[at]!.do('delivery', { poolId, deliveredKg });
      await farmers[(at + 1) % farmers.length]!.do('confirm', {
        poolId,
        seat: at + 1,
        deliveredKg,
        typed: true,
      });
    },
  };
  if (isBefore('seal', stage)) await sale.sealAll();
  if (isBefore('reveal', stage)) await sale.revealAll();
  if (isBefore('grading', stage)) await sale.gradeAll();
  if (isBefore('bidding', stage)) await sale.accept((await sale.bid()).bidId);
  if (isBefore('delivery', stage)) for (const at of farmers.keys()) await sale.deliver(at);
  return sale;
}

export type Sale = Awaited<ReturnType<typeof saleAt>>;
