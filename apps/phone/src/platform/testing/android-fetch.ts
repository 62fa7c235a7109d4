import { request } from 'node:http';

/** Expo's `fetch` as on Android, over real sockets: a body that is cut or cancelled resolves with what had arrived. */
export function androidFetch(url: string, { method, headers, body, signal }: RequestInit) {
  return new Promise((resolve, reject) => {
    const outgoing = request(url, { method, headers: headers as never, agent: false }, (incoming) => {
      const chunks: Buffer[] = [];
      const text = new Promise((end) => {
        incoming.on('data', (chunk) => chunks.push(chunk));
        incoming.on('close', () => end(Buffer.concat(chunks).toString()));
      });
      const answered = new Map(Object.entries(incoming.headers));
      resolve({ status: incoming.statusCode, headers: answered, text: () => text });
    });
    signal?.addEventListener('abort', () => outgoing.destroy());
    outgoing.on('error', reject).end(body);
  });
}
