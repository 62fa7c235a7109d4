import { QUERIES, type QueryName } from '@crop-pool/core';
import type { Reader } from '../../foundation/handlers/reader';
import { requireAccount } from '../../subjects/accounts/accounts';
import { nonce, session } from '../../subjects/accounts/sign-in';
import { heldCopiesView } from '../../subjects/entries/held-copies';
import { listBlocks } from '../../subjects/safety/blocks';
import { auditView } from './audit-view';
import { invitation } from './invitation';
import { pools } from './memberships';
import { payoutView } from './payout-view';
import { pool } from './pool-view';
import { readAsMember } from './viewer';

export const READERS: { [Name in QueryName]: Reader<Name> } = {
  nonce,
  session,
  invitation,
  pools,
  pool,
  heldCopies: (services, caller, { poolId }) =>
    readAsMember(services, { caller, poolId, rule: QUERIES.heldCopies }, (viewer) =>
      heldCopiesView(viewer, services.clock.nowMs()),
    ),
  audit: (services, caller, { poolId }) =>
    readAsMember(services, { caller, poolId, rule: QUERIES.audit }, auditView),
  payout: (services, caller, { poolId }) =>
    readAsMember(services, { caller, poolId, rule: QUERIES.payout }, (viewer) =>
      payoutView(viewer, services),
    ),
  async blocks({ db }, caller) {
    await requireAccount(db.sql, caller);
    return { blocks: await listBlocks(db.sql, caller.accountId) };
  },
};
