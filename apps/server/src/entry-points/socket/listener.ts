import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../../foundation/services/services';
import { NOTIFY_CHANNEL, type Announcement } from '../../foundation/services/announcer';

const RECONNECT_DELAY_MS = 500;

export interface ListenerEvents {
  announcement(announcement: Announcement): void;
  /** Listening has begun or resumed. Anything announced before it was missed. */
  listening(): void;
}

/** Holds one LISTEN connection open, through any outage, until the function that it returns is called. */
export function listen({ db, log }: Services, on: ListenerEvents): () => Promise<void> {
  const stopped = new AbortController();
  const { signal } = stopped;

  async function listenUntilCut(): Promise<void> {
    const client = db.newClient();
    const end = (): void => void client.end();
    const ended = new Promise((resolve) => client.once('end', resolve).once('error', resolve));
    client.on('notification', ({ payload = '' }) =>
      (JSON.parse(payload) as Announcement[]).forEach(on.announcement),
    );
    try {
      await client.connect();
      await client.query(`listen ${NOTIFY_CHANNEL}`);
      if (signal.aborted) return;
      signal.addEventListener('abort', end);
      on.listening();
      await ended;
    } finally {
      signal.removeEventListener('abort', end);
      await client.end();
    }
  }

  const running = (async () => {
    while (!signal.aborted) {
      await listenUntilCut().catch((err: unknown) => log.warn({ err }, 'cannot listen for live updates'));
      await sleep(RECONNECT_DELAY_MS, null, { signal }).catch(() => {});
    }
  })();
  return () => {
    stopped.abort();
    return running;
  };
}
