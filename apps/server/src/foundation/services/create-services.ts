import { createTokens } from './tokens';
import { createLimiter } from './limiter';
import { createAnnouncer } from './announcer';
import { createLog, type LogOptions } from '../log';
import { createMetrics } from './metrics';
import { openPhotoStore } from '../photos/photo-store';
import type { Services } from './services';

export interface ServiceOptions extends Pick<Services, 'db' | 'clock' | 'push' | 'publicUrl'> {
  photoDir: string;
  jwtSecret: string;
  logger: LogOptions;
}

export async function createServices({
  db,
  clock,
  push,
  publicUrl,
  photoDir,
  jwtSecret,
  logger,
}: ServiceOptions): Promise<Services> {
  const log = createLog(logger);
  return {
    db,
    clock,
    push,
    publicUrl,
    log,
    photos: await openPhotoStore({ db, log, photoDir }),
    tokens: createTokens(jwtSecret, clock),
    limiter: createLimiter(db.sql, clock),
    announcer: createAnnouncer(db.sql, log),
    metrics: createMetrics(),
  };
}

/** The database stays open: it belongs to whoever handed it in. */
export async function closeServices({ announcer, photos }: Services): Promise<void> {
  await announcer.drained();
  await photos.close();
}
