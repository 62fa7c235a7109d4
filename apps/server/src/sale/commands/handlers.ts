import type { CommandName } from '@crop-pool/core';
import type { Handler } from '../../foundation/handlers/handler';
import { notify } from '../../subjects/accounts/notify';
import { bid, withdraw } from '../../subjects/bids/bid';
import { phonedBid } from '../../subjects/bids/phoned-bid';
import { vote } from '../../subjects/bids/vote';
import { allocate } from '../../subjects/delivery/allocate';
import { confirm, delivery } from '../../subjects/delivery/weights';
import { revealFor } from '../../subjects/entries/held-copies';
import { leaveCopies } from '../../subjects/entries/leave-copies';
import { setAutoReveal } from '../../subjects/entries/reveal';
import { seal } from '../../subjects/entries/seal';
import { grade } from '../../subjects/grading/grade';
import { create } from '../../subjects/membership/create';
import { join } from '../../subjects/membership/join';
import { markReceived } from '../../subjects/payout/mark-received';
import { caughtUp } from '../../subjects/resending/wait';
import { unblock } from '../../subjects/safety/blocks';
import { attachPhoto } from '../actions/attach-photo';
import { back, extend } from '../actions/back';
import { block } from '../actions/block';
import { erase } from '../actions/erase';
import { lateConfirm, lateWeight } from '../actions/late-weights';
import { leave } from '../actions/leave';
import { rejoin } from '../actions/rejoin';
import { publishKey } from '../actions/publish-key';
import { report } from '../actions/report';
import { reveal } from '../actions/reveal';
import { withdrawEntry } from '../actions/withdraw-entry';

export const HANDLERS: { [Name in CommandName]: Handler<Name, unknown> } = {
  create,
  join,
  leave,
  seal,
  attachPhoto,
  setAutoReveal,
  reveal,
  publishKey,
  leaveCopies,
  revealFor,
  grade,
  bid,
  withdraw,
  phonedBid,
  vote,
  delivery,
  confirm,
  lateWeight,
  lateConfirm,
  allocate,
  markReceived,
  withdrawEntry,
  back,
  extend,
  report,
  block,
  unblock,
  notify,
  erase,
  rejoin,
  caughtUp,
};
