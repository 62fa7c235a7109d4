import fc from 'fast-check';
import { forAll } from '../testing/properties';
import { charCount, tidyText } from './tidy-text';

test.each([
  ['  Mama\t\n Amina\u00a0', 'Mama Amina'],
  ['Ami\0na\ud800', 'Amina'],
  ['\u202eAmina\u202c \u2066x', 'Amina x'],
  ['Jose\u0301', 'José'],
  ['\u3164\u200d\ufe0f', ''],
])('%j is tidied to %j', (text, tidy) => {
  expect(tidyText(text)).toBe(tidy);
});

test.each(['क्\u200dष', 'می\u200cرود', '👩\u200d🌾', '<b>=1+1</b>'])('%j stays as it is', (text) => {
  expect(tidyText(text)).toBe(text);
});

test('tidying twice changes nothing, so the phone and the server agree', () => {
  const unit = fc.oneof(
    fc.constantFrom(...' e\u0301\u200b\u200d\n\u2000\ud83d'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  forAll(fc.string({ unit }).map(tidyText), (tidy) => expect(tidyText(tidy)).toBe(tidy), 1000);
});

test('length is counted in code points', () => {
  expect(charCount('🌽é')).toBe(2);
});
