// A server would run on another machine, so its large answers are written out here, before any timing starts.
import * as core from '@crop-pool/core';
import { toJson } from '../../../packages/client/src/foundation/runtime/json';
import { POOL_ID, SamplePool } from '../../../packages/core/src/testing/sample-pool';
import type { Respond } from '../ports';

export { POOL_ID };
export const PHRASE = 'legal winner thank year wave sausage worth useful legal winner thank yellow';
export const MY_KG = 2000;
export const USUAL_FARMERS = 25;

const POOL_PATH = `/v1/pools/${POOL_ID}`;
const me = core.identityFromPhrase(PHRASE);
const { openingKey } = core.openingKeys(me.seed, POOL_ID);

/** The phrase's farmer has seat 1. */
function poolOf(farmers: number, stage: 'seal' | 'settled') {
  const pool = new SamplePool();
  pool.stage = stage;
  pool.bids = [123_456_789n];
  pool.entries = Array.from({ length: farmers }, (_, at) => {
    const salt = core.entrySalt(me.seed, POOL_ID, at ? String(at) : POOL_ID);
    const [farmerId, qtyKg] = at ? [salt, 20 + ((at * 37) % 900)] : [me.farmerId, MY_KG];
    const entry = { ...pool.seat(1), seat: at + 1, farmerId, qtyKg, salt };
    const commitment = core.commit({ ...entry, poolId: POOL_ID }, entry);
    return { ...entry, commitment, ...(stage === 'settled' && { status: 'revealed', confirmedKg: qtyKg }) };
  });
  return pool;
}

const asAnswer = (view: core.PoolView) => toJson(core.poolUpdate.encode({ ...view, base: view }));

/** A pool in which everyone has sealed, and can hold a copy of a neighbour's opening. */
export function sealingPool(farmers: number) {
  const view = poolOf(farmers, 'seal').view();
  const members = view.members.map((member) => ({ ...member, openingKey }));
  const beforeMySeal = asAnswer({ ...view, members, myEntry: null });
  /** With what the farmer's entry differs in, or null for no entry. */
  return (sealed: object | null) => ({
    [POOL_PATH]: beforeMySeal.replace(
      '"myEntry":null',
      `"myEntry":${toJson(sealed && { ...view.myEntry, ...sealed })}`,
    ),
  });
}

export function settledPool(farmers: number) {
  const pool = poolOf(farmers, 'settled');
  return {
    [POOL_PATH]: asAnswer(pool.view()),
    [`${POOL_PATH}/audit`]: toJson(core.QUERIES.audit.result.encode(pool.audit())),
  };
}

const ALWAYS = {
  '/v1/nonce': toJson({ nonce: 'ab'.repeat(16) }),
  '/v1/session': toJson({ token: 'token', alias: 'Farmer 1' }),
  '/v1/pools': toJson({ pools: [{ id: POOL_ID, version: 1 }] }),
};

/** Takes every command, and keeps the last of each in `received`. Deleting the session there ends the token. */
export function sampleServer(answers: (received: Record<string, any>) => Record<string, string>) {
  const received: Record<string, any> = {};
  const respond: Respond = ({ url, headers, body = '' }) => {
    const path = url.split('?')[0]!;
    if (body && typeof body === 'string') received[path] = JSON.parse(body);
    return {
      status: headers.authorization && !received['/v1/session'] ? 401 : 200,
      headers: { [core.SERVER_TIME_HEADER]: String(Date.now()), 'upload-offset': String(body.length) },
      body: { ...ALWAYS, ...answers(received) }[path] ?? '{"result":{}}',
    };
  };
  return { received, respond };
}
