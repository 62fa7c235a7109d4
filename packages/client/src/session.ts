import { isOpenStage } from '@crop-pool/core';
import type { Vault } from './identity/vault';
import { Live, type SocketStatus } from './net/live';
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
  private socket: SocketStatus = 'connecting';
  private isReachable = true;
  private isKnown = true;
  private mayBeOffline = false;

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
        this.setReachable(true);
      },
      unanswered: () => this.setReachable(false),
    });
    const channel = (this.channel = new SignedChannel(this.transport, records, vault, (isKnown) => {
      if (!isKnown && vault.record.erasing) return host.erased();
      this.isKnown = isKnown;
      this.publish();
    }));
    this.reader = new PoolReader(scope, channel, cache, outbox, (poolId) => this.afterRead(poolId));
    this.lister = new PoolLister(scope, channel, records, cache, this.reader, () => this.afterList());
    this.sender = new Sender(scope, channel, outbox, cache, (poolId) => this.reader.job(poolId).nudge());
    this.openings = new Openings(scope, vault, outbox, cache, {
      progress: () => this.publish(),
      found: (poolId) => this.sender.nudge(poolId),
    });
    this.photos = new PhotoStore(scope, channel, records, host.state);
    this.writer = new Writer(this);
    this.live = new Live(scope, channel, () => [...cache.pools.keys()].filter((id) => this.isRunning(id)), {
      status: (status) => this.setSocket(status),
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
      else this.setReachable(false);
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

  private wake(tryEverything: boolean): void {
    this.live.reopen();
    this.poll();
    this.cache.flush();
    if (!tryEverything) return;
    this.lister.job.force();
    this.retry('force');
  }

  private retry(how: 'nudge' | 'force'): void {
    this.records.retry();
    this.sender.all(how);
    this.reader.retry(how);
    this.photos.prefetch[how]();
  }

  private poll(): void {
    const periodMs = this.socket === 'live' ? POLL_BESIDE_SOCKET_MS : POLL_MS;
    this.lister.pollEvery(this.scope.ports.foreground.get() ? periodMs : null);
  }

  private setReachable(isReachable: boolean): void {
    if (isReachable === this.isReachable) return;
    this.isReachable = isReachable;
    this.publish();
  }

  private setSocket(status: SocketStatus): void {
    const before = this.socket;
    // After two failures in a row, find out whether it is the socket or the whole link.
    if (status === 'down' && before === 'down' && this.mayBeOffline) this.lister.job.nudge();
    this.mayBeOffline = status === 'down' && before === 'live';
    if (status === before) return;
    this.socket = status;
    this.poll();
    if (status === 'live') this.isReachable = true;
    if (status === 'live' && before === 'down') this.retry('nudge');
    this.publish();
  }

  private isRunning(poolId: string): boolean {
    const view = this.cache.view(poolId);
    return !!view && isOpenStage(view.stage);
  }

  private afterRead(poolId: string): void {
    this.openings.review(poolId);
    this.sender.nudge(poolId);
    this.lister.review();
    if (this.isRunning(poolId)) this.live.subscribe(poolId);
    this.publish();
  }

  /** The server answers, so nothing need sit out a wait that a dead link caused. */
  private afterList(): void {
    this.retry('nudge');
    this.live.hurry();
    this.publish();
  }

  private link(): FarmerState['link'] {
    if (!this.isKnown) return 'erased';
    if (this.socket !== 'live' && !this.isReachable) return 'offline';
    return this.socket === 'down' ? 'polling' : this.socket;
  }

  private publish(): void {
    if (this.scope.ended) return;
    const { profile, pools } = this.host.state();
    const { farmerId, alias } = this.vault.record;
    this.host.show({
      profile: reuse(profile, { farmerId, alias }),
      link: this.link(),
      poolsKnown: this.lister.poolsKnown,
      pools: poolStates(this, pools),
      outbox: this.outbox.actions,
    });
    this.photos.review();
  }
}
