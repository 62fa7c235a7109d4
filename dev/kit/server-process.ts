import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from './free-port';
import { JWT_SECRET } from './server';

/** As `npm start` runs it. */
const COMPILED_SERVER = '--enable-source-maps apps/server/dist/main.js';

export interface LaunchOptions {
  /** Environment variables, which override the usual ones. */
  settings: NodeJS.ProcessEnv;
  /** Node's arguments, to run another program with the same settings. */
  program?: string;
  /** Makes the system refuse longer files, as a full disk does. */
  maxFileBytes?: number;
  /** An open file that takes the log, in place of `stdout`. */
  logFd?: number;
}

export class ServerProcess {
  readonly port: number;
  readonly url: string;
  readonly child: ChildProcess;
  readonly exitCode: Promise<number | null>;
  stdout = '';
  stderr = '';

  constructor(port: number, { settings, program = COMPILED_SERVER, maxFileBytes, logFd }: LaunchOptions) {
    this.port = port;
    this.url = `http://127.0.0.1:${port}`;
    const usual = { PORT: String(port), HOST: '127.0.0.1', PUBLIC_URL: this.url, JWT_SECRET };
    const limit = maxFileBytes ? `ulimit -f ${Math.floor(maxFileBytes / 1024)}; ` : '';
    this.child = spawn('sh', ['-c', `${limit}exec node ${program}`], {
      stdio: ['ignore', logFd ?? 'pipe', 'pipe'],
      env: { ...process.env, UV_THREADPOOL_SIZE: '16', EXPO_ACCESS_TOKEN: '', ...usual, ...settings },
    });
    this.child.stdout?.on('data', (data) => (this.stdout += data));
    this.child.stderr?.on('data', (data) => (this.stderr += data));
    this.exitCode = once(this.child, 'close').then(([code]) => code);
  }

  async ready(): Promise<this> {
    const { child, url } = this;
    while (!(await fetch(`${url}/healthz`).catch(() => null))?.ok) {
      if (child.exitCode !== null || child.signalCode)
        throw new Error(`The server did not start. ${this.stderr}`);
      await sleep(20);
    }
    return this;
  }

  /** Resolves once the process has ended. */
  kill(signal: NodeJS.Signals): Promise<number | null> {
    this.child.kill(signal);
    return this.exitCode;
  }
}

/** The compiled server in a process of its own. It needs `npm run build` first. */
export async function launchServer(options: LaunchOptions): Promise<ServerProcess> {
  return new ServerProcess(Number(options.settings.PORT ?? (await freePort())), options);
}
