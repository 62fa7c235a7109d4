import { MINUTE_MS, type CommandInput, type UnpromptedCommandName } from '@crop-pool/core';
import { hash } from 'node:crypto';
import { endSeal, type Member } from '../model/facts';
import { withdrawEntry } from '../model/stages';
import { during, isMember, sells, takesPart, type Rules, type Sender } from './rule';

type AboutEntry = Sender & { input: { entryId: string } };

const isOwnEntry = (context: AboutEntry): boolean =>
  isMember(context) && context.me.sealed?.entryId === context.input.entryId;
const isOwnSealedEntry = (context: AboutEntry): boolean =>
  isOwnEntry(context) && context.me.status === 'sealed';

function opens(owner: Member, { poolId, qtyKg, grade, salt }: CommandInput<'reveal' | 'revealFor'>): boolean {
  const opened = [poolId, owner.farmerId, qtyKg, grade, owner.sealed?.photoHash, salt].join('|');
  return hash('sha256', opened) === owner.sealed?.commitment;
}

/** Whether the server may hand this member the copy that the owner left for them, and take its opening. */
export function mayUseCopy({ model, me }: Sender, owner: Member | undefined): owner is Member {
  const isTime = model.facts.stage === 'reveal' && model.nowMs >= model.revealBeganAtMs + 10 * MINUTE_MS;
  return isTime && sells({ model, me }) && !!owner?.sealed?.hasPhoto && owner.copyHolders.includes(me.seat);
}

export const ENTRIES: Rules<
  'seal' | 'attachPhoto' | 'setAutoReveal' | 'reveal' | 'withdrawEntry' | UnpromptedCommandName
> = {
  seal: {
    isInTime: during('seal'),
    isAllowed: ({ model, me, input }) =>
      isMember({ model, me }) &&
      (!me.sealed || me.status === 'withdrawn' || !!input.replacesEntryIds?.includes(me.sealed.entryId)),
    apply({ me, input: { entryId, commitment, photoHash, autoReveal = null } }) {
      const hasPhoto = me.sealed?.photoHash === photoHash && me.sealed.hasPhoto;
      me.sealed = { entryId, commitment, photoHash, hasPhoto, autoReveal };
      Object.assign(me, { status: 'sealed', withdrawnReason: null, copyHolders: [] });
    },
  },
  attachPhoto: {
    isInTime: during('seal', 'reveal'),
    isAllowed: isOwnSealedEntry,
    // The model does not follow the bytes of uploads. That only swapped photos are refused is checked at the end.
    apply({ model, me, result }) {
      if (result.problem) withdrawEntry(model, me, 'photo_refused');
      else if (me.sealed) me.sealed.hasPhoto = true;
    },
  },
  setAutoReveal: {
    isInTime: during('seal'),
    isAllowed: isMember,
    apply({ me, input }) {
      if (me.sealed) me.sealed.autoReveal = input.autoReveal;
      if (!input.autoReveal) me.copyHolders = [];
    },
  },
  reveal: {
    isInTime: during('reveal'),
    isAllowed: (context) =>
      isOwnEntry(context) && (context.me.status !== 'sealed' || !!context.me.sealed?.hasPhoto),
    apply({ me, input }) {
      if (me.status !== 'sealed') return;
      if (opens(me, input)) endSeal(me, 'revealed', input.qtyKg);
      else endSeal(me, 'rejected');
    },
  },
  withdrawEntry: {
    isInTime: during('seal', 'reveal', 'grading', 'bidding'),
    isAllowed: (context) => takesPart(context) && isOwnEntry(context),
    apply: ({ model, me }) => me.status !== 'withdrawn' && withdrawEntry(model, me, 'by_owner'),
  },
  publishKey: { isInTime: during('seal'), isAllowed: isMember },
  leaveCopies: {
    isInTime: during('seal'),
    isAllowed: (context) =>
      isOwnSealedEntry(context) && context.input.keepSeats.length + context.input.copies.length <= 5,
    apply({ model, me, input: { keepSeats, copies } }) {
      if (me.sealed?.autoReveal === false) return;
      const isKept = ({ seat }: Member): boolean => keepSeats.includes(seat) && me.copyHolders.includes(seat);
      const isGiven = (holder: Member): boolean =>
        holder !== me && !holder.isRemoved && copies.some(({ seat }) => seat === holder.seat);
      me.copyHolders = model.facts.members
        .filter((each) => isKept(each) || isGiven(each))
        .map(({ seat }) => seat);
    },
  },
  revealFor: {
    isInTime: during('reveal'),
    isAllowed: isMember,
    apply({ model, me, input }) {
      const owner = model.memberAt(input.seat);
      if (mayUseCopy({ model, me }, owner) && opens(owner, input)) endSeal(owner, 'revealed', input.qtyKg);
    },
  },
};
