import { randomUUID } from 'node:crypto';
import {
  CLOSE_CODES,
  COMMAND_NAMES,
  commandPath,
  COMMANDS,
  LIMITS,
  QUERIES,
  UPLOADS_PATH,
} from '@crop-pool/core';
import fc from 'fast-check';
import { newFarmer, saleAt } from '../../dev/kit';
import { dumpTables } from '../support/dump';
import { sampleInputs } from '../support/sample-inputs';
import { expect, test } from '../support/server';
import { subscribe } from '../support/socket';

const SEED = 20_270_107;
const UNPRINTABLE = ['\0', '\ud800', '\udfff\ud800', '\u202e', '\u2066', '\u001b', '\r\n', '\ufeff'];
const LOOKS_LIKE_CODE = [
  '<b>x</b>',
  '"><img src=x>',
  "';drop table bids;--",
  '=1+1',
  '{{crop}}',
  '$t(x)',
  '%s\\',
  '../../x',
];

/** JSON text that no field of any request accepts. */
const neverValid = fc.oneof(
  fc.constantFrom(
    '1e999',
    '-1',
    '0.5',
    '1e21',
    '9007199254740993',
    '[]',
    '[[[[1]]]]',
    '{}',
    '{"length":1}',
    '{"toString":0}',
  ),
  fc
    .constantFrom(...UNPRINTABLE, ...LOOKS_LIKE_CODE, '9')
    .map((text) => JSON.stringify(`${text}9`.repeat(301))),
);

const awkwardText = fc.oneof(
  fc
    .constantFrom(...UNPRINTABLE, ...LOOKS_LIKE_CODE, '9'.repeat(400))
    .map((text) => encodeURIComponent(text.toWellFormed())),
  fc.constantFrom('%', '%zz', '%ed%a0%80', '%c0%af', '-1', '1e999', '__proto__'),
);

test('a malformed field in any JSON request is refused by name, and changes nothing', async ({ server }) => {
  const sale = await saleAt(server, 'bidding');
  const farmer = sale.farmers[0]!;
  const inputs = sampleInputs({ ...sale, stage: 'bidding' }, server.clock.nowMs());
  const session = {
    farmerId: farmer.farmerId,
    nonce: '0'.repeat(32),
    signature: '0'.repeat(128),
    alias: 'x',
  };
  const requests = [
    ...COMMAND_NAMES.map((name) => ({
      actor: COMMANDS[name].who === 'buyer' ? sale.buyer : farmer,
      path: commandPath(name),
      body: { requestId: randomUUID(), ...COMMANDS[name].input.encode(inputs[name] as never) },
    })),
    { actor: farmer, path: QUERIES.invitation.path, body: { code: sale.code } },
    { actor: farmer, path: QUERIES.session.path, body: session },
  ];
  const before = await dumpTables(server);
  let seed = SEED;
  for (const { actor, path, body } of requests) {
    for (const field of Object.keys(body)) {
      const refused = fc.asyncProperty(neverValid, async (json) => {
        const answer = await actor.json(
          'POST',
          path,
          JSON.stringify({ ...body, [field]: '@' }).replace('"@"', () => json),
        );
        expect([path, answer.status, answer.body.message]).toEqual([
          path,
          400,
          expect.stringContaining(field),
        ]);
      });
      await fc.assert(refused, { seed: seed++, numRuns: 8 });
    }
    for (const text of ['{', 'null', '[]', '"x"', '{"__proto__":{"requestId":1}}', '['.repeat(30_000)]) {
      expect([path, (await actor.json('POST', path, text)).body.code]).toEqual([path, 'invalid_request']);
    }
    const oversized = await actor.json(
      'POST',
      path,
      JSON.stringify({ ...body, extra: 'x'.repeat(LIMITS.bodyBytes) }),
    );
    expect([oversized.status, oversized.body.message]).toEqual([413, expect.stringContaining('64 KB')]);
  }
  expect(await dumpTables(server)).toEqual(before);
});

test('nonsense in the address, headers or form of any route never fails the server or changes anything', async ({
  server,
}) => {
  const sale = await saleAt(server, 'bidding');
  const farmer = sale.farmers[0]!;
  const { id: entryId, sackId } = (await sale.view()).myEntry!;
  const good: Record<string, string> = {
    ...sale,
    entryId,
    sackId,
    size: 'list',
    token: sale.buyer.token!,
    receipt: (await sale.bid()).receiptToken,
  } as never;
  const before = await dumpTables(server);
  for (const [at, { method, url }] of server.built.routes
    .filter((route) => route.url !== QUERIES.nonce.path)
    .entries()) {
    const survives = fc.asyncProperty(awkwardText, fc.nat(3), async (junk, spoiled) => {
      let index = 0;
      const path = url.replace(/:(\w+)/g, (_all, name) =>
        index++ === spoiled ? junk : (good[name] ?? junk),
      );
      const form = ['since', 'page', 'lang', 'amount', 'label', 'hours', 'kg', 'requestId', 'receipt']
        .map((key) => `${key}=${junk}`)
        .join('&');
      const upload = {
        'tus-resumable': '1.0.0',
        'upload-length': junk,
        'upload-offset': junk,
        'upload-metadata': junk,
      };
      const answer = await farmer.fetch(`${path}?${form}${spoiled ? '' : `&${form}`}`, {
        method,
        body: method === 'POST' || method === 'PATCH' ? form : undefined,
        headers: {
          'accept-language': junk,
          'x-forwarded-for': junk,
          'content-type': url.startsWith(UPLOADS_PATH)
            ? 'application/offset+octet-stream'
            : 'application/x-www-form-urlencoded',
          ...upload,
        },
      });
      expect(await answer.text()).not.toContain('<img src=x>');
      expect(answer.status, `${method} ${path}`).toBeLessThan(500);
    });
    await fc.assert(survives, { seed: SEED + at, numRuns: 16 });
  }
  expect(await dumpTables(server)).toEqual(before);
  expect(server.logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});

test('text that looks like code comes back as typed, less what cannot be printed', async ({ server }) => {
  const sale = await saleAt(server, 'bidding', { kgs: [1, 1], terms: { crop: '\u202e<b>x</b>\0' } });
  for (const [at, text] of LOOKS_LIKE_CODE.entries())
    await sale.bid(5000n, `${UNPRINTABLE[at]}${text} ${UNPRINTABLE[at]}`);
  const { crop, bids } = await sale.view();
  expect([crop, ...bids.map(({ label }) => label)]).toEqual(['<b>x</b>', ...LOOKS_LIKE_CODE]);
  expect(await (await fetch(sale.buyerUrl)).text()).not.toContain('<b>x</b>');
  for (const blank of [...UNPRINTABLE, '\u3164', '\u200d'])
    await expect(newFarmer(server, blank)).rejects.toThrow(/400.*alias/);
});

test('a socket that is sent nonsense is closed, and others carry on', async ({ server }) => {
  const sale = await saleAt(server, 'bidding');
  const bystander = await subscribe(sale.farmers[1]!, sale.poolId);
  for (const text of [
    '',
    '{',
    'null',
    '{"type":"subscribe","channel":"pool-\\u0000"}',
    '{"type":"hello","token":1}',
    'x'.repeat(9999),
  ]) {
    const heard = await subscribe(sale.farmers[0]!, sale.poolId);
    heard.socket.send(text);
    await expect.poll(() => heard.closeCode).toBe(text.length > 2048 ? 1009 : CLOSE_CODES.malformed);
  }
  await sale.bid();
  await expect.poll(bystander.types).toContain('bid-created');
});
