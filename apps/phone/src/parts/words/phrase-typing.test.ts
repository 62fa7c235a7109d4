import { followPhrase } from './phrase-typing';

test.each([
  ['', 0, [], undefined],
  ['Legal WINN', 2, ['Legal winner '], undefined],
  ['1. legal\n2. saus', 2, ['1. legal\n2. sausage '], undefined],
  ['legal winner', 2, [], undefined],
  ['legal winn ', 2, [], 'winn'],
  ['legal wz', 2, [], 'wz'],
  ['legl winn', 2, ['legl winner '], 'legl'],
  ['1020 20', 1, [], undefined],
  ['१०२०२०१६१७', 2, [], undefined],
  ['legal 1020 201 ', 2, [], '201'],
  ['1020 2049', 2, [], '2049'],
])('while %j is being typed', (typed, wordCount, completed, wrongWord) => {
  const typing = followPhrase(typed);
  expect(typing.wordCount).toBe(wordCount);
  expect(typing.suggestions.map(({ text }) => text)).toEqual(completed);
  expect(typing.fault?.detail).toBe(wrongWord);
});
