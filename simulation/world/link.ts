import type { HttpRequest } from '@crop-pool/client';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import { replyOf, type Range, type SeededRandom, type Transport, type Weighted } from '../../dev/kit';
import type { NodeHttp } from '../../dev/node/http';
import { commandAt, sessionOf } from '../checks/commands';
import type { CountedEvent } from '../base/event-log';
import type { RawReply } from '../base/server';
import { restartServer } from './outages';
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
const PORTAL_PAGE: RawReply = { status: 200, headers: {}, bytes: Buffer.from('<h1>Top up your data</h1>') };

/** Farmers who share a phone read the same addresses, and even a careless cache tells their answers apart. */
const cacheKey = (request: HttpRequest): string => `${sessionOf(request)?.farmerId} ${request.url}`;

/** One phone's or buyer's connection to the server. A request still arrives if its sender is killed. */
export class Link {
  /** How many causes keep the signal away just now. */
  outageCount = 0;
  /** While true, there is a signal and no fault. */
  isSound = false;
  readonly random: SeededRandom;
  /** By `cacheKey`, as a careless cache would keep them. */
  private readonly oldReplies = new Map<string, RawReply>();

  constructor(
    readonly world: World,
    readonly name: string,
    private readonly onSend?: (request: HttpRequest, body: Uint8Array | undefined) => void,
  ) {
    this.random = world.random.fork(`link of ${name}`);
  }

  get hasSignal(): boolean {
    return this.isSound || this.outageCount === 0;
  }

  latencyMs(): number {
    return this.random.int(50, 900);
  }

  /** Null when this message meets no fault. */
  drawFault<Name extends CountedEvent>(
    faults: readonly Name[],
    rate = this.world.plan.faultRate,
  ): Name | null {
    if (this.isSound || !this.random.chance(rate)) return null;
    const fault = this.random.pick(faults);
    this.world.log.count(fault, this.name);
    return fault;
  }

  readonly exchange: NodeHttp['exchange'] = (request, { body }) => {
    this.onSend?.(request, body);
    let cancel = (): void => {};
    const response = new Promise<RawReply>((resolve, reject) => {
      cancel = () => reject(new Error('The connection broke'));
      if (this.hasSignal) this.carry(request, body, resolve, cancel);
      else this.world.timeline.after(this.latencyMs(), cancel);
    });
    return { response, cancel };
  };

  /** The same link for an `Actor`. */
  readonly transport: Transport = async (url, { method, headers, body }) => {
    const request = { method, url, headers } as HttpRequest;
    const reply = await this.exchange(request, { body: Buffer.from(String(body ?? '')) }).response;
    return replyOf(reply.status, reply.headers, reply.bytes);
  };

  private faultFor(request: HttpRequest, body: Uint8Array | undefined): Fault | null {
    const { url, headers } = request;
    const { checker, timeline } = this.world;
    if (body && 'tus-resumable' in headers) return this.drawFault(FAULTS.upload);
    if (!commandAt(url))
      return this.drawFault(this.oldReplies.has(cacheKey(request)) ? FAULTS.read : ANY_REQUEST);
    // Held for longer, a command would be overtaken by its own retry.
    const leftMs = (checker.model?.closesAtMs() ?? Infinity) - timeline.nowMs;
    const isLastMinute = leftMs > 0 && leftMs < 30 * SECOND_MS;
    return (isLastMinute && this.drawFault(FAULTS.lastMinute, 0.4)) || this.drawFault(FAULTS.command);
  }

  private carry(
    request: HttpRequest,
    body: Uint8Array | undefined,
    answer: (reply: RawReply) => void,
    reset: () => void,
  ): void {
    const { random } = this;
    const { timeline, server, checker } = this.world;
    const fault = this.faultFor(request, body);
    // Half of all losses are silent, and only the sender's timeout ends them.
    const lose = (): void => void (random.chance(0.5) && timeline.after(this.latencyMs(), reset));
    const bringBack = (reply: RawReply): void =>
      void timeline.after(fault === 'reply delayed' ? random.within(DELAYS_MS) : this.latencyMs(), () =>
        answer(reply),
      );

    if (fault === 'request dropped') return lose();
    if (fault === 'captive portal') return bringBack(PORTAL_PAGE);
    if (fault === 'old reply repeated') return bringBack(this.oldReplies.get(cacheKey(request)) as RawReply);
    if (fault === 'request duplicated later') {
      timeline.after(
        random.within(DELAYS_MS),
        () => server.running && checker.deliver(this.name, request, body, 1),
      );
    }

    timeline.after(this.outwardMs(fault), async () => {
      if (!server.running) return reset();
      const arrived = fault === 'upload cut' ? body?.subarray(0, random.int(0, body.length - 1)) : body;
      const copies = fault === 'request raced by its twin' ? 2 : 1;
      const reply = random.pick(await checker.deliver(this.name, request, arrived, copies));
      if (request.method === 'GET' && reply.status === 200) this.oldReplies.set(cacheKey(request), reply);
      if (fault === 'reply dropped' || fault === 'upload cut' || !this.hasSignal) lose();
      else bringBack(reply);
      // The retry then meets a server that knows of the first try only from its database.
      if (fault === 'reply dropped' && commandAt(request.url) && random.chance(0.08))
        await restartServer(this.world);
    });
  }

  private outwardMs(fault: Fault | null): number {
    const { checker, timeline } = this.world;
    if (fault === 'request delayed') return this.random.within(DELAYS_MS);
    const closesAtMs = fault === 'request held until the deadline' && checker.model?.closesAtMs();
    // The last millisecond that counts, or the first that does not.
    return closesAtMs ? closesAtMs - timeline.nowMs - this.random.int(0, 1) : this.latencyMs();
  }
}
