import { isOpenStage } from '@crop-pool/core';
import type { Vault } from './identity/vault';
import { command } from './net/command';
import { Link } from './net/link';
import { Live } from './net/live';
import { ServerTime } from './net/server-time';
import { SignedChannel } from './net/sign-in';
import { Transport } from './net/transport';
import { Outbox } from './outbox/outbox';
import { Sender } from './outbox/sender';
import { Writer } from './outbox/writer';
import { PhotoStore } from './photos/photo-store';
import { PoolCache } from './pools/cache';
import { POLL_BESIDE_SOCKET_MS, POLL_MS, PoolLister } from './pools/lister';
import { Openings } from './pools/openings';
import { poolStates, reuse } from './pools/pool-states';
import { PoolReader } from './pools/reader';
import type { FarmerPorts } from './ports';
import { Scope } from './runtime/scope';
import { newUuid } from './runtime/uuid';
import type { FarmerState } from './state';
import type { Records } from './storage/records';

export interface SessionHost {
  state(): FarmerState;
  show(changes: Partial<FarmerState>): void;
  /** The deletion that this phone asked for has happened. */
  erased(): void;
}

/** One identity at work. It builds the parts, and tells each when another has news for it. */
export class Session {
  readonly scope: Scope;
  readonly time: ServerTime;
  readonly channel: SignedChannel;
  readonly outbox: Outbox;
  readonly cache: PoolCache;
  readonly sender: Sender;
  readonly openings: Openings;
  readonly photos: PhotoStore;
  readonly writer: Writer;
  private readonly transport: Transport;
  private readonly reader: PoolReader;
  private readonly lister: PoolLister;
  private readonly live: Live;
  private readonly link = new Link({
    changed: () => this.publish(),
    inDoubt: () => this.lister.job.nudge(),
    socketChanged: (isBack) => {
      this.poll();
      if (isBack) this.retry('nudge');
    },
  });
  private isErasing = false;

  /** Throws, having written nothing, when stored work cannot be read. */
  constructor(
    ports: FarmerPorts,
    readonly records: Records,
    readonly vault: Vault,
    private readonly host: SessionHost,
  ) {
    const outbox = (this.outbox = new Outbox(
      records,
      () => ({ requestId: newUuid(ports), queuedAtMs: this.time.nowMs() }),
      () => this.publish(),
    ));
    const scope = (this.scope = new Scope(ports));
    const cache = (this.cache = new PoolCache(scope, records));
    this.time = new ServerTime(scope, records);
    this.transport = new Transport(scope, {
      answered: (serverMs, roundTripMs) => {
        this.time.hear(serverMs, roundTripMs);
        this.link.setReachable(true);
      },
      unanswered: () => this.link.setReachable(false),
    });
    const channel = (this.channel = new SignedChannel(this.transport, records, vault, (isKnown) =>
      this.afterSignIn(isKnown),
    ));
    this.reader = new PoolReader(scope, channel, cache, outbox, (poolId, isMember) =>
      this.afterRead(poolId, isMember),
    );
    this.lister = new PoolLister(scope, channel, records, cache, this.reader, () => this.afterList());
    this.sender = new Sender(scope, channel, outbox, cache, (poolId) => this.reader.job(poolId).nudge());
    this.openings = new Openings(scope, vault, outbox, cache, {
      progress: () => this.publish(),
      found: (poolId) => this.sender.nudge(poolId),
    });
    this.photos = new PhotoStore(scope, channel, records, host.state);
    this.writer = new Writer(this);
    this.live = new Live(scope, channel, () => [...cache.pools.keys()].filter((id) => this.isRunning(id)), {
      status: (status) => this.link.setSocket(status),
      pool: (poolId, type, version) => {
        if (type === 'subscribed') this.reader.compare(poolId, version, this.time.nowMs());
        else this.reader.hear(poolId, type, version);
      },
      quiet: (poolIds) => {
        for (const id of poolIds) if (!this.reader.isBehind(id)) cache.confirm(id, this.time.nowMs());
        this.publish();
      },
    });
  }

  start(): void {
    const { scope } = this;
    for (const poolId of this.cache.pools.keys()) this.openings.review(poolId);
    scope.watch(scope.ports.online, (isOnline) => {
      if (isOnline) this.transport.cutAll();
      else this.link.setReachable(false);
      this.wake(isOnline);
    });
    scope.watch(scope.ports.foreground, (isInFront) => this.wake(isInFront));
    this.wake(true);
    this.publish();
  }

  async sync(): Promise<void> {
    this.lister.job.force();
    this.retry('force');
    await this.scope.idle();
    this.cache.flush();
  }

  /** Marks the vault first, so that a deletion whose answer is lost is still finished. */
  async erase(): Promise<void> {
    this.vault.note({ erasing: true });
    this.isErasing = true;
    const request = { kind: 'erase', requestId: newUuid(this.scope.ports), input: {} } as const;
    await command(this.channel, request).finally(() => (this.isErasing = false));
  }

  private wake(tryEverything: boolean): void {
    this.live.reopen();
    this.poll();
    this.cache.flush();
    if (tryEverything) void this.sync();
  }

  private retry(how: 'nudge' | 'force'): void {
    this.records.retry();
    this.sender.all(how);
    this.reader.retry(how);
    this.photos.prefetch[how]();
  }

  private poll(): void {
    const periodMs = this.link.socket === 'live' ? POLL_BESIDE_SOCKET_MS : POLL_MS;
    this.lister.pollEvery(this.scope.ports.foreground.get() ? periodMs : null);
  }

  private isRunning(poolId: string): boolean {
    const view = this.cache.view(poolId);
    return !!view && isOpenStage(view.stage);
  }

  private afterSignIn(isKnown: boolean): void {
    const { erasing } = this.vault.record;
    if (erasing && !isKnown) return this.host.erased();
    // A new token follows the end of the old one, so a deletion that is still on its way can no longer land.
    if (erasing && !this.isErasing) this.vault.note({ erasing: false });
    this.link.setKnown(isKnown);
  }

  private afterRead(poolId: string, isMember: boolean): void {
    this.openings.review(poolId);
    this.sender.nudge(poolId);
    this.lister.review();
    // A subscription that is refused leads to another read.
    if (isMember && this.isRunning(poolId)) this.live.subscribe(poolId);
    this.publish();
  }

  /** The server answers, so nothing need sit out a wait that a dead link caused. */
  private afterList(): void {
    this.retry('nudge');
    this.live.hurry();
    this.publish();
  }

  private publish(): void {
    if (this.scope.ended) return;
    const { profile, pools } = this.host.state();
    const { farmerId, alias } = this.vault.record;
    this.host.show({
      profile: reuse(profile, { farmerId, alias }),
      link: this.link.status,
      poolsKnown: this.lister.poolsKnown,
      pools: poolStates(this, pools),
      outbox: this.outbox.actions,
    });
    this.photos.review();
  }
}
