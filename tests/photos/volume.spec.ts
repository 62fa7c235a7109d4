import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DAY_MS } from '@crop-pool/core';
import { saleAt } from '../../dev/kit';
import { entryOf, expect, jobsDone, test } from './helpers';

test('the server refuses to start without its photos, and says how to go on if they are lost', async ({
  server,
}) => {
  const sale = await saleAt(server, 'grading');
  await server.stop();
  await rm(server.photoDir, { recursive: true });

  const refusal = String(await server.start().catch((error: Error) => error.message));
  expect(refusal).toMatch(/^PHOTO_DIR cannot be used: it is not this database's/);
  expect(existsSync(server.photoDir)).toBe(false);

  const mark = /"(.+)"/.exec(refusal)![1]!;
  await mkdir(dirname(mark), { recursive: true });
  await writeFile(mark, '');
  await server.start();
  expect((await sale.view()).stage).toBe('grading');
});

test("a new database does not start on another's directory", async ({ server }) => {
  await server.stop();
  await server.rows('update installation set id = gen_random_uuid(), served_at_ms = null');
  await expect(server.start()).rejects.toThrow("it is not this database's");
});

test('a directory that holds the photos needs no mark', async ({ server }) => {
  await saleAt(server, 'reveal');
  await server.stop();
  const pools = join(server.photoDir, 'pools');
  const names = await readdir(pools);
  await rm(
    join(
      pools,
      names.find((name) => name.startsWith('database-'))!,
    ),
  );
  await server.start();
  expect(await readdir(pools)).toEqual(names);
});

test('a volume that goes while the server runs counts as downtime, and no photo as lost', async ({
  server,
}) => {
  const { farmers, poolId, terms, view } = await saleAt(server, 'grading');
  const entry = await entryOf(farmers[1]!, poolId);
  await jobsDone(server);
  await rename(server.photoDir, `${server.photoDir}-away`);
  try {
    expect((await fetch(`${server.url}/healthz`)).status).toBe(503);
    expect(await entry.statusFor(farmers[0]!)).toEqual([503]);
    await expect(server.built.services.uptime.record()).rejects.toThrow();
    await server.jumpTo(terms.deadlinesMs.grading);
  } finally {
    await rename(`${server.photoDir}-away`, server.photoDir);
  }
  expect(await view()).toMatchObject({
    deadlinesMs: { grading: terms.deadlinesMs.grading + DAY_MS },
    mySacks: [{ graded: false }, { graded: false }],
  });
});
