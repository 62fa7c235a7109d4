import type { HttpRequest } from '@crop-pool/client';
import {
  COMMAND_NAMES,
  commandPath,
  COMMANDS,
  type CommandName,
  type RequestEnvelope,
} from '@crop-pool/core';
import type { RawReply } from '../base/server';
import { RULES } from '../commands';
import type { CommandContext, PoolCommand, Rule, ServerDraws } from '../commands/rule';
import { newMember } from '../model/facts';
import type { PoolModel } from '../model/pool-model';
import { Breach } from './breach';

const BY_PATH = new Map(COMMAND_NAMES.map((name) => [commandPath(name), name]));

export function commandAt(path: string): CommandName | undefined {
  return BY_PATH.get(path);
}

export interface Session {
  farmerId: string;
  accountId: number;
}

/** Read from the token. Undefined for a buyer, and before sign-in. */
export function sessionOf({ headers }: HttpRequest): Session | undefined {
  const claims = headers.authorization?.split('.')[1];
  return claims && JSON.parse(Buffer.from(claims, 'base64url').toString());
}

/** A command and the server's final answer to it, as they went over the wire. */
export interface AnsweredCommand extends RequestEnvelope {
  name: CommandName;
  /** The phone or buyer that sent it. */
  who: string;
  /** Names the command in a finding. */
  label: string;
  farmerId: string | undefined;
  address: string;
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
  const { requestId, round, replaces, ...given } = JSON.parse(sent);
  const { result, code, retry } = JSON.parse(bytes.toString());
  if (retry) return null;
  return {
    name,
    who,
    requestId,
    round,
    replaces,
    status,
    label: `${who}'s ${name} ${requestId.slice(0, 8)}`,
    farmerId: sessionOf(request)?.farmerId,
    address: request.headers['x-forwarded-for'] ?? '',
    input: COMMANDS[name].input.parse(given),
    outcome: result ? { result } : { refusal: code },
  };
}

function ruleOf({ name }: AnsweredCommand): Rule<PoolCommand> {
  return name === 'create' ? {} : RULES[name];
}

function contextOf(model: PoolModel, draws: ServerDraws, answered: AnsweredCommand): CommandContext {
  const me = model.member(answered.farmerId) ?? newMember(0);
  return { ...answered, model, draws, me, result: {}, ...answered.outcome } as CommandContext;
}

/** Checks the first answer to a command against the rules. */
export function checkAnswer(model: PoolModel, draws: ServerDraws, answered: AnsweredCommand): void {
  const { stage, round, deadlinesMs } = model.facts;
  const { label, outcome } = answered;
  const context = contextOf(model, draws, answered);
  const isInTime = (answered.round ?? round) === round && (ruleOf(answered).isInTime?.(context) ?? true);
  const isAllowed = ruleOf(answered).isAllowed?.(context) ?? true;

  if ('refusal' in outcome) {
    if (!isInTime || !isAllowed || outcome.refusal === 'request_replaced') return;
    throw new Breach(
      'once',
      `${label} was in time and within the rules, and was refused with ${outcome.refusal}`,
    );
  }
  if (!isInTime) {
    const passed = Object.entries(deadlinesMs).findLast(([, atMs]) => atMs <= model.nowMs);
    const lateness = passed ? `${model.nowMs - passed[1]} ms after the ${passed[0]} deadline, ` : '';
    throw new Breach('time', `${label} was applied ${lateness}when round ${round} had to be at ${stage}`);
  }
  if (!isAllowed) throw new Breach('once', `${label} is against the rules, and was applied`);
}

/** Does to the model what the server has said that it did to the pool. */
export function applyCommand(model: PoolModel, draws: ServerDraws, answered: AnsweredCommand): void {
  if (answered.status === 200) ruleOf(answered).apply?.(contextOf(model, draws, answered));
}
