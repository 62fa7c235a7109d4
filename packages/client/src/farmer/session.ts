import type { PoolView } from '@crop-pool/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FarmerState } from '../api/state';
import type { Link } from '../foundation/net/link';
import type { Subscriber } from '../foundation/net/live-socket';
import type { ServerTime } from '../foundation/net/server-time';
import { Transport, type TransportListener } from '../foundation/net/transport';
import type { RunMethod } from '../foundation/runtime/job';
import type { Lifetime } from '../foundation/runtime/lifetime';
import type { Records } from '../foundation/storage/records';
import { SignedChannel } from './identity/sign-in';
import type { Vault } from './identity/vault';
import { Outbox } from './outbox/outbox';
import { Sender } from './outbox/sender';
import { PhotoStore } from './photos/photo-store';
import { Uploader } from './photos/uploader';
import { PoolCache } from './pools/cache';
import { PoolLister } from './pools/lister';
import { PoolReader } from './pools/reader';
import { farmerState } from './state';
import { Blocks } from './subjects/blocks';
import { Deletion } from './subjects/deletion';
import { DraftPhotos } from './subjects/entries/draft-photos';
import { OpeningCopies } from './subjects/entries/opening-copies';
import { Openings } from './subjects/entries/openings';
import { revealSendRule } from './subjects/entries/reveal';
import { withdrawalSendRule } from './subjects/entries/seal';
import { entriesWithPhoto, photoSendRules } from './subjects/entries/send-photo';
import type { FarmerParts } from './subjects/parts';
import { queuePushSettings, type PushSettings } from './subjects/push';
import { beginResending, dropExpiredActions, resendingSendRules } from './subjects/resending/resending';
import { isHeldByRestore, queueCaughtUp, queueDueResends } from './subjects/resending/timing';
import { ViewsBeforeRestore } from './subjects/resending/views-before';
import { sendOnStoredRefusals, weightSendRules } from './subjects/weights';

/** What the farmers on a device share. */
export interface SharedConnection extends TransportListener {
  time: ServerTime;
  link: Link;
  seatsOnThisPhone(poolId: string): number[];
  afterRead(session: Session, view: PoolView): void;
  afterList(session: Session): void;
  afterRestore(restoredAtMs: number): void;
}

/** One farmer's running parts, locked or not. It builds them and passes events between them. */
export class Session implements FarmerParts, Subscriber {
  readonly store: StoreApi<FarmerState>;
  readonly transport: Transport;
  readonly channel: SignedChannel;
  readonly cache: PoolCache;
  readonly outbox: Outbox;
  readonly photos: PhotoStore;
  readonly draftPhotos: DraftPhotos;
  readonly uploader: Uploader;
  readonly reader: PoolReader;
  readonly lister: PoolLister;
  readonly openings: Openings;
  readonly blocks: Blocks;
  readonly viewsBefore: ViewsBeforeRestore;
  readonly deletion = new Deletion(this);
  readonly sender: Sender;
  private readonly openingCopies: OpeningCopies;

