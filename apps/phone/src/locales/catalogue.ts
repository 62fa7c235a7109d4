import type { LocalProblem, NoEntryReason, SaleStep } from '@crop-pool/client';
import type { AuditCheckName, CancelReason, InputCause, ProblemCode, Stage } from '@crop-pool/core';

/** The keys of every language are those of the English files. A new file needs a line here. */
export interface Catalogue extends RequiredTexts {
  bids: typeof import('./en/bids.json');
  check: typeof import('./en/check.json');
  common: typeof import('./en/common.json');
  create: typeof import('./en/create.json');
  delivery: typeof import('./en/delivery.json');
  grading: typeof import('./en/grading.json');
  input: typeof import('./en/input.json');
  invite: typeof import('./en/invite.json');
  join: typeof import('./en/join.json');
  lock: typeof import('./en/lock.json');
  onboarding: typeof import('./en/onboarding.json');
  outbox: typeof import('./en/outbox.json');
  payday: typeof import('./en/payday.json');
  pool: typeof import('./en/pool.json');
  pools: typeof import('./en/pools.json');
  problems: typeof import('./en/problems.json');
  proposals: typeof import('./en/proposals.json');
  reminders: typeof import('./en/reminders.json');
  restore: typeof import('./en/restore.json');
  reveal: typeof import('./en/reveal.json');
  seal: typeof import('./en/seal.json');
  settings: typeof import('./en/settings.json');
  share: typeof import('./en/share.json');
  stages: typeof import('./en/stages.json');
  terms: typeof import('./en/terms.json');
  time: typeof import('./en/time.json');
  web: typeof import('./en/web.json');
}

/** Makes the typecheck fail when a step, a problem code or the like has no text. */
interface RequiredTexts {
  check: { checks: Record<AuditCheckName, { name: string; passed: string; failed: string }> };
  input: Record<InputCause, string>;
  pool: {
    steps: Record<SaleStep, { title: string; text: string }>;
    cancelled: Record<CancelReason, string>;
    noEntry: Record<NoEntryReason, string>;
  };
  problems: Record<ProblemCode | LocalProblem | 'unexpected', string>;
  stages: Record<Stage, string>;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}
