import { LIMITS, SECOND_MS, type BuyerCommandName, type CommandInput } from '@crop-pool/core';
import { Actor, type SeededRandom } from '../../dev/kit';
import type { Plan } from '../base/plan';
import { Link } from '../world/link';
import type { World } from '../world/world';

const TRIES = 4;
const TIMEOUT_MS = 30 * SECOND_MS;

export function drawOfferMinor(
  { pricePerKgMinor, hasRoundFigures }: Plan,
  random: SeededRandom,
  lotKg: number,
): bigint {
  if (random.chance(0.05)) return BigInt(random.int(1, 20));
  const fairMinor = BigInt(lotKg) * BigInt(pricePerKgMinor);
  const offerMinor =
    (fairMinor * BigInt(random.int(8, 12))) / 10n + BigInt(hasRoundFigures ? 100 : random.int(1, 999));
  return offerMinor < LIMITS.amountMinor ? offerMinor : LIMITS.amountMinor - BigInt(random.int(0, 9));
}

/** Bids through the buyer's API, over a link as bad as the farmers'. */
export class RandomBuyer {
  private readonly random: SeededRandom;
  private readonly link: Link;
  private receiptToken: string | undefined;

  constructor(
    private readonly world: World,
    private readonly name: string,
  ) {
    this.random = world.random.fork(name);
    this.link = new Link(world, name);
  }

  /** Sees the lot as it is now, and bids, replaces or withdraws after a while. */
  async act(afterMs: number): Promise<void> {
    const { random, receiptToken } = this;
    const { timeline, log, checker, plan } = this.world;
    const lotKg = checker.model?.lotKg() ?? 0;
    await timeline.sleep(afterMs);
    if (receiptToken && random.chance(0.3)) return void (await this.send('withdraw', { receiptToken }));
    const result = await this.send('bid', {
      amountMinor: drawOfferMinor(plan, random, lotKg),
      label: this.name,
      validHours: random.pick([1, 24, 240, 240]),
      receiptToken,
      lotKg,
    });
    if (result && receiptToken) log.count('bid replaced', this.name);
    this.receiptToken ??= result?.receiptToken;
  }

  /** Resolves with the result, if the buyer ever hears one. */
  private async send<Name extends BuyerCommandName>(
    name: Name,
    input: CommandInput<Name>,
  ): Promise<{ receiptToken?: string } | undefined> {
    const { timeline, checker } = this.world;
    const buyer = new Actor({ url: '', transport: this.link.transport }, checker.stored?.buyerToken);
    const requestId = this.random.uuid();
    for (let tries = 0; tries < TRIES; tries++) {
      const answered = buyer.send(name, input, requestId).catch(() => {});
      const answer = await Promise.race([answered, timeline.sleep(TIMEOUT_MS)]);
      if (answer) return answer.body.result ?? undefined;
      await timeline.sleep(this.random.int(0, TIMEOUT_MS));
    }
  }
}
