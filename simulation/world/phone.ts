import { createFarmer, type Farmer, type FarmerPorts } from '@crop-pool/client';
import { createMemoryFiles, type MemoryFiles } from '../../dev/node/files';
import { httpOver } from '../../dev/node/http';
import { createSignal } from '../../dev/node/signal';
import { createMemoryStorage } from '../../dev/node/storage';
import { ScreenWatch } from '../checks/screen-watch';
import type { Dice } from '../dice';
import { Link } from './link';
import { socketsOver } from './sockets';
import type { World } from './world';

/** A handset that runs the real client. Its store and files outlive each launch of the app. */
export class Phone {
  app: Farmer | null = null;
  dateAheadMs = 0;
  /** The app is killed in place of the write after so many more, be it to the store or to a file. */
  writesUntilKill = Infinity;
  readonly dice: Dice;
  readonly link: Link;
  readonly files: MemoryFiles;
  readonly watch: ScreenWatch;
  readonly storage = createMemoryStorage();
  readonly online = createSignal(true);
  readonly foreground = createSignal(false);

  constructor(
    private readonly world: World,
    readonly name: string,
  ) {
    this.dice = world.dice.fork(name);
    this.link = new Link(world, name);
    this.files = createMemoryFiles(this.link);
    this.watch = new ScreenWatch(world, name);
  }

  /** Launches the app unless it is running. It may have been killed again by the time that this resolves. */
  async open(where: 'in front' | 'in the background'): Promise<void> {
    this.world.journal.note(this.name, `opens the app ${where}`);
    this.foreground.set(where === 'in front');
    if (this.app) return;
    const app: Farmer = (this.app = createFarmer(this.ports(() => this.app === app)));
    app.store.subscribe((state, before) => this.app === app && this.watch.see(state, before));
    await app.start();
  }

  close(): void {
    const { app } = this;
    this.app = null;
    app?.stop();
  }

  private ports(isAlive: () => boolean): FarmerPorts {
    const { timeline, journal } = this.world;
    const { store, destroy } = this.storage;
    const { files, link, online, foreground } = this;
    const launchedAtMs = timeline.nowMs;

    // A killed app's code runs on to the end of its turn, so it is the ports that keep it from writing.
    const mortal =
      <Inputs extends unknown[], Result>(write: (...inputs: Inputs) => Result) =>
      (...inputs: Inputs): Result => {
        if (isAlive() && this.writesUntilKill-- === 0) {
          journal.count('phone killed at a write', this.name);
          this.close();
        }
        if (!isAlive()) throw new Error('The app has been killed');
        return write(...inputs);
      };

    return {
      // The link knows where the server is, which changes with each restart.
      serverUrl: '',
      http: httpOver(link.exchange),
      sockets: socketsOver(link),
      storage: {
        open: async () => ({ ...store, set: mortal(store.set), remove: mortal(store.remove) }),
        destroy: mortal(destroy),
      },
      files: { ...files, keep: mortal(files.keep), remove: mortal(files.remove) },
      clock: {
        wallMs: () => timeline.nowMs + this.dateAheadMs,
        monotonicMs: () => timeline.nowMs - launchedAtMs,
        after: (delayMs, run) => timeline.after(delayMs, () => void run()),
      },
      randomBytes: (length) => this.dice.bytes(length),
      online,
      foreground,
    };
  }
}
