import { POOL_ID } from '../testing/sample-pool';
import { fields } from './basics/fields';
import { isProblemCode, PROBLEMS, Refusal } from './problems';
import { queryRequest } from './queries';

test('money crosses the wire as a plain decimal string within the limit', () => {
  expect(fields.bidMinor.encode(fields.bidMinor.parse('1000000000000000'))).toBe('1000000000000000');
  const others = ['1000000000000001', '0', '01', '-1', '1.0', '1e3', '0x10', ' 1', '', 1, null];
  expect(others.filter((value) => fields.bidMinor.safeParse(value).success)).toEqual([]);
});

test('an alias is measured after tidying, in characters', () => {
  const problem = (alias: string) => fields.alias.safeParse(alias).error?.issues[0]?.message;
  expect([` ${'🌽'.repeat(40)} `, '🌽'.repeat(41), '\u200b'].map(problem)).toEqual([
    undefined,
    'too_long',
    'required',
  ]);
});

test('no refusal can be mistaken for "already applied"', () => {
  expect(Object.values(PROBLEMS).map(({ status }) => status)).not.toContain(409);
});

test('a refusal tells the phone whether to try again', () => {
  expect(new Refusal('stage_closed').body).toEqual({
    code: 'stage_closed',
    message: 'stage closed',
    retry: false,
  });
  expect(new Refusal('rate_limited').body.retry).toBe(true);
  expect(['stage_closed', 'toString'].map(isProblemCode)).toEqual([true, false]);
});

test('a read fills its path and query, and a join code stays out of the address', () => {
  expect(queryRequest('pool', { poolId: POOL_ID, since: 0 })).toEqual({
    method: 'GET',
    path: `/v1/pools/${POOL_ID}?since=0`,
  });
  expect(queryRequest('pool', { poolId: POOL_ID, since: undefined }).path).toBe(`/v1/pools/${POOL_ID}`);
  expect(queryRequest('invitation', { code: 'K7MQO2' })).toEqual({
    method: 'POST',
    path: '/v1/invitation',
    body: '{"code":"K7MQO2"}',
  });
});
