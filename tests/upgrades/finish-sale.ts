import { entrySalt, isOpenStage, type OpenStage, type PoolView } from '@crop-pool/core';
import { Buyer, type ApiFarmer } from '../../dev/kit';
import { expect, type Phone } from '../client/phones';
import type { StoredSale } from './stored-data';

const PHONE_OWNER = 1;
/** The one farmer who sells in every stored pool. */
const NEIGHBOUR = 2;

type Farmers = Record<number, ApiFarmer>;

/** The sellers who have not deleted their data, each with their present view. */
function sellersOf({ id, sellers }: StoredSale, farmers: Farmers) {
  return Promise.all(
    sellers.flatMap((seller) => {
      const api = farmers[seller.farmer];
      return api ? api.view(id).then((view) => ({ ...seller, api, view })) : [];
    }),
  );
}

/** Takes a pool from wherever it stands to its end. Only what is still missing is sent. */
export async function finishSale(sale: StoredSale, farmers: Farmers, phone: Phone) {
  const poolId = sale.id;
  const neighbour = farmers[NEIGHBOUR]!;
  type Sellers = Awaited<ReturnType<typeof sellersOf>>;

  const steps: Record<OpenStage, (sellers: Sellers, pool: PoolView) => Promise<void>> = {
    async seal(sellers) {
      for (const { farmer, api, qtyKg, grade } of sellers.filter(({ view }) => !view.myEntry)) {
        await (farmer === PHONE_OWNER
          ? phone.seal(poolId, { qtyKg, grade })
          : api.seal(poolId, qtyKg, grade));
      }
    },
    async reveal(sellers) {
      for (const { farmer, api, view, qtyKg, grade } of sellers) {
        const { id: entryId, status } = view.myEntry!;
        if (status !== 'sealed') continue;
        const salt = entrySalt(api.identity.seed, poolId, entryId);
        if (farmer === PHONE_OWNER) await phone.farmer.reveal(poolId);
        else await api.do('reveal', { poolId, entryId, qtyKg, grade, salt });
      }
    },
    async grading(sellers) {
      const owners = new Map(sellers.map(({ farmer, view }) => [view.myEntry!.sackId, farmer]));
      for (const { farmer, api, view } of sellers) {
        for (const { sackId } of view.mySacks.filter(({ graded }) => !graded)) {
          const planned = sale.grades.find(
            ({ grader, owner }) => grader === farmer && owner === owners.get(sackId),
          );
          expect(planned, 'a blocked or reported sack is not assigned').toBeDefined();
          await api.do('grade', { poolId, sackId, scores: planned!.scores! });
        }
      }
    },
    async bidding(sellers, { buyerUrl }) {
      if (!sale.bids.winning) await new Buyer(neighbour.url).useLink(buyerUrl!).bid(BigInt(sale.bidMinor));
      const bidId = sale.bids.winning?.bidId ?? (await neighbour.view(poolId)).bids[0]!.id;
      for (const { api } of sellers.filter(({ view }) => view.myVoteBidId !== bidId)) {
        if ((await api.do('vote', { poolId, bidId })).accepted) return;
      }
    },
    async delivery(sellers, { members }) {
      const weights = sellers.map((seller) => ({
        ...seller,
        ...members.find(({ seat }) => seat === seller.view.mySeat)!,
      }));
      const corrected = weights.filter(
        ({ confirmedKg, deliveredKg }) => confirmedKg !== null && confirmedKg !== deliveredKg,
      );
      const unconfirmed = weights.filter(({ confirmedKg }) => confirmedKg === null);
      for (const { api, seat, recordedKg, deliveredKg } of [...corrected, ...unconfirmed]) {
        if (recordedKg !== deliveredKg && (await api.do('delivery', { poolId, deliveredKg })).confirmed)
          continue;
        const confirmer = sellers.find((other) => other.api !== api)!.api;
        await confirmer.do('confirm', { poolId, seat, deliveredKg, typed: true });
      }
    },
  };

  let pool = await neighbour.view(poolId);
  while (isOpenStage(pool.stage)) {
    const { stage } = pool;
    await steps[stage](await sellersOf(sale, farmers), pool);
    await phone.farmer.sync();
    pool = await neighbour.view(poolId);
    expect(pool.stage, `${pool.crop} moves on`).not.toBe(stage);
  }
}

/** Holds each farmer's share, and the payout sheet, against the fixture's amounts. */
export async function expectPaidExactly(sale: StoredSale, farmers: Farmers) {
  for (const { view, coreMinor, premiumMinor, transportMinor, totalMinor } of await sellersOf(
    sale,
    farmers,
  )) {
    expect(view, view.crop).toMatchObject({
      stage: 'settled',
      myShare: {
        provisional: false,
        core: { amountMinor: BigInt(coreMinor) },
        premium: { amountMinor: BigInt(premiumMinor) },
        transport: { amountMinor: BigInt(transportMinor) },
        totalMinor: BigInt(totalMinor),
      },
    });
  }
  const { rows } = await farmers[NEIGHBOUR]!.read('payout', { poolId: sale.id });
  const [paid, due] = [rows, sale.sellers].map((list) =>
    list.map(({ deliveredKg, totalMinor }) => `${totalMinor} for ${deliveredKg} kg`).sort(),
  );
  expect(paid).toEqual(due);
}
