import type { CommandName } from '@crop-pool/core';
import { erase } from '../actions/erase';
import { bid, withdraw } from '../../subjects/bids/bid';
import { vote } from '../../subjects/bids/vote';
import { allocate } from '../../subjects/delivery/allocation';
import { confirm, delivery } from '../../subjects/delivery/weights';
import { reveal } from '../../subjects/entries/reveal';
import { seal } from '../../subjects/entries/seal';
import { grade } from '../../subjects/grading/assignments';
import { create } from '../../subjects/membership/create';
import { join, leave } from '../../subjects/membership/members';
import { extend } from '../../subjects/decisions/more-time';
import { notify } from '../../subjects/accounts/notify';
import { block, unblock } from '../../subjects/safety/blocks';
import { report } from '../../subjects/safety/report';
import type { Handler } from '../../foundation/handlers/handler';

export const HANDLERS: { [Name in CommandName]: Handler<Name, unknown> } = {
  create,
  join,
  leave,
  seal,
  reveal,
  grade,
  bid,
  withdraw,
  vote,
  delivery,
  confirm,
  allocate,
  extend,
  report,
  block,
  unblock,
  notify,
  erase,
};
