import type { DeviceState, FarmerState, HttpResponse } from '@crop-pool/client';
import type { Stage } from '@crop-pool/core';
import { HeadlessPhone, saleAt, type Sale, type SaleOptions } from '../../dev/kit';
import { createManualClock } from '../../dev/node/clock';
import { createNodePorts } from '../../dev/node/ports';
import { expect, test as base, type TestServer } from '../support/server';
import { startTcpProxy } from '../support/tcp-proxy';

export { expect };
export { PIN } from '../../dev/kit';

/** For `expect.poll`, since all that happens here takes milliseconds. */
export const QUICKLY = { intervals: [5] };

class TestPhone extends HeadlessPhone {
  /** The device's state together with its current farmer's. */
  override state() {
    return {
      ...this.device.store.getState(),
      ...this.device.currentFarmer()?.store.getState(),
    } as DeviceState & FarmerState;
  }

  /** Polls, because a test's condition may also look at the link or the server. */
  override until(isSo: (state: DeviceState & FarmerState) => unknown) {
    return expect.poll(() => isSo(this.state()), { ...QUICKLY, message: String(isSo) }).toBeTruthy();
  }
}

/** The real client behind a link of its own. Its clock stands still, so no retry happens unless a test allows it. */
async function newPhone(server: TestServer) {
  const link = await startTcpProxy(server.port);
  const clock = createManualClock();
  const ports = createNodePorts({ serverUrl: link.url, clock });
  const errors: unknown[] = [];
  ports.diagnostics = { report: (_, error) => void errors.push(error) };
  const { send } = ports.http;
  const { cutAll } = link;
  // Otherwise a request made in the same tick could pick an idle connection that has just been reset.
  link.cutAll = () => {
    cutAll();
    ports.http.close();
  };
  const phone = Object.assign(new TestPhone(ports), {
    ...ports,
    link,
    clock,
    /** The unexpected errors that the client has reported. A test fails if it leaves any here. */
    errors,
    requests: (pattern: RegExp) => link.requests.filter((request) => pattern.test(request)),
    /** Changes the server's answers on their way to the client. */
    rewrite(change: (response: HttpResponse, url: string) => HttpResponse) {
      ports.http.send = (request) => {
        const transfer = send(request);
        return { ...transfer, response: transfer.response.then((response) => change(response, request.url)) };
      };
    },
  });
  return phone.start();
}

export type Phone = Awaited<ReturnType<typeof newPhone>>;

interface Fixtures {
  /** Empty, or restored from a farmer's phrase. */
  openPhone(owner?: { phrase: string }): Promise<Phone>;
  /** A sale, the phone of its first farmer, and the rest of its farmers. */
  phoneAt(stage: Stage, options?: SaleOptions): Promise<Sale & { phone: Phone; others: Sale['farmers'] }>;
}

export const test = base.extend<Fixtures>({
  async openPhone({ server }, use) {
    const phones: Phone[] = [];
    await use(async (owner) => {
      const phone = await newPhone(server);
      phones.push(phone);
      if (!owner) return phone;
      await phone.restore(owner.phrase);
      return phone.settle();
    });
    for (const { device, link } of phones) {
      device.stop();
      await link.close();
    }
    expect(phones.flatMap(({ errors }) => errors)).toEqual([]);
  },
  async phoneAt({ server, openPhone }, use) {
    await use(async (stage, options) => {
      const sale = await saleAt(server, stage, options);
      return { ...sale, phone: await openPhone(sale.farmers[0]), others: sale.farmers.slice(1) };
    });
  },
});
