import fc from 'fast-check';
import { phraseFromEntropy } from '../identity/identity';
import { forAll } from '../testing/properties';
import { typedVectors } from '../testing/vectors';
import { isWordAt, parsePhrase, suggestWords, wordNumber } from './phrase';

const phrase: string = typedVectors.phrase[0].reads;
const numbers = '1020 2016 1791 2040 1984 1534 2032 1920 1020 2016 1791 2041';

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

test('words are numbered from 0001 to 2048', () => {
  expect(['abandon', 'zoo'].map(wordNumber)).toEqual(['0001', '2048']);
  expect(phrase.split(' ').map(wordNumber).join(' ')).toBe(numbers);
});

test("any mix of words and numbers is read, in any script's digits and beside list numbering", () => {
  const ways = fc.record({
    made: fc.uint8Array({ minLength: 16, maxLength: 16 }).map(phraseFromEntropy),
    asNumber: fc.array(fc.boolean(), { minLength: 12, maxLength: 12 }),
    zero: fc.constantFrom(...'0٠۰०০௦０'),
    mark: fc.constantFrom(null, '.', ') ', ' ', '-', ':\t'),
    gap: fc.constantFrom(' ', ',', '، ', '\r\n'),
  });
  forAll(
    ways,
    ({ made, asNumber, zero, mark, gap }) => {
      const typed = made
        .split(' ')
        .map((word, at) => (mark ? at + 1 + mark : '') + (asNumber[at] ? wordNumber(word) : word))
        .join(gap)
        .replace(/\d/g, (digit) => String.fromCharCode(zero.charCodeAt(0) + Number(digit)));
      expect(parsePhrase(typed)).toEqual({ ok: true, value: made });
    },
    200,
  );
});

test('a word that stands twice may be typed once as a word and once as a number', () => {
  expect(parsePhrase(`zoo 2048 ${'zoo '.repeat(9)}wrong`)).toEqual({
    ok: true,
    value: `${'zoo '.repeat(11)}wrong`,
  });
});

test('one word is checked as itself, its number or both', () => {
  const isSecond = (text: string) => isWordAt(text, phrase, 1);
  expect([' Winner.', '2016', '٢٠١٦', '2. winner 2016'].filter(isSecond)).toHaveLength(4);
  expect(['', '2', 'legal', '2015', 'winner 2015', 'winner thank'].filter(isSecond)).toEqual([]);
});

test.each([
  numbers.replace(/ /g, ''),
  phrase.replace(/\w+/g, (word) => `${word} ${wordNumber(word)}`),
  phrase.replace(/\w+/g, (word) => `${wordNumber(word)}${word}`),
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
  [numbers.replace('1984', '2049'), 'unknown_word_number', '2049'],
  [numbers.replace('1984', '0000'), 'unknown_word_number', '0000'],
  [numbers.replace('1984', '1,984'), 'unknown_word_number', '984'],
  [numbers.replace('1984', '51984'), 'unknown_word_number', '51984'],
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
