import { hash } from 'node:crypto';
import { expect } from '@playwright/test';
import { actUntil, Buyer, HeadlessPhone, smallPhoto, termsFrom } from '../../dev/kit';
import { nodeClock } from '../../dev/node/clock';
import { createNodePorts } from '../../dev/node/ports';

const BID_MINOR = 100_001n;
export const KGS = [120, 250, 75];
// The first retries come sooner. Timeouts, heartbeats and polling keep their real length.
const clock = {
  ...nodeClock,
  after: (delayMs: number, run: () => void) => nodeClock.after(delayMs < 10_000 ? delayMs / 8 : delayMs, run),
};

/** Real clients that run one sale after another, in several groups at once, until told to finish. */
export function startLoad(serverUrl: string, groupCount = 3) {
  let finishing = false;
  const load = {
    acknowledgedIds: [] as string[],
    /** Every problem that a phone was answered with. */
    problems: [] as { code: string; retry: boolean; url: string }[],
    photoHashes: [] as string[],
    settledPoolIds: [] as string[],
    async finish() {
      finishing = true;
      await Promise.all(groups);
    },
  };

  async function newPhone(alias: string) {
    const ports = createNodePorts({ serverUrl, clock });
    const { send } = ports.http;
    ports.http.send = (request) => {
      const transfer = send(request);
      transfer.response.then(
        ({ status, body }) => {
          const { requestId } = JSON.parse(request.body ?? '{}');
          if (requestId && (status === 200 || status === 409)) load.acknowledgedIds.push(requestId);
          else if (status >= 400 && body) load.problems.push({ ...JSON.parse(body), url: request.url });
        },
        () => {},
      );
      return transfer;
    };
    return (await new HeadlessPhone(ports).start()).createIdentity(alias);
  }

  /** Repeats one request until a server takes it. */
  async function bid(buyerUrl: string, requestId: string) {
    const buyer = new Buyer(serverUrl).useLink(buyerUrl);
    const offer = { amountMinor: BID_MINOR, label: 'Buyer 1', validHours: 1 };
    const send = async () => (await buyer.send('bid', offer, requestId).catch(() => null))?.body.result;
    await expect.poll(send, { intervals: [10], timeout: 60_000 }).toBeTruthy();
  }

  async function sell(phones: HeadlessPhone[]) {
    const terms = termsFrom(Date.now(), { expectedFarmers: phones.length });
    const initiator = phones[0]!;
    const poolId = await initiator.farmer.createPool(terms);
    const viewOn = (phone: HeadlessPhone) => phone.pool(poolId)!.view!;
    await initiator.until(() => viewOn(initiator));
    const { code, buyerUrl } = viewOn(initiator);

    const bidding = initiator.until(() => viewOn(initiator).stage === 'bidding');
    const selling = phones.map(async (phone, at) => {
      if (at > 0) await phone.farmer.join(code, { ...terms, poolId, memberCount: 1, joined: false });
      const [qtyKg, photo] = [KGS[at], await smallPhoto(640, 480)];
      load.photoHashes.push(hash('sha256', photo));
      // A spare vote or confirmation could come after the stage has ended, and the tests allow no refusal.
      await actUntil(phone, poolId, 'settled', {
        entry: () => ({ qtyKg, photo }),
        bidId: ([only]) => (qtyKg === Math.max(...KGS) ? only!.id : undefined),
        neighbour: (awaiting) =>
          awaiting.find(({ seat }) => seat === (viewOn(phone).mySeat % phones.length) + 1),
      });
    });
    await Promise.all([...selling, bidding.then(() => bid(buyerUrl!, poolId))]);
    expect(phones.reduce((sum, phone) => sum + viewOn(phone).myShare!.totalMinor, 0n)).toBe(BID_MINOR);
    load.settledPoolIds.push(poolId);
  }

  const groups = Array.from({ length: groupCount }, async () => {
    const phones = await Promise.all(KGS.map((_kg, at) => newPhone(`Farmer ${at + 1}`)));
    try {
      // Each starts a pool in turn, since one farmer may start only so many in an hour.
      for (; !finishing; phones.push(phones.shift()!)) await sell(phones);
    } finally {
      for (const phone of phones) phone.stop();
    }
  });
  return load;
}

export type Load = ReturnType<typeof startLoad>;
