import { common } from './common';
import { create } from './create';
import { input } from './input';
import { invite } from './invite';
import { join } from './join';
import { lock } from './lock';
import { onboarding } from './onboarding';
import { outbox } from './outbox';
import { pools } from './pools';
import { problems } from './problems';
import { reminders } from './reminders';
import { settings } from './settings';
import { stages } from './stages';
import { terms } from './terms';
import { time } from './time';

export const en = {
  common,
  create,
  input,
  invite,
  join,
  lock,
  onboarding,
  outbox,
  pools,
  problems,
  reminders,
  settings,
  stages,
  terms,
  time,
} as const;
