import { createStore } from 'zustand/vanilla';
import { FarmerError } from './farmer-error';
import { watchAutoLock } from './identity/auto-lock';
import { PinGate } from './identity/pin-gate';
import { Vault, type NewVault } from './identity/vault';
import { reuse } from './pools/pool-states';
import type { FarmerPorts } from './ports';
import { Scope } from './runtime/scope';
import { Session } from './session';
import type { FarmerState, Phase } from './state';
import { migrate } from './storage/format';
import { Records } from './storage/records';
import { SLOTS, type PreferencesRecord } from './storage/slots';

const NO_IDENTITY = {
  profile: null,
  link: 'connecting',
  poolsKnown: false,
  pools: {},
  outbox: [],
} satisfies Partial<FarmerState>;

/** The app on one phone, from launch to wipe: its store, its phase and the session of its identity. */
export class Installation {
  readonly store = createStore<FarmerState>(() => ({
    ...NO_IDENTITY,
    phase: 'starting',
    preferences: { language: null, notifications: false },
  }));
  scope: Scope;
  identity: { session: Session; gate: PinGate } | undefined;
  private records: Records | undefined;
  private preferences: PreferencesRecord = { language: null, notifications: false, pushToken: null };
  private starting: Promise<void> | undefined;
  private emptying: Promise<Phase | null> | undefined;

  constructor(readonly ports: FarmerPorts) {
    this.scope = new Scope(ports);
  }

  get phase(): Phase {
    return this.store.getState().phase;
  }

  requireIdentity(): NonNullable<Installation['identity']> {
    if (!this.identity) throw new FarmerError('unauthenticated');
    return this.identity;
  }

  show(changes: Partial<FarmerState>): void {
    this.store.setState((state) => reuse(state, { ...state, ...changes }), true);
  }

  start(): Promise<void> {
    return (this.starting ??= this.open().then((phase) => {
      if (phase === 'unreadable') this.starting = undefined;
      if (phase) this.show({ phase });
    }));
  }

  stop(): void {
    this.close();
    this.starting = undefined;
  }

  lock(): void {
    if (this.phase === 'unlocked') this.show({ phase: 'locked' });
  }

  /** With no store to hold it, a choice still lasts until the app is closed. */
  prefer(changes: Partial<PreferencesRecord>): void {
    const preferences = { ...this.preferences, ...changes };
    this.records?.save(SLOTS.preferences, preferences);
    this.usePreferences(preferences);
  }

  /** Stores an identity on a phone that has none. */
  enrol(identity: NewVault, pin: string, token?: string): void {
    const { records } = this;
    if (!records || this.identity) throw new FarmerError('unavailable');
    records.save(SLOTS.preferences, this.preferences);
    records.save(SLOTS.token, token);
    records.save(SLOTS.poolsKnown, !identity.registered);
    // The vault comes last: until it is there, the phone counts as new.
    this.begin(records, Vault.create(records, identity, pin));
    this.show({ phase: 'unlocked' });
  }

  async wipe(): Promise<void> {
    const phase = await this.empty();
    if (phase) this.show({ ...NO_IDENTITY, phase });
  }

  /** Destroys all that is stored, and resolves with the phase that follows without showing it. */
  empty(): Promise<Phase | null> {
    return (this.emptying ??= this.destroy().finally(() => (this.emptying = undefined)));
  }

  private async destroy(): Promise<Phase | null> {
    const scope = this.renewScope();
    this.usePreferences({ language: this.preferences.language, notifications: false, pushToken: null });
    try {
      await this.ports.storage.destroy();
    } catch (cause) {
      this.starting = undefined;
      this.show({ ...NO_IDENTITY, phase: 'unreadable' });
      throw new FarmerError('unavailable', { cause });
    }
    const phase = scope.ended ? null : await this.open();
    if (phase === 'unreadable') this.starting = undefined;
    return phase;
  }

  private close(): void {
    this.records?.close();
    this.scope.end();
  }

  private renewScope(): Scope {
    this.close();
    this.records = this.identity = undefined;
    return (this.scope = new Scope(this.ports));
  }

  /** Null when the app was stopped meanwhile. */
  private async open(): Promise<Phase | null> {
    const scope = this.renewScope();
    try {
      const store = await this.ports.storage.open();
      if (scope.ended) return null;
      if (store === 'key_lost') return store;
      if (!migrate(store)) return 'unreadable';
      const records = (this.records = new Records(store));
      this.usePreferences(records.read(SLOTS.preferences) ?? this.preferences);
      const vault = records.readIntact(SLOTS.vault);
      if (!vault && store.get(SLOTS.outbox.key)) return 'key_lost';
      if (vault) this.begin(records, new Vault(records, vault));
      else await this.removeFiles(scope);
      return scope.ended ? null : vault ? 'locked' : 'new';
    } catch {
      if (scope.ended) return null;
      this.renewScope();
      return 'unreadable';
    }
  }

  /** Files without an identity are the rest of a wipe. One that will not go is tried at the next launch. */
  private async removeFiles(scope: Scope): Promise<void> {
    const { files } = this.ports;
    const names = await files.list();
    if (!scope.ended) await Promise.allSettled(names.map((name) => files.remove(name)));
  }

  private begin(records: Records, vault: Vault): void {
    const gate = new PinGate(this.scope, records);
    const session = new Session(this.ports, records, vault, {
      state: this.store.getState,
      show: (changes) => this.show(changes),
      // A wipe that fails shows as `unreadable`, and the next start comes back here.
      erased: () => void this.wipe().catch(() => {}),
    });
    this.identity = { session, gate };
    this.scope.own(() => session.scope.end());
    watchAutoLock(this.scope, () => this.lock());
    session.start();
    session.writer.followPreferences(this.preferences);
  }

  private usePreferences(preferences: PreferencesRecord): void {
    this.preferences = preferences;
    const { language, notifications } = preferences;
    this.show({ preferences: reuse(this.store.getState().preferences, { language, notifications }) });
    this.identity?.session.writer.followPreferences(preferences);
  }
}
