import { createPublicKey, verify } from 'node:crypto';
import { commitmentVectors } from '../testing/vectors';
import { commit, entrySalt, searchOpening } from './commitment';
import {
  identityFromPhrase,
  PHRASE_ENTROPY_BYTES,
  phraseFromEntropy,
  signInMessage,
  signNonce,
} from './identity';

const [sealed] = commitmentVectors;

test.each(commitmentVectors)('vector: the id, salt and commitment for $qtyKg kg of $grade', (vector) => {
  const { seed, farmerId } = identityFromPhrase(vector.phrase);
  expect(farmerId).toBe(vector.farmerId);
  expect(entrySalt(seed, vector.poolId, vector.entryId)).toBe(vector.salt);
  expect(entrySalt(seed, vector.poolId.toUpperCase(), vector.entryId.toUpperCase())).toBe(vector.salt);
  expect(commit(vector, vector)).toBe(vector.commitment);
});

test('sixteen bytes make the twelve words', () => {
  expect(phraseFromEntropy(new Uint8Array(PHRASE_ENTROPY_BYTES).fill(0x7f))).toBe(sealed.phrase);
});

test('ids and hashes in capitals give the same commitment', () => {
  const loud = { ...sealed };
  for (const key of ['poolId', 'farmerId', 'photoHash', 'salt']) loud[key] = sealed[key].toUpperCase();
  expect(commit(loud, loud)).toBe(sealed.commitment);
});

test.each(['poolId', 'farmerId', 'qtyKg', 'grade', 'photoHash', 'salt'])('the commitment binds %s', (key) => {
  const changed = { ...sealed, [key]: commitmentVectors[1][key] };
  expect(commit(changed, changed)).not.toBe(sealed.commitment);
});

test("another Ed25519 implementation accepts a sign-in under the farmer's id, for that nonce alone", () => {
  const { seed, farmerId } = identityFromPhrase(sealed.phrase);
  const x = Buffer.from(farmerId, 'hex').toString('base64url');
  const key = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } });
  const signature = Buffer.from(signNonce(seed, 'one'), 'hex');
  const messages = [signInMessage('one'), signInMessage('two'), Buffer.from('one')];
  expect(messages.map((message) => verify(null, message, key, signature))).toEqual([true, false, false]);
});

test.each(commitmentVectors)('a search finds $qtyKg kg of $grade at either end of its range', (vector) => {
  const { qtyKg, grade, salt } = vector;
  expect(searchOpening(vector, Math.max(1, qtyKg - 150), qtyKg)).toEqual({ qtyKg, grade, salt });
  expect(searchOpening(vector, qtyKg, qtyKg + 5)).toEqual({ qtyKg, grade, salt });
});

test('a search finds nothing outside its range', () => {
  expect([searchOpening(sealed, 1, 119), searchOpening(sealed, 121, 200)]).toEqual([null, null]);
});
