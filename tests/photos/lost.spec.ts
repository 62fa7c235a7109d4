import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { saleAt } from '../../dev/kit';
import type { TestServer } from '../support/server';
import { entryOf, expect, jobsDone, test } from './helpers';

async function saleWithLostPhoto(server: TestServer, lose: (path: string) => Promise<void>) {
  const sale = await saleAt(server, 'grading', { kgs: [100, 100, 100, 100, 100], bidMinor: 55_000n });
  const lost = await entryOf(sale.farmers[0]!, sale.poolId);
  await jobsDone(server);
  await rm(join(server.photoDir, 'copies'), { recursive: true });
  await lose(join(server.photoDir, 'pools', sale.poolId, `${lost.id}.jpg`));
  // Each farmer grades what they can see. A sack with no grade takes 3 too.
  for (const farmer of sale.farmers) {
    for (const sackId of await farmer.sacksToGrade(sale.poolId)) {
      if (sackId !== lost.sackId)
        await farmer.do('grade', { poolId: sale.poolId, sackId, scores: [3, 3, 3] });
    }
  }
  return {
    ...sale,
    lost,
    async expectAlarmAndEqualShares() {
      expect(server.logLines.join()).toContain(
        `"event":"photo_lost","poolId":"${sale.poolId}","entryId":"${lost.id}"`,
      );
      expect((await sale.view()).stage).toBe('bidding');
      await sale.advanceTo('settled');
      const { rows } = await sale.farmers[0]!.read('payout', { poolId: sale.poolId });
      expect(rows.map((row) => row.totalMinor)).toEqual(Array(5).fill(11_000n));
    },
  };
}

for (const [fate, lose] of Object.entries({ missing: rm, empty: (path: string) => writeFile(path, '') })) {
  test(`a photo found ${fate} when it is asked for raises the alarm and excuses its graders`, async ({
    server,
  }) => {
    const { lost, farmers, expectAlarmAndEqualShares } = await saleWithLostPhoto(server, lose);
    expect(await lost.statusFor(...farmers.slice(1))).toEqual([404, 404, 404, 404]);
    await expectAlarmAndEqualShares();
  });
}

test('so does a missing photo that nobody asks for, when grading closes', async ({ server }) => {
  const { terms, expectAlarmAndEqualShares } = await saleWithLostPhoto(server, rm);
  await server.jumpTo(terms.deadlinesMs.grading);
  await expectAlarmAndEqualShares();
});
