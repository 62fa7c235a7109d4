import { LANGUAGES, parseJoinCode, plainText, type Language, type PoolView } from '@crop-pool/core';
import { textsFor } from '../../i18n';
import { shareMessages } from './share-messages';

const BUYER_URL = `https://pool42.example/b/${'0a'.repeat(16)}`;
const messages = (language: Language, changes: object = {}) =>
  shareMessages(textsFor(language), {
    crop: 'COFFEE',
    code: 'KWMQOZ',
    joinUrl: 'https://pool42.example/j/KWMQOZ',
    buyerUrl: BUYER_URL,
    deadlinesMs: { seal: Date.UTC(2027, 0, 15, 12), bidding: Date.UTC(2027, 1, 5, 12) },
    bagKg: 90,
    collectionPlace: 'KITALE',
    collection: 'buyer_collects',
    lot: { totalKg: 12_600 },
    ...changes,
  } as PoolView);

test('a buyer is told the crop, place and closing time, and the quantity once bidding opens', () => {
  expect(plainText(messages('en').forBuyer!)).toMatch(
    /COFFEE.*12,600 kg \(140 bags\).*KITALE.*buyer collects.*closes.*Feb.*\/b\/0a/,
  );
  expect(messages('en', { lot: null }).forBuyer).not.toMatch(/kg|KWMQOZ/);
  expect(plainText(messages('en').forFarmers)).toMatch(/COFFEE.*KWMQOZ.*Jan.*KITALE.*\/j\//);
});

test('no message holds a no-break space, which would make an SMS dearer', () => {
  expect(Object.values(messages('en')).join()).not.toMatch(/[\u00a0\u202f]/);
});

describe.each(LANGUAGES)('pasted into Join in %s', (language) => {
  // A field of one line gets the message with spaces in place of its line breaks.
  const readings = (message: string | null) => [message!, message!.replaceAll('\n', ' ')].map(parseJoinCode);
  test.each([
    {},
    { crop: 'Maize: H614DK' },
    { collectionPlace: null, collection: null, lot: null },
    { collection: null },
  ])('each message gives its code, or says that it has none (%j)', (changes) => {
    const { forFarmers, codeAndLink, forBuyer } = messages(language, changes);
    expect([forFarmers, codeAndLink].flatMap(readings)).toEqual(Array(4).fill({ ok: true, value: 'KWMQOZ' }));
    expect(readings(forBuyer)).toEqual(Array(2).fill({ ok: false, cause: 'buyer_link' }));
  });
});
