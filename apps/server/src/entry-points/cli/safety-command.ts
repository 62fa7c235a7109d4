import { existsSync } from 'node:fs';
import { closeServices, createServices } from '../../foundation/services/create-services';
import { openDatabase } from '../../foundation/db/database';
import { loadRestores } from '../../foundation/services/restores';
import type { PhotoState } from '../../subjects/entries/tables';
import { checkMark } from '../../foundation/photos/directory-mark';
import { createExpoPush } from '../../foundation/push/push-sender';
import { randomHex } from '../../foundation/random';
import type { Services } from '../../foundation/services/services';
import { readSettings, storageSettings, using } from '../../foundation/settings';
import { decideReport } from '../../sale/actions/decide-report';
import { safetyQueue, type QueueItem } from '../../subjects/safety/queue';

const USAGE = `The queue of child safety reports. Needs DATABASE_URL and PHOTO_DIR.

  npm run safety                     list the open reports
  npm run safety -- show <number>    say where the photo is on disk
  npm run safety -- remove <number>  delete the photo for good, and close its reports
  npm run safety -- clear <number>   close the report as unfounded`;

const PHOTO_IS: Record<PhotoState, string> = {
  shown: 'The photo is shown again, except to those who reported it.',
  hidden_from_buyers: 'Graders see the photo again. Other reports keep it hidden from buyers.',
  hidden: 'The photo stays hidden, because it has another open child safety report.',
  removed: 'The photo and its copies are deleted.',
};

export class UsageError extends Error {}

/** Quotes a user's text, escaping any character that could control a terminal or reorder the line. */
function quoted(text: string): string {
  return JSON.stringify(text).replace(
    /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu,
    (char) => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function summary({ id, reportedAtMs, poolId, crop, note }: QueueItem): string {
  return [
    `Report ${id}, made ${new Date(reportedAtMs).toISOString()}`,
    `  Pool:  ${poolId} ${quoted(crop)}`,
    `  Note:  ${note ? quoted(note) : '(none)'}`,
  ].join('\n');
}

async function close(services: Services, item: QueueItem, status: 'upheld' | 'cleared'): Promise<string> {
  const state = await decideReport(services, item, status);
  if (!state) throw new UsageError(`Report ${item.id} has just been closed by someone else.`);
  const reason = status === 'cleared' && state === 'removed' ? ' Its owner had deleted their data.' : '';
  return `Report ${item.id} is ${status}. ${PHOTO_IS[state]}${reason}`;
}

function show({ photos }: Services, item: QueueItem): string {
  const path = photos.paths.original(item);
  const absence = item.photoState === 'removed' ? 'deleted before the report' : 'not on this disk';
  return `${summary(item)}\n  Photo: ${path}${existsSync(path) ? '' : ` (${absence})`}`;
}

async function answer(services: Services, action: string, number: string): Promise<string> {
  const queue = await safetyQueue(services.db.sql);
  // In a mistyped directory, a removal would find nothing to delete and still report success.
  await using('PHOTO_DIR', () => checkMark(services.photos.paths, services.db.sql));
  if (action === 'list') return queue.map(summary).join('\n\n') || 'The safety queue is empty.';
  const item = queue.find(({ id }) => id === Number(number));
  if (!item) throw new UsageError(`No open report has the number ${number}.`);
  if (action === 'show') return show(services, item);
  return close(services, item, action === 'remove' ? 'upheld' : 'cleared');
}

/** Does what the words after `npm run safety` ask, and returns what to print. */
export async function runQueueCommand(words: string[], env: NodeJS.ProcessEnv): Promise<string> {
  const request = words.join(' ').toLowerCase() || 'list';
  if (/^(help|--help|-h)$/.test(request)) return USAGE;
  if (!/^(list|(show|remove|clear) \d+)$/.test(request)) throw new UsageError(USAGE);
  const [action = '', number = ''] = request.split(' ');
  const settings = readSettings(storageSettings, env);
  const db = openDatabase(settings.DATABASE_URL);
  const services = createServices({
    restores: await using('DATABASE_URL', () => loadRestores(db.sql)),
    db,
    clock: { nowMs: Date.now },
    photoDir: settings.PHOTO_DIR,
    logger: { level: 'warn', stream: process.stderr },
    // This process runs no jobs and sends nothing. If it moves a pool on, it queues the news for the servers.
    push: createExpoPush(),
    // Nor does it sign anyone in or make links.
    jwtSecret: randomHex(32),
    publicUrl: '',
  });
  try {
    return await answer(services, action, number);
  } finally {
    await closeServices(services);
    await db.close();
  }
}
