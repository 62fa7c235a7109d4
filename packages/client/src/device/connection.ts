// Decides when each farmer's pools are refreshed. The current farmer has the socket and the polling. The others
// send their work just as soon, but read only when they must, since every read spends the same prepaid data.
import { MINUTE_MS, SECOND_MS, type PoolView } from '@crop-pool/core';
import type { Unsubscribe } from '../api/ports';
import type { Session, SharedConnection } from '../farmer/session';
import { Link } from '../foundation/net/link';
import { LiveSocket } from '../foundation/net/live-socket';
import { ServerTime } from '../foundation/net/server-time';
import { Uplink } from '../foundation/net/uplink';
import type { RunMethod } from '../foundation/runtime/job';
import type { Lifetime } from '../foundation/runtime/lifetime';
import type { Records } from '../foundation/storage/records';
import { mayStillChange } from '../selectors/pool';
import { dueForList } from './due-for-list';

const POLL_MS = 30 * SECOND_MS;
/** A socket tells nothing of a pool joined on another phone, or of an event lost in a crash. */
const POLL_BESIDE_SOCKET_MS = 5 * MINUTE_MS;
/** How old a running pool may get for a farmer who is not the current one. */
const OTHERS_MAX_AGE_MS = 15 * MINUTE_MS;

interface Sessions {
  all(): Session[];
  current(): Session | undefined;
}

function scheduleOf({ stage, deadlinesMs, graceEndsAtMs }: PoolView): string {
  return JSON.stringify([stage, deadlinesMs, graceEndsAtMs]);
}

function isUnawareOfRestore({ vault, deletion }: Session, restoredAtMs: number): boolean {
  return deletion.status === 'not_deleted' && (vault.record.restoredAtMs ?? 0) < restoredAtMs;
}

/** The device's way to the server: its link, its socket and the server's clock. */
export class Connection implements SharedConnection {
  readonly time: ServerTime;
  readonly link: Link;
  readonly uplink = new Uplink();
  private readonly socket: LiveSocket;
  private cancelPoll: Unsubscribe | undefined;

  constructor(
    private readonly lifetime: Lifetime,
    private readonly records: Records,
    private readonly sessions: Sessions,
  ) {
    this.time = new ServerTime(lifetime, records);
    this.link = new Link({
      changed: () => sessions.all().forEach((session) => session.publish()),
      needsProbe: () => sessions.current()?.lister.job.runIfAllowed(),
      socketChanged: (isBack) => {
        this.schedulePoll();
        if (isBack) this.retryAll('runIfAllowed');
      },
    });
    this.socket = new LiveSocket(lifetime, sessions.current, (status) => this.link.setSocket(status));
    lifetime.watch(lifetime.ports.online, (isOnline) => {
      if (isOnline) for (const { transport } of sessions.all()) transport.cancelAll();
      else this.link.setReachable(false);
      this.reconnect({ catchUp: isOnline });
    });
    lifetime.watch(lifetime.ports.foreground, (isInFront) => this.reconnect({ catchUp: isInFront }));
  }

  /** Call at launch, and when the network, the foreground or the current farmer changes. */
  reconnect({ catchUp }: { catchUp: boolean }): void {
    this.socket.reopen();
    this.schedulePoll();
    for (const { cache } of this.sessions.all()) cache.flush();
    if (!catchUp) return;
    this.listWhereDue('runNow');
    this.retryAll('runNow');
  }

  async sync(): Promise<void> {
    const hasWork = ({ outbox }: Session): boolean =>
      outbox.actions.some(({ status }) => status !== 'refused');
    const wanted = new Set([...this.sessionsToList(0), ...this.sessions.all().filter(hasWork)]);
    this.retryAll('runNow');
    await Promise.all([...wanted].map((session) => session.sync()));
    // One farmer's action can open a stage in which another has something to send.
    await this.lifetime.whenIdle();
  }

  answered(serverMs: number, roundTripMs: number): void {
    this.time.adjust(serverMs, roundTripMs);
    this.link.setReachable(true);
  }

  unanswered(): void {
    this.link.setReachable(false);
  }

  seatsOnThisPhone(poolId: string): number[] {
    return this.sessions.all().flatMap(({ cache }) => cache.view(poolId)?.mySeat ?? []);
  }

  afterRead(session: Session, view: PoolView): void {
    if (session === this.sessions.current() && mayStillChange(view, this.time.nowMs()))
      this.socket.subscribe(view.id);
    // A new stage or deadline may call for a reveal or new reminders. Each farmer still reads their own view.
    for (const { cache, reader } of this.sessions.all()) {
      const held = cache.view(view.id);
      if (held && scheduleOf(held) !== scheduleOf(view))
        reader.onEvent(view.id, 'stage-changed', view.version);
    }
  }

  /** The server answers, so waits that a broken link caused can end. */
  afterList(session: Session): void {
    // Only now, since between answers the time rests on the phone's date.
    for (const each of this.sessions.all()) each.dropExpired(this.time.nowMs());
    if (session !== this.sessions.current()) return session.retry('runIfAllowed');
    this.retryAll('runIfAllowed');
    this.socket.reconnectIfAllowed();
  }

  /** The other farmers, locked or not, hear of it at their own next request. */
  afterRestore(restoredAtMs: number): void {
    for (const session of this.sessions.all())
      if (isUnawareOfRestore(session, restoredAtMs)) session.lister.job.runNow();
  }

  private retryAll(run: RunMethod): void {
    this.records.retryUnsaved();
    for (const session of this.sessions.all()) session.retry(run);
  }

  private sessionsToList(maxAgeMs: number): Set<Session> {
    const all = this.sessions.all();
    const restoredAtMs = Math.max(...all.map(({ vault }) => vault.record.restoredAtMs ?? 0));
    const always = all.filter(
      (session) =>
        session === this.sessions.current() ||
        !session.lister.poolsKnown ||
        isUnawareOfRestore(session, restoredAtMs),
    );
    return new Set([...always, ...dueForList([...always, ...all], this.time.nowMs(), maxAgeMs)]);
  }

  private listWhereDue(run: RunMethod): void {
    for (const session of this.sessionsToList(OTHERS_MAX_AGE_MS)) session.lister.job[run]();
  }

  private schedulePoll(): void {
    this.cancelPoll?.();
    if (!this.lifetime.ports.foreground.get()) return;
    const delayMs = this.link.socket === 'live' ? POLL_BESIDE_SOCKET_MS : POLL_MS;
    this.cancelPoll = this.lifetime.after(delayMs, () => {
      this.listWhereDue('runIfAllowed');
      this.schedulePoll();
    });
  }
}
