import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/server';
import { expectReadableByRelease } from '../upgrades/released-api';

test('one member of 25 who reports every sack offered reaches three, and grading goes on', async ({
  server,
}) => {
  const sale = await saleAt(server, 'grading', {
    kgs: Array(25).fill(100),
    bidMinor: 9_700_000n,
    terms: { transportMinor: 0n },
  });
  const { poolId, farmers } = sale;
  const reporter = farmers[0]!;
  const reported: string[] = [];
  for (
    let [sackId] = await reporter.sacksToGrade(poolId);
    sackId;
    [sackId] = await reporter.sacksToGrade(poolId)
  ) {
    await reporter.do('grade', { poolId, sackId, scores: [1, 1, 1] });
    await reporter.do('report', { poolId, sackId, kind: 'child_safety', note: '' });
    reported.push(sackId);
  }
  expect(reported).toHaveLength(3);
  expect(
    await server.rows("select from entries where pool_id = $1 and photo_state = 'shown'", poolId),
  ).toHaveLength(22);
  expect((await sale.view()).stage).toBe('grading');
  await expectReadableByRelease(reporter, poolId);

  // The other 22 sacks score 4. The three lose the reporter's 1s and take 3, so the bonus of 9,700.00 is shared
  // in 22 × 4 + 3 × 3 = 97 parts. Pay for weight is 3,492.00 each. With no reports, all would keep 3,880.00.
  await sale.advanceTo('settled');
  for (const farmer of farmers) {
    const { myEntry, myShare } = await farmer.view(poolId);
    expect(myShare!.totalMinor).toBe(reported.includes(myEntry!.sackId) ? 379_200n : 389_200n);
  }
});
