/** All that the client needs from the world. A phone, a browser and a script each hand in their own. */
export interface DevicePorts {
  /** The server's origin, with no slash at the end. */
  serverUrl: string;
  /** Must differ between releases: pools that another version cached are read again in full. */
  appVersion: string;
  storage: StoragePort;
  http: HttpPort;
  sockets: SocketPort;
  files: FilePort;
  clock: ClockPort;
  diagnostics: DiagnosticsPort;
  randomBytes: (length: number) => Uint8Array;
  /** A quicker way to the phrase's BIP-39 seed. The default pauses on the platform's timers, not on `clock`. */
  seedFromPhrase?: (phrase: string) => Promise<Uint8Array>;
  /** Whether the device believes that it has a network: a hint to try again, never a reason not to. */
  online: Signal<boolean>;
  foreground: Signal<boolean>;
}

export type Unsubscribe = () => void;

export interface Signal<Value> {
  get(): Value;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** Each write is atomic and lasting once it returns, and throws when it cannot be made. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}

export interface StoragePort {
  /** `key_lost`: data is there but its key is gone. Rejects when the keystore cannot be asked just now. */
  open(): Promise<KeyValueStore | 'key_lost'>;
  /** Removes the data and its key. The next `open` gives an empty store. */
  destroy(): Promise<void>;
  /**
   * About a kilobyte that is set aside beside the store, and that `destroy` leaves alone. It is not encrypted, so it
   * can be read when the key is lost. It can be written when storage is full.
   */
  reserve: KeyValueStore;
}

export interface HttpRequest {
  method: 'GET' | 'HEAD' | 'POST' | 'PATCH';
  url: string;
  headers: Record<string, string>;
}

export interface HttpResponse {
  status: number;
  /** Names in lower case. */
  headers: Record<string, string>;
  body: string;
}

/**
 * Any status resolves; a broken link or `cancel` rejects. Timeouts are the caller's job.
 * A `FarmerError`, such as `storage_full`, says that the fault is the phone's own.
 */
export interface Transfer {
  response: Promise<HttpResponse>;
  cancel(): void;
}

export interface HttpPort {
  send(request: HttpRequest & { body?: string }): Transfer;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface SocketPort {
  open(url: string, on: { open(): void; message(text: string): void; close(code: number): void }): Socket;
}

export type OnProgress = (doneBytes: number) => void;

/** Lasting files, by bare name: the directory that holds them can move between launches. */
export interface FilePort {
  /** Copies a photo from where the camera left it into lasting storage. `photo_file_lost` if it is gone. */
  keep(sourceUri: string, name: string): Promise<void>;
  /** Null when the file is missing. */
  sizeBytes(name: string): Promise<number | null>;
  /** In lowercase hex. */
  sha256(name: string): Promise<string>;
  /** An address that an image view can show. */
  uri(name: string): Promise<string>;
  list(): Promise<string[]>;
  /** Does nothing when the file is missing. */
  remove(name: string): Promise<void>;
  /** Sends the bytes from `startByte` up to, but not including, `endByte` as the body. */
  upload(
    request: HttpRequest,
    slice: { name: string; startByte: number; endByte: number },
    onProgress: OnProgress,
  ): Transfer;
  /** The file appears only after a whole answer with status 200. The response's body is then empty. */
  download(request: HttpRequest, name: string, onProgress: OnProgress): Transfer;
}

/** What the app was doing when something failed. `call` is any method of `Device` or `Farmer`. */
export const ACTIVITIES = [
  'start',
  'storage',
  'send',
  'read',
  'list',
  'socket',
  'photos',
  'search',
  'call',
  'screen',
] as const;
export type Activity = (typeof ACTIVITIES)[number];

export interface DiagnosticsPort {
  /** Gets each unexpected error as it was thrown. It may quote a farmer's data, so it must stay on the phone. */
  report(activity: Activity, error: unknown): void;
}

export interface ClockPort {
  /** The phone's own date, which may be wrong by years. */
  wallMs(): number;
  /** Never goes back, but starts anew with the app and may skip sleep. */
  monotonicMs(): number;
  after(delayMs: number, run: () => void): Unsubscribe;
}
