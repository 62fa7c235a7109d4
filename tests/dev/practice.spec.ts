import { backingInput } from '@crop-pool/client';
import { awaitingMyConfirmation, sacksToGrade, type Step } from '@crop-pool/client';
import { Buyer, termsFrom } from '../../dev/kit';
import { startPractice, type Practice } from '../../dev/practice/practice';
import { test as base, expect, PIN, QUICKLY, type Phone } from '../client/phones';

const test = base.extend<{ begin(): Promise<Practice>; newPerson(alias: string): Promise<Phone> }>({
  async begin({ server }, use) {
    const practices: Practice[] = [];
    await use(async () => {
      practices.unshift(await startPractice({ serverUrl: server.url, secret: 'practice' }));
      return practices[0]!;
    });
    for (const practice of practices) await practice.stop();
  },
  newPerson: ({ openPhone }, use) =>
    use(async (alias) => {
      const phone = await openPhone();
      await phone.device.createIdentity({ phrase: phone.device.newPhrase(), alias, pin: PIN });
      await phone.settle();
      return phone;
    }),
});

// In one worker, so that the neighbours' sacks are drawn once.
test.describe.configure({ mode: 'default' });

function inPool(phone: Phone, poolId: string) {
  const { farmer } = phone;
  const pool = () => phone.pool(poolId);
  const reach = (step: Step) => expect.poll(() => phone.step(poolId), QUICKLY).toBe(step);
  const toConfirm = () => awaitingMyConfirmation(pool(), phone.state().outbox);
  return {
    reach,
    toConfirm,
    view: () => pool().view!,
    seal: () => phone.seal(poolId),
    async grade() {
      await reach('grade');
      for (const sackId of sacksToGrade(pool(), []))
        await farmer.queue('grade', { poolId, sackId, scores: [4, 4, 4] });
    },
    async vote(bidId: number) {
      await expect.poll(() => pool().view?.bids.length, QUICKLY).toBe(2);
      await farmer.queue('vote', { poolId, bidId });
      await farmer.sync();
    },
    async record() {
      await reach('record');
      await farmer.queue('delivery', { poolId, deliveredKg: 110 });
    },
    async confirmOne() {
      const { seat, recordedKg } = toConfirm()[0]!;
      await farmer.queue('confirm', { poolId, seat, deliveredKg: recordedKg!, typed: false });
    },
  };
}

async function join(phone: Phone, code: string) {
  const poolId = await phone.join(code);
  await phone.farmer.sync();
  return inPool(phone, poolId);
}

const confirmedCount = (person: ReturnType<typeof inPool>) =>
  person.view().members.filter(({ confirmedKg }) => confirmedKg !== null).length;

test('a person alone gets through a whole sale, across a restart of the neighbours', async ({
  begin,
  newPerson,
}) => {
  const firstRun = await begin();
  const { code, buyerUrl } = await firstRun.status({});
  const person = await join(await newPerson('Me'), code);
  await firstRun.stop();
  await person.seal();
  await person.reach('revealed');

  const secondRun = await begin();
  await person.grade();
  await person.vote(1);
  await person.record();
  await expect.poll(() => [confirmedCount(person), person.toConfirm().length], QUICKLY).toEqual([4, 1]);
  await person.confirmOne();
  await person.reach('settled');

  expect(person.view()).toMatchObject({
    sale: { bidId: 1 },
    myShare: { deliveredKg: 110, provisional: false },
  });
  expect(await secondRun.status({})).toEqual({ buyerUrl, code: expect.not.stringMatching(code) });
});

test('neighbours wait for every person before they vote, and leave each one a weight to confirm', async ({
  begin,
  newPerson,
}) => {
  const practice = await begin();
  const { code } = await practice.status({});
  const first = await join(await newPerson('First'), code);
  const second = await join(await newPerson('Second'), code);
  for (const step of ['seal', 'grade'] as const) await Promise.all([first[step](), second[step]()]);

  await first.vote(2);
  await first.vote(1);
  await second.vote(1);
  await Promise.all([first.record(), second.record()]);

  expect(first.view().sale).toMatchObject({ bidId: 1 });
  await expect.poll(() => [confirmedCount(first), first.toConfirm().length], QUICKLY).toEqual([4, 2]);
});

test("neighbours fill a person's own pool, and back a request for more time", async ({
  begin,
  newPerson,
  server,
}) => {
  const practice = await begin();
  const phone = await newPerson('Me');
  const terms = { currency: 'UGX', minorDigits: 0, premiumRateBp: 3000, transportMinor: 900_000n };
  const poolId = await phone.farmer.createPool(termsFrom(server.clock.nowMs(), terms));
  const person = inPool(phone, poolId);
  await person.seal();
  await phone.settle();

  expect(await practice.addNeighbours({ code: person.view().code })).toEqual({ addedCount: 3 });
  await person.reach('grade');
  await phone.farmer.queue('extend', { poolId, stage: 'grading', extensionCount: 0, wanted: true });
  await expect.poll(() => person.view().extensionCount, QUICKLY).toBe(1);
  await person.grade();
  await person.reach('vote');
  await expect.poll(() => person.view().bids, QUICKLY).toHaveLength(2);

  await phone.farmer.queue('back', backingInput(person.view(), { kind: 'remove', seat: 2 }));
  const statuses = () => person.view().bids.map(({ status }) => status);
  await expect.poll(statuses, QUICKLY).toEqual(['lapsed', 'lapsed', 'open', 'open']);
  await phone.farmer.queue('vote', { poolId, bidId: 4 });
  await person.reach('record');
});

test("the buyer's pool accepts a bid only when told to", async ({ begin, server }) => {
  const practice = await begin();
  const { buyerUrl } = await practice.status({});
  await expect(practice.acceptBestBid({})).rejects.toThrow('First place a bid');

  const buyer = new Buyer(server).useLink(buyerUrl);
  await buyer.bid(12_000_000n, { label: 'Higher' });
  await buyer.bid(11_000_000n, { label: 'Lower' });

  expect(await practice.acceptBestBid({})).toEqual({ label: 'Higher' });
  expect((await practice.status({})).buyerUrl).not.toBe(buyerUrl);
});
