import { HOUR_MS, type CommandInput, type CommandName } from '@crop-pool/core';
import { hash } from 'node:crypto';
import type { Books, Member } from './books';
import type { Ledger } from './ledger';

export type PoolCommand = Exclude<CommandName, 'create'>;

/** A command as the ledger meets it. `books` are those from just before. */
export interface Case<Name extends PoolCommand = PoolCommand> {
  ledger: Ledger;
  books: Books;
  input: CommandInput<Name>;
  farmerId: string | undefined;
  /** For someone outside the pool, a blank at seat 0. */
  me: Member;
  result: { receiptToken?: string };
}

const NO_FIGURES = { revealedKg: null, voteBidId: null, recordedKg: null, confirmedKg: null };

export function blankMember(seat: number, farmerId: string | null = null): Member {
  return { seat, farmerId, isErased: false, wantsMoreTime: false, sealed: null, status: null, ...NO_FIGURES };
}

export function assignmentOf({
  books,
  me,
  input,
}: Pick<Case<'block'>, 'books' | 'me' | 'input'>): Books['assignments'][number] | undefined {
  return books.assignments.find(({ grader, sackId }) => grader === me.seat && sackId === input.sackId);
}

export function admit({ ledger, farmerId }: Pick<Case, 'ledger' | 'farmerId'>): void {
  if (!ledger.member(farmerId)) ledger.facts.members.push(blankMember(++ledger.lastSeat, farmerId));
}

function remove({ ledger: { facts }, me }: Pick<Case, 'ledger' | 'me'>): void {
  facts.members = facts.members.filter((member) => member !== me);
}

/** A weight counts once its record and a neighbour's confirmation agree, whichever came first. */
function matchWeight({ facts: { confirmations } }: Ledger, member: Member): void {
  const given = [...confirmations].filter(([key]) => key.endsWith(`>${member.seat}`));
  if (!given.some(([, kg]) => kg === member.recordedKg)) return;
  member.confirmedKg = member.recordedKg;
  for (const [key] of given) confirmations.delete(key);
}

/** What each command does, once. */
export const EFFECTS: { [Name in PoolCommand]: (given: Case<Name>) => unknown } = {
  join: admit,
  leave: remove,
  seal({ me, input: { entryId, commitment, photoHash } }) {
    me.sealed = { entryId, commitment, photoHash };
    me.status = 'sealed';
  },
  reveal({ me, input: { poolId, qtyKg, grade, salt } }) {
    if (me.status !== 'sealed') return;
    const opened = [poolId, me.farmerId, qtyKg, grade, me.sealed?.photoHash, salt].join('|');
    me.status = hash('sha256', opened) === me.sealed?.commitment ? 'revealed' : 'rejected';
    if (me.status === 'revealed') me.revealedKg = qtyKg;
  },
  grade: (given) =>
    given.ledger.facts.grades.set(`${given.me.seat}>${assignmentOf(given)?.sack}`, given.input.scores),
  report(given) {
    const { reports, grades, stage } = given.ledger.facts;
    const pair = `${given.me.seat}>${assignmentOf(given)?.sack}`;
    reports.add(`${pair} ${given.input.kind}`);
    if (stage === 'grading') grades.delete(pair);
  },
  block(given) {
    const { members, blocks } = given.ledger.facts;
    const owner = members.find(({ seat }) => seat === assignmentOf(given)?.sack);
    if (owner?.farmerId) blocks.add(`${given.me.seat}>${owner.farmerId}`);
  },
  unblock: ({ ledger, books, input }) =>
    ledger.facts.blocks.delete(books.blocksById.get(input.blockId) ?? ''),
  bid({ ledger, input, result }) {
    ledger.closeBids('withdrawn', ({ receiptToken }) => receiptToken === input.receiptToken);
    ledger.facts.bids.push({
      id: ledger.facts.bids.length + 1,
      amountMinor: String(input.amountMinor),
      receiptToken: input.receiptToken ?? result.receiptToken ?? '',
      validUntilMs: ledger.nowMs + input.validHours * HOUR_MS,
      status: 'open',
      votedKg: 0,
    });
  },
  withdraw: ({ ledger, input }) =>
    ledger.closeBids('withdrawn', (bid) => bid.receiptToken === input.receiptToken),
  vote({ ledger, me, input }) {
    me.voteBidId = input.bidId;
    for (const bid of ledger.facts.bids) {
      bid.votedKg = ledger.lotKg(ledger.sellers().filter(({ voteBidId }) => voteBidId === bid.id));
      if (2 * bid.votedKg > ledger.lotKg()) bid.status = 'accepted';
    }
  },
  delivery({ ledger, me, input }) {
    me.recordedKg = input.deliveredKg;
    matchWeight(ledger, me);
  },
  confirm({ ledger, me, input: { seat, deliveredKg } }) {
    const { confirmations, members } = ledger.facts;
    const neighbour = members.find((member) => member.seat === seat) as Member;
    if (neighbour.confirmedKg === deliveredKg) return confirmations.delete(`${me.seat}>${seat}`);
    confirmations.set(`${me.seat}>${seat}`, deliveredKg);
    matchWeight(ledger, neighbour);
  },
  extend: ({ me, input }) => (me.wantsMoreTime = input.wanted),
  allocate() {},
  notify() {},
  erase({ ledger, me }) {
    const { stage, blocks, grades } = ledger.facts;
    if (!me.sealed || stage === 'seal') return remove({ ledger, me });
    for (const key of blocks) if (key.startsWith(`${me.seat}>`)) blocks.delete(key);
    Object.assign(me, { isErased: true, wantsMoreTime: false });
    if (me.status === 'revealed' && (stage === 'delivery' || stage === 'settled')) return;
    me.farmerId = null;
    if (me.status !== 'sealed' && me.status !== 'revealed') return;
    Object.assign(me, NO_FIGURES, { status: 'withdrawn' });
    if (stage !== 'grading' && stage !== 'bidding') return;
    for (const key of grades.keys()) if (key.endsWith(`>${me.seat}`)) grades.delete(key);
    ledger.closeBids('lapsed');
    if (ledger.sellers().length < 2) ledger.endStage('too_few_left');
  },
};
