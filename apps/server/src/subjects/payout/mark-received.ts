import type { Handler } from '../../foundation/handlers/handler';

/** The amount is taken as given: the farmer may have been paid in part, or by a sheet that has since changed. */
export const markReceived: Handler<'markReceived'> = {
  async run({ pool, me: { seat }, input: { receivedMinor: received_minor } }) {
    await pool.upsert('received_marks', { seat, received_minor });
    return {};
  },
};
