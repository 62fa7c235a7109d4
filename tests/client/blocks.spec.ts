import { listedBlocks, sacksToGrade } from '@crop-pool/client';
import { expect, test } from './phones';

test('blocks are listed and changed offline, and the last choice about each farmer stands', async ({
  phoneAt,
}) => {
  const { phone, poolId, farmers } = await phoneAt('grading', { kgs: [1, 2, 3, 4] });
  const [first, second, third] = sacksToGrade(phone.pool(poolId), []) as [string, string, string];
  const listed = () => listedBlocks(phone.state());
  const block = (sackId: string) => phone.farmer.queue('block', { poolId, sackId });
  for (const sackId of [first, second]) await block(sackId);
  await phone.farmer.sync();

  phone.link.sever();
  await phone.restart();
  expect(
    listed()
      .map(({ sackId }) => sackId)
      .sort(),
  ).toEqual([first, second]);
  for (const { id } of listed()) await phone.farmer.queue('unblock', { blockId: id! });
  for (const sackId of [second, third]) await block(sackId);
  expect(listed()).toMatchObject([third, second].map((sackId) => ({ id: null, sackId, crop: 'Beans' })));

  phone.link.mend();
  await phone.farmer.sync();
  const { blocks } = await farmers[0]!.read('blocks', {});
  expect(blocks.map(({ sackId }) => sackId).sort()).toEqual([second, third]);
  expect(listed()).toEqual(blocks);
});
