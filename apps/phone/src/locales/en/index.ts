import { common } from './common';
import { input } from './input';
import { outbox } from './outbox';
import { problems } from './problems';
import { stages } from './stages';
import { time } from './time';

export const en = {
  common,
  input,
  outbox,
  problems,
  stages,
  time,
} as const;
