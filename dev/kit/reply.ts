import type { Reply } from './actor';

/** For a `Transport` that has already read the whole answer. */
export function replyOf(status: number, headers: Record<string, unknown>, bytes: Buffer): Reply {
  return {
    status,
    headers: { get: (name) => (name in headers ? String(headers[name]) : null) },
    json: async () => JSON.parse(bytes.toString()),
    arrayBuffer: async () => new Uint8Array(bytes).buffer,
  };
}
