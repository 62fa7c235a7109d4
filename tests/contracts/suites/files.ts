import type { FilePort, HttpRequest } from '@crop-pool/client';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { assert } from 'chai';
import { assertRejects, SAMPLE, type Contract } from './contract';

export interface FilesRig {
  serverUrl: string;
  /** The port as a new launch of the app has it. */
  launch(): FilePort;
  /** Leaves these bytes where the camera would, and gives their address. */
  capture(bytes: Uint8Array): string;
  /** What an image view would load. */
  read(uri: string): Promise<Uint8Array>;
}

const ignore = () => {};
const TUS_TYPE = 'application/offset+octet-stream';
export const get = (url: string): HttpRequest => ({ method: 'GET', url, headers: {} });
export const patch = (url: string): HttpRequest => ({
  method: 'PATCH',
  url,
  headers: { 'content-type': TUS_TYPE },
});
export const SLICE = { name: 'sack.jpg', startByte: 1000, endByte: 26_000 };

export async function withSack({ launch, capture }: FilesRig) {
  const files = launch();
  await files.keep(capture(SAMPLE), SLICE.name);
  return files;
}

export const filesContract: Contract<FilesRig> = {
  async 'keeps a photo across a launch, byte for byte'(rig) {
    await withSack(rig);
    const files = rig.launch();
    assert.deepEqual(await files.list(), ['sack.jpg']);
    assert.strictEqual(await files.sizeBytes('sack.jpg'), SAMPLE.length);
    assert.equal(await files.sha256('sack.jpg'), bytesToHex(sha256(SAMPLE)));
    assert.equal(bytesToHex(await rig.read(await files.uri('sack.jpg'))), bytesToHex(SAMPLE));
  },

  async 'says so when the photo to keep is gone'({ launch, capture }) {
    const failure = await launch()
      .keep(`${capture(SAMPLE)}-gone`, 'sack.jpg')
      .catch((error) => error);
    assert.equal(failure?.code, 'photo_file_lost');
  },

  async 'replaces a file of the same name'(rig) {
    const files = await withSack(rig);
    await files.keep(rig.capture(SAMPLE.slice(0, 10)), 'sack.jpg');
    assert.equal(await files.sizeBytes('sack.jpg'), 10);
  },

  async 'removes a file, and does nothing the second time'(rig) {
    const files = await withSack(rig);
    await files.remove('sack.jpg');
    await files.remove('sack.jpg');
    assert.isNull(await files.sizeBytes('sack.jpg'));
    assert.deepEqual(await files.list(), []);
    await assertRejects(files.sha256('sack.jpg'));
  },

  async 'uploads exactly the slice, with its headers and progress'(rig) {
    const files = await withSack(rig);
    const progress: number[] = [];
    const { status, headers, body } = await files.upload(
      patch(`${rig.serverUrl}/echo/200`),
      SLICE,
      (doneBytes) => progress.push(doneBytes),
    ).response;
    assert.equal(status, 200);
    assert.equal(headers['upload-offset'], '25000');
    const hex = bytesToHex(SAMPLE.slice(1000, 26_000));
    assert.deepEqual(JSON.parse(body), { method: 'PATCH', contentType: TUS_TYPE, hex });
    assert.strictEqual(progress.at(-1), 25_000);
    assert.deepEqual(await files.list(), ['sack.jpg']);
  },

  async 'resolves an upload that the server refuses'(rig) {
    const files = await withSack(rig);
    assert.equal(
      (await files.upload(patch(`${rig.serverUrl}/echo/409`), SLICE, ignore).response).status,
      409,
    );
  },

  async 'rejects the upload of a missing file'({ launch, serverUrl }) {
    await assertRejects(launch().upload(patch(`${serverUrl}/echo/200`), SLICE, ignore).response);
  },

  async 'rejects an upload on a broken link'(rig) {
    const files = await withSack(rig);
    await assertRejects(files.upload(patch(`${rig.serverUrl}/drop`), SLICE, ignore).response);
  },

  async 'cancels an upload before it starts, and once it is under way'(rig) {
    const files = await withSack(rig);
    const early = files.upload(patch(`${rig.serverUrl}/silent`), SLICE, ignore);
    early.cancel();
    await assertRejects(early.response);
    const late = files.upload(patch(`${rig.serverUrl}/silent`), SLICE, () => late.cancel());
    await assertRejects(late.response);
  },

  async 'downloads a file, with progress'({ launch, serverUrl }) {
    const files = launch();
    const progress: number[] = [];
    const { status, body } = await files.download(get(`${serverUrl}/sample`), 'copy.webp', (doneBytes) =>
      progress.push(doneBytes),
    ).response;
    assert.deepEqual([status, body], [200, '']);
    assert.equal(await files.sha256('copy.webp'), bytesToHex(sha256(SAMPLE)));
    assert.strictEqual(progress.at(-1), SAMPLE.length);
  },

  async 'gives the body of a refused download, and keeps no file'({ launch, serverUrl }) {
    const files = launch();
    const { status, body } = await files.download(get(`${serverUrl}/echo/403`), 'copy.webp', ignore).response;
    assert.deepEqual([status, JSON.parse(body).method], [403, 'GET']);
    assert.deepEqual(await files.list(), []);
  },

  async 'keeps no half of a download that is cut or cancelled'({ launch, serverUrl }) {
    const files = launch();
    await assertRejects(files.download(get(`${serverUrl}/cut`), 'copy.webp', ignore).response);
    const stalled = files.download(get(`${serverUrl}/stall`), 'copy.webp', () => stalled.cancel());
    await assertRejects(stalled.response);
    assert.deepEqual(await files.list(), []);
  },
};
