import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, photoPath } from '@crop-pool/core';
import { Actor, ApiFarmer } from '../../dev/kit';
import { expectPaidExactly } from './finish-sale';
import { readFixture, stored } from './stored-data';
import { expect, test } from './upgraded';

const { pools } = stored;

test('every farmer reads what 0.1.0 showed them, and every old request gets its first outcome again', async ({
  server,
  farmers,
}) => {
  for (const { farmer, buyerToken, path, body, status, answer } of readFixture('requests.json')) {
    const sender = farmers[farmer] ?? new Actor(server.url, buyerToken);
    expect(await sender.json('POST', path, JSON.stringify(body)), path).toMatchObject(
      status === 200
        ? { status: 409, body: { code: 'already_applied', result: answer.result } }
        : { status, body: { code: answer.code, retry: false } },
    );
  }

  for (const { farmer, path, answer } of readFixture('reads.json')) {
    const { body } = await farmers[farmer]!.json('GET', path);
    // An upgrade may raise a version, and may lengthen the wait for confirmations.
    for (const [then, now, field] of [
      [answer, body, 'version'],
      ...(answer.pools ?? []).map((pool: object, at: number) => [pool, body.pools[at], 'version']),
      [answer.base, body.base, 'graceEndsAtMs'],
    ]) {
      if (!then?.[field]) continue;
      expect(now[field], `${field} in ${path}`).toBeGreaterThanOrEqual(then[field]);
      then[field] = now[field];
    }
    // A member is no longer told which of the others ask for more time.
    for (const member of answer.members ?? []) member.wantsMoreTime &&= member.seat === answer.base.mySeat;
    // The Farmer A whose A is Cyrillic now has a number, in the pools that also hold the Latin one.
    const named = (alias: string) => (answer.members ?? answer.rows)?.find((row: any) => row.alias === alias);
    const lookalike = named('Farmer A') && named('Farmer \u0410');
    if (lookalike) lookalike.alias += ` (${lookalike.seat})`;
    expect(body, `${path} for farmer ${farmer}`).toMatchObject(answer);
  }
});

test('confirmations and asks for more time that were left waiting still count', async ({ farmers }) => {
  const poolId = pools.delivery!.id;
  expect(await farmers[4]!.do('delivery', { poolId, deliveredKg: 199 })).toMatchObject({ confirmed: true });
  expect(await farmers[6]!.do('delivery', { poolId, deliveredKg: 88 })).toMatchObject({ confirmed: true });

  const ask = { poolId: pools.seal!.id, stage: 'seal', extensionCount: 1, wanted: true } as const;
  const sealClosesAtMs = async () => (await farmers[2]!.view(ask.poolId)).deadlinesMs.seal;
  const beforeMs = await sealClosesAtMs();
  await farmers[3]!.do('extend', ask);
  expect(await sealClosesAtMs()).toBe(beforeMs);
  await farmers[4]!.do('extend', ask);
  expect(await sealClosesAtMs()).toBe(beforeMs + DAY_MS);
});

test('photos, reports, receipts, push tokens and deletions hold, and pending jobs run', async ({
  server,
  farmers,
}) => {
  const grading = await farmers[2]!.view(pools.grading!.id);
  for (const { sackId } of grading.mySacks) {
    expect((await farmers[2]!.fetch(photoPath(grading.id, sackId, 'full'))).status).toBe(200);
  }

  const buyer = new Actor(server.url);
  const lotPath = new URL((await farmers[2]!.view(pools.bidding!.id)).buyerUrl!).pathname;
  const receipt = await buyer.fetch(`${lotPath}/r/${pools.bidding!.bids.winning!.receiptToken}`);
  expect(await receipt.text()).toContain('91,000.01');
  for (const { farmer } of pools.bidding!.sellers) {
    const { myEntry } = await farmers[farmer]!.view(pools.bidding!.id);
    expect((await buyer.fetch(`${lotPath}/photos/${myEntry!.sackId}/list`)).status).toBe(200);
  }

  expect(await server.rows('select kind, note, status from reports order by id')).toEqual([
    { kind: 'unsafe', note: 'Not a sack', status: 'open' },
    { kind: 'unsafe', note: '', status: 'open' },
    { kind: 'child_safety', note: 'Please look at this one', status: 'open' },
    { kind: 'unsafe', note: 'Too dark to see', status: 'open' },
  ]);
  const [block] = (await farmers[1]!.read('blocks', {})).blocks;
  const blocked = await farmers[7]!.view(block!.poolId!);
  expect(block).toMatchObject({ crop: blocked.crop, sackId: blocked.myEntry!.sackId });

  const notShown = await server.rows(
    `select photo_state from entries where photo_state <> 'shown' order by 1`,
  );
  expect(notShown.map((entry) => entry.photo_state)).toEqual([
    'hidden',
    'hidden_from_buyers',
    'removed',
    'removed',
  ]);
  expect(await server.rows('select token, language from push_tokens order by token')).toEqual([
    { token: 'ExponentPushToken[farmer-1]', language: 'sw' },
    { token: 'ExponentPushToken[farmer-2]', language: 'en' },
    { token: 'ExponentPushToken[farmer-3]', language: 'hi' },
  ]);

  for (const { alias, phrase } of Object.values(stored.farmers).filter(({ deleted }) => deleted)) {
    await expect(new ApiFarmer(server.url, alias, phrase).signIn({ register: false })).rejects.toThrow(
      'unknown_farmer',
    );
  }
  await expect.poll(() => existsSync(join(server.photoDir, stored.deletedPhoto))).toBe(false);
});

test('a wait for confirmations that runs out pays the weights that were witnessed', async ({
  server,
  serverClock,
  farmers,
}) => {
  const { graceEndsAtMs } = await farmers[2]!.view(pools.unwitnessed!.id);
  serverClock.jumpTo(graceEndsAtMs!);
  await server.built.advanceDuePools();
  await expectPaidExactly(pools.unwitnessed!, farmers);
});
