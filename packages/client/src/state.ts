import type { CommandInput, FarmerCommandName, Grade, Language, PoolTerms, PoolView } from '@crop-pool/core';

/**
 * - `new`: no identity on this phone.
 * - `key_lost`: stored data whose key is gone; only `restore` or `startOver` leads on.
 * - `unreadable`: the keystore did not answer, or a newer app wrote the data; `start` tries again.
 */
export type Phase = 'starting' | 'new' | 'locked' | 'unlocked' | 'key_lost' | 'unreadable';

/** Failures found on the phone. They share one list of wordings with the server's `ProblemCode`. */
export const LOCAL_PROBLEMS = [
  'offline',
  'storage_full',
  'photo_file_lost',
  'wrong_pin',
  'locked_out',
  'other_identity',
  'opening_not_found',
] as const;
export type LocalProblem = (typeof LOCAL_PROBLEMS)[number];

export type QueuedAction = {
  [Name in FarmerCommandName]: {
    requestId: string;
    kind: Name;
    input: CommandInput<Name>;
    /** Null for what belongs to no pool. */
    poolId: string | null;
    /** In server time, as all times in the state are. */
    queuedAtMs: number;
    /** When the server stops taking it, if ever. */
    deadlineMs: number | null;
    attempts: number;
    /**
     * - `received`: the pool has it. It stays in the list until the pool's view shows its effect.
     * - `refused`: final. It stays on show until dismissed, and holds nothing up.
     */
    status: 'waiting' | 'sending' | 'received' | 'refused';
    /** A `ProblemCode`, a `LocalProblem`, or a newer server's code. */
    lastError: string | null;
    upload: { sentBytes: number; totalBytes: number } | null;
  };
}[FarmerCommandName];

export type OpeningState =
  | { status: 'stored'; qtyKg: number; grade: Grade; autoReveal: boolean }
  /** The entry was sealed on another phone, and this one is looking for its quantity and grade. */
  | { status: 'searching'; searchedKg: number }
  | { status: 'not_found' };

export interface PoolState {
  id: string;
  /** Known from the form or the invitation, even before the server has answered. */
  terms: PoolTerms;
  /** The server's last word. Null while the create or join is still queued, or the first read is under way. */
  view: PoolView | null;
  /** When the view was last known to be current. */
  checkedAtMs: number | null;
  opening: OpeningState | null;
}

export interface Preferences {
  /** Null until chosen. Readable and writable before there is an identity, and while locked. */
  language: Language | null;
  notifications: boolean;
}

/** Immutable: a part that has not changed keeps its identity. */
export interface FarmerState {
  phase: Phase;
  profile: { farmerId: string; alias: string } | null;
  preferences: Preferences;
  /**
   * - `polling`: the server answers, but the socket is down.
   * - `erased`: the server no longer knows this identity, as after deletion from another phone.
   */
  link: 'connecting' | 'live' | 'polling' | 'offline' | 'erased';
  /** False until this phone has a list of pools, so that "loading" is not shown as "none". */
  poolsKnown: boolean;
  pools: Record<string, PoolState>;
  /** Oldest first. */
  outbox: QueuedAction[];
}
