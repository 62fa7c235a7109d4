import type { BlockView, Grade, Language, PoolTerms, PoolView } from '@crop-pool/core';
import type { StoreApi } from 'zustand/vanilla';
import type { QueuedAction, UnreadableAction } from './queued-action';

/** The state is immutable, and a part that has not changed keeps its identity. */
export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

export type OpeningState =
  | {
      status: 'stored';
      qtyKg: number;
      grade: Grade;
      autoReveal: boolean;
      /** The photo is stored, and a member who has sealed, on another phone, has a copy of the opening. */
      neighbourCanOpen: boolean;
    }
  /** The entry was sealed on another phone, and this one is looking for its quantity and grade. */
  | { status: 'searching'; searchedKg: number }
  | { status: 'not_found' };

export interface PoolState {
  id: string;
  /** Known from the form or the invitation, even before the server has answered. */
  terms: PoolTerms;
  /** As last read from the server. Null while the create or join is still queued, or the first read is under way. */
  view: PoolView | null;
  /** When the view was last known to be current. */
  checkedAtMs: number | null;
  /** How the latest try to bring the view up to date ended. `none` until one has ended since launch. */
  lastCheck: 'none' | 'succeeded' | 'failed';
  opening: OpeningState | null;
  /** The `skipKey` of each proposal to which the farmer has said "Not now". Only this phone knows. */
  skippedProposals: readonly string[];
}

export interface ViewBeforeRestore {
  view: PoolView;
  checkedAtMs: number;
}

export interface FarmerState {
  profile: { farmerId: string; alias: string };
  /**
   * The device's link, as it serves this farmer.
   * - `polling`: the server answers, but the socket is down.
   * - `erased`: the server no longer knows this identity, as after deletion from another phone.
   */
  link: 'connecting' | 'live' | 'polling' | 'offline' | 'erased';
  /** False until this phone has a list of pools, so that "loading" is not shown as "none". */
  poolsKnown: boolean;
  /** The last try to list the pools, or to read one of them, failed. */
  fetchFailed: boolean;
  /** The server has named a later version than `DevicePorts.appVersion` since launch. */
  isNewerAppOffered: boolean;
  pools: Record<string, PoolState>;
  /** Oldest first. */
  outbox: QueuedAction[];
  /** They stay until dismissed. */
  unreadableActions: UnreadableAction[];
  /** As last read from the server. Null until this phone has read them. */
  blocks: BlockView[] | null;
  /** By pool, from a restore of the server until that pool has everything back. See `restoreLosses`. */
  beforeRestore: Record<string, ViewBeforeRestore>;
}

/**
 * - `new`: no farmer on this phone.
 * - `unlocked`: the current farmer has given their PIN.
 * - `key_lost`: there is stored data, but its key or every vault is gone; only `restore` or `startOver` leads on.
 * - `unreadable`: the keystore did not answer, or a newer app wrote the data; `start` tries again.
 */
export type Phase = 'starting' | 'new' | 'locked' | 'unlocked' | 'key_lost' | 'unreadable';

export interface Preferences {
  /** Null until chosen. Readable and writable before there is a farmer, and while locked. */
  language: Language | null;
  notifications: boolean;
}

export interface DeviceState {
  phase: Phase;
  /** Rises at each lock, also with nobody unlocked, so that screens before the lock can drop their secrets too. */
  lockCount: number;
  preferences: Preferences;
  /** In the order in which they were added. For the lock screen and reminders, which cover everyone. */
  farmers: FarmerState[];
  /** The farmer who was unlocked last, and the only one who can be unlocked now. Null with no farmers. */
  currentFarmerId: string | null;
  /** By id, the alias of each farmer whose vault cannot be read. `restore` brings their other data back into use. */
  damagedFarmers: Record<string, string | null>;
  /** The aliases of those who were shown their phrase and have yet to set a PIN. */
  newcomers: string[];
  /** A deletion that was asked for on this phone is finished, and nobody has been told yet. */
  isDeletionDone: boolean;
  /** An unexpected error has happened since launch, and is in the log. */
  hasAppError: boolean;
}
