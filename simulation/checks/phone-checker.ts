import { isWaiting, type DeviceState, type HttpRequest } from '@crop-pool/client';
import { MINUTE_MS } from '@crop-pool/core';
import type { SaleContext } from '../base/context';
import { Breach } from './breach';
import type { Checker } from './checker';
import { commandAt } from './commands';
import { FarmerChecker } from './farmer-checker';

/** For each farmer, to one address. A loop that waits only for its answers sends 60 or more in this time. */
const REQUEST_BOUND = { max: 40, windowMs: 2 * MINUTE_MS };

/** Checks all that one phone shows and sends, across kills and restarts. */
export class PhoneChecker {
  /** By farmerId, everyone who is or has been on the phone. */
  readonly farmers = new Map<string, FarmerChecker>();
  requestCount = 0;
  private readonly recentRequestsMs = new Map<string, number[]>();

  constructor(
    private readonly context: SaleContext & { checker: Checker },
    private readonly name: string,
  ) {}

  hasUnsent(): boolean {
    const { erasures } = this.context.checker.answers;
    return [...this.farmers].some(
      ([farmerId, { actions }]) => !erasures.has(farmerId) && actions.some(isWaiting),
    );
  }

  checkState(device: DeviceState, before: DeviceState): void {
    this.endRunOnBreach(() => {
      this.checkNobodyIsLost(device);
      for (const state of device.farmers) {
        const { farmerId } = state.profile;
        const farmer = this.farmers.get(farmerId) ?? new FarmerChecker(this.context, this.name, farmerId);
        this.farmers.set(farmerId, farmer);
        farmer.check(
          state,
          before.farmers.find(({ profile }) => profile.farmerId === farmerId),
        );
      }
    });
  }

  /** Call as a request leaves the app, whether or not there is a signal. */
  checkRequest({ method, url }: HttpRequest, body: Uint8Array | undefined): void {
    this.endRunOnBreach(() => {
      const { nowMs } = this.context.timeline;
      const address = `${method} ${url}`;
      const earlierMs = this.recentRequestsMs.get(address) ?? [];
      const recentMs = [...earlierMs.filter((atMs) => nowMs - atMs < REQUEST_BOUND.windowMs), nowMs];
      this.recentRequestsMs.set(address, recentMs);
      this.requestCount++;
      if (recentMs.length > REQUEST_BOUND.max * Math.max(1, this.farmers.size))
        throw new Breach('requests', `${this.name} sent ${address} ${recentMs.length} times in two minutes`);

      const name = commandAt(url);
      const requestId = name && JSON.parse(String(body)).requestId;
      if ([...this.farmers.values()].some(({ abandoned }) => abandoned.has(requestId)))
        throw new Breach('choice', `${this.name} sent a ${name} that its farmer had changed`);
    });
  }

  private checkNobodyIsLost({ phase, farmers }: DeviceState): void {
    const isLost = (farmerId: string): boolean =>
      !farmers.some(({ profile }) => profile.farmerId === farmerId) &&
      !this.context.checker.answers.erasures.has(farmerId);
    if (
      phase === 'key_lost' ||
      phase === 'unreadable' ||
      (phase !== 'starting' && [...this.farmers.keys()].some(isLost))
    )
      throw new Breach('once', `${this.name} has lost what it had stored, and is in phase ${phase}`);
  }

  /** A breach that was thrown would land in the client, which would take it for a failed request. */
  private endRunOnBreach(check: () => void): void {
    try {
      check();
    } catch (error) {
      this.context.timeline.fail(error);
    }
  }
}
