import { hash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { saleAt, smallPhoto, type ApiFarmer } from '../../dev/kit';
import { expect, test } from '../support/server';
import { expectReadableByRelease } from '../upgrades/released-api';

/** Seals with no photo. `attach` uploads it, or other bytes in its place, and gives it to the entry. */
async function sealFirst(farmer: ApiFarmer, poolId: string, photo?: Buffer) {
  const sealed = photo ?? (await smallPhoto());
  const input = farmer.sealInput(poolId, 720, 'A', hash('sha256', sealed));
  await farmer.do('seal', { ...input, photoFollows: true });
  async function attach(bytes = sealed) {
    await (await farmer.upload(poolId, input.entryId, bytes)).arrayBuffer();
    return farmer.do('attachPhoto', input);
  }
  return { input, attach };
}

test('an entry ends seal early only once its photo is stored', async ({ server }) => {
  const { poolId, farmers, view } = await saleAt(server, 'seal', { kgs: [720, 100] });
  const { input, attach } = await sealFirst(farmers[0]!, poolId);
  await farmers[1]!.seal(poolId, 100);
  expect((await farmers[0]!.send('attachPhoto', input)).body).toMatchObject({
    code: 'photo_missing',
    retry: true,
  });
  expect(await view()).toMatchObject({ stage: 'seal', myEntry: { status: 'sealed', photoStored: false } });
  await expectReadableByRelease(farmers[0]!, poolId);
  await attach();
  expect(await view()).toMatchObject({ stage: 'reveal', myEntry: { photoStored: true } });
});

test('a photo may arrive until reveal closes, and an entry without one is unrevealed', async ({ server }) => {
  const { poolId, farmers, view, terms } = await saleAt(server, 'seal');
  const [slow, never] = [await sealFirst(farmers[0]!, poolId), await sealFirst(farmers[1]!, poolId)];
  await farmers[2]!.seal(poolId, 100);
  await server.jumpTo(terms.deadlinesMs.seal);
  await farmers[2]!.reveal(poolId);
  for (const farmer of farmers.slice(0, 2))
    await expect(farmer.reveal(poolId)).rejects.toThrow('photo_missing');
  await slow.attach();
  await farmers[0]!.reveal(poolId);

  await server.jumpTo(terms.deadlinesMs.reveal);
  await expect(never.attach()).rejects.toThrow('stage_closed');
  expect((await view()).members.map((member) => member.entryStatus)).toEqual([
    'revealed',
    'unrevealed',
    'revealed',
  ]);
});

test('a photo that differs or is damaged withdraws the entry, and the farmer may seal again', async ({
  server,
}) => {
  const { poolId, farmers, view } = await saleAt(server, 'seal');
  const farmer = farmers[0]!;
  const other = await smallPhoto(320, 240);
  expect(await (await sealFirst(farmer, poolId)).attach(other)).toEqual({ problem: 'photo_mismatch' });
  expect(await (await sealFirst(farmer, poolId, other.subarray(0, 9000))).attach()).toEqual({
    problem: 'photo_damaged',
  });
  expect((await view()).myEntry).toMatchObject({ status: 'withdrawn', withdrawnReason: 'photo_refused' });
  await expectReadableByRelease(farmer, poolId);
  await farmer.seal(poolId, 720);
  expect((await view()).myEntry).toMatchObject({ status: 'sealed', withdrawnReason: null });
});

test('a new seal must name the entry that it replaces, which stands if it is refused', async ({ server }) => {
  const { poolId, farmers, view } = await saleAt(server, 'seal');
  const farmer = farmers[0]!;
  await farmer.seal(poolId, 900);
  const old = (await view()).myEntry!;
  const replacesEntryIds = [old.id];
  await expect(farmer.seal(poolId, 90)).rejects.toThrow('already_sealed');
  const notAPhoto = await farmer.prepareSeal(poolId, 90, 'A', Buffer.from('not a photo'));
  await expect(farmer.do('seal', { ...notAPhoto, replacesEntryIds })).rejects.toThrow('photo_not_jpeg');
  expect((await view()).myEntry).toEqual(old);

  const input = await farmer.prepareSeal(poolId, 90);
  await farmer.do('seal', { ...input, replacesEntryIds });
  expect((await farmers[1]!.view(poolId)).members[0]).toMatchObject({
    commitment: input.commitment,
    sealCount: 2,
  });
  await expect.poll(() => readdir(`${server.photoDir}/pools/${poolId}`)).toEqual([`${input.entryId}.jpg`]);
});
