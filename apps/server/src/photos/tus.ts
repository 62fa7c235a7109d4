import { Writable, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { callbackify } from 'node:util';
import { LIMITS, Refusal, uploadPath, UPLOADS_PATH } from '@crop-pool/core';
import { DataStore, ERRORS, Server, Upload, type Locker } from '@tus/server';
import { byteCount } from './disk';
import { PIECE_BYTES } from './intake';
import type { Shelf, UploadKey } from './layout';
import { append, createUpload, findUpload, type UploadFile } from './uploads';

/** An authorised request, as the tus server's hooks need it. */
export interface TusCall {
  key: UploadKey;
  /** Ends the request's body where it is, because a newer request has come for the same upload. */
  giveWay(): void;
}

const idOf = ({ accountId, poolId, entryId }: UploadKey): string =>
  JSON.stringify({ accountId, poolId, entryId });
const keyOf = (id: string): UploadKey => JSON.parse(id) as UploadKey;

/** The library's own file store lets a stale request on another process write over newer bytes. */
class AppendOnlyStore extends DataStore {
  override extensions = ['creation', 'creation-with-upload'];
  readonly #shelf: Shelf;

  constructor(shelf: Shelf) {
    super();
    this.#shelf = shelf;
  }

  async #find(id: string): Promise<UploadFile> {
    const file = await findUpload(this.#shelf, keyOf(id));
    if (!file) throw new Refusal('not_found');
    return file;
  }

  override async create(upload: Upload): Promise<Upload> {
    if (!(await createUpload(this.#shelf, keyOf(upload.id), upload.size ?? 0))) throw ERRORS.INVALID_OFFSET;
    return upload;
  }

  override async getUpload(id: string): Promise<Upload> {
    const { lengthBytes, receivedBytes } = await this.#find(id);
    return new Upload({ id, size: lengthBytes ?? 0, offset: receivedBytes });
  }

  override async write(body: Readable, id: string, start: number): Promise<number> {
    const file = await this.#find(id);
    let offset = start;
    const save = async (writes: { chunk: Buffer }[]): Promise<void> => {
      const piece = writes.map(({ chunk }) => chunk);
      if (!(await append(this.#shelf, file, offset, piece))) throw ERRORS.INVALID_OFFSET;
      offset += byteCount(piece);
    };
    const disk = new Writable({ highWaterMark: PIECE_BYTES, writev: callbackify(save) });
    // A piece's chunks all come in one turn of the event loop, and go to the disk together without being copied.
    body.on('data', () => {
      if (disk.writableCorked) return;
      disk.cork();
      setImmediate(() => disk.uncork());
    });
    await pipeline(body, disk);
    return offset;
  }
}

/** Within one process, the newest request for an upload goes on as soon as the one before has saved what it holds. */
function newestFirst(): (call: TusCall) => Locker {
  const newest = new Map<string, { call: TusCall; done: Promise<void> }>();
  return (call) => ({
    newLock(id) {
      let release: () => void;
      return {
        async lock() {
          const before = newest.get(id);
          newest.set(id, { call, done: new Promise((resolve) => (release = resolve)) });
          before?.call.giveWay();
          await before?.done;
        },
        async unlock() {
          if (newest.get(id)?.call === call) newest.delete(id);
          release();
        },
      };
    },
  });
}

/** Answers one tus request. Every failure is thrown, but for the 409 by which tus says "ask for the offset again". */
export function createTus(shelf: Shelf): (request: Request, call: TusCall) => Promise<Response> {
  const calls = new WeakMap<Request, TusCall>();
  const callOf = (request: Request): TusCall => calls.get(request) as TusCall;
  const lockerFor = newestFirst();
  const server = new Server({
    path: UPLOADS_PATH,
    datastore: new AppendOnlyStore(shelf),
    maxSize: LIMITS.photoBytes,
    locker: (request) => lockerFor(callOf(request)),
    namingFunction: (request) => idOf(callOf(request).key),
    getFileIdFromRequest: (request) => idOf(callOf(request).key),
    generateUrl: (_request, { id }) => uploadPath(keyOf(id).poolId, keyOf(id).entryId),
    onResponseError(_request, error) {
      if (error === ERRORS.INVALID_OFFSET) return undefined;
      if (error === ERRORS.ERR_MAX_SIZE_EXCEEDED) throw new Refusal('photo_too_large');
      throw 'status_code' in error ? new Refusal('invalid_request', error.body.trim()) : error;
    },
  });
  return async (request, call) => {
    calls.set(request, call);
    const response = await server.handleWeb(request);
    if (response.ok || response.status === ERRORS.INVALID_OFFSET.status_code) return response;
    throw new Refusal('invalid_request', (await response.text()).trim());
  };
}
