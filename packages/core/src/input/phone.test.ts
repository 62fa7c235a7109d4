import { parsePhone } from './phone';

test.each([
  ['  ', null],
  ['000111222', '000111222'],
  ['Tel: 000-111.222', '000 111 222'],
  ['(+00) 111 222 333', '+00 111 222 333'],
  ['\u202a+00 (0)111\u00a0222 333\u202c', '+00 111 222 333'],
  ['٠٠٠ ١١١ ٢٢٢', '000 111 222'],
])('reads %j', (typed, value) => {
  expect(parsePhone(typed)).toEqual({ ok: true, value });
});

test.each(['00011', 'O00 111 222', '*000*111222#', '000111222 / 000333444', '000111222 000333444', 'Mill'])(
  'refuses %j',
  (typed) => expect(parsePhone(typed)).toEqual({ ok: false, cause: 'not_a_phone' }),
);
