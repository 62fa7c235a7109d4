import type {
  AuditReport,
  CommandInput,
  Grade,
  Invitation,
  Language,
  PayoutView,
  PhotoSize,
  PoolTerms,
  QueryResult,
} from '@crop-pool/core';
import type { StoreApi } from 'zustand/vanilla';
import type { FarmerState } from './state';

/** The commands that need nothing from the phone but their input. */
export type PlainCommand =
  | 'leave'
  | 'grade'
  | 'vote'
  | 'delivery'
  | 'confirm'
  | 'allocate'
  | 'extend'
  | 'report'
  | 'block'
  | 'unblock';

export interface SealInput {
  poolId: string;
  qtyKg: number;
  grade: Grade;
  /** Where the camera left the photo. */
  photoUri: string;
  autoReveal: boolean;
}

/**
 * A farmer without a screen. A write resolves once it is saved on the phone, not once the server has it.
 * Every failure is a `FarmerError` whose `code` has a wording.
 */
export interface Farmer {
  store: Pick<StoreApi<FarmerState>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Opens storage and starts syncing, which carries on behind the lock. */
  start(): Promise<void>;
  /** Ends every timer, socket and transfer. Nothing is written afterwards. */
  stop(): void;
  /** The best estimate of the server's clock. */
  serverNowMs(): number;
  /**
   * Reads every pool and tries the whole outbox now, uploads and automatic reveals included. It resolves
   * when each of them is done or has failed once, which can take minutes, and it never rejects.
   */
  sync(): Promise<void>;

  newPhrase(): string;
  /** Works offline: the server learns of the farmer at the first sign-in. */
  createIdentity(input: { phrase: string; alias: string; pin: string }): Promise<void>;
  /** Fails with `other_identity`, `unknown_farmer` or `offline`, and changes nothing. */
  checkPhrase(phrase: string): Promise<{ alias: string }>;
  /** For a new phone, a lost key or a forgotten PIN. This phone's own identity keeps its queue and needs no network. */
  restore(input: { phrase: string; pin: string }): Promise<void>;
  /** Wipes this phone alone. */
  startOver(): Promise<void>;
  /** Deletes the farmer's data on the server, and only then wipes the phone. Needs a connection. */
  erase(pin: string): Promise<void>;

  /** Every call that takes a PIN fails with `wrong_pin` or `locked_out`, on one counter. */
  unlock(pin: string): Promise<void>;
  checkPin(pin: string): Promise<void>;
  showPhrase(pin: string): Promise<string>;
  changePin(pin: string, newPin: string): Promise<void>;
  lock(): void;
  lockout(): { triesLeft: number; waitMs: number };

  setLanguage(language: Language): Promise<void>;
  /** `pushToken` is null on a build without push; local reminders work without one. */
  setNotifications(enabled: boolean, pushToken: string | null): Promise<void>;

  /** Resolves with the new pool's id. */
  createPool(terms: PoolTerms): Promise<string>;
  /** Needs a connection. */
  invitation(code: string): Promise<Invitation>;
  join(code: string, invitation: Invitation): Promise<void>;
  seal(input: SealInput): Promise<void>;
  /** Queues the stored opening as it is. It is sent only once the server says that the stage is reveal. */
  reveal(poolId: string): Promise<void>;
  /** Tries one quantity ahead of the search, and says whether it was the sealed one. */
  guessQuantity(poolId: string, qtyKg: number): Promise<boolean>;
  /** Resolves with the requestId. */
  queue<Name extends PlainCommand>(kind: Name, input: CommandInput<Name>): Promise<string>;
  dismiss(requestId: string): Promise<void>;

  /** A local address for a sack's photo, fetched once and then kept for offline use. */
  photo(poolId: string, sackId: string, size: PhotoSize): Promise<string>;
  /** Holds the server's books against what this phone saw. Needs a connection. */
  checkPool(poolId: string): Promise<AuditReport>;
  /** The last sheet fetched serves when there is no connection. */
  payout(poolId: string): Promise<PayoutView>;
  blocks(): Promise<QueryResult<'blocks'>['blocks']>;
}
