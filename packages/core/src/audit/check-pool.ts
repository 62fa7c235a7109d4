import { ARITHMETIC_CHECKS } from './arithmetic-checks';
import type { AuditInput, Finding } from './finding';
import { MEMORY_CHECKS } from './memory-checks';

/** In the order of the sale. */
export const AUDIT_CHECKS = [
  'premium_rate',
  'transport',
  'my_entry',
  'seals',
  'openings',
  'quantities',
  'bid',
  'my_weight',
  'weights',
  'my_premium',
  'shares',
] as const;
export type AuditCheckName = (typeof AUDIT_CHECKS)[number];

export interface AuditCheck extends Finding {
  name: AuditCheckName;
}

export interface AuditReport {
  /** No check failed. Some may be `not_seen`. */
  ok: boolean;
  checks: AuditCheck[];
}

const CHECKS = { ...MEMORY_CHECKS, ...ARITHMETIC_CHECKS };

/** Compares the server's figures with what this phone saw earlier, and with its own arithmetic. */
export function checkPool(input: AuditInput): AuditReport {
  const checks = AUDIT_CHECKS.map((name): AuditCheck => ({ name, ...CHECKS[name](input) }));
  return { ok: checks.every(({ outcome }) => outcome !== 'failed'), checks };
}
