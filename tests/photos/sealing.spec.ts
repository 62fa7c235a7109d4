import { randomUUID } from 'node:crypto';
import { open, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@crop-pool/core';
import sharp from 'sharp';
import { saleAt, smallPhoto } from '../../dev/kit';
import type { TestServer } from '../support/server';
import { cleanUp, entryOf, expect, filesOf, hashOnDisk, jobsDone, junk, test, uploadOf } from './helpers';

/** As phones do: a whole small JPEG, with an end marker of its own, inside a segment of the large one. */
async function withThumbnail(photo: Buffer) {
  const thumbnail = await smallPhoto(16, 16);
  const header = Buffer.from([0xff, 0xe5, 0, 0]);
  header.writeUInt16BE(thumbnail.length + 2, 2);
  return Buffer.concat([photo.subarray(0, 2), header, thumbnail, photo.subarray(2)]);
}

function claimingSize(photo: Buffer, width: number, height: number, frameCode = 0xc0) {
  const copy = Buffer.from(photo);
  const frame = copy.indexOf(Buffer.from([0xff, frameCode]));
  copy.writeUInt16BE(height, frame + 5);
  copy.writeUInt16BE(width, frame + 7);
  return copy;
}

/** The header of a baseline picture whose colours each have a scan of their own. */
function withOneColourInFirstScan(photo: Buffer) {
  const scan = photo.indexOf(Buffer.from([0xff, 0xda]));
  const header = Buffer.from([0xff, 0xda, 0, 8, 1, 1, 0, 0, 63, 0]);
  return Buffer.concat([photo.subarray(0, scan), header, photo.subarray(scan + 14)]);
}

/** Fails each seal at its commit, when the photo is already in place. */
async function failCommits(server: TestServer) {
  await server.rows(`
    create function fail() returns trigger language plpgsql as 'begin raise disk_full; end';
    create constraint trigger fail after insert on entries initially deferred for each row execute function fail()`);
  return () => server.rows('drop function fail cascade');
}

test('a photo that is not a whole JPEG within the limits is refused, and can be retaken', async ({
  server,
}) => {
  const { poolId, farmers } = await saleAt(server, 'seal');
  const farmer = farmers[0]!;
  const photo = await smallPhoto(320, 240);
  const progressive = await sharp(photo).jpeg({ progressive: true }).toBuffer();
  const table = photo.indexOf(Buffer.from([0xff, 0xc4]));
  const cases: [string, Buffer, string][] = [
    ['empty', Buffer.alloc(0), 'photo_not_jpeg'],
    ['PNG', await sharp(photo).png().toBuffer(), 'photo_not_jpeg'],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'photo_not_jpeg'],
    ['markers around text', Buffer.from('\xff\xd8\xffnot a picture\xff\xd9', 'latin1'), 'photo_damaged'],
    ['cut in the header', photo.subarray(0, 100), 'photo_damaged'],
    ['cut in half', photo.subarray(0, photo.length >> 1), 'photo_damaged'],
    ['one byte short', photo.subarray(0, -1), 'photo_damaged'],
    ['tail zeroed', Buffer.from(photo).fill(0, photo.length >> 1), 'photo_damaged'],
    ['cut, with a whole thumbnail', (await withThumbnail(photo)).subarray(0, -999), 'photo_damaged'],
    ['cut, then another picture', Buffer.concat([photo.subarray(0, 9000), photo]), 'photo_damaged'],
    ['progressive, cut', progressive.subarray(0, -999), 'photo_damaged'],
    ['broken Huffman table', Buffer.from(photo).fill(9, table + 5, table + 9), 'photo_damaged'],
    ['no height', claimingSize(photo, 320, 0), 'photo_damaged'],
    ['too many pixels', claimingSize(photo, 12_000, 10_001), 'photo_too_large'],
    ['progressive, too many pixels', claimingSize(progressive, 5000, 5001, 0xc2), 'photo_too_large'],
    [
      'several scans, too many pixels',
      claimingSize(withOneColourInFirstScan(photo), 5000, 5001),
      'photo_too_large',
    ],
  ];
  for (const [name, bytes, code] of cases) {
    const upload = uploadOf(farmer, poolId, bytes);
    await upload.create();
    expect((await upload.seal()).body, name).toMatchObject({ code, retry: false });
  }

  const upload = uploadOf(farmer, poolId, photo);
  expect((await upload.seal()).body).toMatchObject({ code: 'photo_missing', retry: true });
  await upload.create(1000);
  expect((await upload.seal()).body.code).toBe('photo_missing');
  await upload.patch(1000);
  expect((await upload.by(farmers[1]!).seal()).body.code).toBe('photo_missing');
  const misnamed = await farmer.send('seal', { ...upload.sealInput, photoHash: '0'.repeat(64) });
  expect(misnamed.body.code).toBe('photo_mismatch');
  expect(await filesOf(server, 'pools')).toEqual([]);
  expect((await upload.seal()).status).toBe(200);
});

