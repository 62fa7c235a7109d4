import {
  CLOSE_CODES,
  HEARTBEAT_MS,
  LIVE_PATH,
  poolChannel,
  serverMessage,
  type PhoneMessage,
} from '@crop-pool/core';
import { FarmerError } from '../farmer-error';
import { Job } from '../runtime/job';
import { fromJson } from '../runtime/json';
import { Scope } from '../runtime/scope';
import type { SignedChannel } from './sign-in';

export type SocketStatus = 'connecting' | 'live' | 'down';

export interface LiveListener {
  status(status: SocketStatus): void;
  /** An event, or the answer to a subscription. */
  pool(poolId: string, type: string, version: number | undefined): void;
  /** Every event of these pools up to now has arrived. */
  quiet(poolIds: Iterable<string>): void;
}

interface Connection {
  subscribe(poolId: string): void;
  close(): void;
}

/** One socket for all pools, open while the app is on screen. */
export class Live {
  private readonly job: Job;
  private connection: Connection | undefined;

  constructor(
    private readonly scope: Scope,
    private readonly channel: SignedChannel,
    private readonly runningPoolIds: () => string[],
    private readonly listener: LiveListener,
  ) {
    // A run lasts as long as its socket, so it must not count as work for `idle` to wait on.
    const untracked = new Scope(scope.ports);
    scope.own(() => untracked.end());
    this.job = new Job(untracked, () => this.run());
  }

  /** Drops the socket, and opens a new one if the app is on screen. */
  reopen(): void {
    this.connection?.close();
    this.job.resetBackoff();
    this.job.force();
  }

  /** Skips the wait before the next attempt. */
  hurry(): void {
    this.job.nudge();
  }

  subscribe(poolId: string): void {
    this.connection?.subscribe(poolId);
  }

  private async run(): Promise<void> {
    const { foreground } = this.scope.ports;
    try {
      const token = foreground.get() && (await this.channel.token());
      if (token && foreground.get() && !this.scope.ended) await this.listen(token);
      this.listener.status('connecting');
    } catch (error) {
      this.listener.status('down');
      throw error;
    }
  }

  /** Resolves when this phone closes the socket, and rejects when anything else ends it. */
  private listen(token: string): Promise<void> {
    const { scope, listener } = this;
    const asked = new Set<string>();
    const granted = new Set<string>();
    let heardSinceBeat = false;

    return new Promise((resolve, reject) => {
      const fail = (code: FarmerError['code']): void => {
        reject(new FarmerError(code));
        close();
      };
      const send = (message: PhoneMessage): void => socket.send(JSON.stringify(message));
      const subscribe = (poolId: string): void => {
        if (!asked.has(poolId)) send({ type: 'subscribe', channel: poolChannel(poolId) });
        asked.add(poolId);
      };
      const beat = (): void => {
        if (!heardSinceBeat) return fail('offline');
        heardSinceBeat = false;
        this.job.resetBackoff();
        send({ type: 'ping' });
        stopBeat = scope.after(HEARTBEAT_MS, beat);
      };

      const socket = scope.ports.sockets.open(scope.ports.serverUrl.replace(/^http/, 'ws') + LIVE_PATH, {
        open: () => {
          send({ type: 'hello', token });
          this.connection = { subscribe, close };
          this.runningPoolIds().forEach(subscribe);
          if (!asked.size) send({ type: 'ping' });
        },
        message(text) {
          const { type, poolId, version } = fromJson(serverMessage, text) ?? {};
          if (!type) return;
          heardSinceBeat = true;
          listener.status('live');
          if (type === 'pong') listener.quiet(granted);
          if (!poolId) return;
          if (type === 'subscribed') granted.add(poolId);
          if (type === 'unsubscribed') for (const pools of [asked, granted]) pools.delete(poolId);
          listener.pool(poolId, type, version);
        },
        close: (code) => {
          if (code === CLOSE_CODES.unauthenticated) this.channel.expire(token);
          fail(code === CLOSE_CODES.rateLimited ? 'rate_limited' : 'offline');
        },
      });
      let stopBeat = scope.after(HEARTBEAT_MS, beat);
      const close = scope.own(() => {
        this.connection = undefined;
        stopBeat();
        socket.close();
        resolve();
      });
      this.connection = { subscribe() {}, close };
    });
  }
}
