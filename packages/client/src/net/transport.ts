import { SERVER_TIME_HEADER } from '@crop-pool/core';
import { FarmerError } from '../farmer-error';
import type { HttpRequest, HttpResponse, Transfer } from '../ports';
import type { Scope } from '../runtime/scope';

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
  /** How long it may show no sign of life. */
  patienceMs: number;
  /** Carries the request in place of the HTTP port, and calls `alive` whenever bytes move. */
  via?(request: HttpRequest, alive: () => void): Transfer;
}

export interface TransportListener {
  answered(serverMs: number, roundTripMs: number): void;
  unanswered(): void;
}

export class Transport {
  private readonly givingUp = new Set<() => void>();

  constructor(
    private readonly scope: Scope,
    private readonly listener?: TransportListener,
  ) {}

  /** Fails with `offline` when the server itself did not answer in time. */
  async send(call: Call): Promise<Answer> {
    const { clock } = this.scope.ports;
    const sentAtMs = clock.monotonicMs();
    const response = await this.exchange(call).catch((error: unknown) => {
      // A port that names the cause, such as a full disk, is not reporting a broken link.
      if (error instanceof FarmerError) throw error;
      return null;
    });
    const serverMs = Number(response?.headers[SERVER_TIME_HEADER]);
    if (!response || !(serverMs > 0) || this.scope.ended) {
      this.listener?.unanswered();
      throw new FarmerError('offline');
    }
    this.listener?.answered(serverMs, clock.monotonicMs() - sentAtMs);
    return { ...response, serverMs };
  }

  /** For a change of network, which leaves the requests under way hanging. */
  cutAll(): void {
    for (const giveUp of this.givingUp) giveUp();
  }

  private exchange({ method, path, headers, body, patienceMs, via }: Call): Promise<HttpResponse | null> {
    const { scope } = this;
    if (scope.ended) return Promise.resolve(null);
    return new Promise((resolve, reject) => {
      const request = { method, url: scope.ports.serverUrl + path, headers: { ...headers } };
      if (body) request.headers['content-type'] = 'application/json';
      let aliveAtMs = scope.ports.clock.monotonicMs();
      const transfer = via
        ? via(request, () => (aliveAtMs = scope.ports.clock.monotonicMs()))
        : scope.ports.http.send({ ...request, body });

      let response: HttpResponse | null = null;
      const finish = scope.own(() => {
        this.givingUp.delete(finish);
        stopWatching();
        if (!response) transfer.cancel();
        resolve(response);
      });
      const watch = (): void => {
        const leftMs = aliveAtMs + patienceMs - scope.ports.clock.monotonicMs();
        if (leftMs > 0) stopWatching = scope.after(leftMs, watch);
        else finish();
      };
      let stopWatching = scope.after(patienceMs, watch);
      this.givingUp.add(finish);
      void transfer.response.then((answered) => (response = answered), reject).then(finish);
    });
  }
}
