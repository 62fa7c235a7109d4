import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type { ExpoPushMessage } from 'expo-server-sdk';
import { Pool } from 'undici';
import { createExpoPush } from '../../apps/server/src/foundation/push/push-sender';
import { test as base } from '../support/server';

type Message = ExpoPushMessage & { to: string };

const failure = (token: string, error: string) => ({
  status: 'error',
  message: `"${token}" failed`,
  details: { error, expoPushToken: token },
});

/** A stand-in for Expo's push service on loopback, built from the SDK's types. */
export async function startMockExpo() {
  function answer(path: string, body: any) {
    if (path.endsWith('/getReceipts')) {
      const receipts = (body.ids as string[]).map((id) => {
        const { to } = mock.delivered[Number(id)]!;
        const error = mock.receiptErrors[to];
        return [id, error ? failure(to, error) : { status: 'ok' }];
      });
      return { data: mock.receiptsReady ? Object.fromEntries(receipts) : {} };
    }
    const messages: Message[] = body;
    const tokens = messages.map(({ to }) => to);
    const foreign = tokens.filter((token) => token.includes('foreign'));
    if (foreign.length === tokens.length) return { errors: [{ code: 'UNAUTHORIZED', message: 'not yours' }] };
    if (foreign.length > 0) {
      const details = {
        '@other/app': foreign,
        '@host/app': tokens.filter((token) => !foreign.includes(token)),
      };
      return {
        errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: 'one project at a time', details }],
      };
    }
    if (messages.length > 100 || mock.failedRequests-- > 0) {
      return { errors: [{ code: 'INTERNAL_SERVER_ERROR', message: `no luck with ${messages[0]!.to}` }] };
    }
    const ticket = (message: Message) => {
      const error = mock.ticketErrors[message.to];
      return error
        ? failure(message.to, error)
        : { status: 'ok', id: String(mock.delivered.push(message) - 1) };
    };
    return { data: messages.map(ticket) };
  }

  const listener = createServer(async (request, response) => {
    mock.authorization = request.headers.authorization;
    const zipped = request.headers['content-encoding'] === 'gzip';
    const body = answer(request.url!, await json(zipped ? request.pipe(createGunzip()) : request));
    response.writeHead(body.errors ? 500 : 200).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  // A Pool connects to its own origin and no other, whichever address the SDK read when it was imported.
  const httpAgent = new Pool(url);

  const mock = {
    url,
    push: createExpoPush({ accessToken: 'access-token', httpAgent }),
    delivered: [] as Message[],
    authorization: undefined as string | undefined,
    /** How many of the next requests to send fail as a whole. */
    failedRequests: 0,
    /** By token. */
    ticketErrors: {} as Record<string, string>,
    receiptErrors: {} as Record<string, string>,
    receiptsReady: true,
    async close() {
      await httpAgent.close();
      await once(listener.close(), 'close');
    },
  };
  return mock;
}

export const test = base.extend<{ expo: Awaited<ReturnType<typeof startMockExpo>> }>({
  async expo({}, use) {
    const expo = await startMockExpo();
    await use(expo);
    await expo.close();
  },
  serverOptions: ({ expo }, use) => use({ push: expo.push }),
});
