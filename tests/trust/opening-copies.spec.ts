import { randomBytes } from 'node:crypto';
import {
  decryptOpening,
  encryptOpening,
  oneTimeKeys,
  openingKeys,
  OWNER_FIRST_MS,
  SECOND_MS,
} from '@crop-pool/core';
import { saleAt, type ApiFarmer } from '../../dev/kit';
import { dumpTables } from '../support/dump';
import { expect, test, type TestServer } from '../support/server';

const SECRET_KG = 7319;

/** Four members. The first has sealed, and left a copy for the second alone. */
async function saleWithCopy(server: TestServer) {
  const sale = await saleAt(server, 'seal', { kgs: [SECRET_KG, 100, 100, 100] });
  const { poolId, farmers } = sale;
  const [owner, holder, other] = farmers as [ApiFarmer, ApiFarmer, ApiFarmer];
  const keys = openingKeys(holder.identity.seed, poolId);
  await holder.do('publishKey', { poolId, openingKey: keys.openingKey });
  await owner.seal(poolId, SECRET_KG);
  const opening = owner.openings.get(poolId)!;
  const { myEntry, members } = await sale.view();
  const entry = { poolId, commitment: myEntry!.commitment };
  const copy = encryptOpening(entry, opening, members[1]!.openingKey!, oneTimeKeys(randomBytes))!;
  const leave = (keepSeats: number[] = []) =>
    owner.do('leaveCopies', { poolId, entryId: opening.entryId, keepSeats, copies: [{ seat: 2, copy }] });
  await leave();
  return {
    ...sale,
    ...{ owner, holder, other, opening, copy, leave },
    decrypt: (text: string) => decryptOpening(entry, text, keys),
    copiesFor: async (farmer: ApiFarmer) => (await farmer.read('heldCopies', { poolId })).copies,
    sealTheRest: () => Promise.all(farmers.slice(1).map((farmer) => farmer.seal(poolId, 100))),
  };
}

test('neither the server nor a neighbour can read a quantity before their time', async ({ server }) => {
  const { poolId, holder, other, opening, copy, decrypt, copiesFor, sealTheRest, view } =
    await saleWithCopy(server);
  async function expectSecret() {
    const sent = JSON.stringify([
      await holder.ask('pool', { poolId }),
      await holder.ask('heldCopies', { poolId }),
    ]);
    expect(sent).not.toContain(copy);
    const all = [sent, JSON.stringify(await dumpTables(server)), ...server.logLines].join();
    expect(all).not.toContain(opening.salt);
    expect(all).not.toMatch(new RegExp(`(?<![\\w.-]|"pid":)${SECRET_KG}(?![\\w-])`));
  }
  await expectSecret();
  await sealTheRest();
  await holder.reveal(poolId);
  await other.reveal(poolId);
  const { fromMs } = (await holder.view(poolId)).entriesToOpen!;
  await server.jumpTo(fromMs - 30 * SECOND_MS);
  expect(await holder.do('revealFor', { ...opening, seat: 1 })).toEqual({ revealed: false });
  await expectSecret();

  await server.jumpTo(fromMs);
  expect(await copiesFor(other)).toEqual([]);
  expect(await other.do('revealFor', { ...opening, seat: 1 })).toEqual({ revealed: false });
  const [held] = (await copiesFor(holder))!;
  await holder.do('revealFor', { poolId, seat: held!.seat, ...decrypt(held!.copy)! });
  expect((await view()).myEntry).toMatchObject({ status: 'revealed', qtyKg: SECRET_KG });
});

test('a neighbour must reveal first, and their wrong opening rejects nothing', async ({ server }) => {
  const { poolId, holder, owner, opening, copiesFor, sealTheRest } = await saleWithCopy(server);
  await sealTheRest();
  await server.jumpTo(server.clock.nowMs() + OWNER_FIRST_MS);
  expect(await copiesFor(holder)).toBeNull();
  await holder.reveal(poolId);
  expect(await holder.do('revealFor', { ...opening, seat: 1, qtyKg: 1 })).toEqual({ revealed: false });
  expect(await owner.reveal(poolId)).toEqual({ status: 'revealed' });
});

test('an opening has five copies at most', async ({ server }) => {
  await expect((await saleWithCopy(server)).leave([3, 4, 5, 6, 7])).rejects.toThrow('invalid_request');
});

type Ending = (sale: Awaited<ReturnType<typeof saleWithCopy>>, server: TestServer) => Promise<unknown>;
const ENDINGS: Record<string, Ending> = {
  'the choice is turned off, though another copy is on its way': ({ owner, poolId, leave }) =>
    owner.do('setAutoReveal', { poolId, autoReveal: false }).then(() => leave()),
  'the entry is withdrawn': ({ owner, opening }) => owner.do('withdrawEntry', opening),
  'the entry is replaced': async ({ owner, poolId, opening }) =>
    owner.do('seal', { ...(await owner.prepareSeal(poolId, 90)), replacesEntryIds: [opening.entryId] }),
  'its owner deletes their data': ({ owner }) => owner.do('erase', {}),
  'the neighbour leaves': ({ holder, poolId }) => holder.do('leave', { poolId }),
  'reveal ends': ({ terms }, server) => server.jumpTo(terms.deadlinesMs.reveal),
};

for (const [when, end] of Object.entries(ENDINGS)) {
  test(`a copy is deleted when ${when}`, async ({ server }) => {
    const sale = await saleWithCopy(server);
    expect((await sale.view()).myCopySeats).toEqual([2]);
    await end(sale, server);
    expect(await server.rows('select from opening_copies')).toEqual([]);
  });
}
