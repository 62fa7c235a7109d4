import type { HttpRequest } from '@crop-pool/client';
import { payoutSheet, poolUpdate, type PoolView } from '@crop-pool/core';
import type { SeededRandom } from '../../dev/kit';
import type { SimulatedServer, RawReply } from '../base/server';
import type { Member } from '../model/facts';
import { amountsToPay } from '../model/money';
import type { PoolModel } from '../model/pool-model';
import { openProposals } from '../model/proposals';
import { isAgreed } from '../model/weights';
import { requireSame } from './breach';
import { sessionOf, type Session } from './commands';

/** Each costs a second read. */
const SAMPLED_SHARE = 0.1;

/** Checks what a farmer is shown of the stage, the proposals and everyone's money. The view must be current. */
export function checkShown(where: string, view: PoolView, model: PoolModel, me: Member): void {
  const position = ({
    round,
    stage,
    cancelReason,
  }: Pick<PoolView, 'round' | 'stage' | 'cancelReason'>): string => `${round} ${stage} ${cancelReason}`;
  requireSame('ending', position(view), position(model.facts), `${where}, the pool`);

  const proposals = (model.heads().includes(me) ? openProposals(model) : []).map(({ proposal, backers }) => ({
    proposal,
    heads: backers.length,
    mine: backers.includes(me),
  }));
  requireSame('once', new Set(view.proposals), new Set(proposals), `${where}, proposals`);

  const rows = (me.status === 'revealed' ? amountsToPay(model) : []).map((row) => {
    const member = model.memberAt(row.seat) as Member;
    const heldBack = model.facts.stage === 'delivery' && !isAgreed(member);
    return { ...row, heldBack, receivedMinor: member.receivedMinor };
  });
  const shown = (payoutSheet(view)?.rows ?? []).map(({ seat, toPayMinor, heldBack, receivedMinor }) => ({
    seat,
    toPayMinor,
    heldBack,
    receivedMinor: receivedMinor?.toString() ?? null,
  }));
  requireSame('money', shown, rows, `${where}, the payout sheet's rows`);
}

/** Proposals lapse 30 days after a pool ends, with no new version. A phone keeps them, and stops showing them. */
export function requireSameView(
  held: PoolView | null,
  served: PoolView | null,
  model: PoolModel | null,
  what: string,
): void {
  const haveLapsed = held && served && model && model.nowMs >= model.decisionsCloseAtMs;
  requireSame('ending', haveLapsed ? { ...held, proposals: served.proposals } : held, served, what);
}

/** Whole views read straight from the server, to compare with the model and with those that phones piece together. */
export class ServerViews {
  private readonly sessions = new Map<string, Session>();
  private readonly samples = new Map<string, PoolView>();

  constructor(
    private readonly server: SimulatedServer,
    private readonly random: SeededRandom,
  ) {}

  /** Call before anything else reaches the server, so that a sample is of the same moment as the reply. */
  async notice(request: HttpRequest, { status }: RawReply, model: PoolModel | null): Promise<void> {
    const session = request.method === 'GET' && status === 200 && sessionOf(request);
    if (!session) return;
    const { farmerId } = session;
    this.sessions.set(farmerId, session);
    const [path = '', since] = request.url.split('?since=');
    const view = since && this.random.chance(SAMPLED_SHARE) && (await this.read(farmerId, path));
    const me = model?.member(farmerId);
    if (!view || !model || !me) return;
    this.samples.set(`${farmerId} ${view.version}`, view);
    checkShown(`in the server's view for seat ${me.seat}`, view, model, me);
  }

  sample(farmerId: string, version: number): PoolView | undefined {
    return this.samples.get(`${farmerId} ${version}`);
  }

  /** Null if the server shows this farmer no such pool. */
  async read(farmerId: string, path: string): Promise<PoolView | null> {
    const session = this.sessions.get(farmerId);
    // The phone's own token may have expired since its last read.
    const authorization = `Bearer ${session && this.server.running?.services.tokens.issue(session)}`;
    const reply = await this.server.send({ method: 'GET', url: path, headers: { authorization } });
    if (reply.status !== 200) return null;
    const { base, ...rows } = poolUpdate.parse(JSON.parse(reply.bytes.toString()));
    return base && { ...base, ...rows };
  }
}
