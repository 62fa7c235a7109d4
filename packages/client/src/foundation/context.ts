import type { Channel } from './net/answers';
import type { Lifetime } from './runtime/lifetime';
import type { Records } from './storage/records';

/** What each part of a session is built on. */
export interface Context {
  lifetime: Lifetime;
  records: Records;
  channel: Channel;
  serverNowMs(): number;
  /** Call after a change that screens should see. */
  publish(): void;
}
