import { createTokens } from './tokens';
import { createLimiter } from './limiter';
import { createAnnouncer } from './announcer';
import { createLog, type LogOptions } from '../log';
import { createMetrics } from './metrics';
import { createSharedTasks } from '../shared-tasks';
import { siteSettings, type SiteSettings } from '../site-settings';
import { openPhotoStore } from '../photos/photo-store';
import type { Services } from './services';
import { createUptime } from './uptime';

export interface ServiceOptions extends Pick<Services, 'db' | 'clock' | 'push' | 'publicUrl' | 'restores'> {
  photoDir: string;
  jwtSecret: string;
  logger: LogOptions;
  site?: SiteSettings;
}

/** Long enough for a burst of reads to wait their turn for a connection. */
const SHARED_READ_MS = 100;

export function createServices({ photoDir, jwtSecret, logger, site, ...given }: ServiceOptions): Services {
  const { db, clock, restores } = given;
  const log = createLog(logger);
  const photos = openPhotoStore({ db, log, photoDir });
  return {
    ...given,
    log,
    photos,
    uptime: createUptime(photos, clock, log),
    // A restore changes the key, so every phone signs in, and hears of it, before it sends anything else.
    tokens: createTokens(jwtSecret + (restores.latestAtMs ?? ''), clock),
    limiter: createLimiter(db.sql, clock, jwtSecret),
    announcer: createAnnouncer(db.sql, log),
    sharedReads: createSharedTasks({ keepMs: SHARED_READ_MS }),
    metrics: createMetrics(),
    site: site ?? siteSettings.parse({}),
  };
}

/** The database stays open: it belongs to whoever handed it in. */
export async function closeServices({ announcer, photos }: Services): Promise<void> {
  await announcer.drained();
  await photos.close();
}
