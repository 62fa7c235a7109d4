import { LIMITS } from '@crop-pool/core';
import { newFarmer, saleAt } from '../../dev/kit';
import { expect, test } from '../support/server';

async function shownTogether(server: Parameters<typeof saleAt>[0], aliases: string[]) {
  const farmers = await Promise.all(aliases.map((alias) => newFarmer(server, alias)));
  const { members } = await (await saleAt(server, 'seal', { farmers })).view();
  return members.map(({ alias }) => alias);
}

test('two members never show the same alias', async ({ server }) => {
  const long = 'क'.repeat(LIMITS.aliasChars);
  expect(
    await shownTogether(server, ['Farmer', 'ＦＡＲＭＥＲ', 'Farmer (2)', 'Far\u200dmer', long, long]),
  ).toEqual([
    'Farmer',
    'ＦＡＲＭＥＲ (2)',
    'Farmer (2) (3)',
    'Far\u200dmer (4)',
    long,
    `${'क'.repeat(36)} (6)`,
  ]);
});

test('an alias that only looks like another gets a number', async ({ server }) => {
  const pairs = [
    ['Amina', '\u0410mina'], // Cyrillic A
    ['Ben', '\u0412en'], // Cyrillic Ve, whose small letter is no b
    ['Ali', 'AIi'], // a capital i
    ['Mama Juma', 'MAMAJUMA'],
    ['عل\u064a', 'عل\u06cc'], // Arabic and Persian yeh
    ['\u0643ريم', '\u06a9ريم'], // and kaf
  ];
  expect(await shownTogether(server, pairs.flat())).toEqual(
    pairs.flatMap(([first, second], at) => [first, `${second} (${2 * at + 2})`]),
  );
});

test('full names fit, and names that a reader can tell apart stay as they are', async ({ server }) => {
  const names = ['María de los Ángeles Rodríguez', 'மீனாட்சி சுந்தரம் சுப்பிரமணியன்', 'Ila', 'Lia', 'José', 'Jose'];
  expect(await shownTogether(server, names)).toEqual(names);
  await expect(newFarmer(server, 'a'.repeat(41))).rejects.toThrow('invalid_request');
});
