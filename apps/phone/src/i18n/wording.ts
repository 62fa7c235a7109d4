import type { Unreadable } from '@crop-pool/core';
import type { TFunction } from 'i18next';
import problems from '../locales/en/problems.json';

/** A newer server may send a code that this app has no words for. */
export function problemText(t: TFunction, code: string): string {
  const known = Object.hasOwn(problems, code);
  return known ? t(`problems.${code as keyof typeof problems}`) : t('common.unknownProblem', { code });
}

/** Why something typed could not be read. */
export function inputText(t: TFunction, { cause, detail = '' }: Unreadable): string {
  return t(`input.${cause}`, { detail });
}

/** The SMS alphabet has no non-breaking space, and one would more than double the messages paid for. */
export function forSms(text: string): string {
  return text.replace(/[\u00a0\u202f]/g, ' ');
}

interface TextRule {
  safeParse(text: string): { error?: { issues: { message: string }[] } };
  meta(): Record<string, unknown> | undefined;
}

/** Holds text against one of core's text `fields`. Null when it passes. */
export function textFault(t: TFunction, rule: TextRule, text: string): string | null {
  const issue = rule.safeParse(text).error?.issues[0];
  if (!issue) return null;
  if (issue.message !== 'too_long') return t('input.empty');
  return t('input.too_long', { detail: String(rule.meta()?.maxLength) });
}
