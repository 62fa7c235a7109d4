import { newFarmer, saleAt, type ApiFarmer, type Sale } from '../../dev/kit';
import { expect, test } from '../support/server';

const sacksOf = async (farmer: ApiFarmer, { poolId }: Sale) =>
  (await farmer.view(poolId)).mySacks.map(({ sackId }) => sackId);
const ownSacks = ({ farmers, poolId }: Sale) =>
  Promise.all(farmers.map(async (farmer) => (await farmer.view(poolId)).myEntry!.sackId));
const SIX = { kgs: [10, 20, 30, 40, 50, 60] };

test('a grade is final, and only for an assigned sack', async ({ server }) => {
  const sale = await saleAt(server, 'grading', SIX);
  const farmer = sale.farmers[0]!;
  const assigned = await sacksOf(farmer, sale);
  const grade = (sackId: string) => farmer.do('grade', { poolId: sale.poolId, sackId, scores: [5, 4, 3] });
  await grade(assigned[0]!);
  await expect(grade(assigned[0]!)).rejects.toThrow('already_graded');
  const others = (await ownSacks(sale)).filter((sackId) => !assigned.includes(sackId));
  expect(others).toHaveLength(3);
  for (const sackId of others) await expect(grade(sackId)).rejects.toThrow('not_assigned');
  expect((await sale.view()).lot).toBeNull();
});

test('an assignment left ungraded costs its grader premium, and an ungraded sack takes 3', async ({
  server,
}) => {
  const sale = await saleAt(server, 'grading', { kgs: [100, 50] });
  await sale.farmers[1]!.gradeAll(sale.poolId, [5, 4, 3]);
  await server.jumpTo(sale.terms.deadlinesMs.grading);
  const [idle, diligent] = await Promise.all(
    sale.farmers.map(async (farmer) => (await farmer.view(sale.poolId)).lot),
  );
  expect(idle!.myMarks).toEqual({
    medianHalves: [10, 8, 6],
    graded: true,
    deviationHalves: 24,
    assignmentCount: 1,
  });
  expect(diligent!.myMarks).toEqual({
    medianHalves: [6, 6, 6],
    graded: false,
    deviationHalves: 0,
    assignmentCount: 1,
  });
  expect(idle!.gradeMixKg).toEqual({ A: 100, B: 0, C: 0, ungraded: 50 });
});

test('a block excuses the sack, holds in running and later pools, works one way, and can be undone', async ({
  server,
}) => {
  const sale = await saleAt(server, 'grading', SIX);
  const blocker = sale.farmers[0]!;
  const [sackId, ...others] = await sacksOf(blocker, sale);
  const blocked = sale.farmers[(await ownSacks(sale)).indexOf(sackId!)]!;
  const pair = { farmers: [blocker, blocked], kgs: [1, 2] };
  const running = await saleAt(server, 'grading', pair);

  await blocker.do('block', { poolId: sale.poolId, sackId: sackId! });
  expect(await sacksOf(blocker, sale)).toEqual(others);
  for (const other of [running, await saleAt(server, 'grading', pair)]) {
    expect(await sacksOf(blocker, other)).toHaveLength(0);
    expect(await sacksOf(blocked, other)).toHaveLength(1);
  }

  const { blocks } = await blocker.read('blocks', {});
  expect(blocks).toEqual([
    { id: expect.any(String), crop: 'Beans', blockedAtMs: expect.any(Number), poolId: sale.poolId, sackId },
  ]);
  await blocked.do('unblock', { blockId: blocks[0]!.id });
  expect((await blocker.read('blocks', {})).blocks).toHaveLength(1);
  await blocker.do('unblock', { blockId: blocks[0]!.id });
  expect(await sacksOf(blocker, await saleAt(server, 'grading', pair))).toHaveLength(1);
});

