import type { CommandName } from '@crop-pool/core';
import { erase } from '../accounts/erase';
import { bid, withdraw } from '../bids/bid';
import { vote } from '../bids/vote';
import { allocate } from '../delivery/allocation';
import { confirm, delivery } from '../delivery/weights';
import { reveal } from '../entries/reveal';
import { seal } from '../entries/seal';
import { grade } from '../grading/assignments';
import { create } from '../pools/create';
import { join, leave } from '../pools/membership';
import { extend } from '../pools/more-time';
import { notify } from '../push/notify';
import { block, unblock } from '../safety/blocks';
import { report } from '../safety/report';
import type { Handler } from './handler';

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
