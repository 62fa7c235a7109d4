import { ARITHMETIC_CHECKS } from './arithmetic-checks';
import { ENTRY_CHECKS } from './entry-checks';
import type { AuditInput, Check, Finding } from './finding';
import { SALE_CHECKS } from './sale-checks';
import { shownFigures } from './shown-figures';

/** In the order of the sale. */
export const AUDIT_CHECKS = [
  'units',
  'premium_rate',
  'transport',
  'names',
  'my_entry',
  'seals',
  'openings',
  'quantities',
  'bid',
  'my_weight',
  'final_weights',
  'decisions',
  'weights',
  'my_premium',
  'shares',
  'shown',
] as const;
export type AuditCheckName = (typeof AUDIT_CHECKS)[number];

export interface AuditCheck extends Finding {
  name: AuditCheckName;
}

export interface AuditReport {
  /** No check failed. Some may be `not_seen`. */
  ok: boolean;
  /** Those that apply to this pool. */
  checks: AuditCheck[];
}

const CHECKS: Record<AuditCheckName, Check> = {
  ...ENTRY_CHECKS,
  ...SALE_CHECKS,
  ...ARITHMETIC_CHECKS,
  shown: shownFigures,
};

/** Holds what the phone shows, and the server's records, against the rules and against what the phone saw earlier. */
export async function checkPool(input: AuditInput): Promise<AuditReport> {
  const checks: AuditCheck[] = [];
  for (const name of AUDIT_CHECKS) {
    await input.pause();
    const found = await CHECKS[name](input);
    if (found) checks.push({ name, ...found });
  }
  return { ok: checks.every(({ outcome }) => outcome !== 'failed'), checks };
}
