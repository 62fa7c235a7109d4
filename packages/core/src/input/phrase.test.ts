import fc from 'fast-check';
import { phraseFromEntropy } from '../identity/identity';
import { forAll } from '../testing/properties';
import { typedVectors } from '../testing/vectors';
import { parsePhrase, suggestWords } from './phrase';

const phrase: string = typedVectors.phrase[0].reads;

test.each(typedVectors.phrase)('vector %#', ({ typed, reads }) => {
  const reading = parsePhrase(typed);
  expect(reading.ok ? reading.value : null).toBe(reads);
});

test('every phrase that the app makes is read back', () => {
  forAll(
    fc.uint8Array({ minLength: 16, maxLength: 16 }).map(phraseFromEntropy),
    (made) => {
      expect(parsePhrase(made.toUpperCase().replace(/ /g, ', '))).toEqual({ ok: true, value: made });
    },
    50,
  );
});

test.each([
  phrase.replace(/legal/g, 'légal'),
  phrase.replace(/\w+/g, '१)$&'),
  `\u200f"${phrase.replace(/ /g, '\u00a0')}."`,
  phrase.replace('sausage', 'sau\u00adsage'),
])('what a keyboard or a paste adds is dropped: %j', (text) => {
  expect(parsePhrase(text)).toEqual({ ok: true, value: phrase });
});

test.each([
  ['', 'empty', undefined],
  [phrase.replace('sausage', 'sosage'), 'unknown_word', 'sosage'],
  [phrase.replace('wave ', ''), 'phrase_length', '11'],
  [`${phrase} ${phrase}`, 'phrase_length', '24'],
  [phrase.replace('wave', 'save'), 'phrase_checksum', undefined],
])('%j is refused as %s', (text, cause, detail) => {
  expect(parsePhrase(text)).toEqual({ ok: false, cause, detail });
});

test('suggestions complete the word being typed', () => {
  expect([' Saus', 'ab', 'qx', ''].map((start) => suggestWords(start))).toEqual([
    ['sausage'],
    ['abandon', 'ability', 'able', 'about'],
    [],
    [],
  ]);
});
