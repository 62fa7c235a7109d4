import { HOUR_MS, type CommandInput, type CommandName } from '@crop-pool/core';
import { hash } from 'node:crypto';
import type { StoredPool, Member } from './stored-pool';
import type { PoolModel } from './model';

export type PoolCommand = Exclude<CommandName, 'create'>;

/** What the model needs to check and apply a command. `stored` is the database just before it. */
export interface CommandContext<Name extends PoolCommand = PoolCommand> {
  model: PoolModel;
  stored: StoredPool;
  input: CommandInput<Name>;
  farmerId: string | undefined;
  /** For someone outside the pool, a blank at seat 0. */
  me: Member;
  result: { receiptToken?: string; problem?: string | null };
}

const NO_FIGURES = { revealedKg: null, voteBidId: null, recordedKg: null, confirmedKg: null };

export function blankMember(seat: number, farmerId: string | null = null): Member {
  return { seat, farmerId, isErased: false, wantsMoreTime: false, sealed: null, status: null, ...NO_FIGURES };
}

export function assignmentOf({
  stored,
  me,
  input,
}: Pick<CommandContext<'block'>, 'stored' | 'me' | 'input'>): StoredPool['assignments'][number] | undefined {
  return stored.assignments.find(({ grader, sackId }) => grader === me.seat && sackId === input.sackId);
}

export function addMember({ model, farmerId }: Pick<CommandContext, 'model' | 'farmerId'>): void {
  if (!model.member(farmerId)) model.facts.members.push(blankMember(++model.lastSeat, farmerId));
}

function remove({ model: { facts }, me }: Pick<CommandContext, 'model' | 'me'>): void {
  facts.members = facts.members.filter((member) => member !== me);
}

function revealIfMatching(
  owner: Member,
  { poolId, qtyKg, grade, salt }: CommandInput<'reveal' | 'revealFor'>,
): boolean {
  const opened = [poolId, owner.farmerId, qtyKg, grade, owner.sealed?.photoHash, salt].join('|');
  if (hash('sha256', opened) !== owner.sealed?.commitment) return false;
  Object.assign(owner, { status: 'revealed', revealedKg: qtyKg });
  return true;
}

/** A weight counts once its record and a neighbour's confirmation agree, whichever came first. */
function matchWeight({ facts: { confirmations } }: PoolModel, member: Member): void {
  const given = [...confirmations].filter(([key]) => key.endsWith(`>${member.seat}`));
  if (!given.some(([, kg]) => kg === member.recordedKg)) return;
  member.confirmedKg = member.recordedKg;
  for (const [key] of given) confirmations.delete(key);
}

function record({ model, me, input }: CommandContext<'delivery' | 'lateWeight'>): void {
  me.recordedKg = input.deliveredKg;
  matchWeight(model, me);
}

function confirm({
  model,
  me,
  input: { seat, deliveredKg },
}: CommandContext<'confirm' | 'lateConfirm'>): unknown {
  const { confirmations, members } = model.facts;
  const neighbour = members.find((member) => member.seat === seat) as Member;
  if (neighbour.confirmedKg === deliveredKg) return confirmations.delete(`${me.seat}>${seat}`);
  confirmations.set(`${me.seat}>${seat}`, deliveredKg);
  return matchWeight(model, neighbour);
}

/** What each command does to the model. */
export const EFFECTS: { [Name in PoolCommand]: (context: CommandContext<Name>) => unknown } = {
  join: addMember,
  leave: remove,
  seal({ me, input: { entryId, commitment, photoHash } }) {
    me.sealed = { entryId, commitment, photoHash };
    me.status = 'sealed';
  },
  // The model does not follow the bytes of uploads, so it takes the server's word on the photo.
  attachPhoto({ model, me, input, result }) {
    if (result.problem) me.status = 'withdrawn';
    else model.entriesWithPhoto.add(input.entryId);
  },
  reveal({ me, input }) {
    if (me.status === 'sealed' && !revealIfMatching(me, input)) me.status = 'rejected';
  },
  revealFor({ model, input }) {
    const owner = model.facts.members.find(({ seat }) => seat === input.seat);
    if (owner?.status === 'sealed') revealIfMatching(owner, input);
  },
  setAutoReveal() {},
  publishKey() {},
  leaveCopies() {},
  grade: (context) =>
    context.model.facts.grades.set(`${context.me.seat}>${assignmentOf(context)?.sack}`, context.input.scores),
  report(context) {
    const { reports, grades, stage } = context.model.facts;
    const pair = `${context.me.seat}>${assignmentOf(context)?.sack}`;
    reports.add(`${pair} ${context.input.kind}`);
    if (stage === 'grading') grades.delete(pair);
  },
  block(context) {
    const { members, blocks } = context.model.facts;
    const owner = members.find(({ seat }) => seat === assignmentOf(context)?.sack);
    if (owner?.farmerId) blocks.add(`${context.me.seat}>${owner.farmerId}`);
  },
  unblock: ({ model, stored, input }) =>
    model.facts.blocks.delete(stored.blocksById.get(input.blockId) ?? ''),
  bid({ model, input, result }) {
    model.closeBids('withdrawn', ({ receiptToken }) => receiptToken === input.receiptToken);
    model.facts.bids.push({
      id: model.facts.bids.length + 1,
      amountMinor: String(input.amountMinor),
      receiptToken: input.receiptToken ?? result.receiptToken ?? '',
      validUntilMs: model.nowMs + input.validHours * HOUR_MS,
      status: 'open',
      votedKg: 0,
    });
  },
  withdraw: ({ model, input }) =>
    model.closeBids('withdrawn', (bid) => bid.receiptToken === input.receiptToken),
  vote({ model, me, input }) {
    me.voteBidId = input.bidId;
    for (const bid of model.facts.bids) {
      bid.votedKg = model.lotKg(model.sellers().filter(({ voteBidId }) => voteBidId === bid.id));
      if (2 * bid.votedKg > model.lotKg()) bid.status = 'accepted';
    }
  },
  delivery: record,
  lateWeight: record,
  confirm,
  lateConfirm: confirm,
  extend: ({ me, input }) => (me.wantsMoreTime = input.wanted),
  // No simulated farmer sends these two.
  back() {},
  withdrawEntry() {},
  phonedBid() {},
  allocate() {},
  markReceived() {},
  notify() {},
  erase({ model, me }) {
    const { stage, blocks, grades } = model.facts;
    if (!me.sealed || stage === 'seal') return remove({ model, me });
    for (const key of blocks) if (key.startsWith(`${me.seat}>`)) blocks.delete(key);
    Object.assign(me, { isErased: true, wantsMoreTime: false });
    if (me.status === 'revealed' && (stage === 'delivery' || stage === 'settled')) return;
    me.farmerId = null;
    if (me.status !== 'sealed' && me.status !== 'revealed') return;
    Object.assign(me, NO_FIGURES, { status: 'withdrawn' });
    if (stage !== 'grading' && stage !== 'bidding') return;
    for (const key of grades.keys()) if (key.endsWith(`>${me.seat}`)) grades.delete(key);
    model.closeBids('lapsed');
    if (model.sellers().length < 2) model.endStage('too_few_left');
  },
};
