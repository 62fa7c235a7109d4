import { MINUTE_MS } from '@crop-pool/core';
import { enqueue } from '../../foundation/jobs/enqueue';
import type { Tasks } from '../../entry-points/jobs/tasks';
import type { Services } from '../../foundation/services/services';
import { messagesFor, type News } from './news';

interface Sending extends News {
  /** How often these phones were tried before. */
  retries: number;
}

interface Sent extends Sending {
  sentAtMs: number;
}

interface Failure {
  tokenId: number;
  error: string;
}

export interface PushJobs {
  push_news: News;
  push_batch: Sending & { tokenIds: number[] };
  push_receipts: Sent & { tickets: { tokenId: number; receiptId: string }[]; looks: number };
}

/** After deadlines and removals, before photo copies. */
export const PUSH_PRIORITY = 2;
/** The most that the service takes in one request. */
const BATCH_SIZE = 100;
const MAX_RETRIES = 5;
const MAX_LOOKS = 4;
const AFTER_RECEIPTS_ARE_READY = { delayMs: 15 * MINUTE_MS, priority: PUSH_PRIORITY };

/** The same codes come in tickets and in receipts. */
async function dealWith({ db, log }: Services, sent: Sent, failures: Failure[]): Promise<void> {
  const { poolId, topic, retries, sentAtMs } = sent;
  const tokenIds: number[] = [];
  const errors = new Set<string>();
  for (const { tokenId, error } of failures) {
    if (error === 'DeviceNotRegistered') {
      // A phone that has registered again since then is alive.
      await db.sql
        .deleteFrom('push_tokens')
        .where('id', '=', tokenId)
        .where('registered_at_ms', '<=', sentAtMs)
        .execute();
    } else if (error === 'MessageRateExceeded' && retries < MAX_RETRIES) tokenIds.push(tokenId);
    else errors.add(error);
  }
  if (errors.size > 0)
    log.error({ event: 'push_failed', errors: [...errors] }, 'notifications were not delivered');
  if (tokenIds.length === 0) return;
  const backoff = { delayMs: MINUTE_MS * 2 ** retries, priority: PUSH_PRIORITY };
  await enqueue(db.sql, 'push_batch', { poolId, topic, tokenIds, retries: retries + 1 }, backoff);
}

export const PUSH_TASKS: Tasks<PushJobs> = {
  // A job for each request, so that retrying one that failed does not repeat those that went through.
  async push_news(services, news) {
    const ids = (await messagesFor(services, news)).map(({ tokenId }) => tokenId);
    if (ids.length === 0) return;
    await services.db.transaction(async ({ sql: tx }) => {
      while (ids.length > 0) {
        const batch = { ...news, tokenIds: ids.splice(0, BATCH_SIZE), retries: 0 };
        await enqueue(tx, 'push_batch', batch, { priority: PUSH_PRIORITY });
      }
    });
  },

  async push_batch(services, { tokenIds, ...sending }) {
    const { db, clock, push } = services;
    const messages = (await messagesFor(services, sending)).filter(({ tokenId }) =>
      tokenIds.includes(tokenId),
    );
    if (!push || messages.length === 0) return;
    const sent = { ...sending, sentAtMs: clock.nowMs() };
    const answers = await push.send(messages);
    const results = messages.map(({ tokenId }, at) => ({
      tokenId,
      ...(answers[at] ?? { error: 'NoTicket' }),
    }));

    const tickets = results.filter((result) => 'receiptId' in result);
    const failures = results.filter((result) => 'error' in result);
    if (tickets.length > 0) {
      await enqueue(db.sql, 'push_receipts', { ...sent, tickets, looks: 1 }, AFTER_RECEIPTS_ARE_READY);
    }
    await dealWith(services, sent, failures);
  },

  async push_receipts(services, { tickets, looks, ...sent }) {
    const { db, push } = services;
    if (!push) return;
    const receipts = await push.receipts(tickets.map(({ receiptId }) => receiptId));
    const failures = tickets.flatMap(({ tokenId, receiptId }) => {
      const error = receipts[receiptId];
      return error ? [{ tokenId, error }] : [];
    });
    await dealWith(services, sent, failures);

    const unanswered = tickets.filter(({ receiptId }) => !(receiptId in receipts));
    if (unanswered.length > 0 && looks < MAX_LOOKS) {
      const again = { ...sent, tickets: unanswered, looks: looks + 1 };
      await enqueue(db.sql, 'push_receipts', again, AFTER_RECEIPTS_ARE_READY);
    }
  },
};
