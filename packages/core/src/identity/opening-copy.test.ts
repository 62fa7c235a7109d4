import { randomBytes } from 'node:crypto';
import { openingCopyVectors } from '../testing/vectors';
import { identityFromPhrase } from './identity';
import { decryptOpening, encryptOpening, oneTimeKeys, OPENING_COPY_BYTES, openingKeys } from './opening-copy';

const [entry, other] = openingCopyVectors;
const { seed } = identityFromPhrase(entry.neighbourPhrase);
const keys = openingKeys(seed, entry.poolId);

// The vectors were made with Node's OpenSSL, which shares no code with ours.
test.each(openingCopyVectors)('vector: the key and the copy for $qtyKg kg of $grade', (vector) => {
  const { qtyKg, grade, salt, copy, openingKey } = vector;
  const neighbour = openingKeys(identityFromPhrase(vector.neighbourPhrase).seed, vector.poolId);
  expect(neighbour.openingKey).toBe(openingKey);
  expect(
    encryptOpening(
      vector,
      vector,
      openingKey,
      oneTimeKeys(() => Buffer.from(vector.oneTimeSecret, 'hex')),
    ),
  ).toBe(copy);
  expect(copy).toHaveLength(2 * OPENING_COPY_BYTES);
  expect(decryptOpening(vector, copy, neighbour)).toEqual({ qtyKg, grade, salt });
});

test('a copy opens only for its own pool, entry and key', () => {
  expect([
    decryptOpening({ ...entry, poolId: other.poolId }, entry.copy, keys),
    decryptOpening({ ...entry, commitment: other.commitment }, entry.copy, keys),
    decryptOpening(entry, entry.copy, openingKeys(seed, other.poolId)),
  ]).toEqual([null, null, null]);
});

test('a copy with any byte changed does not open', () => {
  for (let at = 0; at < OPENING_COPY_BYTES; at++) {
    const bytes = Buffer.from(entry.copy, 'hex');
    bytes[at]! ^= 0x80;
    expect(decryptOpening(entry, bytes.toString('hex'), keys)).toBeNull();
  }
});

test.each([{ qtyKg: 0 }, { qtyKg: 100_001 }, { grade: 'D' }])('a copy of %j is no opening', (wrong) => {
  const copy = encryptOpening(entry, { ...entry, ...wrong }, keys.openingKey, oneTimeKeys(randomBytes))!;
  expect(decryptOpening(entry, copy, keys)).toBeNull();
});

test('nothing is encrypted to a key whose shared secret anyone knows', () => {
  for (const weakKey of ['00'.repeat(32), '01'.padEnd(64, '0')]) {
    expect(encryptOpening(entry, entry, weakKey, oneTimeKeys(randomBytes))).toBeNull();
  }
});
