import { Refusal } from '@crop-pool/core';
import type * as z from 'zod';

function describe(issue: z.core.$ZodIssue): string {
  const field = issue.path.join('.') || 'body';
  if (issue.code === 'too_big') return `${field}: at most ${issue.maximum}`;
  return `${field}: ${issue.code === 'too_small' ? `at least ${issue.minimum}` : issue.message}`;
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  const parsed = schema.safeParse(data);
  if (parsed.success) return parsed.data;
  throw new Refusal('invalid_request', parsed.error.issues.slice(0, 5).map(describe).join('; '));
}
