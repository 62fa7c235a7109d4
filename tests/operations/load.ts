import { hash } from 'node:crypto';
import { createFarmer, nextStep, type Step } from '@crop-pool/client';
import { expect } from '@playwright/test';
import { nodeClock } from '../../dev/node/clock';
import { createNodePorts } from '../../dev/node/ports';
import { Actor, smallPhoto } from '../support/actors';
import { termsFrom } from '../support/sale';

export const BID_MINOR = 100_001n;
export const KGS = [120, 250, 75];
const PATIENTLY = { intervals: [10], timeout: 60_000 };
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
    problems: [] as { code: string; retry: boolean }[],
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
          else if (status >= 400 && body) load.problems.push(JSON.parse(body));
        },
        () => {},
      );
      return transfer;
    };
    const farmer = createFarmer(ports);
    await farmer.start();
    await farmer.createIdentity({ phrase: farmer.newPhrase(), alias, pin: '2468' });
    return { farmer, ports };
  }

  async function sell(phones: Awaited<ReturnType<typeof newPhone>>[]) {
    const terms = termsFrom(Date.now(), { expectedFarmers: phones.length });
    const initiator = phones[0]!.farmer;
    const poolId = await initiator.createPool(terms);
    await expect.poll(() => initiator.store.getState().pools[poolId]?.view, PATIENTLY).toBeTruthy();
    const { code, buyerUrl } = initiator.store.getState().pools[poolId]!.view!;
    const buyer = new Actor(serverUrl, buyerUrl!.split('/').at(-1)!);

    const totals = phones.map(async ({ farmer, ports }, at) => {
      const pool = () => farmer.store.getState().pools[poolId]!;
      const reach = (step: Step) =>
        expect
          .poll(() => nextStep(pool(), farmer.store.getState().outbox, farmer.serverNowMs()), PATIENTLY)
          .toBe(step);
      if (at > 0) await farmer.join(code, { ...terms, poolId, memberCount: 1, joined: false });
      const photo = await smallPhoto(640, 480);
      load.photoHashes.push(hash('sha256', photo));
      await farmer.seal({
        poolId,
        qtyKg: KGS[at]!,
        grade: 'A',
        autoReveal: true,
        photoUri: ports.files.capture(photo),
      });
      await reach('grade');
      for (const { sackId } of pool().view!.mySacks)
        await farmer.queue('grade', { poolId, sackId, scores: [4, 5, 3] });
      if (KGS[at] === Math.max(...KGS)) {
        await expect.poll(() => pool().view!.stage, PATIENTLY).toBe('bidding');
        const bid = () =>
          buyer.send('bid', { amountMinor: BID_MINOR, label: 'Buyer 1', validHours: 1 }, poolId);
        await expect
          .poll(
            () =>
              bid().then(
                ({ body }) => body.result,
                () => null,
              ),
            PATIENTLY,
          )
          .toBeTruthy();
        await farmer.queue('vote', { poolId, bidId: 1 });
      }
      await reach('record');
      const { members, mySeat } = pool().view!;
      const next = members[mySeat % members.length]!;
      await farmer.queue('delivery', { poolId, deliveredKg: KGS[at]! });
      await farmer.queue('confirm', { poolId, seat: next.seat, deliveredKg: next.revealedKg!, typed: true });
      await reach('settled');
      return pool().view!.myShare!.totalMinor;
    });
    expect((await Promise.all(totals)).reduce((sum, total) => sum + total)).toBe(BID_MINOR);
    load.settledPoolIds.push(poolId);
  }

  const groups = Array.from({ length: groupCount }, async () => {
    const phones = await Promise.all(KGS.map((_kg, at) => newPhone(`Farmer ${at + 1}`)));
    try {
      // Each starts a pool in turn, since one farmer may start only so many in an hour.
      for (; !finishing; phones.push(phones.shift()!)) await sell(phones);
    } finally {
      for (const { farmer } of phones) farmer.stop();
    }
  });
  return load;
}

export type Load = ReturnType<typeof startLoad>;
