import type { Catalogue } from '..';
import { bids } from './bids';
import { check } from './check';
import { common } from './common';
import { create } from './create';
import { delivery } from './delivery';
import { grading } from './grading';
import { input } from './input';
import { invite } from './invite';
import { join } from './join';
import { lock } from './lock';
import { onboarding } from './onboarding';
import { outbox } from './outbox';
import { payday } from './payday';
import { pool } from './pool';
import { pools } from './pools';
import { problems } from './problems';
import { reminders } from './reminders';
import { reveal } from './reveal';
import { seal } from './seal';
import { settings } from './settings';
import { share } from './share';
import { stages } from './stages';
import { terms } from './terms';
import { time } from './time';

export const fr: Catalogue = {
  bids,
  check,
  common,
  create,
  delivery,
  grading,
  input,
  invite,
  join,
  lock,
  onboarding,
  outbox,
  payday,
  pool,
  pools,
  problems,
  reminders,
  reveal,
  seal,
  settings,
  share,
  stages,
  terms,
  time,
};