test('one sack takes a report and a block in either order, and no other takes its place', async ({
  server,
}) => {
  const sale = await saleAt(server, 'grading', SIX);
  const { poolId } = sale;
  const farmer = sale.farmers[0]!;
  const assignedSackIds = await sacksOf(farmer, sale);
  const [first, second, third] = assignedSackIds as [string, string, string];
  const report = (sackId: string) => farmer.do('report', { poolId, sackId, kind: 'unsafe', note: '' });
  await report(first);
  for (const sackId of [first, second]) await farmer.do('block', { poolId, sackId });
  await report(second);
  expect(await sacksOf(farmer, sale)).toEqual([third]);
  expect((await farmer.read('blocks', {})).blocks.map(({ sackId }) => sackId).sort()).toEqual([
    first,
    second,
  ]);

  await sale.advanceTo('settled');
  const hiddenSacks = [first, second].map((sackId) => ({ sackId, myReports: ['unsafe'] }));
  expect(await sale.view()).toMatchObject({ assignedSackIds, hiddenSacks, mySacks: [] });
  for (const other of sale.farmers.slice(1)) expect((await other.view(poolId)).hiddenSacks).toEqual([]);
});

test('a watcher is told of no sack', async ({ server }) => {
  const sale = await saleAt(server, 'seal');
  const { poolId, code, farmers } = sale;
  const watcher = await newFarmer(server, 'Watcher');
  await watcher.do('join', { code });
  await sale.sealAll();
  await server.jumpTo(sale.terms.deadlinesMs.seal);
  await sale.revealAll();
  const [sackId] = await sacksOf(farmers[0]!, sale);
  await farmers[0]!.do('report', { poolId, sackId: sackId!, kind: 'child_safety', note: '' });
  expect(await watcher.view(poolId)).toMatchObject({ assignedSackIds: [], hiddenSacks: [], mySacks: [] });
});

test('a delayed unblock does not lift a block that was made again', async ({ server }) => {
  const sale = await saleAt(server, 'grading');
  const farmer = sale.farmers[0]!;
  const sack = { poolId: sale.poolId, sackId: (await sacksOf(farmer, sale))[0]! };
  await farmer.do('block', sack);
  const [earlier] = (await farmer.read('blocks', {})).blocks;
  await farmer.do('block', sack);
  await farmer.do('unblock', { blockId: earlier!.id });
  expect((await farmer.read('blocks', {})).blocks).toMatchObject([sack]);
});

test("a child safety report drops the reporter's grade and excuses the other graders", async ({ server }) => {
  const sale = await saleAt(server, 'grading');
  const { poolId } = sale;
  const [owner, reporter, third] = sale.farmers as [ApiFarmer, ApiFarmer, ApiFarmer];
  const sackId = (await ownSacks(sale))[0]!;
  await reporter.do('grade', { poolId, sackId, scores: [1, 1, 1] });
  await reporter.do('report', { poolId, sackId, kind: 'child_safety', note: 'A child is in the picture' });
  expect(await sacksOf(third, sale)).not.toContain(sackId);
  expect((await third.view(poolId)).hiddenSacks).toEqual([{ sackId, myReports: [] }]);

  await sale.gradeAll();
  expect((await owner.view(poolId)).lot).toMatchObject({ totalKg: 300, myMarks: { graded: false } });
  expect((await third.view(poolId)).lot!.myMarks).toMatchObject({ assignmentCount: 1, deviationHalves: 0 });
});

test('reports and blocks are taken after the sale, and change no share', async ({ server }) => {
  const sale = await saleAt(server, 'settled');
  const { poolId } = sale;
  const before = await sale.farmers[0]!.read('payout', { poolId });
  const sackId = (await ownSacks(sale))[1]!;
  await sale.farmers[0]!.do('report', { poolId, sackId, kind: 'child_safety', note: '' });
  await sale.farmers[0]!.do('block', { poolId, sackId });
  expect(await server.rows('select photo_state from entries where sack_id = $1', sackId)).toEqual([
    { photo_state: 'hidden' },
  ]);
  expect(await sale.farmers[0]!.read('payout', { poolId })).toEqual(before);
});
