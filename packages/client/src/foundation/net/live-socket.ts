import {
  CLOSE_CODES,
  HEARTBEAT_MS,
  LIVE_PATH,
  poolChannel,
  serverMessage,
  type PhoneMessage,
} from '@crop-pool/core';
import { FarmerError } from '../../api/farmer-error';
import { Job } from '../runtime/job';
import { fromJson } from '../runtime/json';
import { Lifetime } from '../runtime/lifetime';

export type SocketStatus = 'connecting' | 'live' | 'down';

/** The farmer as whom the socket signs in. */
export interface Subscriber {
  channel: { token(): Promise<string>; expire(token: string): void };
  followedPoolIds(): string[];
  /** An event, or the answer to a subscription. */
  onPoolMessage(poolId: string, type: string, version: number | undefined): void;
  /** Every event of these pools up to now has arrived. */
  onHeartbeat(poolIds: Iterable<string>): void;
}

interface OpenSocket {
  subscribe(poolId: string): void;
  close(): void;
}

/** The phone's one socket. It follows one farmer's pools while the app is on screen. */
export class LiveSocket {
  private readonly job: Job;
  private open: OpenSocket | undefined;

  constructor(
    private readonly lifetime: Lifetime,
    private readonly subscriber: () => Subscriber | undefined,
    private readonly onStatus: (status: SocketStatus) => void,
  ) {
    // A run lasts as long as its socket, so it must not count as a task for `whenIdle` to wait on.
    const untracked = new Lifetime(lifetime.ports, lifetime.report);
    lifetime.onEnd(() => untracked.end());
    this.job = new Job(untracked, 'socket', () => this.run());
  }

  /** Drops the socket, and opens a new one if the app is on screen. */
  reopen(): void {
    this.open?.close();
    this.job.resetBackoff();
    this.job.runNow();
  }

  /** Skips a wait that a broken link caused. */
  reconnectIfAllowed(): void {
    this.job.runIfAllowed();
  }

  subscribe(poolId: string): void {
    this.open?.subscribe(poolId);
  }

  private async run(): Promise<void> {
    const { lifetime } = this;
    const subscriber = this.subscriber();
    const isWanted = (): boolean =>
      lifetime.ports.foreground.get() && !lifetime.ended && subscriber === this.subscriber();
    try {
      const token = subscriber && isWanted() && (await subscriber.channel.token());
      if (token && isWanted()) await this.listen(subscriber, token);
      this.onStatus('connecting');
    } catch (error) {
      this.onStatus('down');
      throw error;
    }
  }

  /** Resolves when this phone closes the socket, and rejects when anything else ends it. */
  private listen(subscriber: Subscriber, token: string): Promise<void> {
    const { lifetime, onStatus } = this;
    const url = lifetime.ports.serverUrl.replace(/^http/, 'ws') + LIVE_PATH;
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
        stopBeat = lifetime.after(HEARTBEAT_MS, beat);
      };

      const socket = lifetime.ports.sockets.open(url, {
        open: () => {
          send({ type: 'hello', token });
          this.open = { subscribe, close };
          subscriber.followedPoolIds().forEach(subscribe);
          if (!asked.size) send({ type: 'ping' });
        },
        message(text) {
          const { type, poolId, version } = fromJson(serverMessage, text) ?? {};
          if (!type) return;
          heardSinceBeat = true;
          onStatus('live');
          if (type === 'pong') subscriber.onHeartbeat(granted);
          if (!poolId) return;
          if (type === 'subscribed') granted.add(poolId);
          if (type === 'unsubscribed') for (const pools of [asked, granted]) pools.delete(poolId);
          subscriber.onPoolMessage(poolId, type, version);
        },
        close: (code) => {
          if (code === CLOSE_CODES.unauthenticated) subscriber.channel.expire(token);
          fail(code === CLOSE_CODES.rateLimited ? 'rate_limited' : 'offline');
        },
      });
      let stopBeat = lifetime.after(HEARTBEAT_MS, beat);
      const close = lifetime.onEnd(() => {
        this.open = undefined;
        stopBeat();
        socket.close();
        resolve();
      });
      this.open = { subscribe() {}, close };
    });
  }
}
