import { SERVER_TIME_HEADER } from '@crop-pool/core';
import { FarmerError } from '../../api/farmer-error';
import type { HttpRequest, HttpResponse, Transfer } from '../../api/ports';
import type { Lifetime } from '../runtime/lifetime';
import type { Uplink } from './uplink';

/** A response that carries the server's time, and so came from no captive portal or failing proxy. */
export interface Answer extends HttpResponse {
  serverMs: number;
}

export interface Call {
  method: HttpRequest['method'];
  path: string;
  headers?: HttpRequest['headers'];
  /** JSON. */
  body?: string;
  /** How long it may go with no bytes moving. */
  idleTimeoutMs: number;
  /** Carries the request in place of the HTTP port, and calls `onBytesMoved` whenever bytes move. */
  via?(request: HttpRequest, onBytesMoved: () => void): Transfer;
}

export interface TransportListener {
  uplink: Uplink;
  answered(serverMs: number, roundTripMs: number): void;
  unanswered(): void;
}

export class Transport {
  private readonly cancels = new Set<() => void>();

  constructor(
    private readonly lifetime: Lifetime,
    private readonly listener?: TransportListener,
  ) {}

  /** Fails with `offline` when the server itself did not answer in time. */
  async send(call: Call): Promise<Answer> {
    const { clock } = this.lifetime.ports;
    const sentAtMs = clock.monotonicMs();
    let cause: unknown;
    const exchange = this.exchange(call);
    if (call.body) this.listener?.uplink.addSmallRequest(exchange);
    const response = await exchange.catch((error: unknown) => {
      // A port that names the cause, such as a full disk, is not reporting a broken link.
      if (error instanceof FarmerError) throw error;
      cause = error;
      return null;
    });
    const serverMs = Number(response?.headers[SERVER_TIME_HEADER]);
    if (!response || !(serverMs > 0) || this.lifetime.ended) {
      // A request cut short by the removal of its farmer says nothing about the link.
      if (!this.lifetime.ended) this.listener?.unanswered();
      throw new FarmerError('offline', { cause });
    }
    this.listener?.answered(serverMs, clock.monotonicMs() - sentAtMs);
    return { ...response, serverMs };
  }

  /** For a change of network, which leaves the requests under way hanging. */
  cancelAll(): void {
    for (const cancel of this.cancels) cancel();
  }

  private exchange({ method, path, headers, body, idleTimeoutMs, via }: Call): Promise<HttpResponse | null> {
    const { lifetime } = this;
    if (lifetime.ended) return Promise.resolve(null);
    return new Promise((resolve, reject) => {
      const request = { method, url: lifetime.ports.serverUrl + path, headers: { ...headers } };
      if (body) request.headers['content-type'] = 'application/json';
      let aliveAtMs = lifetime.ports.clock.monotonicMs();
      const transfer = via
        ? via(request, () => (aliveAtMs = lifetime.ports.clock.monotonicMs()))
        : lifetime.ports.http.send({ ...request, body });

      let response: HttpResponse | null = null;
      const finish = lifetime.onEnd(() => {
        this.cancels.delete(finish);
        stopWatching();
        if (!response) transfer.cancel();
        resolve(response);
      });
      const watch = (): void => {
        const leftMs = aliveAtMs + idleTimeoutMs - lifetime.ports.clock.monotonicMs();
        if (leftMs > 0) stopWatching = lifetime.after(leftMs, watch);
        else finish();
      };
      let stopWatching = lifetime.after(idleTimeoutMs, watch);
      this.cancels.add(finish);
      void transfer.response.then((answered) => (response = answered), reject).then(finish);
    });
  }
}
