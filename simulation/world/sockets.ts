import type { Socket, SocketPort } from '@crop-pool/client';
import { SECOND_MS } from '@crop-pool/core';
import { nodeSockets } from '../../dev/node/sockets';
import type { Link } from './link';

const ABNORMAL_CLOSURE = 1006;

/** One direction of a socket: it takes time, and keeps the order. */
function orderedDelay(link: Link): (run: () => unknown, extraMs?: number) => void {
  const { timeline } = link.world;
  let lastAtMs = 0;
  return (run, extraMs = 0) => {
    lastAtMs = Math.max(lastAtMs, timeline.nowMs + link.latencyMs() + extraMs);
    timeline.after(lastAtMs - timeline.nowMs, run);
  };
}

/** Real WebSockets, whose frames cross a bad link in virtual time. */
export function socketsOver(link: Link): SocketPort {
  const { timeline, server, log } = link.world;
  return {
    open(path, on) {
      const [up, down] = [orderedDelay(link), orderedDelay(link)];
      let real: Socket | undefined;
      let state: 'carrying' | 'silent' | 'closed' = 'carrying';
      const isCarrying = (): boolean => state === 'carrying' && link.hasSignal;
      // In real time a frame races the reply to its request. Holding frames until the server is quiet fixes the order.
      const arrived: (() => void)[] = [];
      const takeArrived = (): void => arrived.splice(0).forEach((take) => take());

      function close(): void {
        state = 'closed';
        real?.close();
        server.onQuiet.delete(takeArrived);
      }

      function cut(code = ABNORMAL_CLOSURE): void {
        if (state !== 'carrying') return;
        close();
        on.close(code);
      }

      function message(text: string): void {
        const fault = link.drawFault(['event dropped', 'event delayed', 'event duplicated']);
        const hear = (): void => {
          if (!isCarrying()) return;
          log.note(link.name, `hears ${text}`);
          on.message(text);
        };
        if (fault === 'event duplicated') down(hear);
        if (fault !== 'event dropped') down(hear, fault ? link.random.int(0, 20 * SECOND_MS) : 0);
      }

      up(async () => {
        if (!server.running || !isCarrying()) return cut();
        const url = server.running.url.replace(/^http/, 'ws') + path;
        server.onQuiet.add(takeArrived);
        await new Promise((resolve) => {
          real = nodeSockets.open(url, {
            message: (text) => arrived.push(() => message(text)),
            open: () => resolve(down(() => isCarrying() && on.open())),
            close: (code) => resolve(arrived.push(() => down(() => cut(code)))),
          });
        });
        timeline.after(link.random.int(0, 20 * SECOND_MS), () => {
          const fault = isCarrying() && link.drawFault(['socket cut', 'socket gone silent']);
          if (fault === 'socket cut') cut();
          else if (fault) state = 'silent';
        });
      });

      return {
        close,
        send: (text) =>
          up(async () => {
            if (!isCarrying()) return;
            real?.send(text);
            await server.quiet();
          }),
      };
    },
  };
}
