import { textsFor } from './texts';

test.each(['en', 'hi', 'ar'] as const)('in %s a time cannot break before its half of the day', (language) => {
  expect(textsFor(language).format.dateTime(Date.UTC(2027, 0, 8, 6, 35))).toMatch(
    /:\d\d[\u00a0\u202f]\p{L}+$/u,
  );
});
