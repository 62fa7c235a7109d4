import { ARITHMETIC_CHECKS } from './arithmetic-checks';
import { ENTRY_CHECKS } from './entry-checks';
import type { AuditInput, Finding } from './finding';
import { SALE_CHECKS } from './sale-checks';
import { shownFigures } from './shown-figures';

/** They run, and are shown, in the order in which they are written here and in their files. */
const CHECKS = { ...ENTRY_CHECKS, ...SALE_CHECKS, ...ARITHMETIC_CHECKS, shown: shownFigures };
export type AuditCheckName = keyof typeof CHECKS;
export const AUDIT_CHECKS = Object.keys(CHECKS) as AuditCheckName[];

export interface AuditCheck extends Finding {
  name: AuditCheckName;
}

export interface AuditReport {
  /** No check failed. Some may be `not_seen`. */
  ok: boolean;
  /** Those that apply to this pool. */
  checks: AuditCheck[];
}

/** Compares what the phone shows, and the server's records, with the rules and with what the phone saw earlier. */
export async function checkPool(input: AuditInput): Promise<AuditReport> {
  const checks: AuditCheck[] = [];
  for (const name of AUDIT_CHECKS) {
    await input.pause();
    const found = await CHECKS[name](input);
    // A check gives null when the pool has nothing of its kind.
    if (found) checks.push({ name, ...found });
  }
  return { ok: checks.every(({ outcome }) => outcome !== 'failed'), checks };
}
