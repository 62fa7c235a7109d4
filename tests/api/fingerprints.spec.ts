import { hash, randomUUID } from 'node:crypto';
import { commandPath } from '@crop-pool/core';
import { fingerprintOf, matchesFingerprint } from '../../apps/server/src/foundation/requests/fingerprint';
import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/server';

const sent = { validHours: 24, label: ' Buyer  1', amountMinor: '5000' };
const input = { amountMinor: 5000n, label: 'Buyer 1', validHours: 24 };
const bid = { name: 'bid', sent, input } as const;

const STORED = {
  'this release': fingerprintOf(bid),
  'release 0.1.0': hash(
    'sha256',
    '["bid",{"amountMinor":"5000","label":"Buyer 1","validHours":24}]',
    'buffer',
  ),
};

for (const [release, stored] of Object.entries(STORED)) {
  test(`a request stored by ${release} is still a repeat once its schema has new defaults and another order`, () => {
    const laterInput = { pricedBy: 'lot', validHours: 24, label: 'Buyer 1', lotKg: 0, amountMinor: 5000n };
    expect(matchesFingerprint({ ...bid, input: laterInput }, stored)).toBe(true);
  });

  test(`a request stored by ${release} differs from one with a changed or added field`, () => {
    for (const change of [{ validHours: 25 }, { lotKg: 300 }]) {
      const changed = { ...bid, sent: { ...sent, ...change }, input: { ...input, ...change } };
      expect(matchesFingerprint(changed, stored)).toBe(false);
    }
  });
}

test('the order of keys makes no difference to a repeat, at any depth', async ({ server }) => {
  const { farmers, terms } = await saleAt(server, 'seal');
  const body = { requestId: randomUUID(), poolId: randomUUID(), ...terms, transportMinor: '0' };
  const reversed = (fields: object) => Object.fromEntries(Object.entries(fields).reverse());
  const post = async (fields: object) => {
    // A field that this server does not know, nested as deeply as a body has room for.
    const unknown = `"later":${'['.repeat(30_000)}${']'.repeat(30_000)}`;
    const answer = await fetch(server.url + commandPath('create'), {
      method: 'POST',
      headers: { authorization: `Bearer ${farmers[0]!.token}`, 'content-type': 'application/json' },
      body: `{${unknown},${JSON.stringify(fields).slice(1)}`,
    });
    return answer.status;
  };
  expect(await post(body)).toBe(200);
  expect(await post(reversed({ ...body, deadlinesMs: reversed(terms.deadlinesMs) }))).toBe(409);
  expect(await post({ ...body, crop: 'Another crop' })).toBe(422);
});
