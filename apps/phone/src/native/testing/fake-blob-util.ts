// The native half of react-native-blob-util, on a real folder and real sockets. Its JavaScript half runs as it is.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { request, type ClientRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

type Callback = (...results: unknown[]) => void;

// The space in the name catches code that mixes up a path and a URL.
const root = fs.mkdtempSync(`${tmpdir()}/crop pool-`);
export const DOCUMENTS = `${root}/documents`;
export const CACHE = `${root}/cache`;
export const disk = { isFull: false, notBackedUp: [] as string[] };
const requests = new Map<string, ClientRequest>();

export function newPhone(os: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', os);
  Object.assign(disk, { isFull: false, notBackedUp: [] });
  for (const folder of [DOCUMENTS, CACHE]) {
    fs.rmSync(folder, { recursive: true, force: true });
    fs.mkdirSync(folder);
  }
}

afterAll(() => fs.rmSync(root, { recursive: true }));

export const readUri = async (uri: string) => new Uint8Array(fs.readFileSync(fileURLToPath(uri)));

export const filesOnPhone = () =>
  (fs.readdirSync(root, { recursive: true }) as string[]).filter((path) =>
    fs.statSync(`${root}/${path}`).isFile(),
  );

/** On a full disk it writes half the bytes and reports success, as iOS does. */
function write(path: string, bytes: Buffer, isStream = false) {
  fs.writeFileSync(path, disk.isFull ? bytes.subarray(0, bytes.length / 2) : bytes);
  if (disk.isFull && !(isStream && Platform.OS === 'ios')) throw new Error('No space left on device');
}

function assertFree(path: string) {
  if (Platform.OS === 'ios' && fs.existsSync(path))
    throw new Error('An item with the same name already exists.');
}

function answer(callback: Callback, work: () => unknown) {
  try {
    callback(null, work());
  } catch (error) {
    callback(String(error));
  }
}

function fetchBlob(
  { path }: { path?: string },
  taskId: string,
  method: string,
  url: string,
  headers: Record<string, string>,
  wrapped: string | undefined,
  callback: Callback,
) {
  const emit = (name: string, event: object) =>
    DeviceEventEmitter.emit(`ReactNativeBlobUtil${name}`, { taskId, ...event });
  const source = wrapped?.replace('ReactNativeBlobUtil-file://', '');
  // A missing file goes out as an empty body.
  const body = source && fs.existsSync(source) ? fs.readFileSync(source) : Buffer.alloc(0);
  const outgoing = request(url, { method, headers, agent: false }, (incoming) => {
    const { rawHeaders, statusCode: status } = incoming;
    const named = rawHeaders.flatMap((name, index) => (index % 2 ? [] : [[name, rawHeaders[index + 1]]]));
    emit('State', { status, headers: Object.fromEntries(named) });
    let received = Buffer.alloc(0);
    incoming.on('data', (chunk) => {
      received = Buffer.concat([received, chunk]);
      // Whatever arrives is written to the path: half a file, or the body of an error.
      if (path)
        answer(
          (error) => error && incoming.destroy(new Error()),
          () => write(path, received, true),
        );
      emit('Progress', { written: received.length, total: -1 });
    });
    incoming.on('error', () => callback('Download interrupted.'));
    incoming.on('end', () => callback(null, path ? 'path' : 'utf8', path ?? received.toString(), { status }));
  });
  requests.set(taskId, outgoing);
  outgoing.on('error', (error) => callback(error.message));
  outgoing.end(body, () =>
    emit('Progress-upload', { written: String(body.length), total: String(body.length) }),
  );
}

NativeModules.ReactNativeBlobUtil = {
  getConstants: () => ({ DocumentDir: DOCUMENTS, CacheDir: CACHE }),
  addListener() {},
  removeListeners() {},
  fetchBlobForm() {},
  fetchBlob,
  enableProgressReport() {},
  enableUploadProgressReport() {},
  cancelRequest: (taskId: string) => requests.get(taskId)?.destroy(),
  exists: (path: string, callback: Callback) => callback(fs.existsSync(path), false),
  stat: (path: string, callback: Callback) =>
    answer(callback, () => ({ size: String(fs.statSync(path).size) })),
  ls: async (path: string) => fs.readdirSync(path),
  mkdir: async (path: string) => fs.mkdirSync(path),
  hash: async (path: string, algorithm: string) =>
    createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
  readFile: async (path: string, encoding: BufferEncoding) => fs.readFileSync(path, encoding),
  writeFile: async (path: string, encoding: BufferEncoding, text: string) =>
    write(path, Buffer.from(text, encoding)),
  slice: async (from: string, to: string, start: number, end: number) =>
    write(to, fs.readFileSync(from).subarray(start, end), true),
  unlink: (path: string, callback: Callback) =>
    answer(callback, () => fs.rmSync(path, { recursive: true, force: Platform.OS === 'ios' })),
  cp: (from: string, to: string, callback: Callback) =>
    answer(callback, () => {
      assertFree(to);
      write(to, fs.readFileSync(from));
    }),
  mv: (from: string, to: string, callback: Callback) =>
    answer(callback, () => {
      assertFree(to);
      fs.renameSync(from, to);
    }),
  // Android never settles this.
  excludeFromBackupKey: (url: string) =>
    new Promise((resolve) => Platform.OS === 'ios' && resolve(disk.notBackedUp.push(url))),
};
