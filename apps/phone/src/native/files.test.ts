import { CACHE, disk, DOCUMENTS, filesOnPhone, newPhone, readUri } from './testing/fake-blob-util';

import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { testContracts } from '../../../../tests/contracts/suites';
import { SAMPLE } from '../../../../tests/contracts/suites/contract';
import { get, patch, SLICE, withSack, type FilesRig } from '../../../../tests/contracts/suites/files';
import { startContractServer, type ContractServer } from '../../../../tests/contracts/suites/server';
import { createFiles } from './files';
import { createFolders } from './folders';

let server: ContractServer;
beforeAll(async () => (server = await startContractServer()));
afterAll(() => server.close());

const rig = (): FilesRig => ({
  serverUrl: server.url,
  launch: () => createFiles(createFolders()),
  capture(bytes) {
    writeFileSync(`${CACHE}/shot.jpg`, bytes);
    return pathToFileURL(`${CACHE}/shot.jpg`).href;
  },
  read: readUri,
});

describe.each(['android', 'ios'] as const)('on %s', (os) => {
  beforeEach(() => newPhone(os));
  afterEach(() => expect(filesOnPhone().filter((path) => path.includes('scratch'))).toEqual([]));

  testContracts(test, { files: rig });

  test('keeps and sends no short file when the disk is full', async () => {
    const files = await withSack(rig());
    disk.isFull = true;
    await expect(files.keep(rig().capture(SAMPLE), 'second.jpg')).rejects.toThrow();
    await expect(
      files.download(get(`${server.url}/sample`), 'copy.webp', () => {}).response,
    ).rejects.toThrow();
    await expect(files.upload(patch(`${server.url}/echo/200`), SLICE, () => {}).response).rejects.toThrow();
    expect(await files.list()).toEqual(['sack.jpg']);
  });

  test('clears what a killed app left half done, and nothing else', async () => {
    await withSack(rig());
    writeFileSync(await createFolders().scratchPath(), 'half a slice');
    await rig().launch().list();
    expect(filesOnPhone().sort()).toEqual(['cache/shot.jpg', 'documents/files-1/sack.jpg']);
  });
});

test('keeps the vault and photos out of iCloud backups', async () => {
  newPhone('ios');
  await createFolders().lasting();
  expect(disk.notBackedUp).toEqual([`file://${DOCUMENTS}`]);
});
