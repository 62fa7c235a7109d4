import type {
  AuditReport,
  BlockView,
  CommandInput,
  FarmerCommandName,
  Grade,
  Invitation,
  PhotoSize,
  NewPoolTerms,
  Proposal,
} from '@crop-pool/core';
import type * as z from 'zod';
import type { FarmerState, ReadonlyStore } from './state';

/** The commands that need nothing from the phone but their input. */
export type PlainCommand = Exclude<
  FarmerCommandName,
  'create' | 'join' | 'seal' | 'attachPhoto' | 'reveal' | 'notify' | 'erase' | 'rejoin' | 'caughtUp'
>;

export interface SealInput {
  poolId: string;
  qtyKg: number;
  grade: Grade;
  /** Where the camera left the photo. */
  photoUri: string;
  autoReveal: boolean;
  /** Seals again in place of the farmer's entry, which stands if this one is refused. */
  replace?: boolean;
}

/** Half-finished forms, by name. They outlive the app being killed, and no other farmer can read them. */
export interface Drafts {
  /** Undefined if there is none, or if it no longer has this shape. */
  read<Value>(name: string, schema: z.ZodType<Value>): Value | undefined;
  save(name: string, value: unknown): void;
  discard(name: string): void;
}

/**
 * One farmer on a device. A write resolves once it is saved on the phone, not once the server has it.
 * Every failure is a `FarmerError` whose `code` has a wording.
 *
 * The lock guards the screens, not these calls: a screen acts for a farmer only after `unlock` or `checkPin`.
 */
export interface Farmer {
  farmerId: string;
  store: ReadonlyStore<FarmerState>;
  drafts: Drafts;
  /** The best estimate of the server's clock. */
  serverNowMs(): number;
  /**
   * Reads every pool and tries the whole outbox now, uploads and automatic reveals included. It resolves
   * when each of them is done or has failed once, which can take minutes, and it never rejects.
   */
  sync(): Promise<void>;

  /**
   * Makes this the current farmer, which locks any other.
   * Every call that takes a PIN fails with `wrong_pin` or `locked_out`, on one counter for each farmer.
   */
  unlock(pin: string): Promise<void>;
  checkPin(pin: string): Promise<void>;
  showPhrase(pin: string): Promise<string>;
  changePin(pin: string, newPin: string): Promise<void>;
  /** `mustStayOpen`: the server cannot vouch for this wait's time just now, so it runs only while the app does. */
  lockout(): { triesLeft: number; waitMs: number; mustStayOpen: boolean };
  /** Fails with `other_identity` unless the phrase is this farmer's. */
  checkPhrase(phrase: string): Promise<{ alias: string }>;
  /** Replaces a forgotten PIN and unlocks, with no network. Fails as `checkPhrase` does. */
  resetPin(input: { phrase: string; pin: string }): Promise<void>;
  /**
   * Deletes the farmer's data on the server, and only then takes them off the phone. Needs a connection.
   * After `deletion_unconfirmed` the data may be gone, and the phone then finishes by itself.
   */
  erase(pin: string): Promise<void>;

  /** Resolves with the new pool's id. */
  createPool(terms: NewPoolTerms): Promise<string>;
  /** Needs a connection. */
  invitation(code: string): Promise<Invitation>;
  join(code: string, invitation: Invitation): Promise<void>;
  seal(input: SealInput): Promise<void>;
  /** A local address for the photo of the farmer's entry. If this phone took it, it has it while the pool can change. */
  ownPhoto(poolId: string): Promise<string | null>;
  /** Keeps the photo of an entry that is not sealed yet, or with null deletes it. `poolId` is null before joining. */
  setDraftPhoto(poolId: string | null, photoUri: string | null): Promise<void>;
  draftPhoto(poolId: string | null): Promise<string | null>;
  /** Queues the stored opening as it is. It is sent only once the server says that the stage is reveal. */
  reveal(poolId: string): Promise<void>;
  /** Tries one quantity ahead of the search, and says whether it was the sealed one. */
  guessQuantity(poolId: string, qtyKg: number): Promise<boolean>;
  /** Queues a new `phonedBid`. To change or withdraw it, `queue` another with its `phonedId`. */
  passOnBid(input: Omit<CommandInput<'phonedBid'>, 'phonedId'>): Promise<string>;
  /** Resolves with the requestId. */
  queue<Name extends PlainCommand>(kind: Name, input: CommandInput<Name>): Promise<string>;
  /**
   * Queues this farmer's confirmation from the screen of the weight's owner, who stays unlocked. `round` is from the
   * owner's view.
   */
  confirmWithPin(pin: string, input: CommandInput<'confirm'> & { round: number }): Promise<void>;
  /** Stops asking the farmer about a proposal. They can still back it, and the pool is told nothing. */
  skipProposal(poolId: string, proposal: Proposal): Promise<void>;
  /** Drops a refused action by its `requestId`, or an unreadable one by its `id`. */
  dismiss(id: string): Promise<void>;

  /** A local address for a sack's photo, fetched once and then kept for offline use. */
  photo(poolId: string, sackId: string, size: PhotoSize): Promise<string>;
  /** Compares the server's figures with what this phone saw earlier. Needs a connection. */
  checkPool(poolId: string): Promise<AuditReport>;
  /** Reads the farmer's blocks again, into the state too. Needs a connection. */
  blocks(): Promise<BlockView[]>;
}
