import type { HttpRequest } from '@crop-pool/client';
import { isBefore, isOpenStage, poolUpdate, type PoolView, type Stage } from '@crop-pool/core';
import type { SeededRandom } from '../../dev/kit';
import type { SimulatedServer, RawReply } from '../base/server';
import { Breach } from './breach';
import { senderOf, type Sender } from './commands';

/** Each costs a second read. */
const SAMPLED_SHARE = 0.1;

export function requireForward(where: string, before: Stage | undefined, now: Stage): void {
  if (!before || before === now || (isOpenStage(before) && isBefore(before, now))) return;
  throw new Breach('time', `${where} went from ${before} to ${now}`);
}

/** Whole views read straight from the server, to compare with those that phones piece together from changes. */
export class ServerViews {
  private readonly senders = new Map<string, Sender>();
  private readonly samples = new Map<string, PoolView>();

  constructor(
    private readonly server: SimulatedServer,
    private readonly random: SeededRandom,
  ) {}

  /** Call before anything else reaches the server, so that a sample is of the same moment as the reply. */
  async notice(request: HttpRequest, { status }: RawReply): Promise<void> {
    const sender = request.method === 'GET' && status === 200 && senderOf(request);
    if (!sender) return;
    const { farmerId } = sender;
    this.senders.set(farmerId, sender);
    const [path = '', since] = request.url.split('?since=');
    const view = since && this.random.chance(SAMPLED_SHARE) && (await this.read(farmerId, path));
    if (view) this.samples.set(`${farmerId} ${view.version}`, view);
  }

  sample(farmerId: string, version: number): PoolView | undefined {
    return this.samples.get(`${farmerId} ${version}`);
  }

  /** Null if the server shows this farmer no such pool. */
  async read(farmerId: string, path: string): Promise<PoolView | null> {
    const sender = this.senders.get(farmerId);
    // The phone's own token may have expired since its last read.
    const authorization = `Bearer ${sender && this.server.running?.services.tokens.issue(sender)}`;
    const reply = await this.server.send({ method: 'GET', url: path, headers: { authorization } });
    if (reply.status !== 200) return null;
    const { base, ...rows } = poolUpdate.parse(JSON.parse(reply.bytes.toString()));
    return base && { ...base, ...rows };
  }
}
