import { HeadlessPhone, type HeadlessPorts, type SeededRandom } from '../../dev/kit';
import { createMemoryFiles, type MemoryFiles } from '../../dev/node/files';
import { httpOver } from '../../dev/node/http';
import { createSignal } from '../../dev/node/signal';
import { createMemoryStorage } from '../../dev/node/storage';
import { PhoneChecker } from '../checks/phone-checker';
import { Link } from './link';
import { socketsOver } from './sockets';
import type { World } from './world';

/** A handset that runs the real client. Its store and files outlive each launch of the app. */
export class Phone {
  /** The running client. Each launch makes a new one. */
  app: HeadlessPhone | null = null;
  dateAheadMs = 0;
  /** How many more writes, to the store or to a file, succeed before the app is killed. */
  writesUntilKill = Infinity;
  readonly random: SeededRandom;
  readonly link: Link;
  readonly files: MemoryFiles;
  readonly checker: PhoneChecker;
  readonly storage = createMemoryStorage();
  readonly online = createSignal(true);
  readonly foreground = createSignal(false);

  constructor(
    private readonly world: World,
    readonly name: string,
  ) {
    this.random = world.random.fork(name);
    this.link = new Link(world, name);
    this.files = createMemoryFiles(this.link);
    this.checker = new PhoneChecker(world, name);
  }

  /** Launches the app unless it is running. It may have been killed again by the time that this resolves. */
  async open(where: 'in front' | 'in the background'): Promise<void> {
    this.world.log.note(this.name, `opens the app ${where}`);
    this.foreground.set(where === 'in front');
    if (this.app) return;
    const app: HeadlessPhone = (this.app = new HeadlessPhone(this.ports(() => this.app === app)));
    app.device.store.subscribe((state, before) => this.app === app && this.checker.check(state, before));
    await app.start();
  }

  close(): void {
    const { app } = this;
    this.app = null;
    app?.stop();
  }

  private ports(isAlive: () => boolean): HeadlessPorts {
    const { timeline, log } = this.world;
    const { store, destroy } = this.storage;
    const { files, link, online, foreground } = this;
    const launchedAtMs = timeline.nowMs;

    // JavaScript cannot be stopped in mid-function, so the ports refuse a killed app's writes.
    const killable =
      <Inputs extends unknown[], Result>(write: (...inputs: Inputs) => Result) =>
      (...inputs: Inputs): Result => {
        if (isAlive() && this.writesUntilKill-- === 0) {
          log.count('phone killed at a write', this.name);
          this.close();
        }
        if (!isAlive()) throw new Error('The app has been killed');
        return write(...inputs);
      };

    return {
      // The link knows where the server is, which changes with each restart.
      serverUrl: '',
      appVersion: 'dev',
      diagnostics: { report: (_, error) => timeline.fail(error) },
      http: httpOver(link.exchange),
      sockets: socketsOver(link),
      storage: {
        open: async () => ({ ...store, set: killable(store.set), remove: killable(store.remove) }),
        destroy: killable(destroy),
        reserve: this.storage.reserve,
      },
      files: { ...files, keep: killable(files.keep), remove: killable(files.remove) },
      clock: {
        wallMs: () => timeline.nowMs + this.dateAheadMs,
        monotonicMs: () => timeline.nowMs - launchedAtMs,
        after: (delayMs, run) => timeline.after(delayMs, () => void run()),
      },
      randomBytes: (length) => this.random.bytes(length),
      online,
      foreground,
    };
  }
}
