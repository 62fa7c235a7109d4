import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Farmer } from '../api/farmer';
import { FarmerError } from '../api/farmer-error';
import type { DevicePorts } from '../api/ports';
import type { DeviceState, Phase } from '../api/state';
import { Lifetime } from '../foundation/runtime/lifetime';
import { reuse } from '../foundation/runtime/reuse';
import { defineRecord, Records } from '../foundation/storage/records';
import { watchAutoLock } from './auto-lock';
import { Log } from './diagnostics/log';
import { Farmers } from './farmers';
import { migrate, withFormatStamp } from './formats/migrate';
import { DevicePreferences } from './preferences';

/** In the reserve, since the last farmer's deletion empties the store, and may end with no screen showing. */
const DELETION_DONE = defineRecord('deletionDone', z.boolean());

/** The app on one phone, from launch to wipe: it opens the store, and keeps the phase and the device's state. */
export class Installation {
  readonly store = createStore<DeviceState>(() => ({
    phase: 'starting',
    lockCount: 0,
    preferences: { language: null, notifications: false },
    farmers: [],
    currentFarmerId: null,
    damagedFarmers: {},
    newcomers: [],
    isDeletionDone: false,
    hasAppError: false,
  }));
  readonly log: Log;
  lifetime: Lifetime;
  /** Undefined while the store is not open. */
  farmers: Farmers | undefined;
  preferences: DevicePreferences;
  /** The farmers in the published state. During a wipe, screens still show them after their sessions have ended. */
  private published: Farmer[] = [];
  private starting: Promise<void> | undefined;
  private emptying: Promise<Phase | null> | undefined;

  constructor(readonly ports: DevicePorts) {
    this.log = new Log(ports, () => this.store.setState({ hasAppError: true }));
    this.lifetime = new Lifetime(ports, this.log.report);
    this.preferences = new DevicePreferences(this.lifetime, () => this.followPreferences());
  }

  get phase(): Phase {
    return this.store.getState().phase;
  }

  private get reserve(): Records {
    return new Records(this.lifetime, this.ports.storage.reserve);
  }

  farmersOrThrow(): Farmers {
    if (!this.farmers) throw new FarmerError('unavailable');
    return this.farmers;
  }

  farmer(farmerId: string): Farmer {
    const farmer = this.published.find((each) => each.farmerId === farmerId);
    if (!farmer) throw new FarmerError('unauthenticated');
    return farmer;
  }

  start(): Promise<void> {
    return (this.starting ??= this.open().then((phase) => this.publish(phase)));
  }

  stop(): void {
    this.lifetime.end();
    this.starting = undefined;
  }

  lock(): void {
    this.store.setState(({ phase, lockCount }) => ({
      phase: phase === 'unlocked' ? 'locked' : phase,
      lockCount: lockCount + 1,
    }));
  }

  setDeletionDone(isDeletionDone: boolean): void {
    this.reserve.saveOrRetryLater(DELETION_DONE, isDeletionDone);
    this.store.setState({ isDeletionDone });
  }

  async remove(farmerId: string): Promise<void> {
    const { farmers } = this;
    if (this.emptying) return this.wipe();
    if (this.lifetime.ended || !farmers?.storedIds.includes(farmerId)) return;
    // The store's key and the log go with the last farmer.
    if (farmers.storedIds.length === 1 && farmers.newcomers.aliases.length === 0) return this.wipe();
    // Another farmer is about to become the current one, and has given no PIN.
    if (farmers.current?.farmer.farmerId === farmerId) this.lock();
    farmers.remove(farmerId);
    this.publish(this.phase === 'unlocked' ? 'unlocked' : lockedPhase(farmers));
    this.preferences.countRemoval();
    await farmers.removeOwnerless();
  }

  async wipe(): Promise<void> {
    this.publish(await this.emptyStore());
  }

  /** Destroys all that is stored, and resolves with the phase that follows, without publishing it. */
  emptyStore(): Promise<Phase | null> {
    return (this.emptying ??= this.destroy().finally(() => (this.emptying = undefined)));
  }

  private async destroy(): Promise<Phase | null> {
    const lifetime = this.closeStore();
    this.log.clear();
    try {
      await this.ports.storage.destroy();
    } catch (cause) {
      lifetime.report('storage', cause);
      this.publish('unreadable');
      throw new FarmerError('unavailable', { cause });
    }
    return lifetime.ended ? null : this.open();
  }

  /** Returns the lifetime of whatever comes next. */
  private closeStore(): Lifetime {
    this.lifetime.end();
    this.farmers = undefined;
    return (this.lifetime = new Lifetime(this.ports, this.log.report));
  }

  /** Null when the app was stopped meanwhile. */
  private async open(): Promise<Phase | null> {
    const lifetime = this.closeStore();
    try {
      const preferences = (this.preferences = new DevicePreferences(lifetime, () =>
        this.followPreferences(),
      ));
      preferences.loadLanguage();
      this.store.setState({ isDeletionDone: this.reserve.read(DELETION_DONE) ?? false });
      const opened = await this.ports.storage.open();
      if (lifetime.ended) return null;
      if (opened === 'key_lost') return opened;
      if (!migrate(opened)) return 'unreadable';
      const store = withFormatStamp(opened);
      const records = new Records(lifetime, store);
      this.log.attachStore(records);
      preferences.attachStore(records);
      const farmers = (this.farmers = new Farmers(lifetime, store, records, {
        push: () => preferences.push,
        changed: () => this.publish(this.phase),
        unlocked: () => this.publish('unlocked'),
        deleted: () => this.setDeletionDone(true),
        remove: (farmerId) => this.remove(farmerId),
      }));
      watchAutoLock(lifetime, () => this.lock());
      await farmers.removeOwnerless();
      return lifetime.ended ? null : lockedPhase(farmers);
    } catch (error) {
      if (lifetime.ended) return null;
      this.closeStore().report('start', error);
      return 'unreadable';
    }
  }

  private followPreferences(): void {
    const { shown, push } = this.preferences;
    this.store.setState((before) => ({ preferences: reuse(before.preferences, shown) }));
    for (const { session } of this.farmers?.running ?? []) session.setPush(push);
  }

  /** The phase and the farmers change in one step, so that screens never see one without the other. */
  private publish(phase: Phase | null): void {
    if (!phase) return;
    if (phase === 'unreadable' && !this.farmers) this.starting = undefined;
    const { running = [], damaged = {}, newcomers, current } = this.farmers ?? {};
    this.published = running.map(({ farmer }) => farmer);
    const states = this.published.map(({ store }) => store.getState());
    this.store.setState((before) => ({
      phase,
      farmers: reuse(before.farmers, states),
      currentFarmerId: current?.farmer.farmerId ?? null,
      damagedFarmers: reuse(before.damagedFarmers, damaged),
      newcomers: reuse(before.newcomers, newcomers?.aliases ?? []),
    }));
  }
}

/** The phase of an open store in which nobody is unlocked. */
function lockedPhase({ current, storedIds }: Farmers): Phase {
  if (current) return 'locked';
  return storedIds.length ? 'key_lost' : 'new';
}
