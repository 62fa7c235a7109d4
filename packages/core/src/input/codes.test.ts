import { joinAppLink } from '../pool/join-code';
import { typedVectors } from '../testing/vectors';
import { parseJoinCode, parsePin, parseReceiptToken } from './codes';

describe('a join code', () => {
  test.each(typedVectors.joinCode)('vector: "$typed" is $code', ({ typed, code }) => {
    const reading = parseJoinCode(typed);
    expect(reading.ok ? reading.value : null).toBe(code);
  });

  test.each([
    'k 7 m q o 2',
    '*K7M–QO2*.',
    'Ｋ７ＭＱＯ２',
    '\u2066K७MQO٢\u2069',
    joinAppLink('K7MQO2'),
    'https://pool42.example/join/k7mqo2?from=sms',
    'Code: k7mq02',
    'Please come, the number is K7MQO2, thanks',
    'Join our COFFEE pool with K7MQO2: https://pool.example/j/K7MQO2\nBuyers: https://pool.example/b/0123456789abcdef0123456789abcdef',
    `COFFEE\nCode for farmers: K7MQO2\nLink for buyers: https://pool.example/b/${'e'.repeat(32)}`,
    'انضم بالرمز K7MQO2',
  ])('is found in %j', (text) => {
    expect(parseJoinCode(text)).toEqual({ ok: true, value: 'K7MQO2' });
  });

  test.each([
    [' ', 'empty'],
    ['K7MQO22', 'not_a_code'],
    ['K7MQß', 'not_a_code'],
    ['please join us', 'not_a_code'],
    ['https://pool42.example/join/K7MQO', 'not_a_code'],
    ['K7MQO2 or ABCDE3', 'several_codes'],
  ])('%j is refused as %s', (text, cause) => {
    expect(parseJoinCode(text)).toEqual({ ok: false, cause });
  });
});

describe('a PIN', () => {
  test.each(['0246', '०२४६', '٠٢٤٦', '۰۲۴۶', ' 02 46 '])('%j is the same PIN on any keyboard', (text) => {
    expect(parsePin(text)).toEqual({ ok: true, value: '0246' });
  });

  test.each(['123', '1234567', '12a4', '12.34', '-1234'])('%j is refused', (text) => {
    expect(parsePin(text)).toEqual({ ok: false, cause: 'not_a_pin' });
  });
});

describe('a receipt token', () => {
  const token = '0123456789abcdef0123456789abcdef';
  const buyerLink = `https://pool.example/b/${'e'.repeat(32)}`;

  test.each([
    ` ${token.toUpperCase()}\n`,
    token.replace(/.{4}/g, '$& '),
    token.replace(/.{8}\B/g, '$&-'),
    token.replace('01', 'Ol'),
    `${buyerLink}/receipt/${token}?lang=sw`,
    `${buyerLink}?receipt=${token}`,
  ])('is found in %j', (text) => {
    expect(parseReceiptToken(text)).toEqual({ ok: true, value: token });
  });

  test.each([token.slice(1), `${token}0`, token.replace('a', 'z'), buyerLink])('%j is refused', (text) => {
    expect(parseReceiptToken(text)).toEqual({ ok: false, cause: 'not_a_receipt' });
  });
});
