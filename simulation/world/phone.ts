import { waitingActions } from '@crop-pool/client';
import { SECOND_MS } from '@crop-pool/core';
import { HeadlessPhone, type HeadlessPorts, type SeededRandom } from '../../dev/kit';
import { createMemoryFiles, type MemoryFiles } from '../../dev/node/files';
import { httpOver } from '../../dev/node/http';
import { createSignal } from '../../dev/node/signal';
import { createMemoryStorage } from '../../dev/node/storage';
import { PhoneChecker } from '../checks/phone-checker';
import { Link } from './link';
import { socketsOver } from './sockets';
import type { World } from './world';

/** Enough, on a sound link, to sign in and read the pool. Each queued action is given as long again. */
const CATCH_UP_MS = 15 * SECOND_MS;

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
  /** How many uses of the phone are under way or wait their turn. */
  useCount = 0;
  private lastUse: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly world: World,
    readonly name: string,
  ) {
    this.random = world.random.fork(name);
    this.checker = new PhoneChecker(world, name);
    this.link = new Link(world, name, (request, body) => this.checker.checkRequest(request, body));
    this.files = createMemoryFiles(this.link);
  }

  /** Launches the app unless it is running. It may have been killed again by the time that this resolves. */
  async open(where: 'in front' | 'in the background'): Promise<void> {
    this.world.log.note(this.name, `opens the app ${where}`);
    this.foreground.set(where === 'in front');
    if (this.app) return;
    const app: HeadlessPhone = (this.app = new HeadlessPhone(this.ports(() => this.app === app)));
    app.device.store.subscribe((state, before) => this.app === app && this.checker.checkState(state, before));
    await app.start();
  }

  close(): void {
    const { app } = this;
    this.app = null;
    app?.stop();
  }

  /** Runs after every earlier use, and closes the app at its end. */
  use<Result>(task: () => Promise<Result>): Promise<Result> {
    const { checker } = this.world;
    this.useCount++;
    return (this.lastUse = this.lastUse.then(task).finally(() => {
      this.useCount--;
      this.close();
      if (checker.model) checker.secrecy.checkStorage(this.name, this.storage.values, checker.model);
    }));
  }

  /** As `use`, with a signal throughout, no fault on the link and no kill. */
  useOnSoundLink<Result>(task: () => Promise<Result>): Promise<Result> {
    const { link, online } = this;
    return this.use(async () => {
      this.writesUntilKill = Infinity;
      online.set((link.isSound = true));
      const result = await task();
      this.close();
      link.isSound = false;
      online.set(link.hasSignal);
      return result;
    });
  }

  /** Opens the app, presses nothing, and gives it the time that a sound link needs to send all that waits. */
  async catchUp(): Promise<HeadlessPhone> {
    await this.open('in front');
    const app = this.app as HeadlessPhone;
    const waiting = app.device.store.getState().farmers.flatMap(({ outbox }) => waitingActions(outbox));
    await this.world.timeline.sleep(CATCH_UP_MS * (1 + waiting.length));
    return app;
  }

  /** Returns what brings the signal back. */
  loseSignal(): () => void {
    const { link, online } = this;
    link.outageCount++;
    // A phone with no credit still believes that it is online.
    online.set(link.hasSignal || this.random.chance(0.3));
    this.world.log.count('phone out of signal', this.name);
    return () => {
      link.outageCount--;
      if (link.hasSignal) online.set(true);
    };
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
