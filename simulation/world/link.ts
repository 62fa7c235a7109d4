import type { HttpRequest } from '@crop-pool/client';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import type { NodeHttp } from '../../dev/node/http';
import { commandAt } from '../checks/commands';
import type { Dice, Range, Weighted } from '../dice';
import type { CountedEvent } from '../journal';
import type { Reply } from './host';
import { restartServer } from './mishaps';
import type { World } from './world';

const ANY_REQUEST = [
  'request dropped',
  'request delayed',
  'request duplicated later',
  'reply dropped',
  'reply delayed',
  'captive portal',
] as const;
const FAULTS = {
  read: [...ANY_REQUEST, 'old reply repeated'],
  upload: [...ANY_REQUEST, 'upload cut', 'upload cut'],
  command: [...ANY_REQUEST, 'reply dropped', 'request raced by its twin'],
  lastMinute: ['request held until the deadline'],
} as const satisfies Record<string, readonly CountedEvent[]>;
type Fault = (typeof FAULTS)[keyof typeof FAULTS][number];

const DELAYS_MS: Weighted<Range> = [
  [5, [SECOND_MS, 25 * SECOND_MS]],
  [3, [25 * SECOND_MS, 3 * MINUTE_MS]],
  [1, [3 * MINUTE_MS, HOUR_MS]],
  [1, [HOUR_MS, DAY_MS]],
];
const PORTAL_PAGE: Reply = { status: 200, headers: {}, bytes: Buffer.from('<h1>Top up your data</h1>') };

/** One phone's or buyer's way to the server. What has been sent travels on, whatever becomes of its sender. */
export class Link {
  hasSignal = true;
  readonly dice: Dice;
  /** By address, as a careless proxy would keep them. */
  private readonly oldReplies = new Map<string, Reply>();

  constructor(
    readonly world: World,
    readonly name: string,
  ) {
    this.dice = world.dice.fork(`link of ${name}`);
  }

  latencyMs(): number {
    return this.dice.int(50, 900);
  }

  /** Usually none. */
  drawFault<Name extends CountedEvent>(faults: readonly Name[], rate = this.world.faultRate): Name | null {
    if (!this.dice.chance(rate)) return null;
    const fault = this.dice.pick(faults);
    this.world.journal.count(fault, this.name);
    return fault;
  }

  readonly exchange: NodeHttp['exchange'] = (request, { body }) => {
    let cancel = (): void => {};
    const response = new Promise<Reply>((resolve, reject) => {
      cancel = () => reject(new Error('The connection broke'));
      if (this.hasSignal) this.carry(request, body, resolve, cancel);
      else this.world.timeline.after(this.latencyMs(), cancel);
    });
    return { response, cancel };
  };

  private faultFor({ url, headers }: HttpRequest, body: Uint8Array | undefined): Fault | null {
    const { referee, timeline } = this.world;
    if (body && 'tus-resumable' in headers) return this.drawFault(FAULTS.upload);
    if (!commandAt(url)) return this.drawFault(this.oldReplies.has(url) ? FAULTS.read : ANY_REQUEST);
    // Held for longer, a command would be overtaken by its own retry.
    const isLastMinute = (referee.ledger?.closesAtMs() ?? Infinity) - timeline.nowMs < 30 * SECOND_MS;
    return (isLastMinute && this.drawFault(FAULTS.lastMinute, 0.4)) || this.drawFault(FAULTS.command);
  }

  private carry(
    request: HttpRequest,
    body: Uint8Array | undefined,
    answer: (reply: Reply) => void,
    reset: () => void,
  ): void {
    const { dice } = this;
    const { timeline, host, referee } = this.world;
    const fault = this.faultFor(request, body);
    // Half of all losses are silent, and only the sender's patience ends them.
    const lose = (): void => void (dice.chance(0.5) && timeline.after(this.latencyMs(), reset));
    const bringBack = (reply: Reply): void =>
      void timeline.after(fault === 'reply delayed' ? dice.within(DELAYS_MS) : this.latencyMs(), () =>
        answer(reply),
      );

    if (fault === 'request dropped') return lose();
    if (fault === 'captive portal') return bringBack(PORTAL_PAGE);
    if (fault === 'old reply repeated') return bringBack(this.oldReplies.get(request.url) as Reply);
    if (fault === 'request duplicated later') {
      timeline.after(
        dice.within(DELAYS_MS),
        () => host.running && referee.deliver(this.name, request, body, 1),
      );
    }

    timeline.after(this.outwardMs(fault), async () => {
      if (!host.running) return reset();
      const arrived = fault === 'upload cut' ? body?.subarray(0, dice.int(0, body.length - 1)) : body;
      const copies = fault === 'request raced by its twin' ? 2 : 1;
      const reply = dice.pick(await referee.deliver(this.name, request, arrived, copies));
      if (request.method === 'GET' && reply.status === 200) this.oldReplies.set(request.url, reply);
      if (fault === 'reply dropped' || fault === 'upload cut' || !this.hasSignal) lose();
      else bringBack(reply);
      // The retry then meets a server that knows of the first try only from its database.
      if (fault === 'reply dropped' && commandAt(request.url) && dice.chance(0.08))
        await restartServer(this.world);
    });
  }

  private outwardMs(fault: Fault | null): number {
    const { referee, timeline } = this.world;
    if (fault === 'request delayed') return this.dice.within(DELAYS_MS);
    const closesAtMs = fault === 'request held until the deadline' && referee.ledger?.closesAtMs();
    // The last millisecond that counts, or the first that does not.
    return closesAtMs ? closesAtMs - timeline.nowMs - this.dice.int(0, 1) : this.latencyMs();
  }
}
