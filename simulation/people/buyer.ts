import { commandPath, LIMITS, SECOND_MS, type BuyerCommandName } from '@crop-pool/core';
import { httpOver } from '../../dev/node/http';
import { newUuid } from '../../packages/client/src/runtime/uuid';
import type { Dice } from '../dice';
import { Link } from '../world/link';
import type { World } from '../world/world';

const TRIES = 4;
const PATIENCE_MS = 30 * SECOND_MS;

/** Bids through the buyer's API, over a link as bad as the farmers'. */
export class Buyer {
  private readonly dice: Dice;
  private readonly link: Link;
  private receiptToken: string | undefined;

  constructor(
    private readonly world: World,
    private readonly name: string,
  ) {
    this.dice = world.dice.fork(name);
    this.link = new Link(world, name);
  }

  /** Sees the lot as it is now, and bids, replaces or withdraws after a while. */
  async act(afterMs: number): Promise<void> {
    const { dice, receiptToken } = this;
    const { timeline, journal, referee } = this.world;
    const lotKg = referee.ledger?.lotKg() ?? 0;
    await timeline.sleep(afterMs);
    if (receiptToken && dice.chance(0.3)) return void (await this.send('withdraw', { receiptToken }));
    const result = await this.send('bid', {
      amountMinor: String(this.offerMinor(lotKg)),
      label: this.name,
      validHours: dice.pick([1, 24, 240, 240]),
      receiptToken,
      lotKg,
    });
    if (result && receiptToken) journal.count('bid replaced', this.name);
    this.receiptToken ??= result?.receiptToken;
  }

  private offerMinor(lotKg: number): bigint {
    const { dice } = this;
    const { pricePerKgMinor, isRound } = this.world.plan;
    if (dice.chance(0.05)) return BigInt(dice.int(1, 20));
    const fairMinor = BigInt(lotKg) * BigInt(pricePerKgMinor);
    const offerMinor = (fairMinor * BigInt(dice.int(8, 12))) / 10n + BigInt(isRound ? 100 : dice.int(1, 999));
    return offerMinor < LIMITS.amountMinor ? offerMinor : LIMITS.amountMinor - BigInt(dice.int(0, 9));
  }

  /** Resolves with the result, if the buyer ever hears one. */
  private async send(name: BuyerCommandName, input: object): Promise<{ receiptToken?: string } | undefined> {
    const { timeline, referee } = this.world;
    const request = {
      method: 'POST' as const,
      url: commandPath(name),
      headers: { 'content-type': 'application/json', authorization: `Bearer ${referee.books?.buyerToken}` },
      body: JSON.stringify({
        requestId: newUuid({ randomBytes: (length) => this.dice.bytes(length) }),
        ...input,
      }),
    };
    for (let tries = 0; tries < TRIES; tries++) {
      const { response } = httpOver(this.link.exchange).send(request);
      const answer = await Promise.race([response.catch(() => {}), timeline.sleep(PATIENCE_MS)]);
      if (answer?.body.startsWith('{')) return JSON.parse(answer.body).result;
      await timeline.sleep(this.dice.int(0, PATIENCE_MS));
    }
  }
}
