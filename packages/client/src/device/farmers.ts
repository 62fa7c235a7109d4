import { fields } from '@crop-pool/core';
import type { Farmer } from '../api/farmer';
import type { KeyValueStore } from '../api/ports';
import type { DeviceState } from '../api/state';
import { createFarmer } from '../farmer/create-farmer';
import { TOKEN } from '../farmer/identity/sign-in';
import { newVaultRecord, Vault, VAULT, type NewVault } from '../farmer/identity/vault';
import { NO_WRONG_TRIES, WrongTriesRecord } from '../farmer/identity/wrong-tries';
import { POOLS_KNOWN } from '../farmer/pools/lister';
import { Session } from '../farmer/session';
import type { PushSettings } from '../farmer/subjects/push';
import type { Lifetime } from '../foundation/runtime/lifetime';
import { defineRecord, Records } from '../foundation/storage/records';
import { Connection } from './connection';
import {
  ENROLMENT,
  farmerFiles,
  farmerStore,
  newEnrolment,
  removeOwnerless,
  storedEnrolments,
  unenrol,
  type Enrolment,
} from './farmer-storage';
import { Newcomers } from './newcomers';

const CURRENT_FARMER = defineRecord('currentFarmer', fields.farmerId);

interface FarmersHost {
  push(): PushSettings;
  changed(): void;
  unlocked(): void;
  /** The server has deleted a farmer's data at this phone's request. */
  deleted(): void;
  remove(farmerId: string): Promise<void>;
}

interface RunningFarmer {
  session: Session;
  farmer: Farmer;
}

function reserveOf(lifetime: Lifetime, farmerId: string): Records {
  return new Records(lifetime, farmerStore(lifetime.ports.storage.reserve, farmerId));
}

/** The farmers in an open store. Each whose vault can be read has a running session, locked or not. */
export class Farmers {
  readonly connection: Connection;
  readonly newcomers: Newcomers;
  private readonly enrolments: Map<string, Enrolment>;
  private readonly runningById = new Map<string, RunningFarmer>();
  private currentId: string | undefined;

  constructor(
    private readonly lifetime: Lifetime,
    private readonly store: KeyValueStore,
    private readonly deviceRecords: Records,
    private readonly host: FarmersHost,
  ) {
    this.connection = new Connection(lifetime, deviceRecords, {
      all: () => this.running.map(({ session }) => session),
      current: () => this.current?.session,
    });
    this.newcomers = new Newcomers(deviceRecords, host.changed);
    this.currentId = deviceRecords.read(CURRENT_FARMER);
    this.enrolments = storedEnrolments(store);
    for (const [farmerId, enrolment] of this.enrolments) this.start(farmerId, enrolment);
    // The stored farmer may be damaged or gone.
    this.currentId = this.current?.farmer.farmerId;
    this.connection.reconnect({ catchUp: true });
  }

  get running(): RunningFarmer[] {
    return [...this.enrolments.keys()].flatMap((farmerId) => this.runningById.get(farmerId) ?? []);
  }

  get current(): RunningFarmer | undefined {
    return this.runningById.get(this.currentId ?? '') ?? this.running[0];
  }

  get damaged(): DeviceState['damagedFarmers'] {
    const damaged = [...this.enrolments].filter(([farmerId]) => !this.runningById.has(farmerId));
    return Object.fromEntries(damaged.map(([farmerId, { alias }]) => [farmerId, alias]));
  }

  /** Includes the farmers whose vault is damaged. */
  get storedIds(): string[] {
    return [...this.enrolments.keys()];
  }

  /** Stores a farmer and unlocks them. One whose vault was damaged gets their other records back. */
  add(identity: NewVault, pin: string, token: string | undefined): void {
    const { farmerId } = identity;
    const lastPosition = Math.max(0, ...[...this.enrolments.values()].map(({ position }) => position));
    const enrolment = this.enrolments.get(farmerId) ?? newEnrolment(farmerId, lastPosition + 1);
    const records = new Records(this.lifetime, farmerStore(this.store, farmerId));
    records.saveOrThrow(TOKEN, token);
    new WrongTriesRecord(records, reserveOf(this.lifetime, farmerId)).save(NO_WRONG_TRIES);
    records.saveOrThrow(POOLS_KNOWN, !identity.registered);
    // The vault comes last: until it is stored, the farmer is not on the phone.
    records.saveOrThrow(VAULT, newVaultRecord(identity, pin));
    this.enrolments.set(farmerId, enrolment);
    this.start(farmerId, enrolment);
    this.unlock(farmerId);
    this.newcomers.discard(({ phrase }) => phrase === identity.phrase);
  }

  /** Ends the farmer's session. Their records and files are then left for `removeOwnerless`. */
  remove(farmerId: string): void {
    unenrol(this.store, farmerId);
    this.runningById.get(farmerId)?.session.lifetime.end();
    this.runningById.delete(farmerId);
    this.enrolments.delete(farmerId);
    this.setCurrent(this.current?.farmer.farmerId);
  }

  /** What cannot be removed now is tried again at the next launch. */
  removeOwnerless(): Promise<void> {
    const { ports, report } = this.lifetime;
    return removeOwnerless(this.store, ports).catch((error: unknown) => report('storage', error));
  }

  private unlock(farmerId: string): void {
    this.setCurrent(farmerId);
    this.host.unlocked();
  }

  private setCurrent(farmerId: string | undefined): void {
    if (farmerId === this.currentId) return;
    this.currentId = farmerId;
    this.deviceRecords.saveOrRetryLater(CURRENT_FARMER, farmerId);
    this.connection.reconnect({ catchUp: true });
  }

  private start(farmerId: string, enrolment: Enrolment): void {
    const { ports } = this.lifetime;
    const lifetime = this.lifetime.child({ ...ports, files: farmerFiles(ports.files, enrolment.filePrefix) });
    const records = new Records(lifetime, farmerStore(this.store, farmerId));
    // The vault depends on no other record, so no other damage can lock the farmer out.
    const vault = records.read(VAULT);
    if (!vault) return lifetime.end();
    const { alias } = vault;
    if (enrolment.alias !== alias) records.saveOrRetryLater(ENROLMENT, { ...enrolment, alias });

    const removeDeleted = (): Promise<void> => {
      if (!lifetime.ended) this.host.deleted();
      return this.host.remove(farmerId);
    };
    const session = new Session(lifetime, records, new Vault(records, vault), this.connection, () => {
      // If this fails the vault still says `erasing`, so the next sign-in tries again.
      removeDeleted().catch((error: unknown) => lifetime.report('storage', error));
    });
    const reserve = reserveOf(lifetime, farmerId);
    const farmer = createFarmer(session, { reserve, unlock: () => this.unlock(farmerId), removeDeleted });
    this.runningById.set(farmerId, { session, farmer });
    session.start();
    session.setPush(this.host.push());
    lifetime.onEnd(session.store.subscribe(this.host.changed));
  }
}