  constructor(
    readonly lifetime: Lifetime,
    readonly records: Records,
    readonly vault: Vault,
    readonly connection: SharedConnection,
    onDeletedHere: () => void,
  ) {
    this.transport = new Transport(lifetime, connection);
    this.channel = new SignedChannel(this.transport, records, vault, {
      answered: (isKnown) => {
        this.deletion.afterSignIn(isKnown);
        if (this.deletion.status === 'deleted_here') onDeletedHere();
        else this.publish();
      },
      restored: (atMs) => this.afterRestore(atMs),
    });
    this.cache = new PoolCache(this);
    this.outbox = new Outbox(
      this,
      (poolId) => this.cache.view(poolId),
      (poolId) => this.sender.sendIfAllowed(poolId),
    );
    this.draftPhotos = new DraftPhotos(this);
    this.photos = new PhotoStore(this, () => [...entriesWithPhoto(this), ...this.draftPhotos.photoIds()]);
    this.uploader = new Uploader(this, connection.uplink);
    this.reader = new PoolReader(
      this,
      this.cache,
      this.outbox,
      (poolId, view) => this.afterRead(poolId, view),
      (action) => this.sender.isHeld(action),
    );
    this.lister = new PoolLister(this, this.cache, this.reader, () => connection.afterList(this));
    this.blocks = new Blocks(this);
    this.viewsBefore = new ViewsBeforeRestore(this);
    const sendRules = {
      block: this.blocks.sendRule,
      unblock: this.blocks.sendRule,
      ...photoSendRules(this),
      withdrawEntry: withdrawalSendRule(this),
      reveal: revealSendRule(this),
      ...weightSendRules(this),
      ...resendingSendRules(this),
    };
    this.sender = new Sender(
      this,
      this.outbox,
      sendRules,
      (action) => isHeldByRestore(this, action),
      (poolId) => this.reader.job(poolId).runIfAllowed(),
    );
    this.openingCopies = new OpeningCopies(this, (poolId) => connection.seatsOnThisPhone(poolId));
    this.openings = new Openings(this, this.openingCopies);
    this.store = createStore(() => farmerState(this));
  }

  serverNowMs(): number {
    return this.connection.time.nowMs();
  }

  start(): void {
    sendOnStoredRefusals(this);
    for (const poolId of this.cache.pools.keys()) this.openings.followView(poolId);
    this.publish();
  }

  async sync(): Promise<void> {
    this.lister.job.runNow();
    this.retry('runNow');
    await this.lifetime.whenIdle();
    this.cache.flush();
  }

  /** Takes up all unfinished work. With none, it sends no request. */
  retry(run: RunMethod): void {
    this.records.retryUnsaved();
    this.sender.retry(run);
    this.reader.retry(run);
    this.openingCopies.retry(run);
    this.photos.prefetch[run]();
  }

  /** Drops what was kept in case of a restore, for pools that can no longer change. */
  dropExpired(nowMs: number): void {
    this.viewsBefore.dropExpired(nowMs);
    dropExpiredActions(this, nowMs);
  }

  setPush(push: PushSettings): void {
    queuePushSettings(this, push);
    this.sender.sendIfAllowed(null);
  }

  followedPoolIds(): string[] {
    return this.cache.changeableViews().map(({ id }) => id);
  }

  onPoolMessage(poolId: string, type: string, version: number | undefined): void {
    if (type !== 'subscribed') return this.reader.onEvent(poolId, type, version);
    this.reader.compareVersion(poolId, version, this.serverNowMs());
    this.publish();
  }

  onHeartbeat(poolIds: Iterable<string>): void {
    const nowMs = this.serverNowMs();
    for (const poolId of poolIds) if (!this.reader.isBehind(poolId)) this.cache.markCurrent(poolId, nowMs);
    this.publish();
  }

  /** Brings the store up to date with the parts. */
  publish(): void {
    if (this.lifetime.ended) return;
    this.store.setState((before) => farmerState(this, before), true);
    this.photos.followState();
  }

  private afterRestore(restoredAtMs: number): void {
    this.viewsBefore.keepAll();
    beginResending(this, this.blocks.saved ?? []);
    this.retry('runNow');
    this.connection.afterRestore(restoredAtMs);
  }

  /** `view` is null when the farmer turned out not to be a member. */
  private afterRead(poolId: string, view: PoolView | null): void {
    // First, or the opening of an entry that a restore has lost would be dropped.
    if (view) queueDueResends(this.outbox, view);
    this.openings.followView(poolId);
    if (view) queueCaughtUp(this.outbox, view, this.openingCopies.neighbourCanOpen(poolId));
    this.viewsBefore.followView(poolId, view !== null);
    this.sender.sendIfAllowed(poolId);
    this.openingCopies.followView(poolId);
    this.lister.updatePoolsKnown();
    if (view) this.connection.afterRead(this, view);
    this.publish();
  }
}
