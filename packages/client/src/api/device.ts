import type { Language } from '@crop-pool/core';
import type { Farmer } from './farmer';
import type { DeviceState, ReadonlyStore } from './state';

/**
 * The app on one phone, without its screens. It holds the farmers who use the phone, and sends the work of
 * all of them whoever is unlocked. Every failure is a `FarmerError` whose `code` has a wording.
 */
export interface Device {
  store: ReadonlyStore<DeviceState>;
  /** Opens storage and starts syncing, which carries on behind the lock. */
  start(): Promise<void>;
  /** Ends every timer, socket and transfer. Nothing is written afterwards. */
  stop(): void;
  /** The best estimate of the server's clock. */
  serverNowMs(): number;
  /** Runs `Farmer.sync` for the current farmer, and for every other who has a running pool or unsent work. */
  sync(): Promise<void>;

  /** Throws `unauthenticated` unless the farmer is in `DeviceState.farmers`. */
  farmer(farmerId: string): Farmer;
  /** The farmer of `DeviceState.currentFarmerId`. */
  currentFarmer(): Farmer | null;

  newPhrase(): string;
  /** Keeps a phrase that is being copied onto paper, through a kill, until a farmer is added with it. */
  saveNewcomer(input: { alias: string; phrase: string }): Promise<void>;
  /**
   * Gives a newcomer's phrase to whoever knows its first word. Fails with `other_identity`, and after ten wrong
   * words with `locked_out` for good.
   */
  resumeNewcomer(alias: string, firstWord: string): Promise<string>;
  discardNewcomer(alias: string): Promise<void>;
  /** Adds a farmer and unlocks them. Works offline: the server learns of them at the first sign-in. */
  createIdentity(input: { phrase: string; alias: string; pin: string }): Promise<Farmer>;
  /** Says whose phrase this is, and changes nothing. Fails as `restore` would. */
  checkPhrase(phrase: string): Promise<{ alias: string }>;
  /**
   * Adds a farmer whom the server knows, and unlocks them. Fails with `unknown_farmer`, `too_many_farmers` or
   * `offline`. A farmer who is on this phone already keeps their queue, gets the new PIN and needs no network.
   */
  restore(input: { phrase: string; pin: string }): Promise<Farmer>;
  /** Takes one farmer off this phone, damaged or not, with their unsent work. The server keeps their data. */
  removeFarmer(farmerId: string): Promise<void>;
  /** Takes every farmer off this phone, with their unsent work. The server keeps their data. */
  startOver(): Promise<void>;
  lock(): void;
  /** Clears `DeviceState.isDeletionDone`. */
  dismissDeletion(): void;

  setLanguage(language: Language): Promise<void>;
  /** For all farmers. `pushToken` is null on a build without push; local reminders work without one. */
  setNotifications(enabled: boolean, pushToken: string | null): Promise<void>;

  /** Logs an error from outside the client, such as a screen that failed to draw. */
  reportError(error: unknown): void;
  /** The phone's log, for the farmer to share. It holds no secret, name, weight or amount. */
  logText(): string;
}
