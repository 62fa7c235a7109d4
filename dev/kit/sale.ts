import { isBefore, OPEN_STAGES, type NewPoolTerms, type PoolView, type Stage } from '@crop-pool/core';
import { randomUUID } from 'node:crypto';
import type { Endpoint } from './actor';
import { newFarmer, type ApiFarmer } from './api-farmer';
import { Buyer } from './buyer';
import { deliveryCalls, gradeCalls, revealCalls, sealCalls, weightCalls } from './calls';
import { sendAtOnce, sendInOrder, type Seller } from './calls';
import { termsFrom } from './terms';

const USUAL_KG = 100;
const USUAL_KGS = [USUAL_KG, USUAL_KG, USUAL_KG];

type SaleServer = Endpoint & { clock?: { nowMs(): number } };

export interface SaleOptions {
  /** One farmer for each, named Farmer 1, Farmer 2 and so on, in seats 1, 2 and so on. */
  kgs?: number[];
  /** In place of new ones. */
  farmers?: ApiFarmer[];
  terms?: Partial<NewPoolTerms>;
  bidMinor?: bigint;
}

/** One pool, played through the API. Its methods are properties, so that a test can spread or destructure it. */
export class Sale {
  readonly poolId: string = randomUUID();
  readonly terms: NewPoolTerms;
  readonly kgs: number[];
  readonly farmers: ApiFarmer[];
  readonly sellers: [Seller, ...Seller[]];
  readonly bidMinor: bigint;
  readonly buyer: Buyer;
  /** Known after `create`. */
  code = '';
  /** Known after `inviteBuyer`. */
  buyerUrl = '';
  private lastSeat = 1;

  constructor(server: SaleServer, farmers: ApiFarmer[], options: SaleOptions = {}) {
    const { kgs = USUAL_KGS, bidMinor = 100_001n, terms } = options;
    const nowMs = server.clock?.nowMs() ?? Date.now();
    this.terms = termsFrom(nowMs, { expectedFarmers: Math.max(2, kgs.length), ...terms });
    this.kgs = kgs;
    this.farmers = farmers;
    this.sellers = farmers.map((farmer, at) => ({
      farmer,
      kg: kgs[at] ?? USUAL_KG,
      seat: at + 1,
    })) as Sale['sellers'];
    this.bidMinor = bidMinor;
    this.buyer = new Buyer(server);
  }

  /** As the first farmer sees it. */
  view = (): Promise<PoolView> => this.sellers[0].farmer.view(this.poolId);

  create = async (): Promise<void> => {
    this.code = (await this.sellers[0].farmer.do('create', { poolId: this.poolId, ...this.terms })).code;
  };

  join = async (seller: Seller): Promise<void> => {
    await seller.farmer.do('join', { code: this.code });
    seller.seat = ++this.lastSeat;
  };

  inviteBuyer = async (): Promise<void> => {
    this.buyerUrl = (await this.view()).buyerUrl ?? '';
    this.buyer.useLink(this.buyerUrl);
  };

  /** Everything before the first seal. */
  begin = async (): Promise<this> => {
    await this.create();
    for (const seller of this.sellers.slice(1)) await this.join(seller);
    await this.inviteBuyer();
    return this;
  };

  sealAll = (): Promise<unknown[]> => sealCalls(this).then(sendAtOnce);
  revealAll = (): Promise<unknown[]> => sendAtOnce(revealCalls(this));
  gradeAll = (): Promise<unknown[]> => gradeCalls(this).then(sendAtOnce);

  /** Also gives the bid's number, which only farmers see. */
  bid = async (
    amountMinor = this.bidMinor,
    label = 'Buyer 1',
  ): Promise<{ receiptToken: string; bidId: number }> => {
    const { receiptToken } = await this.buyer.bid(amountMinor, { label });
    for (const farmer of this.farmers) {
      const view = await farmer.view(this.poolId).catch(() => null);
      const placed = view?.bids.findLast((bid) => bid.amountMinor === amountMinor);
      if (placed) return { receiptToken, bidId: placed.id };
    }
    throw new Error('No farmer sees the bid');
  };

  /** Farmers vote for the bid, one by one, until the server says that it is accepted. */
  accept = async (bidId: number): Promise<void> => {
    const { poolId, farmers } = this;
    for (const farmer of farmers) if ((await farmer.do('vote', { poolId, bidId })).accepted) return;
  };

  /** The farmer at this index records a weight, and the next one confirms it. */
  deliver = (at: number, deliveredKg?: number): Promise<void> =>
    sendInOrder(weightCalls(this, this.sellers[at] as Seller, deliveredKg));

  /** From the start of the pool's present stage to the start of this one, with every farmer doing their part. */
  advanceTo = async (wanted: Stage): Promise<this> => {
    const finish = {
      seal: this.sealAll,
      reveal: this.revealAll,
      grading: this.gradeAll,
      bidding: async () => this.accept((await this.bid()).bidId),
      delivery: () => sendInOrder(deliveryCalls(this)),
    };
    const { stage: present } = await this.view();
    for (const stage of OPEN_STAGES) {
      if (!isBefore(stage, present) && isBefore(stage, wanted)) await finish[stage]();
    }
    return this;
  };
}

/** A pool at the start of a stage. */
export async function saleAt(server: SaleServer, stage: Stage, options: SaleOptions = {}): Promise<Sale> {
  const { kgs = USUAL_KGS } = options;
  const farmers =
    options.farmers ?? (await Promise.all(kgs.map((_kg, at) => newFarmer(server, `Farmer ${at + 1}`))));
  const sale = await new Sale(server, farmers, options).begin();
  return sale.advanceTo(stage);
}
