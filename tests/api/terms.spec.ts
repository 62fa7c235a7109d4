import { randomUUID } from 'node:crypto';
import { newFarmer, saleAt, termsFrom } from '../../dev/kit';
import { expect, test } from '../support/server';
import { expectReadableByRelease } from '../upgrades/released-api';

const OPTIONAL = {
  bagKg: 90,
  collectionPlace: 'Plot 12, km 45',
  collection: 'buyer_collects',
  timeZone: 'Africa/Nairobi',
} as const;

test('joiners and members read the optional terms', async ({ server }) => {
  const { code, poolId, farmers, view } = await saleAt(server, 'seal', { terms: OPTIONAL });
  const joiner = await newFarmer(server, 'Farmer 4');
  expect(await joiner.read('invitation', { code })).toMatchObject(OPTIONAL);
  expect(await view()).toMatchObject(OPTIONAL);
  await expectReadableByRelease(farmers[0]!, poolId);
});

test('a time zone that the server does not know is dropped, and the pool is made', async ({ server }) => {
  for (const timeZone of ['Africa/Atlantis', '', '\0', 'x'.repeat(64)]) {
    const sale = await saleAt(server, 'seal', { kgs: [1], terms: { timeZone } });
    expect((await sale.view()).timeZone).toBeNull();
  }
});

test('text for buyers takes no contact details, but a stored crop with some is still read', async ({
  server,
}) => {
  const sale = await saleAt(server, 'seal', { terms: { crop: 'H614 maize 2027' } });
  for (const text of [{ crop: 'गेहूँ ९८७६५ ४३२१०' }, { collectionPlace: 'Ask amina@example.org' }]) {
    const input = { poolId: randomUUID(), ...termsFrom(server.clock.nowMs(), text) };
    await expect(sale.farmers[0]!.do('create', input)).rejects.toThrow('contact_details');
  }
  await server.rows("update pools set crop = 'Maize 0712345678' where id = $1", sale.poolId);
  expect((await sale.view()).crop).toBe('Maize 0712345678');
});
