import { Refusal } from '@crop-pool/core';
import type { Handler } from '../../foundation/handlers/handler';
import { extendIfAgreed } from '../../subjects/decisions/more-time';
import { removeMember } from '../../subjects/membership/members';

export const leave: Handler<'leave'> = {
  async run({ pool, me }) {
    if (me.entry) throw new Refusal('already_sealed');
    await removeMember(pool, me.seat);
    await extendIfAgreed(pool);
    return {};
  },
};
