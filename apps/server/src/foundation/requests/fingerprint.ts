import { hash } from 'node:crypto';
import type { CommandName } from '@crop-pool/core';
import { configure } from 'safe-stable-stringify';

type Fields = Record<string, unknown>;

export interface RequestContent {
  name: CommandName;
  /** The fields as the caller sent them, before any schema added a default or dropped an unknown one. */
  sent: Fields;
  /** The same fields after parsing. */
  input: Fields;
}

// No command nests this deep. The limit keeps an unknown field of nested brackets from overflowing the stack.
const withSortedKeys = configure({ maximumDepth: 16 });

/** Tells a repeat from another request under the same id, without storing what was sent. */
export function fingerprintOf({ name, sent }: RequestContent): Buffer {
  // An updated phone adds `round` to the requests that 0.1.0 queued, and may have sent them already without it.
  const { round: _, ...fields } = sent;
  return hash('sha256', withSortedKeys([name, fields]), 'buffer');
}

/** Each command's field names in release 0.1.0, in the order in which it hashed them. Never change this. */
const FORMAT_1_FIELDS: Partial<Record<CommandName, string>> = {
  create: `poolId crop currency minorDigits premiumRateBp transportMinor expectedFarmers
    deadlinesMs seal reveal grading bidding delivery`,
  join: 'code',
  leave: 'poolId',
  seal: 'poolId entryId commitment photoHash',
  reveal: 'poolId entryId qtyKg grade salt',
  grade: 'poolId sackId scores',
  bid: 'amountMinor label validHours receiptToken lotKg',
  withdraw: 'receiptToken',
  vote: 'poolId bidId',
  delivery: 'poolId deliveredKg',
  confirm: 'poolId seat deliveredKg typed',
  allocate: 'poolId',
  extend: 'poolId stage extensionCount wanted',
  report: 'poolId sackId kind note',
  block: 'poolId sackId',
  unblock: 'blockId',
  notify: 'pushToken language enabled',
};

/** Release 0.1.0 hashed the parsed input. Its stored hashes cannot be converted, so they are checked its way. */
function matchesFormat1({ name, sent, input }: RequestContent, stored: Buffer): boolean {
  const fieldNames = FORMAT_1_FIELDS[name]?.split(/\s+/);
  if (!fieldNames) return false;
  const fields = Object.entries(input)
    .filter(([field]) => sent[field] !== undefined)
    .map(([field, value]) => [field, typeof value === 'bigint' ? String(value) : value]);
  // Given a list of names, JSON.stringify writes only those, in that order, at every depth.
  return stored.equals(
    hash('sha256', JSON.stringify([name, Object.fromEntries(fields)], fieldNames), 'buffer'),
  );
}

export function matchesFingerprint(content: RequestContent, stored: Buffer): boolean {
  return stored.equals(fingerprintOf(content)) || matchesFormat1(content, stored);
}
