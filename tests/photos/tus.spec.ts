import { LIMITS, UPLOADS_PATH } from '@crop-pool/core';
import { Upload } from 'tus-js-client';
import { saleAt, smallPhoto } from '../../dev/kit';
import { startTcpProxy } from '../support/tcp-proxy';
import { expect, filesOf, junk, test, uploadOf } from './helpers';

for (const [way, options] of Object.entries({
  'as it comes': {},
  'with bytes in its first request': { uploadDataDuringCreation: true, chunkSize: 10_000 },
  'with POST in place of PATCH': { overridePatchMethod: true },
})) {
  test(`tus-js-client, ${way}, gets a photo through cuts`, async ({ server }) => {
    const { poolId, farmers } = await saleAt(server, 'seal');
    const photo = await smallPhoto(480, 360);
    const { entryId, seal } = uploadOf(farmers[0]!, poolId, photo);
    const link = await startTcpProxy(server.port);
    link.fault = { kind: 'cut', everyBytes: 40_000 };
    await new Promise((onSuccess, onError) =>
      new Upload(photo, {
        endpoint: link.url + UPLOADS_PATH,
        headers: { authorization: `Bearer ${farmers[0]!.token}` },
        metadata: { poolId, entryId },
        retryDelays: [0, 10, 100],
        onSuccess,
        onError,
        ...options,
      }).start(),
    ).finally(link.close);
    expect(link.faultCount).toBeGreaterThan(1);
    expect((await seal()).status).toBe(200);
  });
}

test('OPTIONS, a wrong version and a wrong type get the answers that tus names', async ({ server }) => {
  const { poolId, farmers } = await saleAt(server, 'seal');
  const upload = uploadOf(farmers[0]!, poolId, junk(100));
  for (const path of [UPLOADS_PATH, upload.path]) {
    const { status, headers } = await fetch(server.url + path, { method: 'OPTIONS' });
    expect({ status, ...Object.fromEntries(headers) }).toMatchObject({
      status: 204,
      'tus-version': '1.0.0',
      'tus-extension': 'creation,creation-with-upload',
      'tus-max-size': String(LIMITS.photoBytes),
    });
  }

  const outdated = await upload.create(100, { 'tus-resumable': '0.2.2' });
  expect([outdated.status, outdated.headers.get('tus-version')]).toEqual([412, '1.0.0']);
  expect((await upload.create(100, { 'content-type': 'image/jpeg' })).status).toBe(415);
  expect(await filesOf(server)).toEqual([]);

  await upload.create(0);
  const headers = { 'tus-resumable': '1.0.0', 'upload-offset': '0' };
  expect((await farmers[0]!.fetch(upload.path, { method: 'PATCH', headers, body: 'x' })).status).toBe(415);
  expect(await upload.offset()).toBe(0);
});