test('the kinds of JPEG that cameras write are accepted and can be shown', async ({ server }) => {
  const photo = await smallPhoto(320, 240);
  const kinds = Object.entries({
    thumbnail: await withThumbnail(photo),
    'video after the end': Buffer.concat([photo, Buffer.from('MotionPhoto_Data'), junk(200_000)]),
    'second picture': Buffer.concat([photo, await smallPhoto()]),
    'fill bytes': Buffer.concat([photo.subarray(0, -2), Buffer.alloc(60_000, 0xff), photo.subarray(-2)]),
    'flaw in the picture data': Buffer.from(photo).fill(0, 9000, 12_000),
    'restart markers announced but missing': Buffer.concat([
      photo.subarray(0, 2),
      Buffer.of(0xff, 0xdd, 0, 4, 0, 1),
      photo.subarray(2),
    ]),
    progressive: await sharp(photo).jpeg({ progressive: true }).toBuffer(),
    grey: await sharp(photo).toColourspace('b-w').jpeg().toBuffer(),
    CMYK: await sharp(photo).toColourspace('cmyk').jpeg().toBuffer(),
    panorama: await smallPhoto(20_000, 8),
  });
  const { poolId, farmers } = await saleAt(server, 'seal', { kgs: kinds.map(() => 1) });
  for (const [at, [name, bytes]] of kinds.entries()) {
    const farmer = farmers[at]!;
    await farmer.seal(poolId, 1, 'A', bytes);
    expect(await (await entryOf(farmer, poolId)).statusFor(farmer), name).toEqual([200]);
  }
});

test('fifty copies of a seal on two servers keep one photo', async ({ server, twin }) => {
  const { poolId, farmers } = await saleAt(server, 'seal');
  const here = uploadOf(farmers[0]!, poolId, await smallPhoto(640, 480));
  const there = here.by(farmers[0]!.via(twin.url));
  await here.create();
  const requestId = randomUUID();
  const answers = await Promise.all(
    Array.from({ length: 50 }, (_, at) => (at % 2 ? here : there).seal(requestId)),
  );

  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(409)]);
  await cleanUp(server);
  expect(await filesOf(server, 'uploads')).toEqual([]);
  expect(await hashOnDisk(server, here.original)).toBe(here.sealInput.photoHash);
});

test('neither a writer with the upload open nor a neighbour can change a sealed photo', async ({
  server,
}) => {
  const { poolId, farmers } = await saleAt(server, 'seal');
  const upload = uploadOf(farmers[0]!, poolId, await smallPhoto());
  await upload.create();
  const stale = await open(join(server.photoDir, (await filesOf(server))[0]!), 'r+');
  await upload.seal();
  await stale.write(junk(500));
  await stale.close();

  const sameName = uploadOf(farmers[1]!, poolId, await smallPhoto(), upload.entryId);
  await sameName.create();
  expect((await sameName.seal()).body.code).toBe('entry_id_taken');
  await farmers[1]!.do('erase', {});
  await jobsDone(server);
  expect(await hashOnDisk(server, upload.original)).toBe(upload.sealInput.photoHash);
});

test('a seal that fails at commit can be sent again, and otherwise leaves nothing for good', async ({
  server,
}) => {
  const { poolId, farmers, terms } = await saleAt(server, 'seal');
  const photo = await smallPhoto();
  const [retried, erased, forgotten] = farmers.map((farmer) => uploadOf(farmer, poolId, photo));
  const mend = await failCommits(server);
  const requestId = randomUUID();
  for (const upload of [retried!, erased!, forgotten!]) {
    await upload.create();
    expect((await upload.seal(requestId)).body).toMatchObject({ code: 'unavailable', retry: true });
  }
  expect(await filesOf(server, 'pools')).toHaveLength(3);
  await mend();

  expect((await retried!.seal(requestId)).status).toBe(200);
  await farmers[1]!.do('erase', {});
  await expect.poll(() => filesOf(server, erased!.entryId)).toEqual([]);
  await server.jumpTo(terms.deadlinesMs.seal);
  await cleanUp(server);
  expect(await filesOf(server, forgotten!.entryId)).toEqual([]);
  expect(await hashOnDisk(server, retried!.original)).toBe(retried!.sealInput.photoHash);
});

test('an upload expires after a week without progress, or when its farmer leaves', async ({ server }) => {
  const { poolId, farmers } = await saleAt(server, 'seal');
  const [recent, abandoned, left] = farmers.map((farmer) => uploadOf(farmer, poolId, junk(100)));
  for (const [upload, ageDays] of [
    [recent!, 6],
    [abandoned!, 8],
    [left!, 0],
  ] as const) {
    await upload.create(50);
    const writtenAt = new Date(Date.now() - ageDays * DAY_MS);
    await utimes(join(server.photoDir, (await filesOf(server, upload.entryId))[0]!), writtenAt, writtenAt);
  }
  await farmers[2]!.do('leave', { poolId });
  await cleanUp(server);

  expect(await filesOf(server)).toEqual([expect.stringContaining(recent!.entryId)]);
  expect((await abandoned!.create()).status).toBe(201);
});
