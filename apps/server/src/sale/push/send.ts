import { HOUR_MS, MINUTE_MS } from '@crop-pool/core';
import { enqueue } from '../../foundation/jobs/enqueue';
import type { PushAttempt } from '../../foundation/jobs/job-types';
import type { JobHandlers } from '../../foundation/jobs/runner';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { NOT_SENT } from '../../foundation/push/push-sender';
import type { Services } from '../../foundation/services/services';
import { messagesFor, topicOf, type AddressedMessage } from './news';

/** The most messages that the service takes in one request. */
const BATCH_SIZE = 100;
const WORTH_RETRYING = ['MessageRateExceeded', NOT_SENT];
const MAX_RETRIES = 5;
const MAX_RECEIPT_CHECKS = 4;
const AFTER_RECEIPTS_ARE_READY = { delayMs: 15 * MINUTE_MS };

/** Queues a notification of the stage that the pool has just begun. */
export async function queueNews({ id: poolId, row, tx, services }: LockedPool): Promise<void> {
  const topic = topicOf(row);
  if (!services.push || !topic) return;
  // With one key for the pool, passing through several stages at once leaves only the last one's job.
  await enqueue(tx, 'push_news', { poolId, topic }, { key: `push:${poolId}` });
}

/** At most one an hour for a pool, or a member could make every phone ring by proposing and taking back. */
export async function queueProposalNews(pool: LockedPool): Promise<void> {
  const { id: poolId, row, tx, services, nowMs } = pool;
  const lastAtMs = row.proposal_news_at_ms ?? 0;
  if (!services.push || lastAtMs > nowMs) return;
  const delayMs = Math.max(0, lastAtMs + HOUR_MS - nowMs);
  pool.set({ proposal_news_at_ms: nowMs + delayMs });
  await enqueue(tx, 'push_news', { poolId, topic: 'proposal' }, { delayMs, key: `proposal:${poolId}` });
}

/** Drops dead tokens, retries what may yet pass, and logs the rest. Tickets and receipts use the same codes. */
async function handleFailures(
  { db, log }: Services,
  { poolId, topic, retries, sentAtMs }: PushAttempt & { sentAtMs: number },
  failures: { tokenId: number; error: string }[],
): Promise<void> {
  const tokenIds: number[] = [];
  const errors = new Set<string>();
  for (const { tokenId, error } of failures) {
    if (error === 'DeviceNotRegistered') {
      // A token that was registered again after the message was sent is kept.
      await db.sql
        .deleteFrom('push_tokens')
        .where('token', 'in', db.sql.selectFrom('push_tokens').select('token').where('id', '=', tokenId))
        .where('registered_at_ms', '<=', sentAtMs)
        .execute();
    } else if (WORTH_RETRYING.includes(error) && retries < MAX_RETRIES) tokenIds.push(tokenId);
    else errors.add(error);
  }
  if (errors.size > 0)
    log.error({ event: 'push_failed', errors: [...errors] }, 'notifications were not delivered');
  if (tokenIds.length === 0) return;
  const backoff = { delayMs: MINUTE_MS * 2 ** retries };
  await enqueue(db.sql, 'push_batch', { poolId, topic, tokenIds, retries: retries + 1 }, backoff);
}

async function send(services: Services, attempt: PushAttempt, messages: AddressedMessage[]): Promise<void> {
  const { db, clock, push } = services;
  if (!push || messages.length === 0) return;
  const sent = { ...attempt, sentAtMs: clock.nowMs() };
  const answers = await push.send(messages);
  const results = messages.map(({ tokenId }, at) => ({ tokenId, ...(answers[at] ?? { error: 'NoTicket' }) }));

  const tickets = results.filter((result) => 'receiptId' in result);
  const failures = results.filter((result) => 'error' in result);
  if (tickets.length > 0) {
    await enqueue(db.sql, 'push_receipts', { ...sent, tickets, looks: 1 }, AFTER_RECEIPTS_ARE_READY);
  }
  await handleFailures(services, sent, failures);
}

/** Several batches get a job each, so that retrying a failed one does not repeat those that went through. */
export const sendNews: JobHandlers['push_news'] = async (services, news) => {
  const attempt = { ...news, retries: 0 };
  const messages = await messagesFor(services, news);
  if (messages.length <= BATCH_SIZE) return send(services, attempt, messages);
  const ids = messages.map(({ tokenId }) => tokenId);
  await services.db.sql.transaction().execute(async (tx) => {
    while (ids.length > 0)
      await enqueue(tx, 'push_batch', { ...attempt, tokenIds: ids.splice(0, BATCH_SIZE) });
  });
};

export const sendBatch: JobHandlers['push_batch'] = async (services, { tokenIds, ...attempt }) => {
  const messages = (await messagesFor(services, attempt)).filter(({ tokenId }) => tokenIds.includes(tokenId));
  await send(services, attempt, messages);
};

export const checkReceipts: JobHandlers['push_receipts'] = async (services, { tickets, looks, ...sent }) => {
  const { db, push } = services;
  if (!push) return;
  const receipts = await push.receipts(tickets.map(({ receiptId }) => receiptId));
  const failures = tickets.flatMap(({ tokenId, receiptId }) => {
    const error = receipts[receiptId];
    return error ? [{ tokenId, error }] : [];
  });
  await handleFailures(services, sent, failures);

  const unanswered = tickets.filter(({ receiptId }) => !(receiptId in receipts));
  if (unanswered.length > 0 && looks < MAX_RECEIPT_CHECKS) {
    const again = { ...sent, tickets: unanswered, looks: looks + 1 };
    await enqueue(db.sql, 'push_receipts', again, AFTER_RECEIPTS_ARE_READY);
  }
};
