import { payoutSheet, type Proposal, type Scores, type Stage } from '@crop-pool/core';
import { termsFrom } from '../../dev/kit';
import { Buyer } from '../../dev/kit/buyer';
import { expect, test as base, type Phone } from '../client/phones';
import type { TestServer } from '../support/server';

export { expect };

// Two share a name, so that the order in which they return could swap their rows on the sheet.
const NAMES = ['Amina', 'Baraka', 'Chausiku', 'Daudi', 'Amina'];
const KGS = [50, 80, 110, 140, 170];

/** Five farmers, each with the real client on a phone of their own. Seats follow the order of `phones`. */
export class Village {
  poolId = '';
  readonly buyer: Buyer;
  private readonly away = new Set<Phone>();

  constructor(
    private readonly server: TestServer,
    readonly phones: Phone[],
  ) {
    this.buyer = new Buyer(server);
  }

  view = (at = 0) => this.phones[at]!.pool(this.poolId)!.view!;
  queue = (at: number, kind, input) => this.phones[at]!.farmer.queue(kind, { poolId: this.poolId, ...input });
  sheet = (at = 0) =>
    payoutSheet(this.view(at))?.rows.map(({ seat, alias, toPayMinor }) => [seat, alias, toPayMinor]);

  leaves(...ats: number[]) {
    for (const at of ats) this.away.add(this.phones[at]!);
  }

  returns(...ats: number[]) {
    for (const at of ats) this.away.delete(this.phones[at]!);
    return this.sync();
  }

  /** The phones connect one by one, the last seat first, until none has anything more to do. */
  async sync() {
    const present = this.phones.filter((phone) => !this.away.has(phone)).reverse();
    const versions = () => present.map((phone) => phone.pool(this.poolId)?.view?.version).join();
    for (let before; before !== versions();) {
      before = versions();
      for (const phone of present) await phone.device.sync();
    }
  }

  async register() {
    for (const [at, phone] of this.phones.entries()) await phone.createIdentity(NAMES[at]!);
    await this.sync();
  }

  /** More join than are expected, so the first three to resend could end seal without the rest. */
  async gather() {
    const [first, ...others] = this.phones;
    this.poolId = await first!.farmer.createPool(
      termsFrom(this.server.clock.nowMs(), { expectedFarmers: 3 }),
    );
    await first!.device.sync();
    for (const phone of others) {
      await phone.join(this.view().code);
      await phone.device.sync();
    }
    this.buyer.useLink(this.view().buyerUrl!);
    await this.sync();
  }

  async seal() {
    for (const [at, phone] of this.phones.entries())
      await phone.seal(this.poolId, { qtyKg: KGS[at], autoReveal: false, replace: true });
    await this.sync();
  }

  async reveal() {
    for (const phone of this.phones) await phone.farmer.reveal(this.poolId);
    await this.sync();
  }

  /** Every grade differs, so one that landed on another sack would change the amounts. */
  async grade() {
    for (const at of this.phones.keys()) {
      for (const [nth, { sackId }] of this.view(at).mySacks.entries())
        await this.queue(at, 'grade', {
          sackId,
          scores: [1 + at, 1 + 2 * nth, 1 + ((at + nth) % 5)] as Scores,
        });
    }
    await this.sync();
  }

  async bid(amountMinor = 16_500_001n) {
    const { receiptToken } = await this.buyer.bid(amountMinor, { validHours: 1000 });
    await this.sync();
    return { receiptToken, bidId: this.view().bids.at(-1)!.id };
  }

  async vote(bidId = this.view().bids.at(-1)!.id, ats = [3, 4]) {
    for (const at of ats) await this.queue(at, 'vote', { bidId });
    await this.sync();
  }

  /** The next farmer confirms. */
  async weigh(at: number, deliveredKg = KGS[at]! - at, confirmerAt = (at + 1) % KGS.length) {
    await this.queue(at, 'delivery', { deliveredKg });
    await this.queue(confirmerAt, 'confirm', { seat: at + 1, deliveredKg, typed: true });
  }

  async deliver(ats = [...KGS.keys()]) {
    for (const [nth, at] of ats.entries()) await this.weigh(at, undefined, ats[(nth + 1) % ats.length]);
    await this.sync();
  }

  async back(proposal: Proposal, ats = [2, 3, 4], backed = true) {
    for (const at of ats) await this.queue(at, 'back', { proposal, backed, seen: this.view(at) });
    await this.sync();
  }

  async playTo(stage: Stage) {
    await this.register();
    await this.gather();
    for (const step of ['seal', 'reveal', 'grade', 'bid', 'vote', 'deliver'] as const)
      if (this.view().stage !== stage) await this[step]();
  }

  expectNothingQueuedOrRefused() {
    expect(this.phones.flatMap((phone) => phone.state().outbox)).toEqual([]);
  }
}

export const test = base.extend<{ village: Village }>({
  async village({ server, openPhone }, use) {
    const phones = await Promise.all(NAMES.map(() => openPhone()));
    // With no socket, a phone hears of nothing until the test lets it connect.
    for (const phone of phones) phone.foreground.set(false);
    await use(new Village(server, phones));
  },
});
