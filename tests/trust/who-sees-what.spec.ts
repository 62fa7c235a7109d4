import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as core from '@crop-pool/core';
import { ApiFarmer, type Actor } from '../../dev/kit';
import { sampleInputs } from '../support/sample-inputs';
import { expect, test } from '../support/server';
import { subscribe } from '../support/socket';
import { CROP, sceneAt, type Scene } from './scene';

const SHUT_OUT = [
  'unauthenticated',
  'not_found',
  'unknown_pool',
  'unknown_receipt',
  'not_taking_part',
  'stage_closed',
  'stage_not_open',
];
/** These change who the viewer is, so they come last. */
const LAST = ['POST /v1/leave', 'POST /v1/erase'];

function stagesIn(cell: string): readonly string[] {
  if (cell === '–') return [];
  if (cell === 'always') return core.STAGES;
  const [from, to = from] = cell.replace(/^from (.*)/, '$1 to cancelled').split(' to ') as core.Stage[];
  return core.STAGES.slice(core.STAGES.indexOf(from!), core.STAGES.indexOf(to!) + 1);
}

const section = readFileSync('docs/security.md', 'utf8').split('## Who sees what')[1]!.split('\n## ')[0]!;
const [header, , ...rows] = section.match(/^\|.*/gm)!.map((line) =>
  line
    .split('|')
    .slice(1, -1)
    .map((cell) => cell.trim()),
);
const TABLE = new Map(
  rows.flatMap(([routes, ...cells]) =>
    [...routes!.matchAll(/`(.+?)`/g)].map(([, route]) => [route!, cells.map(stagesIn)] as const),
  ),
);

async function reachesUpload(viewer: Actor, method: string, { poolId }: Scene) {
  const entryId = randomUUID();
  const headers = { 'tus-resumable': '1.0.0' };
  const creation = {
    ...headers,
    'upload-length': '9',
    'upload-metadata': `poolId ${btoa(poolId)},entryId ${btoa(entryId)}`,
  };
  const created = await viewer.fetch(core.UPLOADS_PATH, { method: 'POST', headers: creation });
  if (method === 'POST') return created.ok;
  const piece = {
    body: 'x',
    headers: { ...headers, 'upload-offset': '0', 'content-type': 'application/offset+octet-stream' },
  };
  return (
    await viewer.fetch(core.uploadPath(poolId, entryId), {
      method,
      headers,
      ...(method === 'PATCH' && piece),
    })
  ).ok;
}

/** Whether a well-formed request about this pool, with the viewer's own credentials, gets past the door. */
async function reaches(viewer: Actor, route: string, scene: Scene, nowMs: number) {
  const [method, url] = route.split(' ') as [string, string];
  if (url === core.LIVE_PATH) return (await subscribe(viewer, scene.poolId)).types()[0] === 'subscribed';
  if (url.startsWith(core.UPLOADS_PATH)) return reachesUpload(viewer, method, scene);
  const { receiptToken } = scene.stage === 'bidding' && url.endsWith('/withdraw') ? await scene.bid() : scene;

  const command = core.COMMAND_NAMES.find((name) => core.commandPath(name) === url);
  const query = core.QUERY_NAMES.find((name) => core.QUERIES[name].path === url);
  if (command || query) {
    const { poolId, code, stage } = scene;
    const signIn = { farmerId: '0'.repeat(64), nonce: '0'.repeat(32), signature: '0'.repeat(128) };
    const { body } = await (command
      ? viewer.send(command, {
          ...sampleInputs({ poolId, code, stage }, nowMs)[command],
          receiptToken,
        } as never)
      : viewer.ask(query!, { poolId, code, ...signIn }));
    expect(['invalid_request', 'internal', 'rate_limited'], route).not.toContain(body.code);
    if (command === 'join' && body.result?.alias === 'Outsider') await viewer.do('leave', { poolId });
    return !SHUT_OUT.includes(body.code);
  }

  const token = viewer instanceof ApiFarmer || !viewer.token ? scene.poolId : viewer.token;
  const parts: Record<string, string> = {
    token,
    receipt: receiptToken,
    size: 'list',
    poolId: scene.poolId,
    sackId: scene.sackId,
    code: scene.code,
  };
  const placed = url.endsWith('/withdraw') && (await scene.view()).bids.at(-1)?.createdAtMs;
  const answer = await viewer.fetch(
    `${url.replace(/:(\w+)/g, (_all, name) => parts[name]!)}?amount=900&label=Buyer&placed=${placed}`,
    {
      method,
      redirect: 'manual',
      body: method === 'POST' ? new URLSearchParams({ requestId: randomUUID() }) : undefined,
    },
  );
  if (method === 'POST' && url.endsWith('/forget')) return answer.status === 303;
  if (method === 'POST')
    return new RegExp(`/${scene.buyer.token}/r/\\w+(\\?|$)`).test(answer.headers.get('location') ?? '');
  const isLotPage = url.includes(':token') && answer.headers.get('content-type')!.includes('html');
  return answer.ok && (!isLotPage || (await answer.text()).includes(CROP));
}

test('every route of the server has a row in the table', ({ server }) => {
  expect(server.built.routes.map(({ method, url }) => `${method} ${url}`).sort()).toEqual(
    [...TABLE.keys()].sort(),
  );
});

test('the table gives the initiator nothing that other members lack', () => {
  expect(header!.slice(-2)).toEqual(['Member', 'Initiator']);
  for (const cells of TABLE.values()) expect(cells.at(-1)).toEqual(cells.at(-2));
});

for (const stage of core.STAGES) {
  test(`at ${stage}, each viewer reaches exactly the routes that the table allows`, async ({ server }) => {
    const scene = await sceneAt(server, stage);
    const [reached, allowed] = [[] as string[], [] as string[]];
    for (const route of [...TABLE.keys()].sort((a, b) => LAST.indexOf(a) - LAST.indexOf(b))) {
      for (const [column, viewer] of scene.viewers.entries()) {
        const cell = `${header![column + 1]}: ${route}`;
        if (TABLE.get(route)![column]!.includes(stage)) allowed.push(cell);
        if (await reaches(viewer, route, scene, server.clock.nowMs())) reached.push(cell);
      }
    }
    expect(reached).toEqual(allowed);
  });
}
