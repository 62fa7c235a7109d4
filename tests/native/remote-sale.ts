// The real server with one sale, for apps/phone/index.test.tsx. Jest cannot load the server's ES modules, so this runs
// as a child process and takes its steps as messages.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Stage } from '@crop-pool/core';
import { migrate, openDatabase } from '@crop-pool/server';
import { TOKEN_LIFE_MS } from '../../apps/server/src/foundation/services/tokens';
import { createScratchDatabase, saleAt, smallPhoto, type Sale } from '../../dev/kit';
import { startMockExpo } from '../push/mock-expo';
import { startServer } from '../support/server';

const database = await createScratchDatabase();
const db = openDatabase(database.url);
await migrate(db).finally(() => db.close());
const photoDir = await mkdtemp(join(tmpdir(), 'crop-pool-photos-'));
const expo = await startMockExpo();
const server = await startServer(database.url, photoDir, { push: expo.push });
let sale: Sale;

/** The phone plays the first farmer. */
const steps = {
  async start(stage: Stage) {
    sale = await saleAt(server, stage);
    return { phrase: sale.farmers[0]!.phrase, view: await sale.view() };
  },
  view: () => sale.view(),
  photo: () => smallPhoto(),
  sealAll: () => sale.sealAll(),
  sealOthers: () => Promise.all(sale.farmers.slice(1).map((farmer) => farmer.seal(sale.poolId, 100))),
  expireTokens: () => server.jumpTo(server.clock.nowMs() + TOKEN_LIFE_MS + 1000),
  async pushData() {
    const sent = () => expo.delivered.find(({ data }) => data?.poolId === sale.poolId);
    while (!sent()) await sleep(20);
    return sent()!.data;
  },
};
export type Steps = typeof steps;

process.on('message', async ([name, input]: [keyof Steps, never]) =>
  process.send!([await steps[name](input)]),
);
process.once('disconnect', async () => {
  await server.close();
  await Promise.all([database.drop(), rm(photoDir, { recursive: true })]);
  process.exit();
});
process.send!([server.url]);
