import type { HttpRequest } from '@crop-pool/client';
import { COMMAND_NAMES, commandPath, COMMANDS, type CommandName } from '@crop-pool/core';
import type { RawReply } from '../base/server';
import type { StoredPool } from './stored-pool';
import { Breach, requireSame } from './breach';
import { blankMember, EFFECTS, type CommandContext, type PoolCommand } from './effects';
import type { PoolModel } from './model';
import { IS_ALLOWED, IS_IN_TIME } from './permissions';

const BY_PATH = new Map(COMMAND_NAMES.map((name) => [commandPath(name), name]));

export function commandAt(path: string): CommandName | undefined {
  return BY_PATH.get(path);
}

export interface Sender {
  farmerId: string;
  accountId: number;
}

/** Read from the session token. Undefined for a buyer, and before sign-in. */
export function senderOf({ headers }: HttpRequest): Sender | undefined {
  const claims = headers.authorization?.split('.')[1];
  return claims && JSON.parse(Buffer.from(claims, 'base64url').toString());
}

/** A command and the server's final answer to it, as they went over the wire. */
export interface AnsweredCommand {
  name: CommandName;
  requestId: string;
  /** Names the command in a finding. */
  label: string;
  farmerId: string | undefined;
  input: unknown;
  status: number;
  outcome: { result: object } | { refusal: string };
}

/** Null when the answer asks for another try. */
export function answeredCommand(
  who: string,
  name: CommandName,
  request: HttpRequest,
  sent: string,
  { status, bytes }: RawReply,
): AnsweredCommand | null {
  const { requestId, ...given } = JSON.parse(sent);
  const { result, code, retry } = JSON.parse(bytes.toString());
  if (retry) return null;
  return {
    name,
    requestId,
    status,
    label: `${who}'s ${name} ${requestId.slice(0, 8)}`,
    farmerId: senderOf(request)?.farmerId,
    input: COMMANDS[name].input.parse(given),
    outcome: result ? { result } : { refusal: code },
  };
}

export function checkRepeat(first: AnsweredCommand, { label, status, outcome }: AnsweredCommand): void {
  const before = 'result' in first.outcome ? 'applied' : 'refused';
  if (status === 200) throw new Breach('once', `${label} had been ${before}, and its repeat was applied`);
  if ('result' in first.outcome && 'refusal' in outcome) {
    throw new Breach('once', `${label} had been applied, and its repeat was refused with ${outcome.refusal}`);
  }
  requireSame('once', outcome, first.outcome, `for the repeat of ${label}, answer`);
}

/** Checks the first answer to a command against the rules. If the server applied the command, so does the model. */
export function checkAndApply<Name extends PoolCommand>(
  model: PoolModel,
  stored: StoredPool,
  name: Name,
  answered: AnsweredCommand,
): void {
  const { label, farmerId, input, outcome } = answered;
  const me = model.member(farmerId) ?? blankMember(0);
  const context = { model, stored, input, farmerId, me, result: {}, ...outcome } as CommandContext<Name>;
  const isInTime = IS_IN_TIME[name]?.(context) ?? true;
  const isAllowed = IS_ALLOWED[name]?.(context) ?? true;

  if ('refusal' in outcome) {
    // The model does not follow the bytes of uploads.
    if (!isInTime || !isAllowed || outcome.refusal === 'photo_mismatch') return;
    throw new Breach(
      'once',
      `${label} was in time and within the rules, and was refused with ${outcome.refusal}`,
    );
  }
  if (!isInTime) {
    const passed = Object.entries(model.facts.deadlinesMs).findLast(([, atMs]) => atMs <= model.nowMs);
    const lateness = passed ? `${model.nowMs - passed[1]} ms after the ${passed[0]} deadline, ` : '';
    throw new Breach('time', `${label} was applied ${lateness}when the stage had to be ${model.facts.stage}`);
  }
  if (!isAllowed) throw new Breach('once', `${label} is against the rules, and was applied`);
  EFFECTS[name](context);
  model.extendIfAgreed();
}
