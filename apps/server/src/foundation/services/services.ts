import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from '../clock';
import type { Restores } from './restores';
import type { Tokens } from './tokens';
import type { Database } from '../db/database';
import type { Limiter } from './limiter';
import type { Announcer } from './announcer';
import type { Metrics } from './metrics';
import type { PhotoStore } from '../photos/photo-store';
import type { PushSender } from '../push/push-sender';
import type { SharedTasks } from '../shared-tasks';
import type { SiteSettings } from '../site-settings';
import type { Uptime } from './uptime';

/** What every route, command and job works with. */
export interface Services {
  db: Database;
  clock: Clock;
  uptime: Uptime;
  restores: Restores;
  photos: PhotoStore;
  /** Null on a server that sends no notifications. */
  push: PushSender | null;
  /** The origin that links are made from, with no slash at the end. */
  publicUrl: string;
  site: SiteSettings;
  tokens: Tokens;
  limiter: Limiter;
  announcer: Announcer;
  sharedReads: SharedTasks;
  metrics: Metrics;
  log: FastifyBaseLogger;
}
