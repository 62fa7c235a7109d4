import { FarmerError } from '@crop-pool/client';
import { fields, isProblemCode, Refusal } from '@crop-pool/core';
import type { Server } from '@crop-pool/server';
import * as z from 'zod';
import { controlPath, type Controls } from './shared/controls';

/** These routes need no sign-in, so a server that has them must listen on loopback only. */
export function addControlRoutes(app: Server['app'], appOrigins: string[], controls: Controls): void {
  function add<Input>(
    name: keyof Controls,
    schema: z.ZodType<Input>,
    run: (input: Input) => Promise<object>,
  ): void {
    const rule = { who: 'anyone', summary: 'Development only' } as const;
    app.post(controlPath(name), { config: { rule } }, async ({ headers: { origin }, body }) => {
      // Any site open in the developer's browser can post to loopback.
      if (origin && !appOrigins.includes(origin)) throw new Refusal('not_found');
      const input = schema.safeParse(body);
      if (!input.success) throw new Refusal('invalid_request');
      return run(input.data).catch((error: unknown) => {
        throw error instanceof FarmerError && isProblemCode(error.code) ? new Refusal(error.code) : error;
      });
    });
  }

  add('status', z.object({}), controls.status);
  add('addNeighbours', z.object({ code: fields.joinCode }), controls.addNeighbours);
  add('jumpClock', z.object({ toMs: fields.timeMs }), controls.jumpClock);
  add('acceptBestBid', z.object({}), controls.acceptBestBid);
}
