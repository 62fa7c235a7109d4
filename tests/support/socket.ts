import { once } from 'node:events';
import { LIVE_PATH, poolChannel } from '@crop-pool/core';
import { expect } from '@playwright/test';
import WebSocket from 'ws';
import type { Actor } from '../../dev/kit';

/** Opens a socket as this actor and subscribes. It returns once the server has answered or hung up. */
export async function subscribe(actor: Actor, poolId: string) {
  const socket = new WebSocket(actor.url.replace('http', 'ws') + LIVE_PATH, { headers: actor.headers });
  const heard = {
    socket,
    messages: [] as { type: string; poolId?: string; version?: number }[],
    closeCode: null as number | null,
    types: () => heard.messages.map(({ type }) => type),
    reaches: (version: number) =>
      expect
        .poll(() => Math.max(...heard.messages.map((message) => message.version ?? 0)), { intervals: [10] })
        .toBeGreaterThanOrEqual(version),
  };
  socket.on('message', (data) => heard.messages.push(JSON.parse(String(data))));
  socket.on('close', (code) => (heard.closeCode = code));
  await once(socket, 'open');
  socket.on('error', () => {});
  socket.send(JSON.stringify({ type: 'hello', token: actor.token ?? '' }));
  socket.send(JSON.stringify({ type: 'subscribe', channel: poolChannel(poolId) }));
  await new Promise((resolve) => socket.once('message', resolve).once('close', resolve));
  return heard;
}
