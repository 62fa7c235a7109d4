import { createDevice, FarmerError, nextStep } from '@crop-pool/client';
import type {
  Device,
  DevicePorts,
  Farmer,
  FarmerState,
  PlainCommand,
  PoolState,
  SealInput,
  Step,
} from '@crop-pool/client';
import { MINUTE_MS, type CommandInput } from '@crop-pool/core';
import type { MemoryFiles } from '../node/files';
import { identityOf, newPhrase, PIN } from './identity';
import { smallPhoto } from './photos';

const WAIT_LIMIT_MS = MINUTE_MS;

export type HeadlessPorts = DevicePorts & { files: MemoryFiles };

/** What a farmer enters on the seal screen. Whatever is left out gets a usual value. */
export interface Entry extends Partial<SealInput> {
  photo?: Uint8Array | Promise<Uint8Array>;
}

/** Something that a farmer does on a screen. */
export type Action =
  | { kind: 'seal'; input: Entry & { poolId: string } }
  | { kind: 'reveal'; input: { poolId: string } }
  | { [Name in PlainCommand]: { kind: Name; input: CommandInput<Name> } }[PlainCommand];

/** The app's real client, without screens. */
export class HeadlessPhone {
  readonly ports: HeadlessPorts;
  device: Device;

  constructor(ports: HeadlessPorts) {
    // The default waits on real timers, which a simulation could not replay.
    this.ports = Object.assign(ports, { seedFromPhrase: async (phrase: string) => identityOf(phrase).seed });
    this.device = createDevice(ports);
  }

  /** The current farmer, for whom the methods here act. */
  get farmer(): Farmer {
    const farmer = this.device.currentFarmer();
    if (!farmer) throw new FarmerError('unauthenticated');
    return farmer;
  }

  async start(): Promise<this> {
    await this.device.start();
    return this;
  }

  stop(): void {
    this.device.stop();
  }

  /** Closes the app and opens it again. Storage and files stay. Another `appVersion` plays an update. */
  restart(appVersion = this.ports.appVersion): Promise<this> {
    this.stop();
    this.device = createDevice({ ...this.ports, appVersion });
    return this.start();
  }

  async createIdentity(alias: string, phrase = newPhrase()): Promise<this> {
    await this.device.createIdentity({ phrase, alias, pin: PIN });
    return this;
  }

  async restore(phrase: string): Promise<this> {
    await this.device.restore({ phrase, pin: PIN });
    return this;
  }

  holds(farmerId: string): boolean {
    return this.device.store.getState().farmers.some(({ profile }) => profile.farmerId === farmerId);
  }

  /** Unlocks one of the phone's farmers, who is then the current one. */
  handTo(farmerId: string): Promise<void> {
    return this.device.farmer(farmerId).unlock(PIN);
  }

  state(): FarmerState {
    return this.farmer.store.getState();
  }

  pool(poolId: string): PoolState | undefined {
    return this.state().pools[poolId];
  }

  step(poolId: string): Step | undefined {
    const pool = this.pool(poolId);
    return pool && nextStep(pool, this.state().outbox, this.farmer.serverNowMs());
  }

  /** Tests the condition now, and after each change of the state. */
  until(isSo: (state: FarmerState) => unknown): Promise<void> {
    return new Promise((resolve, reject) => {
      if (isSo(this.state())) return resolve();
      const timer = setTimeout(() => reject(new Error(`Timed out waiting for ${isSo}`)), WAIT_LIMIT_MS);
      const unsubscribe = this.farmer.store.subscribe((state) => {
        if (!isSo(state)) return;
        clearTimeout(timer);
        unsubscribe();
        resolve();
      });
    });
  }

  /** Resolves once the socket is up and nothing is under way. */
  async settle(): Promise<this> {
    await this.device.sync();
    await this.until(({ link }) => link === 'live');
    await this.device.sync();
    return this;
  }

  /** Resolves with the pool's id. */
  async join(code: string): Promise<string> {
    const invitation = await this.farmer.invitation(code);
    await this.farmer.join(code, invitation);
    return invitation.poolId;
  }

  async seal(poolId: string, { photo = smallPhoto(), ...entry }: Entry = {}): Promise<void> {
    const photoUri = this.ports.files.capture(await photo);
    await this.farmer.seal({ poolId, qtyKg: 120, grade: 'A', autoReveal: true, photoUri, ...entry });
  }

  /** Resolves once the action is saved on the phone. */
  do({ kind, input }: Action): Promise<unknown> {
    if (kind === 'seal') return this.seal(input.poolId, input);
    return kind === 'reveal' ? this.farmer.reveal(input.poolId) : this.farmer.queue(kind, input);
  }
}
