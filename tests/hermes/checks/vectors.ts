import * as core from '@crop-pool/core';
import { hexToBytes } from '@noble/hashes/utils.js';
import { expect } from 'chai';
import { splitLine } from '../../../apps/split/src/split-line';
import allocations from '../../../packages/core/vectors/allocations.jsonl';
import commitments from '../../../packages/core/vectors/commitments.json';
import openingCopies from '../../../packages/core/vectors/opening-copies.json';
import typedInput from '../../../packages/core/vectors/typed-input.json';

function expectReading(reading: core.Reading<unknown>, expected: unknown, typed: string) {
  expect(reading.ok ? String(reading.value) : null, typed).to.equal(
    expected === null ? null : String(expected),
  );
}

export const vectorChecks = {
  'a phrase gives its identity, salt and commitment, and the search finds the opening'() {
    for (const vector of commitments) {
      const { seed, farmerId } = core.identityFromPhrase(vector.phrase);
      const { qtyKg, grade, salt } = vector;
      expect(farmerId).to.equal(vector.farmerId);
      expect(core.entrySalt(seed, vector.poolId, vector.entryId)).to.equal(salt);
      expect(core.commit(vector, vector)).to.equal(vector.commitment);
      expect(core.searchOpening(vector, Math.max(1, qtyKg - 50), qtyKg)).to.eql({ qtyKg, grade, salt });
    }
  },

  "an opening is encrypted to a neighbour's key, and decrypted with their phrase"() {
    for (const vector of openingCopies) {
      const { qtyKg, grade, salt, copy, openingKey } = vector;
      const keys = core.openingKeys(core.identityFromPhrase(vector.neighbourPhrase).seed, vector.poolId);
      expect(keys.openingKey).to.equal(openingKey);
      expect(
        core.encryptOpening(
          vector,
          vector,
          openingKey,
          core.oneTimeKeys(() => hexToBytes(vector.oneTimeSecret)),
        ),
      ).to.equal(copy);
      expect(core.decryptOpening(vector, copy, keys)).to.eql({ qtyKg, grade, salt });
    }
  },

  'bids split into the exact shares'() {
    for (const line of allocations.trim().split('\n')) {
      const { name, input, expected } = JSON.parse(line);
      expect(JSON.parse(splitLine(JSON.stringify(input))), name).to.eql(expected);
    }
  },

  'typed money, weights, codes and phrases read rightly'() {
    const { money, kg: weights, joinCode, phrase } = typedInput;
    for (const { typed, minorDigits, locale, minor } of money)
      expectReading(core.parseMoney(typed, minorDigits, locale), minor, typed);
    for (const { typed, locale, kg } of weights) expectReading(core.parseKg(typed, locale), kg, typed);
    for (const { typed, code } of joinCode) expectReading(core.parseJoinCode(typed), code, typed);
    for (const { typed, reads } of phrase) expectReading(core.parsePhrase(typed), reads, typed);
  },
};
