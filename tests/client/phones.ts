import { createDevice, nextStep } from '@crop-pool/client';
import type { DeviceState, FarmerState, HttpResponse, SealInput } from '@crop-pool/client';
import type { Stage } from '@crop-pool/core';
import { createHandClock } from '../../dev/node/clock';
import { createNodePorts } from '../../dev/node/ports';
import { smallPhoto } from '../support/actors';
import { saleAt, type Sale, type SaleOptions } from '../support/sale';
import { expect, test as base, type TestServer } from '../support/server';
import { startTcpProxy } from '../support/tcp-proxy';

export { expect };
export const PIN = '2468';

/** For `expect.poll`, since all that happens here takes milliseconds. */
export const QUICKLY = { intervals: [5] };

/** The real client behind a link of its own. Its clock stands still, so no retry happens unless a test allows it. */
async function newPhone(server: TestServer) {
  const link = await startTcpProxy(server.port);
  const clock = createHandClock();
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
  const phone = {
    ...ports,
    link,
    clock,
    /** The unexpected errors that the client has reported. A test fails if it leaves any here. */
    errors,
    device: createDevice(ports),
    get farmer() {
      return phone.device.currentFarmer()!;
    },
    /** The device's state together with its current farmer's. */
    state: () => ({ ...phone.device.store.getState(), ...phone.farmer?.store.getState() }),
    pool: (poolId: string) => phone.state().pools[poolId]!,
    step: (poolId: string) => nextStep(phone.pool(poolId), phone.state().outbox, phone.farmer.serverNowMs()),
    requests: (pattern: RegExp) => link.requests.filter((request) => pattern.test(request)),
    until: (isSo: (state: DeviceState & FarmerState) => unknown) =>
      expect.poll(() => isSo(phone.state()), { ...QUICKLY, message: String(isSo) }).toBeTruthy(),
    /** Resolves once the socket is up and nothing is under way. */
    async settle() {
      await phone.farmer.sync();
      await phone.until((state) => state.link === 'live');
      await phone.farmer.sync();
    },
    async restart(appVersion = ports.appVersion) {
      phone.device.stop();
      phone.device = createDevice({ ...ports, appVersion });
      await phone.device.start();
    },
    async seal(poolId: string, { photo, ...input }: Partial<SealInput> & { photo?: Uint8Array } = {}) {
      const photoUri = ports.files.capture(photo ?? (await smallPhoto()));
      await phone.farmer.seal({ poolId, qtyKg: 120, grade: 'A', autoReveal: true, photoUri, ...input });
    },
    /** Changes the server's answers on their way to the client. */
    rewrite(change: (response: HttpResponse, url: string) => HttpResponse) {
      ports.http.send = (request) => {
        const transfer = send(request);
        return { ...transfer, response: transfer.response.then((response) => change(response, request.url)) };
      };
    },
  };
  await phone.device.start();
  return phone;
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
      await phone.device.restore({ phrase: owner.phrase, pin: PIN });
      await phone.settle();
      return phone;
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
